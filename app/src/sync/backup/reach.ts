import { NoSignal, Refused, Unauthorised } from '../../api/failures';
import { whileTicking } from '@hvac/core/documents/waiting';
import type { Id } from '@hvac/core/records/common';
import { Unreadable } from '../seal';
import type { Client } from '../types';
import { unlessBad } from './stored';

const TRIES = 3;
const QUIET_MS = 2 * 60_000;

export interface Reach {
  /** Null when the server cannot give it. */
  ask<T>(request: () => Promise<T>): Promise<T | null>;
  /** From this device or else the server, without filling the device with a copy of every file. */
  file(id: Id): Promise<Uint8Array | null>;
  /** The same, for a file that is likely to be wanted again. */
  keptFile(id: Id): Promise<Uint8Array | null>;
}

/**
 * For a long job that must finish with or without the server. Once the server has gone quiet it is left alone for a while.
 * `tick` is called while a request is awaited, and may throw to stop the job.
 */
export function reachOf({ media }: Pick<Client, 'media'>, tick: () => void = () => undefined): Reach {
  let [silences, quietUntil] = [0, 0];
  async function ask<T>(request: () => Promise<T>): Promise<T | null> {
    while (performance.now() >= quietUntil) {
      try {
        const answer = await whileTicking(request(), tick);
        [silences, quietUntil] = [0, 0];
        return answer;
      } catch (error) {
        if (!(error instanceof NoSignal || error instanceof Unauthorised)) {
          return error instanceof Refused || error instanceof Unreadable ? null : unlessBad(error);
        }
        if (++silences >= TRIES) quietUntil = performance.now() + QUIET_MS;
      }
    }
    return null;
  }
  return {
    ask,
    file: async (id) => (await media.peek(id)) ?? ask(() => media.fetch(id)),
    keptFile: async (id) => ((await media.isOnDevice(id)) ? media.read(id) : ask(() => media.load(id))),
  };
}
