import { chargeLines } from '@hvac/core/certificates/charge';
import { replacedId, type Found } from '@hvac/core/certificates/identity/found';
import { planOf, type Plan } from '@hvac/core/certificates/identity/plan';
import { isSought } from '@hvac/core/certificates/identity/retyped';
import type { Certificate } from '@hvac/core/certificates/records';
import { adopt, LINK, withCustomer, withSite, withUnit } from '@hvac/core/certificates/subject';
import { CertificateRefusal } from '@hvac/core/certificates/transitions';
import { PARTS, type Part, type Place } from '@hvac/core/customers/details';
import type { Customer, Equipment, Site } from '@hvac/core/customers/records';
import { localDate } from '@hvac/core/dates/dates';
import type { Id } from '@hvac/core/records/common';
import type { Client } from '../../sync/types';
import { customersLike, sitesLike, unitsLike } from '../customers/alike';
import { newUnit } from '../customers/newUnit';
import { placeOf } from '../customers/places';
import { sitesOf, unitsOf } from '../customers/queries';
import { getSurvivor } from '../customers/survivors';
import type { Reader, Writer } from '../types';
import { listCertificates } from './list';
import type { CertificateRow } from './projection';

/** A unit brings its site, a site its customer, and a customer their only site. */
export interface SubjectIds {
  customerId?: Id | null;
  siteId?: Id | null;
  unitId?: Id | null;
}

type Edit = (draft: Certificate) => Certificate;

async function onlySite(reader: Reader, customerId: Id): Promise<Place['site']> {
  const [first, second] = await sitesOf(reader, customerId);
  return first && !second ? (await placeOf(reader, 'site', first.id)).site : undefined;
}

const hasNoSite = ({ siteId, site }: Certificate): boolean => !siteId && site.address.trim() === '';

/** Reads the records, and gives the edit that copies them into a draft. Those that have gone are left as they are. */
export async function subjectEdit(reader: Reader, ids: SubjectIds): Promise<Edit> {
  const place: Place = {};
  for (const part of PARTS) Object.assign(place, await placeOf(reader, part, ids[LINK[part]]));
  const { customer, site, unit } = place;
  const only = customer && !site && (await onlySite(reader, customer.id));
  return (draft) => {
    // What is linked already keeps any changes that have been typed over it.
    let next = customer && customer.id !== draft.customerId ? withCustomer(draft, customer) : draft;
    if (site && site.id !== next.siteId) next = withSite(next, site);
    if (only && hasNoSite(next)) next = withSite(next, only);
    return unit && unit.id !== next.unitId ? withUnit(next, unit) : next;
  };
}

/** For a customer who was found by typing. The contact details that were typed stay. */
export async function customerEdit(reader: Reader, customerId: Id): Promise<Edit> {
  const { customer } = await placeOf(reader, 'customer', customerId);
  const site = await onlySite(reader, customerId);
  return (draft) => adopt(draft, { customer, ...(hasNoSite(draft) && { site }) });
}

const MOST_ALIKE = 20;

async function alikeOf(reader: Reader, draft: Certificate, linked: Found['linked']): Promise<Found['alike']> {
  const search: Record<Part, () => Promise<Id[]>> = {
    customer: () => customersLike(reader, draft),
    site: () => sitesLike(reader, linked.customer.customer?.id, draft.site.address),
    unit: () => unitsLike(reader, linked.unit.unit ? undefined : linked.site.site?.id, draft.equipment),
  };
  const alike: Found['alike'] = { customer: [], site: [], unit: [] };
  for (const part of PARTS) {
    const own = linked[part][part];
    // Another name or address over a linked record is asked about anyway, and its likenesses after that.
    if (own && (part !== 'unit' || !isSought(draft, part))) continue;
    for (const id of (await search[part]()).filter((each) => each !== own?.id).slice(0, MOST_ALIKE)) {
      const [siteId] = part === 'customer' && !draft.siteId ? await sitesLike(reader, id, draft.site.address) : [];
      alike[part].push(await (siteId ? placeOf(reader, 'site', siteId) : placeOf(reader, part, id)));
    }
  }
  return alike;
}

/** Latest first, without the one that the draft corrects. */
async function visitsTo(reader: Reader, unitId: Id, { corrects }: Certificate): Promise<CertificateRow[]> {
  const stands = ({ id, state, supersededBy }: CertificateRow): boolean =>
    state !== 'draft' && state !== 'rejected' && !supersededBy && id !== corrects?.id;
  const rows = (await listCertificates(reader, { unitId })).filter(stands);
  return rows.sort((a, b) => (b.visitDate ?? '').localeCompare(a.visitDate ?? ''));
}

async function unitLeft(reader: Reader, draft: Certificate, original: Certificate, to?: Id): Promise<Found['left']> {
  const unit = await getSurvivor(reader, 'unit', original.unitId);
  if (!unit || unit.id === to) return null;
  const [own] = await visitsTo(reader, unit.id, draft);
  const equipment = own && (await reader.get('certificate', own.id))?.body.equipment;
  if (equipment) return { unit, number: own.number ?? 'its last certificate', equipment };
  const charged = original.type === 'commissioning' && chargeLines(original).length > 0;
  return charged ? { unit, number: null, equipment: { ...unit.body, additionalChargeGrams: null } } : null;
}

async function find(reader: Reader, draft: Certificate): Promise<Found> {
  const linked: Found['linked'] = { customer: {}, site: {}, unit: {} };
  for (const part of PARTS) linked[part] = await placeOf(reader, part, draft[LINK[part]]);
  const [{ site }, { unit }] = [linked.site, linked.unit];
  const original = (draft.corrects && (await reader.get('certificate', draft.corrects.id))?.body) ?? null;
  const [latest] = unit ? await visitsTo(reader, unit.id, draft) : [];
  const successor = await placeOf(reader, 'unit', unit?.body.replacedBy?.unitId);
  const replaced = await getSurvivor(reader, 'unit', replacedId(draft));
  return {
    linked,
    alike: await alikeOf(reader, draft, linked),
    unitsAtSite: site && isSought(draft, 'site') ? (await unitsOf(reader, { siteId: site.id })).length : 0,
    successor: successor.unit?.id === unit?.id ? {} : successor,
    replaced,
    visitedSince: (latest?.visitDate ?? '') > (draft.visitDate ?? ''),
    original,
    left: original && (await unitLeft(reader, draft, original, unit?.id)),
  };
}

export const planSubject = async (reader: Reader, draft: Certificate): Promise<Plan> =>
  planOf(draft, await find(reader, draft));

/** Carries out the draft's plan, and gives the records that the certificate is to name. */
export async function keepSubject(client: Client, writer: Writer, draft: Certificate): Promise<Required<SubjectIds>> {
  const { questions, steps, ids } = await planSubject(writer, draft);
  if (questions[0]) throw new CertificateRefusal(`Answer this first: ${questions[0].title}`);
  const [customerId, siteId, unitId] = PARTS.map((part) => ids[part] ?? client.newId()) as [Id, Id, Id];

  for (const { action, part, id, fields } of steps) {
    if (action === 'add') {
      if (part === 'customer') await writer.put(part, customerId, { ...(fields as Customer), notes: '' });
      if (part === 'site') await writer.put(part, siteId, { ...(fields as Site), customerId });
      if (part === 'unit')
        await writer.put(part, unitId, { ...newUnit(client, siteId, fields as Equipment), ...fields });
    } else if (id) {
      const move = part === 'site' ? { customerId } : { siteId };
      const replace = { replacedBy: { unitId, on: draft.visitDate ?? localDate(client.clock.now()) } };
      await writer.patch(part, id, { change: fields, move, replace }[action]);
    }
  }
  return { customerId, siteId, unitId };
}
