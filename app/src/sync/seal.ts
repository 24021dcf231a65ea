import { associatedData } from '@hvac/core/protocol/binding';
import { deflated, inflated } from '@hvac/core/protocol/deflation';
import type { Envelope, Header } from '@hvac/core/protocol/records';
import { isErasure, RECORD_FORMAT } from '@hvac/core/protocol/wire';
import { readPayload, toStore } from '@hvac/core/records/bodies';
import type { Id } from '@hvac/core/records/common';
import { definitionOf, hasTrait, type Bodies, type Kind } from '@hvac/core/records/kinds';
import { parentOf, statusOf } from '@hvac/core/records/links';
import type { Conversation, Message } from '@hvac/core/messages/records';
import { isPayload, mediaIn } from '@hvac/core/records/payload';
import { UpdateNeeded } from '../data/errors';
import type { Cipher } from '../data/ports';
import { needsUpdate, type Version } from '../data/versions';

export interface Keys {
  currentVersion(): number;
  key(version: number): Uint8Array | null;
}

export class Unreadable extends Error {
  constructor() {
    super('This could not be decrypted with the keys on this device.');
  }
}

/** Other kinds are too small to repay it. */
const DEFLATED_KINDS: readonly Kind[] = ['certificate', 'unit'];

const encoder = new TextEncoder();
const decoder = new TextDecoder();

function keyOf(keys: Keys, version: number): Uint8Array {
  const key = keys.key(version);
  if (!key) throw new Unreadable();
  return key;
}

type Claims = Pick<Header, 'status' | 'conversationId' | 'members' | 'deleted'>;

function conversationOf(kind: Kind, id: Id, body: unknown): Id | null {
  // A later release's chat kind is known by this field, so that it can be kept and sent back after a restore.
  if (!definitionOf(kind)) return (body as Partial<Message> | null)?.conversationId ?? null;
  return hasTrait(kind, 'chat') ? (parentOf(kind, body) ?? id) : null;
}

/** The plain fields by which the server decides who may write and read a record. */
function claimsOf(kind: Kind, id: Id, body: unknown): Claims {
  return {
    status: statusOf(kind, body),
    conversationId: conversationOf(kind, id, body),
    members: kind === 'conversation' ? (body as Conversation).memberIds : null,
    deleted: body === null,
  };
}

/** Otherwise a member could pass a body by the server's rules under another body's header. */
function keepsClaims(header: Header, body: unknown): boolean {
  if (header.deleted || body === null) return header.deleted && body === null;
  const { status, conversationId, members } = claimsOf(header.kind, header.id, body);
  return (
    status === header.status && conversationId === header.conversationId && String(members) === String(header.members)
  );
}

/** Seals with the current key. */
export async function sealVersion(
  cipher: Cipher,
  keys: Keys,
  companyId: Id,
  { kind, id, op, base, author, text, payload: { body } }: Omit<Version, 'readable'> & { base: Id | null },
): Promise<Envelope> {
  const header: Header = {
    format: RECORD_FORMAT,
    companyId,
    id,
    kind,
    op,
    base,
    author,
    keyVersion: keys.currentVersion(),
    media: mediaIn(body),
    ...claimsOf(kind, id, body),
  };
  const plain = DEFLATED_KINDS.includes(kind) ? deflated(encoder.encode(text)) : encoder.encode(text);
  const sealed = await cipher.seal(keyOf(keys, header.keyVersion), plain, associatedData(header));
  return { ...header, sealed };
}

/** Throws `Unreadable` unless the record is exactly as a holder of the key sealed it, and is whole or newer. */
export async function openVersion(cipher: Cipher, keys: Keys, envelope: Envelope): Promise<Version> {
  const { kind, id, op, author, keyVersion, sealed } = envelope;
  try {
    const text = isErasure(envelope)
      ? JSON.stringify({ ...toStore(kind, null), edits: {} })
      : decoder.decode(inflated(await cipher.open(keyOf(keys, keyVersion), sealed, associatedData(envelope))));
    const payload: unknown = JSON.parse(text);
    if (isPayload(payload) && keepsClaims(envelope, payload.body)) {
      const version = { kind, id, op, author, text, ...readPayload(kind, payload) };
      if (version.readable || needsUpdate(version)) return version;
    }
  } catch {
    // Each cipher has its own error for a bad tag.
  }
  throw new Unreadable();
}

/** For a record that goes straight to the server with an account request, and not through the outbox. */
export function sealRecord<K extends Kind>(
  cipher: Cipher,
  keys: Keys,
  header: Pick<Header, 'companyId' | 'id' | 'op' | 'base' | 'author'> & { kind: K },
  body: Bodies[K],
): Promise<Envelope> {
  const payload = { ...toStore(header.kind, body), edits: { [header.op.slice(-12)]: 1 } };
  return sealVersion(cipher, keys, header.companyId, { ...header, payload, text: JSON.stringify(payload) });
}

/** The body of a record that must be of this kind and not deleted. */
export async function openRecord<K extends Kind>(
  cipher: Cipher,
  keys: Keys,
  kind: K,
  envelope: Envelope,
): Promise<Bodies[K]> {
  const { payload, readable } = await openVersion(cipher, keys, envelope);
  if (envelope.kind !== kind || !payload.body) throw new Unreadable();
  if (!readable) throw new UpdateNeeded();
  return payload.body as Bodies[K];
}

const FILE_FORMAT = 1;
/** A format byte, then the key version. */
const FILE_HEADER = 5;

const fileBinding = (companyId: Id, id: Id): Uint8Array => encoder.encode(JSON.stringify(['file', companyId, id]));

export async function sealFile(
  cipher: Cipher,
  keys: Keys,
  companyId: Id,
  id: Id,
  bytes: Uint8Array,
): Promise<Uint8Array> {
  const version = keys.currentVersion();
  const sealed = await cipher.seal(keyOf(keys, version), bytes, fileBinding(companyId, id));
  const file = new Uint8Array(FILE_HEADER + sealed.length);
  file[0] = FILE_FORMAT;
  new DataView(file.buffer).setUint32(1, version);
  file.set(sealed, FILE_HEADER);
  return file;
}

export function keyVersionOfFile(file: Uint8Array): number {
  if (file.length < FILE_HEADER || file[0] !== FILE_FORMAT) throw new Unreadable();
  return new DataView(file.buffer, file.byteOffset).getUint32(1);
}

export async function openFile(
  cipher: Cipher,
  keys: Keys,
  companyId: Id,
  id: Id,
  file: Uint8Array,
): Promise<Uint8Array> {
  const key = keyOf(keys, keyVersionOfFile(file));
  return cipher.open(key, file.subarray(FILE_HEADER), fileBinding(companyId, id)).catch(() => {
    throw new Unreadable();
  });
}
