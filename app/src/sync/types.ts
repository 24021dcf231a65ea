import type { Id, Instant } from '@hvac/core/records/common';
import type { Clock } from '../data/ports';
import type { Media, Records } from '../data/types';

/** A value that changes. Its shape suits React's `useSyncExternalStore`. */
export interface Observable<T> {
  get(): T;
  subscribe(listener: () => void): () => void;
}

/** What the server last said of this member and company. Kept on the device for offline starts. */
export interface Standing {
  role: 'master' | 'engineer';
  plan: 'solo' | 'small' | 'team' | 'business';
  trialEndsAt: Instant | null;
}

export interface SyncStatus {
  phase: 'synced' | 'syncing' | 'offline' | 'unauthorised';
  /** Records and files that the server does not have yet. */
  unsent: number;
  needsAttention: number;
}

export interface Sync {
  status: Observable<SyncStatus>;
  /** Members who are connected now. */
  presence: Observable<ReadonlySet<Id>>;
  /** Keeps syncing in the background, with the socket open, until the client closes. */
  start(): void;
  /** One full round now. Resolves when it ends, with whether the server was reached. */
  run(): Promise<boolean>;
}

/** The company's keys, one a version. */
export interface KeyRing {
  currentVersion(): number;
  key(version: number): Uint8Array | null;
  /** Fetches and replays the rotations that this device has not seen. */
  catchUp(): Promise<void>;
}

/** One member's open account on one device. */
export interface Client {
  companyId: Id;
  memberId: Id;
  standing: Observable<Standing>;
  /** Putting a certificate whose status is `issued` queues it for its number. */
  records: Records;
  media: Media;
  sync: Sync;
  keys: KeyRing;
  clock: Clock;
  newId(): Id;
  randomBytes(length: number): Uint8Array;
  close(): Promise<void>;
}
