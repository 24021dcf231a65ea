import { monthsAfter } from '../dates/dates';
import type { Id } from '../records/common';
import type { Customer, Equipment, Site, Unit } from '../customers/records';
import { blankEquipment } from './blank';
import { withoutTyped } from './paths';
import type { Certificate, Subject } from './records';

interface Known<Body> {
  id: Id;
  body: Body;
}

/** A unit's equipment, without its label, reminders and other housekeeping. */
export function equipmentOf(unit: Equipment): Equipment {
  const equipment = blankEquipment();
  const keys = Object.keys(equipment) as (keyof Equipment)[];
  return Object.assign(equipment, Object.fromEntries(keys.map((key) => [key, unit[key]])));
}

function copyIn(certificate: Certificate, details: Partial<Subject>): Certificate {
  const { customer, site, equipment } = certificate.copiedIn ?? certificate;
  return { ...certificate, ...details, copiedIn: { customer, site, equipment, ...details } };
}

/** Makes the draft about a known unit, or with null about a new one. */
export function withUnit(certificate: Certificate, unit: Known<Unit> | null): Certificate {
  const equipment = unit ? equipmentOf(unit.body) : blankEquipment();
  const next = copyIn({ ...withoutTyped(certificate, 'equipment'), unitId: unit?.id ?? null }, { equipment });
  const months = unit?.body.serviceMonths;
  if (!months || !next.visitDate || next.serviceMonths === null) return next;
  return { ...next, serviceMonths: months, nextServiceDate: monthsAfter(next.visitDate, months) };
}

/** A known unit belongs to its site, so it goes when the site changes. One that was typed in stays. */
export function withSite(certificate: Certificate, site: Known<Site> | null): Certificate {
  const moved = certificate.unitId !== null && certificate.siteId !== site?.id;
  const { address = '', region = 'GB' } = site?.body ?? {};
  const next = moved ? withUnit(certificate, null) : certificate;
  return copyIn({ ...next, siteId: site?.id ?? null }, { site: { address, region } });
}

/** Likewise, a known site goes when the customer changes. */
export function withCustomer(certificate: Certificate, customer: Known<Customer> | null): Certificate {
  const moved = certificate.siteId !== null && certificate.customerId !== customer?.id;
  const { name = '', email = '', phone = '', erasedAt } = customer?.body ?? {};
  const next = moved ? withSite(certificate, null) : certificate;
  return copyIn(
    { ...next, customerId: customer?.id ?? null },
    { customer: { name, email, phone, ...(erasedAt && { erasedAt }) } },
  );
}
