import { reissued } from '@hvac/core/certificates/reissue';
import type { Id } from '@hvac/core/records/common';
import type { Stored } from '@hvac/core/records/kinds';
import { addNote } from '../data/attention';
import { createReader } from '../data/reader';
import type { Transaction } from '../data/transaction';
import { heldById, needsUpdate } from '../data/versions';
import { SETTINGS, type Context } from './context';
import { writeOver } from './resolve';

/* A server that went back in time can give a number again before any device that holds it has connected. */

const FLAGGED = 'sync.twins';

/** The new id is the original's last write, so two masters who do this at once make one certificate. */
async function reissue(tx: Transaction, { id, op, body }: Stored<'certificate'>, number: string): Promise<boolean> {
  const reader = createReader(tx.sql);
  const held = await heldById(tx.sql, [id, op]);
  const corrected = await reader.query('SELECT 1 FROM certificates WHERE id = ? AND supersededBy IS NOT NULL', [id]);
  if (held.has(op) || corrected.length > 0 || [...held.values()].some(needsUpdate)) return false;
  const { memberId, clock } = tx.options;
  const memberName = (await reader.get('member', memberId))?.body.displayName ?? '';
  const again = reissued(body, { id, number }, { memberId, memberName, at: clock.now().toISOString() });
  await writeOver(tx, undefined, tx.compose('certificate', op, again));
  return true;
}

async function settleTwins(tx: Transaction): Promise<boolean> {
  const reader = createReader(tx.sql);
  const twins = await reader.query<{ number: string; ids: string }>(
    'SELECT number, group_concat(id) AS ids FROM certificates WHERE number IS NOT NULL GROUP BY number HAVING count(*) > 1',
  );
  const flagged = new Set(await reader.setting<Id[]>(FLAGGED));
  const order = ({ issue, id }: Stored): string => `${issue?.issuedAt} ${id}`;
  let queued = false;
  for (const { number, ids } of twins) {
    const all = (await reader.getMany('certificate', ids.split(','))).sort((a, b) => (order(a) < order(b) ? -1 : 1));
    for (const [place, certificate] of all.entries()) {
      if (place > 0 && (await reissue(tx, certificate, number))) queued = true;
      if (!flagged.has(certificate.id))
        await addNote(tx, certificate, { reason: place > 0 ? 'reissued' : 'numberKept' });
      flagged.add(certificate.id);
    }
  }
  if (twins.length > 0) await tx.remember(FLAGGED, [...flagged]);
  await tx.remember(SETTINGS.newNumbers, false);
  return queued;
}

/** On a master's device, flags both certificates and queues the later for a new number. Says whether it queued any. */
export async function reissueTwins({ store, standing, gaps, behind }: Context): Promise<boolean> {
  const { role, epoch } = standing.getState();
  if (role !== 'master' || epoch === 1 || gaps.backlog || behind) return false;
  const hasNews = await store.read((sql) => createReader(sql).setting(SETTINGS.newNumbers));
  return Boolean(hasNews) && store.write('server', settleTwins);
}
