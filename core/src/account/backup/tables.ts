import { formatUkTime } from '../../dates/ukTime';
import type { CsvCell } from '../../text/csv';
import type { Id, Instant } from '../../records/common';
import type { Bodies, Kind, Stored } from '../../records/kinds';
import { oneLine } from '../../reminders/wording';
import { CYLINDER_USES, ENTRY_LABELS } from '../../stock/labels';

export type Row = Record<string, CsvCell | undefined>;

/** What a row may ask about other records. */
export interface Lookup {
  body<K extends Kind>(kind: K, id: Id | null | undefined): Bodies[K] | undefined;
  numberOf(certificateId: Id): string;
  /** Where the record's photo, document or voice note was written. */
  pathOf(recordId: Id): string | undefined;
}

interface Table<K extends Kind> {
  name: string;
  row(record: Stored<K>, lookup: Lookup): Row;
}

const kg = (grams: number | null): number | null => (grams === null ? null : grams / 1000);
const time = (instant: Instant | null): string | null => instant && formatUkTime(instant);
const person = (lookup: Lookup, id: Id): string | undefined => lookup.body('member', id)?.displayName;

export function conversationName(lookup: Lookup, id: Id): string {
  const conversation = lookup.body('conversation', id);
  const names = conversation?.memberIds.flatMap((member) => person(lookup, member) ?? []);
  return conversation?.title || names?.join(', ') || 'Chat';
}

/** One spreadsheet a kind. Customers and units use the headings that the customer import reads. */
export const TABLES: { [K in Kind]?: Table<K> } = {
  company: {
    name: 'Company',
    row: ({ body }) => ({
      Name: body.name,
      Address: oneLine(body.address),
      Phone: body.phone,
      Email: body.email,
      'F-Gas certificate number': body.fgasCertNo,
    }),
  },
  member: {
    name: 'Team',
    row: ({ body }) => ({
      Name: body.displayName,
      'F-Gas operative number': body.fgasOperativeNo,
      Category: body.category,
      Instruments: body.instruments.map(({ name, serial }) => `${name} ${serial}`.trim()).join('; '),
    }),
  },
  customer: {
    name: 'Customers',
    row: ({ body }) => ({ Customer: body.name, Email: body.email, Phone: body.phone, Notes: body.notes }),
  },
  site: {
    name: 'Sites',
    row: ({ body }, lookup) => ({
      Customer: lookup.body('customer', body.customerId)?.name,
      'Site address': oneLine(body.address),
      Region: body.region,
    }),
  },
  unit: {
    name: 'Units',
    row({ body }, lookup) {
      const site = lookup.body('site', body.siteId);
      return {
        Customer: lookup.body('customer', site?.customerId)?.name,
        'Site address': site && oneLine(site.address),
        Manufacturer: body.manufacturer,
        Model: body.model,
        'Serial number': body.serial,
        'Unit location': body.location,
        Refrigerant: body.refrigerant,
        'Factory charge (kg)': kg(body.factoryChargeGrams),
        'Additional charge (kg)': kg(body.additionalChargeGrams),
        'Other serial numbers': [...body.modules, ...body.indoorUnits].flatMap(({ serial }) => serial || []).join('; '),
        Retired: body.retired?.on,
      };
    },
  },
  job: {
    name: 'Jobs',
    row: ({ body }, lookup) => ({
      Customer: lookup.body('customer', body.customerId)?.name,
      Job: body.title,
      Scheduled: time(body.scheduledAt),
      Notes: body.notes,
    }),
  },
  jobItem: {
    name: 'Job folders',
    row: ({ id, body }, lookup) => ({
      Job: lookup.body('job', body.jobId)?.title,
      Added: time(body.addedAt),
      Certificate: body.type === 'certificate' ? lookup.numberOf(body.certificateId) : null,
      Name: body.type === 'document' ? body.name : body.type === 'photo' ? body.photo.caption : null,
      File: lookup.pathOf(id),
    }),
  },
  certificateEvent: {
    name: 'Certificate events',
    row: ({ body }, lookup) => ({
      Certificate: lookup.numberOf(body.certificateId),
      Time: time(body.at),
      Action: body.action,
      By: body.memberName,
      Detail: body.detail,
    }),
  },
  stockItem: {
    name: 'Parts',
    row: ({ body }, lookup) => ({
      Part: body.name,
      SKU: body.sku,
      Minimum: body.minQty,
      Van: person(lookup, body.memberId),
    }),
  },
  stockMovement: {
    name: 'Part movements',
    row: ({ body, author }, lookup) => ({
      Part: lookup.body('stockItem', body.stockItemId)?.name,
      Time: time(body.at),
      Change: body.change,
      Note: body.note,
      By: person(lookup, author),
    }),
  },
  cylinder: {
    name: 'Cylinders',
    row: ({ body }, lookup) => ({
      Cylinder: body.cylinderNo,
      Gas: body.gas,
      Use: CYLINDER_USES[body.use],
      Van: person(lookup, body.memberId),
    }),
  },
  gasMovement: {
    name: 'Cylinder movements',
    row: ({ body, author }, lookup) => ({
      Cylinder: lookup.body('cylinder', body.cylinderId)?.cylinderNo,
      Time: time(body.at),
      Movement: ENTRY_LABELS[body.kind],
      'Amount (kg)': kg(body.grams),
      'Consignment note': body.consignmentNote,
      Note: body.note,
      By: person(lookup, author),
    }),
  },
  message: {
    name: 'Messages',
    row: ({ id, body, author }, lookup) => ({
      Conversation: conversationName(lookup, body.conversationId),
      Time: time(body.sentAt),
      From: person(lookup, author),
      Text: body.type === 'text' ? body.text : null,
      File: lookup.pathOf(id),
    }),
  },
};
