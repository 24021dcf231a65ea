import type { Cursor } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import type { Api } from '../api/client';
import type { Cipher } from '../data/ports';
import type { Store } from '../data/store';
import type { Transaction } from '../data/transaction';
import type { Gaps } from './gaps';
import type { Client, KeyRing } from './types';
import type { Witness } from './witness';

/** What the parts of the engine share. */
export interface Context {
  companyId: Id;
  api: Api;
  store: Store;
  cipher: Cipher;
  keys: KeyRing;
  standing: Client['standing'];
  /** As last committed. */
  cursor: Cursor | null;
  gaps: Gaps;
  /** The drafts that are open in an editor on this device. */
  openDrafts: Id[];
  /** The server may have changes that this device has not seen. */
  behind: boolean;
  witness: Witness;
  /** Shows the server this device's proof of the team, and says whether it had one. */
  showProof(): Promise<boolean>;
}

export const SETTINGS = {
  cursor: 'sync.cursor',
  gaps: 'sync.gaps',
  standing: 'sync.standing',
  /** The server may lack what this device holds, so the two must be compared. */
  resend: 'sync.resend',
  /** Issued certificates have arrived since their numbers were last checked for repeats. */
  newNumbers: 'sync.newNumbers',
  /** Edits to merged records, which wait for the record that stays. */
  lateEdits: 'sync.lateEdits',
} as const;

/** Commits what came from the server together with the cursor that it leads to, if any. */
export async function commit(
  context: Context,
  cursor: Cursor | null,
  work: (tx: Transaction) => Promise<void>,
  gaps: Gaps = context.gaps,
): Promise<void> {
  await context.store.write('server', async (tx) => {
    await work(tx);
    await context.witness.save(tx);
    if (cursor !== null && cursor !== context.cursor) await tx.remember(SETTINGS.cursor, cursor);
    if (gaps !== context.gaps) await tx.remember(SETTINGS.gaps, gaps);
  });
  context.cursor = cursor ?? context.cursor;
  context.gaps = gaps;
}

export async function ensureKey({ keys }: Pick<Context, 'keys'>, version: number): Promise<void> {
  if (version > keys.currentVersion()) await keys.catchUp();
}

/** After "stale key". */
export async function refreshKey({ keys }: Context, version: number): Promise<void> {
  const before = keys.currentVersion();
  await keys.catchUp();
  if (keys.currentVersion() === before || keys.currentVersion() < version) {
    throw new Error("The server and this device disagree about the company's key. Your work is safe on this device.");
  }
}
