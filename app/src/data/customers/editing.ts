import type { Details } from '@hvac/core/customers/details';
import type { Unit } from '@hvac/core/customers/records';
import { withListEdits } from '@hvac/core/customers/unitEdits';
import type { Id } from '@hvac/core/records/common';
import type { Bodies } from '@hvac/core/records/kinds';
import { mergeLines } from '@hvac/core/text/mergeLines';
import type { Client } from '../../sync/types';
import { RecordGone } from '../errors';
import type { Reader, Records } from '../types';
import { parentField, type Removable } from './removal';
import { heedErasure } from './siteErasure';
import { getSurvivor, survivorId } from './survivors';

/* A form can stay open while a colleague edits, merges or deletes what it is about. */

export async function requireParent(reader: Reader, kind: 'customer' | 'site', id: Id): Promise<Id> {
  const parent = await getSurvivor(reader, kind, id);
  if (!parent) throw new Error(`Not saved: the ${kind} that this belongs to has been deleted.`);
  return parent.id;
}

export function addBeneath<K extends Exclude<Removable, 'customer'>>(
  { records, newId }: Client,
  kind: K,
  body: Bodies[K],
): Promise<Id> {
  return records.transaction(async (writer) => {
    const [id, field] = [newId(), parentField(kind)];
    const parentId = await requireParent(writer, kind === 'unit' ? 'site' : 'customer', (body as Details)[field] as Id);
    const erasedAt = kind === 'site' && (await writer.get('customer', parentId))?.body.erasedAt;
    await writer.put(kind, id, { ...body, [field]: parentId, ...(erasedAt && { erasedAt }) });
    return id;
  });
}

export type Opened = Partial<Unit> & { notes?: string };

/** `opened` is what the form started from, so that lines of notes and rows of lists which have arrived since are kept. */
export function saveEdit<K extends Removable>(
  records: Records,
  kind: K,
  id: Id,
  fields: Partial<Bodies[K]>,
  opened: Opened = {},
): Promise<void> {
  return records.transaction(async (writer) => {
    if (kind === 'site') await heedErasure(writer, id);
    const record = await writer.get(kind, await survivorId(writer, id));
    if (!record) throw new RecordGone();
    const [held, typed] = [record.body, fields].map((side) => (side as { notes?: string }).notes);
    const notes = typed === undefined ? {} : { notes: mergeLines(held ?? '', opened.notes ?? '', typed) };
    const lists = kind === 'unit' ? withListEdits(record.body as Unit, opened, fields as Partial<Unit>) : {};
    await writer.patch(kind, record.id, { ...fields, ...notes, ...lists });
  });
}
