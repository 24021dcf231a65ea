/** What the client needs from a device. The app hands in Expo's modules, and Node hands in its own. */

export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
  /** Several statements, no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

/**
 * Every commit reaches the disk before it is reported. With the lock exclusive, the write-ahead log needs no shared
 * memory, which the browser's SQLite lacks.
 */
export const DATABASE_SETTINGS = `PRAGMA page_size = 8192; PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16384`;

/** One connection. The client queues every use of it. */
export interface Database extends Sql {
  close(): Promise<void>;
}

/** AES-256-GCM. Sealed bytes are the 12-byte nonce, the ciphertext and the 16-byte tag. */
export interface Cipher {
  randomBytes(length: number): Uint8Array;
  seal(key: Uint8Array, plain: Uint8Array, associated: Uint8Array): Promise<Uint8Array>;
  open(key: Uint8Array, sealed: Uint8Array, associated: Uint8Array): Promise<Uint8Array>;
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
}

/** Files under one account's folder, by relative name. */
export interface FileStore {
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array | null>;
  has(name: string): Promise<boolean>;
  remove(name: string): Promise<void>;
}

export interface SecretStore {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Clock {
  now(): Date;
}

export interface Device {
  /** `scope` names one server, company and member. Nothing is shared between scopes. */
  openDatabase(scope: string): Promise<Database>;
  openFiles(scope: string): Promise<FileStore>;
  /** Deletes the scope's database and files. */
  wipe(scope: string): Promise<void>;
  secrets: SecretStore;
  cipher: Cipher;
  clock: Clock;
  openSocket(url: string): WebSocket;
}
