import { differing, pick, type Details, type Part } from '@hvac/core/customers/details';
import { isLater } from '@hvac/core/customers/erasure';
import { informed, mergedFields } from '@hvac/core/customers/merging';
import type { Equipment } from '@hvac/core/customers/records';
import { localDate } from '@hvac/core/dates/dates';
import type { Id } from '@hvac/core/records/common';
import type { Client } from '../../sync/types';
import { RecordGone } from '../errors';
import type { Records, Writer } from '../types';
import { requireParent } from './editing';
import { newUnit } from './newUnit';
import { heedErasure, heedErasureAtSites } from './siteErasure';
import { allIds, getSurvivor } from './survivors';

/* Each of these edits one or two records and nothing beneath them, so work that arrives later follows by itself. */

export function mergeRecords(records: Records, part: Part, id: Id, intoId: Id): Promise<void> {
  return records.transaction(async (writer) => {
    if (part === 'site') for (const each of [id, intoId]) await heedErasure(writer, each);
    const [other, kept] = [await getSurvivor(writer, part, id), await getSurvivor(writer, part, intoId)];
    if (!other || !kept) throw new RecordGone();
    if (other.id === kept.id) return;
    await writer.patch(part, other.id, { ...informed(part, other.body, kept.body), mergedInto: kept.id });
    const gained = mergedFields(part, kept.body, other.body);
    if (part === 'unit') gained.replacedBy = await replacementOf(writer, kept.id, [kept.body, other.body]);
    const fields = pick(gained, differing(kept.body, gained));
    if (Object.keys(fields).length > 0) await writer.patch(part, kept.id, fields);
    if (part === 'customer') await heedErasureAtSites(writer, kept.id);
  });
}

/** Merging a unit with its own replacement says that it was never replaced. */
async function replacementOf(writer: Writer, id: Id, units: Details[]): Promise<unknown> {
  const own = await allIds(writer, id);
  const replacements = units.flatMap(({ replacedBy }) => (replacedBy as { unitId: Id } | null) ?? []);
  return replacements.find(({ unitId }) => !own.includes(unitId)) ?? null;
}

/** Undoes one merge. It takes back whatever still names it. */
export function separate(records: Records, part: Part, id: Id): Promise<void> {
  return records.transaction(async (writer) => {
    const kept = await getSurvivor(writer, part, id);
    await writer.patch(part, id, { mergedInto: null });
    // Where two people merged them in opposite directions, the other still points here.
    if (kept?.body.mergedInto) await writer.patch(part, kept.id, { mergedInto: null });
  });
}

/** A site to a customer, or a unit to a site. */
export function moveRecord(records: Records, part: 'site' | 'unit', id: Id, parentId: Id): Promise<void> {
  return records.transaction(async (writer) => {
    const record = await getSurvivor(writer, part, id);
    if (!record) throw new RecordGone();
    const to = await requireParent(writer, part === 'site' ? 'customer' : 'site', parentId);
    await (part === 'site' ? moveSite(writer, record.id, to) : writer.patch('unit', record.id, { siteId: to }));
  });
}

/** What the old customer had erased stays erased, and the new one's past erasure does not cover what arrives now. */
async function moveSite(writer: Writer, id: Id, customerId: Id): Promise<void> {
  await heedErasure(writer, id);
  const [site, customer] = [await writer.get('site', id), await writer.get('customer', customerId)];
  const erasedAt = customer?.body.erasedAt;
  await writer.patch('site', id, { customerId, ...(isLater(erasedAt, site?.body.erasedAt) && { erasedAt }) });
}

/** The new unit takes over the old one's place and service date, and has a history and label of its own. */
export function replaceUnit(client: Client, id: Id, equipment: Equipment): Promise<Id> {
  return client.records.transaction(async (writer) => {
    const old = await getSurvivor(writer, 'unit', id);
    if (!old) throw new RecordGone();
    if (await getSurvivor(writer, 'unit', old.body.replacedBy?.unitId)) {
      throw new Error('This unit has already been replaced. Open it to see the new one.');
    }
    const [unitId, on] = [client.newId(), localDate(client.clock.now())];
    const [due] = await writer.query<{ serviceOn: string | null }>('SELECT serviceOn FROM due_units WHERE id = ?', [
      old.id,
    ]);
    await writer.put('unit', unitId, {
      ...newUnit(client, await requireParent(writer, 'site', old.body.siteId), equipment),
      serviceMonths: old.body.serviceMonths,
      importedDue: due?.serviceOn ? { dueOn: due.serviceOn, importedOn: on } : null,
    });
    await writer.patch('unit', old.id, { replacedBy: { unitId, on } });
    return unitId;
  });
}
