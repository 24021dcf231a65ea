import { NoSignal, Refused, Unauthorised } from '../../api/failures';
import type { Id } from '@hvac/core/records/common';
import { Unreadable } from '../seal';
import type { Client } from '../types';
import { unlessBad } from './stored';

const TRIES = 3;

export interface Reach {
  /** Null when the server cannot give it. */
  ask<T>(request: () => Promise<T>): Promise<T | null>;
  /** From this device or else the server, without filling the device with a copy of every file. */
  file(id: Id): Promise<Uint8Array | null>;
}

/** For a long job that must finish with or without the server. Once the server has gone quiet it is not asked again. */
export function reachOf({ media }: Client): Reach {
  let silences = 0;
  async function ask<T>(request: () => Promise<T>): Promise<T | null> {
    while (silences < TRIES) {
      try {
        const answer = await request();
        silences = 0;
        return answer;
      } catch (error) {
        if (error instanceof NoSignal || error instanceof Unauthorised) silences += 1;
        else return error instanceof Refused || error instanceof Unreadable ? null : unlessBad(error);
      }
    }
    return null;
  }
  return { ask, file: async (id) => ((await media.isOnDevice(id)) ? media.read(id) : ask(() => media.fetch(id))) };
}
