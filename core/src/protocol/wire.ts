import { Decoder, Encoder } from '@msgpack/msgpack';
import { hasTrait, kindsWith, type Kind } from '../records/kinds';

/** Bodies and socket frames are MessagePack, so that ciphertext travels as bytes. */
export const WIRE_TYPE = 'application/vnd.msgpack';
export const RECORD_FORMAT = 1;
/** On every API reply. `Date` will not do, since a proxy may write its own. */
export const TIME_HEADER = 'server-time';

const encoder = new Encoder({ ignoreUndefined: true });
const decoder = new Decoder();

export function pack(value: unknown): Uint8Array {
  return encoder.encode(value);
}

/** Byte fields of the result are views of `bytes`, not copies. */
export function unpack(bytes: Uint8Array | ArrayBuffer): unknown {
  return decoder.decode(bytes);
}

export { KINDS } from '../records/kinds';
export const ERASABLE_KINDS = kindsWith('erasable');

/** A tombstone made by the server, which holds no key: it has nothing to decrypt. */
export function isErasure(record: { kind: Kind; deleted: boolean; sealed: Uint8Array }): boolean {
  return record.deleted && record.sealed.length === 0 && hasTrait(record.kind, 'erasable');
}

/** The order in which a new device wants its records: what Submit needs, what a day's work needs, and the rest. */
export const PARTS = ['people', 'working', 'history'] as const;
export type Part = (typeof PARTS)[number];

/** A place in one company's changes: `epoch.position`. */
export type Cursor = string;

export function cursorAt(epoch: number, position: number): Cursor {
  return `${epoch}.${position}`;
}

export function readCursor(cursor: Cursor): { epoch: number; position: number } {
  const [epoch, position] = cursor.split('.');
  return { epoch: Number(epoch), position: Number(position) };
}
