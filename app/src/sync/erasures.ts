import { afterErasure } from '@hvac/core/customers/erasure';
import type { Customer } from '@hvac/core/customers/records';
import { same } from '@hvac/core/records/merging';
import { allIds } from '../data/customers/survivors';
import { createReader } from '../data/reader';
import type { Transaction } from '../data/transaction';
import { heldById, isShown, needsUpdate, type Version } from '../data/versions';
import { writeOver } from './resolve';

const customerIn = (version: Version): Customer | null =>
  version.kind === 'customer' && isShown(version) && !needsUpdate(version) ? (version.payload.body as Customer) : null;

/** A customer who was erased on one device and merged on another is erased under each of their records. */
export async function spreadErasures(tx: Transaction, arrived: readonly Version[]): Promise<void> {
  for (const version of arrived) {
    const { erasedAt, mergedInto } = customerIn(version) ?? {};
    if (!erasedAt && !mergedInto) continue;
    const family = [...(await heldById(tx.sql, await allIds(createReader(tx.sql), version.id))).values()];
    const bodies = family.flatMap((held) => customerIn(held) ?? []);
    for (const held of family) {
      const before = customerIn(held);
      const after = before && bodies.reduce((body, other) => afterErasure(body, other), before);
      if (!same(before, after)) await writeOver(tx, held, tx.compose('customer', held.id, after, held.payload.edits));
    }
  }
}
