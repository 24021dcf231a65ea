import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface LinkOptions {
  /** Each way, shared by every connection. */
  kbits?: number;
  /** A new connection costs one more. */
  roundTripMs?: number;
  /** Resets every connection this often, losing whatever was on its way. */
  cutEveryMs?: number;
}

export const WEAK: LinkOptions = { kbits: 50, roundTripMs: 1_000 };

export interface ThrottledLink {
  /** Use in place of the server's own. */
  url: string;
  /** Carried so far, HTTP headers and socket frames included. */
  bytes: { up: number; down: number };
  /** Replaces the options, and starts the time to the next cut again. */
  set(options: LinkOptions): void;
  cut(): void;
  /** Carries nothing, and closes nothing. */
  stall(): void;
  /** Whether something that a device sent is still waiting to cross. */
  isHolding(): boolean;
  /** As on a change of network: new connections work, idle ones are closed and those that were in use stay dead. */
  resume(): void;
  close(): Promise<void>;
}

const HOST = '127.0.0.1';
const TICK_MS = 5;
const PACKET = 1_400;
/**
 * Reading stops with this much waiting. Node cannot shrink the system's buffers, which hide more than this on loopback,
 * so a smaller figure would only hide a sender's giving up. Upload progress therefore runs ahead, as a phone's does.
 */
const WAITING_BYTES = 1024 * 1024;
const LIFETIME_MS = 30 * 60_000;

/** One direction of one connection. Null stands for its end. */
interface Flow {
  from: Socket;
  to: Socket;
  waiting: Buffer;
  flying: { at: number; data: Buffer | null }[];
  opensAt: number;
  ended: boolean;
  dead: boolean;
}

/** A slow, unreliable way to a server on this computer, for HTTP and the socket alike. */
export async function throttledLink(serverUrl: string, initial: LinkOptions = {}): Promise<ThrottledLink> {
  const target = new URL(serverUrl);
  if (target.hostname !== HOST) throw new Error(`A throttled link leads only to ${HOST}.`);
  const connections = new Set<Record<'up' | 'down', Flow>>();
  const bytes = { up: 0, down: 0 };
  const credit = { up: 0, down: 0 };
  let [options, stalled, lastTick, lastCut] = [initial, false, performance.now(), performance.now()];

  function flow(from: Socket, to: Socket, opensAt: number): Flow {
    const made: Flow = { from, to, waiting: Buffer.alloc(0), flying: [], opensAt, ended: false, dead: false };
    from.on('data', (data: Buffer) => {
      made.waiting = Buffer.concat([made.waiting, data]);
      if (made.waiting.length > WAITING_BYTES) from.pause();
    });
    from.on('error', () => undefined).on('close', () => (made.ended = true));
    return made;
  }

  const server = createServer({ noDelay: true }, (device) => {
    const upstream = connect({ host: HOST, port: Number(target.port), noDelay: true });
    const opensAt = performance.now() + (options.roundTripMs ?? 0);
    const connection = { up: flow(device, upstream, opensAt), down: flow(upstream, device, 0) };
    connections.add(connection);
    device.on('close', () => {
      connections.delete(connection);
      upstream.destroy();
    });
  });

  /** Connections take turns, a packet each. */
  function carry(way: 'up' | 'down', now: number): void {
    const { kbits = 1_000_000, roundTripMs = 0 } = options;
    const flows = [...connections].map((connection) => connection[way]).filter(({ dead }) => !dead);
    const turns = flows.filter(({ waiting, opensAt }) => waiting.length > 0 && opensAt <= now);
    turns.sort((a, b) => a.opensAt - b.opensAt);
    const at = now + roundTripMs / 2;
    credit[way] += ((now - lastTick) * kbits) / 8;
    for (let next = turns.shift(); next; next = turns.shift()) {
      const data = next.waiting.subarray(0, Math.max(PACKET, kbits / 2));
      if (data.length > credit[way]) {
        turns.push(next);
        break;
      }
      credit[way] -= data.length;
      next.flying.push({ at, data });
      [next.waiting, next.opensAt] = [next.waiting.subarray(data.length), now];
      if (next.waiting.length > 0) turns.push(next);
    }
    if (turns.length === 0) credit[way] = 0;

    for (const each of flows) {
      if (each.waiting.length <= WAITING_BYTES) each.from.resume();
      if (each.ended && each.waiting.length === 0) each.flying.push({ at, data: null });
      while (each.flying[0] && each.flying[0].at <= now) {
        const data = each.flying.shift()?.data;
        bytes[way] += data?.length ?? 0;
        if (data) each.to.write(data);
        else each.to.destroySoon();
      }
    }
  }

  function cut(): void {
    lastCut = performance.now();
    for (const { up } of connections) up.from.resetAndDestroy();
    connections.clear();
  }

  const ticker = setInterval(() => {
    const now = performance.now();
    if (now - lastCut >= (options.cutEveryMs ?? Infinity)) cut();
    if (!stalled) for (const way of ['up', 'down'] as const) carry(way, now);
    lastTick = now;
  }, TICK_MS);

  async function close(): Promise<void> {
    clearInterval(ticker);
    clearTimeout(lifetime);
    cut();
    await new Promise((resolve) => server.close(resolve));
  }
  const lifetime = setTimeout(() => void close(), LIFETIME_MS);

  await once(server.listen(0, HOST), 'listening');
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    bytes,
    set: (next) => void ([options, lastCut] = [next, performance.now()]),
    cut,
    stall: () => void (stalled = true),
    isHolding: () => [...connections].some(({ up }) => up.waiting.length > 0),
    resume() {
      stalled = false;
      for (const { up, down } of connections) {
        if ([up, down].every(({ waiting, flying }) => waiting.length + flying.length === 0)) up.from.destroy();
        else up.dead = down.dead = true;
      }
    },
    close,
  };
}
