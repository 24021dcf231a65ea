import { kgCell, timeCell } from '../records/cells';
import { defineKind, itsAuthor } from '../records/definition';
import { byField } from '../records/merging';
import { memberKind, memberName } from '../team/kinds';
import { CYLINDER_USES, ENTRY_LABELS } from './labels';
import { cylinder, gasMovement, stockItem, stockMovement } from './records';

export const stockItemKind = defineKind({
  kind: 'stockItem',
  schema: stockItem,
  version: 1,
  upgrades: {},
  parent: { field: 'memberId', of: memberKind },
  label: 'Part',
  name: ({ name }) => [name],
  merge: byField(),
  traits: ['referable', 'expendable'],
  concerns: ({ body }, memberId) => body.memberId === memberId,
  table: {
    name: 'Parts',
    row: ({ body }, lookup) => ({
      Part: body.name,
      SKU: body.sku,
      Minimum: body.minQty,
      Van: memberName(lookup, body.memberId),
    }),
  },
});

export const stockMovementKind = defineKind({
  kind: 'stockMovement',
  schema: stockMovement,
  version: 2,
  upgrades: {},
  parent: { field: 'stockItemId', of: stockItemKind },
  label: 'Stock movement',
  name: () => [],
  merge: byField(),
  traits: ['wholeOrNothing'],
  concerns: itsAuthor,
  table: {
    name: 'Part movements',
    row: ({ body, author }, lookup) => ({
      Part: lookup.body(stockItemKind, body.stockItemId)?.name,
      Time: timeCell(body.at),
      Change: body.change,
      Note: body.note,
      By: memberName(lookup, author),
      Counted: body.count,
    }),
  },
});

export const cylinderKind = defineKind({
  kind: 'cylinder',
  schema: cylinder,
  version: 2,
  upgrades: {},
  parent: { field: 'memberId', of: memberKind },
  label: 'Cylinder',
  name: ({ gas, cylinderNo }) => [gas, cylinderNo],
  merge: byField(),
  traits: ['referable'],
  concerns: ({ body }, memberId) => body.memberId === memberId,
  table: {
    name: 'Cylinders',
    row: ({ body }, lookup) => ({
      Cylinder: body.cylinderNo,
      Gas: body.gas,
      Use: CYLINDER_USES[body.use],
      Van: memberName(lookup, body.memberId),
      'Maximum (kg)': kgCell(body.maxGrams),
      Received: body.receivedOn,
      Supplier: body.supplier,
      'Delivery note': body.deliveryNote,
    }),
  },
});

export const gasMovementKind = defineKind({
  kind: 'gasMovement',
  schema: gasMovement,
  version: 2,
  upgrades: {},
  parent: { field: 'cylinderId', of: cylinderKind },
  label: 'Gas movement',
  name: () => [],
  merge: byField(),
  traits: ['wholeOrNothing'],
  concerns: itsAuthor,
  table: {
    name: 'Cylinder movements',
    row: ({ body, author }, lookup) => ({
      Cylinder: lookup.body(cylinderKind, body.cylinderId)?.cylinderNo,
      Time: timeCell(body.happenedAt ?? body.at),
      Movement: ENTRY_LABELS[body.kind],
      'Amount (kg)': kgCell(body.grams),
      'Consignment note': body.consignmentNote,
      Note: body.note,
      By: memberName(lookup, author),
      Supplier: body.supplier,
      'Delivery note': body.deliveryNote,
      Customer: body.work?.customer,
      'Serial number': body.work?.serial,
      Reason: body.work?.reason,
      Voided: body.voided && timeCell(body.voided.at),
    }),
  },
});

export const stockKinds = [stockItemKind, stockMovementKind, cylinderKind, gasMovementKind];
