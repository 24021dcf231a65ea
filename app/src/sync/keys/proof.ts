import type { Id } from '@hvac/core/records/common';
import { call, type Api } from '../../api/client';
import { isRefusal } from '../../api/failures';
import type { Device } from '../../data/ports';
import { scopeOf, type Account } from '../scope';

/** The server's sealed word on who belonged when the newest key was made. Only that server can read it. */
export interface Proof {
  keyVersion: number;
  rotationId: Id;
  proof: string;
}

type Place = Account & { device: Device };

/** Too large for a keychain, and no secret. */
const FILE = 'team-proof';

export async function heldProof(place: Place): Promise<Proof | null> {
  try {
    const bytes = await (await place.device.openFiles(scopeOf(place))).read(FILE);
    return bytes && (JSON.parse(new TextDecoder().decode(bytes)) as Proof);
  } catch {
    // The server gives another.
    return null;
  }
}

export async function keepProof(place: Place, proof: Proof): Promise<void> {
  const files = await place.device.openFiles(scopeOf(place));
  await files.write(FILE, new TextEncoder().encode(JSON.stringify(proof)));
}

/** Lets a server that has lost a removal or a key put it back. Says whether a proof was shown. */
export async function showProof(place: Place, api: Api): Promise<boolean> {
  const held = await heldProof(place);
  if (!held) return false;
  return call(api, 'POST /company/proof', { body: { proof: held.proof } }).then(
    () => true,
    (error: unknown) => (isRefusal(error, 'notFound', 'tooLarge') ? false : Promise.reject(error)),
  );
}
