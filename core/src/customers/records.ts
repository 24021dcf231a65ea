import * as z from 'zod/mini';
import { date, figure, flag, group, id, instant, list, maybe, oneOf, text, withDefault } from '../records/fields';

/** The record that this one turned out to be. It stays, since certificates and labels name it for good. */
const mergedInto = z.nullish(id);

export const customer = group({
  name: text,
  email: text,
  phone: text,
  /** Where it is not the site's. */
  postalAddress: z.optional(z.string()),
  /** See `erasure.ts`. */
  erasedAt: z.nullish(instant),
  nameErasedAt: z.nullish(instant),
  notes: text,
  mergedInto,
});
export type Customer = z.infer<typeof customer>;

export const region = withDefault(oneOf('GB', 'NI'), 'GB');
export type Region = z.infer<typeof region>;

const detail = z.optional(z.string());

export const site = group({
  customerId: id,
  address: text,
  region,
  /** Who is sent its certificates, in place of the customer. */
  contactName: detail,
  contactEmail: detail,
  contactPhone: detail,
  orderNo: detail,
  accessNotes: detail,
  /** The last erasure of its customer that was known when those were written. See `erasure.ts`. */
  erasedAt: z.nullish(instant),
  mergedInto,
});
export type Site = z.infer<typeof site>;

/** A further outdoor module on the same circuit, and what heads and branch boxes have in common with one. */
export const component = group({ id, model: text, serial: text, location: text });
export type Component = z.infer<typeof component>;

/** An indoor unit. Its `location` is its room. */
export const head = group({
  ...component.shape,
  tag: text,
  floor: text,
  capacityKw: figure,
  /** On the control network. */
  address: text,
  boxId: maybe(id),
  port: text,
});
export type Head = z.infer<typeof head>;

export const branchBox = group({ ...component.shape, ports: figure });
export type BranchBox = z.infer<typeof branchBox>;

const system = oneOf('split', 'multi', 'vrf', 'heatRecovery');
export type System = z.infer<typeof system>;

/** One refrigerant circuit. `model`, `serial` and `location` are those of its first outdoor unit. */
export const equipment = group({
  manufacturer: text,
  model: text,
  serial: text,
  /** Answers for the serial, where there is none to read. */
  plateUnreadable: flag,
  /** The owner's or the firm's own tag for it. */
  assetRef: text,
  location: text,
  modules: list(component),
  indoorUnits: list(head),
  branchBoxes: list(branchBox),
  /** Null until someone chooses. Read it with `systemOf`. */
  system: maybe(system),
  areaServed: text,
  /** Cooling, of all outdoor modules together. */
  capacityKw: figure,
  installedOn: maybe(date),
  refrigerant: text,
  /** Only for a gas that the refrigerant table does not list. */
  typedGwp: figure,
  /** All outdoor modules together. */
  factoryChargeGrams: figure,
  /** Added at installation. Factory plus additional is the total charge. */
  additionalChargeGrams: figure,
  hermetic: flag,
  leakDetection: flag,
});
export type Equipment = z.infer<typeof equipment>;

const importedDate = group({ dueOn: date, importedOn: date });
export type ImportedDate = z.infer<typeof importedDate>;

export const unit = group({
  ...equipment.shape,
  siteId: id,
  /** The 16 characters that its label carries. Never changes. */
  qrToken: z.string(),
  /** The service interval last chosen for it. */
  serviceMonths: figure,
  /** A due date brought from elsewhere, which stands until a later visit is certified. */
  importedDue: maybe(importedDate),
  /** The same for the statutory leak check, which stands until a later one is certified. */
  importedLeakCheck: z.nullish(importedDate),
  /** Each applies only while `dueOn` is still the unit's due date. */
  booking: maybe(group({ dueOn: date, bookedFor: date, at: z.nullish(instant) })),
  snooze: maybe(group({ dueOn: date, until: date })),
  retired: maybe(group({ on: date, reason: text, at: z.nullish(instant) })),
  /** Ends the reminder to register it, whatever any certificate says. */
  warrantyRegistered: z.nullish(group({ reference: text, on: date })),
  mergedInto,
  /** The unit that took its place. Each keeps its own history. */
  replacedBy: z.nullish(group({ unitId: id, on: date })),
});
export type Unit = z.infer<typeof unit>;
