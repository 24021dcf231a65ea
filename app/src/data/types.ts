import type { Offer } from '@hvac/core/certificates/offers';
import type { Id, MediaRef } from '@hvac/core/records/common';
import type { Bodies, Kind, Stored } from '@hvac/core/records/kinds';
import type { Sql, SqlValue } from './ports';

export interface ListOptions {
  /** A site's customer, a unit's site, a message's conversation, and so on. */
  parentId?: Id;
  limit?: number;
}

export interface Reader {
  get<K extends Kind>(kind: K, id: Id): Promise<Stored<K> | null>;
  getMany<K extends Kind>(kind: K, ids: readonly Id[]): Promise<Stored<K>[]>;
  /** Whole bodies. Long lists and searches read a projection's table through `query`. */
  list<K extends Kind>(kind: K, options?: ListOptions): Promise<Stored<K>[]>;
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** A value that stays on this device. */
  setting<T>(name: string): Promise<T | null>;
}

/** Each write commits together with its outbox entry. */
export interface Writer extends Reader {
  put<K extends Kind>(kind: K, id: Id, body: Bodies[K]): Promise<void>;
  putMany<K extends Kind>(kind: K, records: readonly { id: Id; body: Bodies[K] }[]): Promise<void>;
  /** Changes only the named fields, so that fields from a newer release survive. */
  patch<K extends Kind>(kind: K, id: Id, fields: Partial<Bodies[K]>): Promise<void>;
  remove(kind: Kind, id: Id): Promise<void>;
  setSetting(name: string, value: unknown): Promise<void>;
  /** Puts edits that missed a certificate's submission under Needs attention. */
  noteMissed(id: Id, offers: Offer[]): Promise<void>;
}

export type ChangeKind = Kind | 'setting' | 'attention' | 'file';

export interface Change {
  kinds: ReadonlySet<ChangeKind>;
  ids: ReadonlySet<Id>;
  source: 'local' | 'server';
  /** A draft was saved, and no other certificate. */
  autosave: boolean;
}

export interface Records extends Writer {
  /** All or nothing. Inside it, use only the writer that it hands over. `afterTrial` is for erasing personal data. */
  transaction<T>(work: (writer: Writer) => Promise<T>, options?: { afterTrial?: boolean }): Promise<T>;
  /** Called after each commit. Returns the function that stops it. */
  subscribe(listener: (change: Change) => void): () => void;
}

export type AnyStored = { [K in Kind]: Stored<K> }[Kind];

/**
 * Tables derived from records, kept true in the transaction that changes the records. They hold nothing of their own:
 * when `version` or `schema` changes they are dropped and rebuilt. They follow `seq` and `unsent` only for chat kinds.
 */
export interface Projection {
  name: string;
  version: number;
  kinds: readonly Kind[];
  tables: readonly string[];
  /** CREATE TABLE and CREATE INDEX statements. */
  schema: string;
  /** Given a whole batch: each statement crosses a bridge, so use few (see `insertRows`). */
  apply(sql: Sql, written: readonly AnyStored[], removed: readonly { kind: Kind; id: Id }[]): Promise<void>;
}

export interface Media {
  /** Keeps the bytes on this device. They upload, encrypted, once a record that names them has been sent. */
  add(bytes: Uint8Array, mime: string): Promise<MediaRef>;
  /** From this device, or else from the server. Null when neither has it now. */
  read(id: Id): Promise<Uint8Array | null>;
  /** The same, but it rejects as `call` does. */
  load(id: Id): Promise<Uint8Array>;
  /** From this device alone, without making it any less likely to be evicted. */
  peek(id: Id): Promise<Uint8Array | null>;
  /** From the server, without keeping it. Rejects as `call` does. */
  fetch(id: Id): Promise<Uint8Array>;
  isOnDevice(id: Id): Promise<boolean>;
  /** Puts back a file from a backup, under its own id. */
  restore(id: Id, bytes: Uint8Array): Promise<void>;
  /** Those of these files that this device has yet to upload. Changes of kind `file` tell when to ask again. */
  unsent(ids: readonly Id[]): Promise<Id[]>;
  /** Asks the server which of these files have not reached it, from any device. */
  missingOnServer(ids: readonly Id[]): Promise<Id[]>;
}
