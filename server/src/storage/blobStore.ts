import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Span } from '@hvac/core/protocol/spans';

export interface Blob {
  content: Readable;
  bytes: number;
}

/** Files under keys of the form `<company>/<name>`. */
export interface BlobStore {
  /** Durable when it resolves, and never seen half written. */
  put(key: string, content: Readable, bytes: number): Promise<void>;
  /** `span` is not empty, and starts within the file. */
  get(key: string, span?: Span): Promise<Blob | null>;
  remove(key: string): Promise<void>;
  /** The keys of one company, or of all. */
  keys(companyId?: string): AsyncIterable<string>;
}

export function putBytes(store: BlobStore, key: string, bytes: Uint8Array): Promise<void> {
  return store.put(key, Readable.from([bytes], { objectMode: false }), bytes.length);
}

export async function getBytes(store: BlobStore, key: string): Promise<Buffer | null> {
  const blob = await store.get(key);
  return blob && buffer(blob.content);
}

export function memoryStore(): BlobStore {
  const blobs = new Map<string, Buffer>();
  return {
    put: async (key, content) => void blobs.set(key, await buffer(content)),
    async get(key, span) {
      const blob = blobs.get(key)?.subarray(span?.[0], span?.[1]);
      return blob ? { content: Readable.from(blob), bytes: blob.length } : null;
    },
    remove: async (key) => void blobs.delete(key),
    async *keys(companyId = '') {
      yield* [...blobs.keys()].filter((key) => key.startsWith(companyId));
    },
  };
}
