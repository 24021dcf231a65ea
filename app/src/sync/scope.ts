import type { Id } from '@hvac/core/records/common';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export interface Account {
  serverUrl: string;
  companyId: Id;
  memberId: Id;
}

/** Names one account's database, files and secrets. Short, because the browser's SQLite limits a path's length. */
export function scopeOf({ serverUrl, companyId, memberId }: Account): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify([serverUrl, companyId, memberId])))).slice(0, 24);
}
