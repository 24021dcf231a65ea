import { TIME_HEADER } from '@hvac/core/protocol/wire';
import type { AxiosResponseTransformer, InternalAxiosRequestConfig } from 'axios';
import type { Api } from '../api/client';
import type { Clock } from '../data/ports';

/** A device this close to the server is taken to be right. */
const CLOSE_MS = 120_000;
/** A clock that is slow by less than this cannot be told, offline, from one that has been put right. */
const FAR_MS = 7 * 86_400_000;
const KEEP_EVERY_MS = 3_600_000;

/** What the server last said, kept for launches with no signal. */
export interface HeardTime {
  serverMs: number;
  /** What to add to the device's clock. */
  offsetMs: number;
}

/** The server's time once it has been heard, and the device's until then. */
export interface TrustedClock extends Clock {
  /** For alarms, which go off by the device's own clock however wrong it is. */
  device: Clock;
  heard(serverMs: number): void;
  /** Whether the device has slept, or had its clock set, since this was last asked. Only the server can say which. */
  jumped(): boolean;
  /** Called when the server's word moves the time. Returns the function that stops it. */
  subscribe(listener: () => void): () => void;
}

interface Options {
  device: Clock;
  kept: HeardTime | null;
  keep(time: HeardTime): void;
  /** Milliseconds that nobody can set. A phone stops counting them while it sleeps. */
  ticks?: () => number;
}

export function trustedClock({ device, kept, keep, ticks = () => performance.now() }: Options): TrustedClock {
  const listeners = new Set<() => void>();
  const drift = (): number => device.now().getTime() - ticks();
  let last = kept && { ...kept, ticks: ticks() };
  let lastDrift = drift();

  function nowMs(): number {
    const own = device.now().getTime();
    if (!last) return own;
    const least = last.serverMs + ticks() - last.ticks;
    const corrected = own + last.offsetMs;
    const possible = (ms: number): boolean => ms > least - CLOSE_MS;
    // A clock that was wrong may have been put right since, and then needs no correcting.
    const putRight = possible(own) && Math.abs(own - least) < Math.abs(corrected - least);
    if (putRight && (!possible(corrected) || last.offsetMs > FAR_MS)) return own;
    return possible(corrected) ? corrected : Math.floor(least);
  }

  return {
    now: () => new Date(nowMs()),
    device,
    heard(serverMs) {
      const moved = Math.abs(serverMs - nowMs()) >= CLOSE_MS;
      const offset = serverMs - device.now().getTime();
      // A correction that still holds is left alone, so that the time does not step with each reply's delay.
      const offsetMs = [0, last?.offsetMs ?? 0].find((ms) => Math.abs(offset - ms) < CLOSE_MS) ?? offset;
      last = { serverMs, offsetMs, ticks: ticks() };
      lastDrift = drift();
      if (kept?.offsetMs !== offsetMs || Math.abs(serverMs - kept.serverMs) > KEEP_EVERY_MS) {
        keep((kept = { serverMs, offsetMs }));
      }
      if (moved) for (const listener of [...listeners]) listener();
    },
    jumped() {
      const before = lastDrift;
      lastDrift = drift();
      return Math.abs(lastDrift - before) >= CLOSE_MS;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Tells the clock the time on each reply, unless it was so long on its way that it is stale. */
export function listenForTime(api: Api, clock: TrustedClock, device: Clock): void {
  function timed(request: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
    const sentMs = device.now().getTime();
    const hear: AxiosResponseTransformer = (data: unknown, headers) => {
      const serverMs = Date.parse(String(headers[TIME_HEADER]));
      if (serverMs && Math.abs(device.now().getTime() - sentMs) < CLOSE_MS) clock.heard(serverMs);
      return data;
    };
    request.transformResponse = [request.transformResponse ?? [], hear].flat();
    return request;
  }
  api.interceptors.request.use(timed, null, { synchronous: true });
}
