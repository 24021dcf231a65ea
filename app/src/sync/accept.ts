import type { Id } from '@hvac/core/records/common';
import { hasTrait, type Issue } from '@hvac/core/records/kinds';
import { mediaIn } from '@hvac/core/records/payload';
import { moveFiles } from '../data/files';
import { keepAncestors, type Entry } from '../data/outbox';
import { deleteRows, insertRows } from '../data/rows';
import type { Transaction } from '../data/transaction';
import { AMONG, heldById, type Held, type Version } from '../data/versions';

/** A version that the server has. */
export interface Accepted extends Version {
  seq: number;
  issue: Issue | null;
}

export function heldOf(version: Accepted): Held {
  return { ...version, acceptedOp: version.op, unsent: false };
}

export function noteAccepted(tx: Transaction, versions: readonly Accepted[]): Promise<void> {
  return insertRows(
    tx.sql,
    'accepted',
    versions.map(({ id, op, seq, issue }) => ({ id, op, seq, issue: issue && JSON.stringify(issue) })),
  );
}

/** Clears these entries and those before them. An edit made since they were sent stays in the outbox. */
export async function acknowledge(tx: Transaction, entries: readonly (Entry & Accepted)[]): Promise<void> {
  if (entries.length === 0) return;
  const { sql } = tx;
  const latest = new Map(entries.map((entry) => [entry.id, entry]));
  const waiting = await sql.all<{ id: Id; position: number }>(`SELECT id, position FROM outbox WHERE id ${AMONG}`, [
    JSON.stringify([...latest.keys()]),
  ]);
  const done: number[] = [];
  const editedSince = new Set<Id>();
  for (const { id, position } of waiting) {
    if (position <= (latest.get(id)?.position ?? 0)) done.push(position);
    else editedSince.add(id);
  }
  const versions = [...latest.values()];
  const settled = versions.filter(({ id }) => !editedSince.has(id));

  await sql.run(`DELETE FROM outbox WHERE position ${AMONG}`, [JSON.stringify(done)]);
  await noteAccepted(tx, versions);
  await deleteRows(
    sql,
    'ancestors',
    'id',
    settled.map(({ id }) => id),
  );
  await keepAncestors(
    sql,
    versions.filter(({ id }) => editedSince.has(id)),
  );
  // Even a file that was uploaded before: the server drops those that no record named for a while.
  await moveFiles(
    tx,
    versions.flatMap(({ payload }) => mediaIn(payload.body)),
    'owed',
  );
  const edited = editedSince.size > 0 ? (await heldById(sql, [...editedSince])).values() : [];
  // No body changed, so projections hear only of a number or of a chat's order.
  const projected = ({ kind, issue }: Pick<Held, 'kind' | 'issue'>): boolean =>
    issue !== null || hasTrait(kind, 'chat');
  await tx.announce([...settled.filter(projected).map(heldOf), ...[...edited].filter(projected)]);
  for (const version of versions) tx.touch(version);
}
