import { blankEquipment } from '@hvac/core/certificates/blank';
import { canonicalJson } from '@hvac/core/text/canonicalJson';
import { withCustomer, withSite, withUnit } from '@hvac/core/certificates/subject';
import type { Certificate, Subject } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import type { Client } from '../../sync/types';
import { newUnit } from '../customers/newUnit';
import { searchCustomers, sitesOf, unitsBySerial } from '../customers/queries';
import { searchKey } from '@hvac/core/text/keys';
import type { Reader, Writer } from '../types';

/** A unit brings its site, a site its customer, and a customer their only site. */
export interface SubjectIds {
  customerId?: Id | null;
  siteId?: Id | null;
  unitId?: Id | null;
}

/** Reads the records, and gives the edit that copies them into a draft. Those that have gone are left as they are. */
export async function subjectEdit(reader: Reader, ids: SubjectIds): Promise<(draft: Certificate) => Certificate> {
  const unit = ids.unitId ? await reader.get('unit', ids.unitId) : null;
  const siteId = unit?.body.siteId ?? ids.siteId;
  const site = siteId ? await reader.get('site', siteId) : null;
  const customerId = site?.body.customerId ?? ids.customerId;
  const customer = customerId ? await reader.get('customer', customerId) : null;
  const [first, second] = customer && !site ? await reader.list('site', { parentId: customer.id, limit: 2 }) : [];
  return (draft) => {
    // What is linked already keeps any changes that have been typed over it.
    let next = customer && customer.id !== draft.customerId ? withCustomer(draft, customer) : draft;
    if (site && site.id !== next.siteId) next = withSite(next, site);
    if (first && !second && !next.siteId && next.site.address.trim() === '') next = withSite(next, first);
    return unit && unit.id !== next.unitId ? withUnit(next, unit) : next;
  };
}

const NOTHING: Subject = {
  customer: { name: '', email: '', phone: '' },
  site: { address: '', region: 'GB' },
  equipment: blankEquipment(),
};

const same = (a: string, b: string): boolean => searchKey(a) === searchKey(b);

/** A name alone is not enough: two customers can share one. */
async function knownCustomer(reader: Reader, { customer, site }: Subject): Promise<Id | undefined> {
  for (const row of await searchCustomers(reader, customer.name, 50)) {
    if (!same(row.name, customer.name)) continue;
    const contacts = (['email', 'phone'] as const).filter((key) => customer[key] && row[key]);
    if (contacts.some((key) => same(customer[key], row[key]))) return row.id;
    if (contacts.length > 0 && !site.address) continue;
    if ((await sitesOf(reader, row.id)).some(({ address }) => same(address, site.address))) return row.id;
  }
  return undefined;
}

function changes<T extends object>(from: T, to: T): Partial<T> {
  const changed = Object.entries(to).filter(
    ([key, value]) => canonicalJson(value) !== canonicalJson(from[key as keyof T]),
  );
  return Object.fromEntries(changed) as Partial<T>;
}

/**
 * Creates the certificate's customer, site and unit, or finds those that were typed in again. A record that exists
 * takes only what the engineer changed, so an old draft does not undo the office's later edits.
 */
export async function keepSubject(
  client: Client,
  writer: Writer,
  certificate: Certificate,
): Promise<Required<SubjectIds>> {
  const { customer, site, equipment, serviceMonths } = certificate;
  const copiedIn = (linked: Id | null): Subject => (linked ? (certificate.copiedIn ?? certificate) : NOTHING);

  async function keep(kind: 'customer' | 'site' | 'unit', id: Id, edits: object, whole: () => object): Promise<void> {
    const stored = await writer.get(kind, id);
    if (!stored) return writer.put(kind, id, whole() as never);
    const fields = changes<object>(stored.body, edits);
    if (Object.keys(fields).length > 0) await writer.patch(kind, id, fields);
  }

  const customerId = certificate.customerId ?? (await knownCustomer(writer, certificate)) ?? client.newId();
  const customerEdits = changes(copiedIn(certificate.customerId).customer, customer);
  await keep('customer', customerId, customerEdits, () => ({ ...customer, notes: '' }));

  const siteId =
    certificate.siteId ??
    (await sitesOf(writer, customerId)).find(({ address }) => same(address, site.address))?.id ??
    client.newId();
  await keep('site', siteId, changes(copiedIn(certificate.siteId).site, site), () => ({ ...site, customerId }));

  const unitId =
    certificate.unitId ??
    (await unitsBySerial(writer, equipment.serial)).find((unit) => unit.siteId === siteId && !unit.retired)?.id ??
    client.newId();
  const interval = serviceMonths === null ? {} : { serviceMonths };
  const unitEdits = { ...changes(copiedIn(certificate.unitId).equipment, equipment), ...interval };
  await keep('unit', unitId, unitEdits, () => ({ ...newUnit(client, siteId, equipment), ...interval }));

  return { customerId, siteId, unitId };
}
