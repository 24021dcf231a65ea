import type { Envelope, ServerRecord } from '@hvac/core/protocol/records';
import type { Id } from '@hvac/core/records/common';
import type { Bodies } from '@hvac/core/records/kinds';
import { v4 } from 'uuid';
import type { Cipher } from '../../data/ports';
import { fixedKeys } from '../keys/keys';
import type { Ring } from '../keys/wrap';
import { openRecord, sealRecord } from '../seal';

/** The kinds that travel with an account request instead of through the outbox. */
type AccountKind = 'company' | 'member' | 'keyRotation';

export interface Sealer {
  cipher: Cipher;
  ring: Ring;
  companyId: Id;
  memberId: Id;
}

export function newId(cipher: Cipher): Id {
  return v4({ random: cipher.randomBytes(16) });
}

/** Sealed with the newest key of the ring. */
export function sealDirect<K extends AccountKind>(
  { cipher, ring, companyId, memberId }: Sealer,
  record: { kind: K; id: Id; body: Bodies[K]; base?: Id | null; op?: Id },
): Promise<Envelope> {
  const { kind, id, body, base = null, op = newId(cipher) } = record;
  return sealRecord(cipher, fixedKeys(ring), { companyId, id, kind, op, base, author: memberId }, body);
}

/** Null unless it is that very record and it opens: the server must not pass one member's record off as another's. */
export async function openDirect<K extends AccountKind>(
  { cipher, ring }: Pick<Sealer, 'cipher' | 'ring'>,
  kind: K,
  id: Id,
  record: ServerRecord | null,
): Promise<Bodies[K] | null> {
  return record?.id === id ? openRecord(cipher, fixedKeys(ring), kind, record).catch(() => null) : null;
}
