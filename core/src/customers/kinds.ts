import { kgCell } from '../records/cells';
import type { Id } from '../records/common';
import { defineKind, type Lookup, type Row } from '../records/definition';
import { oneLine } from '../reminders/wording';
import { titleOf, type Part } from './details';
import { erasureRemains, mergeCustomers, mergeSites, siteAfterErasure } from './erasure';
import { customer, site, unit } from './records';
import { SITE_LABELS } from './siteDetails';
import { mergeUnits } from './unitEdits';
import { SYSTEMS } from './systems';

/* These spreadsheets use the headings that the customer import reads. */

/** A merged record keeps its row, which names the one that stayed. */
function mergedCell(kind: Part, id: Id, body: object, lookup: Lookup): Row {
  const kept = lookup.body<object>({ kind, schema: { customer, site, unit }[kind] }, id);
  return { 'Merged into': kept && kept !== body ? titleOf(kind, kept) : null };
}

export const customerKind = defineKind({
  kind: 'customer',
  schema: customer,
  version: 2,
  upgrades: {},
  parent: null,
  label: 'Customer',
  name: ({ name }) => [name],
  merge: mergeCustomers,
  remains: erasureRemains,
  traits: ['referable', 'takesChildren'],
  concerns: () => false,
  table: {
    name: 'Customers',
    row: ({ id, body }, lookup) => ({
      Customer: body.name,
      Email: body.email,
      Phone: body.phone,
      Notes: body.notes,
      'Correspondence address': body.postalAddress,
      ...mergedCell('customer', id, body, lookup),
    }),
  },
});

export const siteKind = defineKind({
  kind: 'site',
  schema: site,
  version: 2,
  upgrades: {},
  parent: { field: 'customerId', of: customerKind },
  label: 'Site',
  name: ({ address }) => [address],
  merge: mergeSites,
  traits: ['referable', 'takesChildren'],
  concerns: () => false,
  table: {
    name: 'Sites',
    row({ id, body }, lookup) {
      const owner = lookup.body(customerKind, body.customerId);
      const shown = siteAfterErasure(body, owner ?? undefined);
      return {
        Customer: owner?.name,
        'Site address': oneLine(body.address),
        Region: body.region,
        ...mergedCell('site', id, body, lookup),
        ...Object.fromEntries(
          Object.entries(SITE_LABELS).map(([field, label]) => [
            `Site ${label.toLowerCase()}`,
            shown[field as 'orderNo'],
          ]),
        ),
      };
    },
  },
});

export const unitKind = defineKind({
  kind: 'unit',
  schema: unit,
  version: 2,
  upgrades: {},
  parent: { field: 'siteId', of: siteKind },
  label: 'Unit',
  name: ({ assetRef, model, serial }) => [assetRef, model, serial],
  merge: mergeUnits,
  traits: ['referable'],
  concerns: () => false,
  table: {
    name: 'Units',
    row({ id, body }, lookup) {
      const site = lookup.body(siteKind, body.siteId);
      return {
        Customer: lookup.body(customerKind, site?.customerId)?.name,
        'Site address': site && oneLine(site.address),
        Manufacturer: body.manufacturer,
        Model: body.model,
        'Serial number': body.serial,
        'Unit location': body.location,
        Refrigerant: body.refrigerant,
        'Factory charge (kg)': kgCell(body.factoryChargeGrams),
        'Additional charge (kg)': kgCell(body.additionalChargeGrams),
        'Other serial numbers': [...body.modules, ...body.indoorUnits].flatMap(({ serial }) => serial || []).join('; '),
        Retired: body.retired?.on,
        'Asset reference': body.assetRef,
        'Plate unreadable': body.plateUnreadable ? 'Yes' : null,
        Replaced: body.replacedBy?.on,
        ...mergedCell('unit', id, body, lookup),
        System: body.system && SYSTEMS[body.system],
        'Area served': body.areaServed,
        'Capacity (kW)': body.capacityKw,
        Installed: body.installedOn,
        'Warranty marked registered': body.warrantyRegistered?.on,
        'Warranty reference': body.warrantyRegistered?.reference,
      };
    },
  },
});

export const customerKinds = [customerKind, siteKind, unitKind];
