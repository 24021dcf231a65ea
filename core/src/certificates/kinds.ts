import { unitKind } from '../customers/kinds';
import { timeCell } from '../records/cells';
import { defineKind, itsAuthor } from '../records/definition';
import { firstStands } from '../records/merging';
import { mergeCertificates } from './merge';
import { certificate, certificateEvent } from './records';
import { rememberStored, storedForm } from './stored';
import { systemFromMethod } from './upgrades';

export const certificateKind = defineKind({
  kind: 'certificate',
  schema: certificate,
  version: 2,
  upgrades: { 1: systemFromMethod },
  parent: { field: 'unitId', of: unitKind },
  refersTo: ['customerId', 'siteId', 'unitId'],
  itemsReferTo: { gasLines: 'cylinderId', parts: 'stockItemId' },
  label: 'Certificate',
  name: ({ customer, equipment }) => [customer.name, equipment.serial],
  merge: mergeCertificates,
  traits: ['wholeOrNothing'],
  concerns: ({ body }, memberId) =>
    body.engineerId === memberId || body.audit.some((entry) => entry.memberId === memberId),
  preserve: { read: rememberStored, write: storedForm },
  // An export lists each certificate as it writes its PDF.
  table: null,
});

/** Writable after a trial because exporting goes on. */
export const certificateEventKind = defineKind({
  kind: 'certificateEvent',
  schema: certificateEvent,
  version: 2,
  upgrades: {},
  parent: { field: 'certificateId', of: certificateKind },
  label: 'Audit entry',
  name: () => [],
  merge: firstStands,
  traits: ['appendOnly', 'afterTrial'],
  concerns: itsAuthor,
  table: {
    name: 'Certificate events',
    row: ({ body }, lookup) => ({
      Certificate: lookup.numberOf(body.certificateId),
      Time: timeCell(body.at),
      Action: body.action,
      By: body.memberName,
      Detail: body.detail,
    }),
  },
});

export const certificateKinds = [certificateKind, certificateEventKind];
