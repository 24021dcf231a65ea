import type { ArchivedRecord } from '@hvac/core/account/backup/records';
import type { CompanyStanding } from '@hvac/core/protocol/standing';
import type { Id } from '@hvac/core/records/common';
import type { StoreApi } from 'zustand/vanilla';
import type { Api } from '../api/client';
import type { Attention } from '../data/attention';
import type { Media, Records } from '../data/types';
import type { TrustedClock } from './clock';
import type { Keys } from './seal';

/** A value that only its owner changes. */
type Watched<T> = Omit<StoreApi<T>, 'setState'>;

/** What the server last said of this member and company. Kept on the device for offline starts. */
export type Standing = CompanyStanding;

export interface SyncStatus {
  phase: 'synced' | 'syncing' | 'offline' | 'unauthorised';
  /** Records and files that the server does not have yet. */
  unsent: number;
  needsAttention: number;
  /** Why the last round failed, when it was not for lack of signal. */
  problem: string | null;
  /** On a new device, the share of the company's records that it has so far. Null once it has them all. */
  fetched: number | null;
  /** Why files are waiting while records go on. */
  filesProblem: string | null;
}

export interface Sync {
  status: Watched<SyncStatus>;
  /** Members who are connected now. */
  presence: Watched<ReadonlySet<Id>>;
  /** Keeps syncing in the background, with the socket open, until the client closes. */
  start(): void;
  /** One full round now. Resolves when it ends, with whether the server was reached. */
  run(): Promise<boolean>;
  /** The same after the signal has come, gone or changed network: it does not wait on what was sent before. */
  reconnect(): Promise<boolean>;
  /** Has each of a colleague's autosaves of this draft arrive, until the function that it returns is called. */
  watch(draftId: Id): () => void;
}

/** The company's keys, one a version. */
export interface KeyRing extends Keys {
  /** Fetches and replays the rotations that this device has not seen. Rejects if its keys are not the company's. */
  catchUp(): Promise<void>;
}

export interface Archive {
  /** Every record, deletions included, a page at a time. */
  read(): AsyncIterable<ArchivedRecord[]>;
  /** In the order given. */
  get(ids: readonly Id[]): Promise<ArchivedRecord[]>;
  /** Adds what this device lacks, by the conflict rules, and undoes nothing later. Returns how many records changed. */
  merge(pages: AsyncIterable<ArchivedRecord[]> | Iterable<ArchivedRecord[]>): Promise<number>;
}

/** One member's open account on one device. */
export interface Client {
  companyId: Id;
  memberId: Id;
  /** Opened with no session: it can be read and exported, and never calls the server. */
  detached: boolean;
  /** Detached, or after the trial. */
  isReadOnly(): boolean;
  standing: Watched<Standing> & { save(standing: Standing): Promise<void> };
  /** Putting a certificate whose status is `issued` queues it for its number. */
  records: Records;
  media: Media;
  sync: Sync;
  attention: Attention;
  archive: Archive;
  api: Api;
  keys: KeyRing;
  clock: TrustedClock;
  newId(): Id;
  randomBytes(length: number): Uint8Array;
  close(): Promise<void>;
}
