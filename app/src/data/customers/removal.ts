import { afterErasure, erased } from '@hvac/core/customers/erasure';
import type { Id } from '@hvac/core/records/common';
import { definitionOf, type Kind } from '@hvac/core/records/kinds';
import { kindsDeletedWith, parentOf } from '@hvac/core/records/links';
import { CERTIFICATES_OF } from '../certificates/list';
import { RecordGone } from '../errors';
import type { Reader, Records, Writer } from '../types';
import { heedErasureAtSites } from './siteErasure';
import { allIds, survivorId } from './survivors';

export type Removable = 'customer' | 'site' | 'unit' | 'job';

async function certificateCounts(reader: Reader, kind: Removable, id: Id): Promise<{ issued: number; open: number }> {
  if (kind === 'job') return { issued: 0, open: 0 };
  const rows = await reader.query<{ state: string }>(`SELECT state FROM certificates WHERE ${CERTIFICATES_OF[kind]}`, [
    id,
  ]);
  const issued = rows.filter(({ state }) => state === 'issued' || state === 'awaitingNumber').length;
  return { issued, open: rows.length - issued };
}

function unfinished(kind: Removable, open: number): Error {
  const them =
    open === 1
      ? 'an unfinished certificate. Issue or discard it'
      : `${open} unfinished certificates. Issue or discard them`;
  return new Error(`This ${kind} has ${them} first.`);
}

export async function requireRemovable(reader: Reader, kind: Removable, id: Id): Promise<void> {
  const { issued, open } = await certificateCounts(reader, kind, id);
  if (issued > 0) {
    const instead = {
      customer: ' You can erase their contact details instead.',
      unit: ' You can stop its reminders instead.',
    };
    const advice = kind === 'customer' || kind === 'unit' ? instead[kind] : '';
    throw new Error(`This ${kind} has issued certificates, so it cannot be deleted.${advice}`);
  }
  if (open > 0) throw unfinished(kind, open);
}

export const parentField = (kind: Kind): string => definitionOf(kind)?.parent?.field ?? '';

async function removeTree(writer: Writer, kind: Kind, id: Id): Promise<void> {
  const ids = await allIds(writer, id);
  for (const childKind of kindsDeletedWith(kind)) {
    for (const parentId of ids) {
      for (const child of await writer.list(childKind, { parentId })) {
        const survivor = await writer.get(childKind, await survivorId(writer, child.id));
        const home = parentOf(childKind, survivor?.body);
        // One that was merged into a record elsewhere lives on there, with its label and whatever names it.
        if (home && !ids.includes(home)) await writer.patch(childKind, child.id, { [parentField(childKind)]: home });
        else await removeTree(writer, childKind, child.id);
      }
    }
  }
  for (const each of ids.reverse()) await writer.remove(kind, each);
}

/** With everything beneath it. Refused while any certificate refers to one of them. */
export function removeWithChildren(records: Records, kind: Removable, id: Id): Promise<void> {
  return records.transaction(async (writer) => {
    await requireRemovable(writer, kind, id);
    await removeTree(writer, kind, id);
  });
}

/** An unfinished certificate holds its own copy of the details, and would carry them into a new legal record. */
export async function requireErasable(reader: Reader, id: Id): Promise<void> {
  const { open } = await certificateCounts(reader, 'customer', id);
  if (open > 0) throw unfinished('customer', open);
}

/** Issued certificates stay as they were signed. So do sites' addresses and units, which the F-Gas record needs. */
export function eraseContactDetails(records: Records, id: Id, nameToo: boolean, now: Date = new Date()): Promise<void> {
  return records.transaction(
    async (writer) => {
      await requireErasable(writer, id);
      const [survivor, ...former] = await writer.getMany('customer', await allIds(writer, id));
      if (!survivor) throw new RecordGone();
      const body = erased(survivor.body, now, nameToo);
      const others = former.map((each) => ({ id: each.id, body: afterErasure(each.body, body) }));
      await writer.putMany('customer', [{ id: survivor.id, body }, ...others]);
      await heedErasureAtSites(writer, survivor.id);
    },
    { afterTrial: true },
  );
}
