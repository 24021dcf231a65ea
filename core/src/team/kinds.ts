import type { Id } from '../records/common';
import { defineKind, type Lookup } from '../records/definition';
import { byField } from '../records/merging';
import { oneLine } from '../reminders/wording';
import { company, member } from './records';

export const companyKind = defineKind({
  kind: 'company',
  schema: company,
  version: 1,
  upgrades: {},
  parent: null,
  label: 'Company',
  name: ({ name }) => [name],
  merge: byField(),
  traits: ['masterOnly', 'neverDeleted'],
  concerns: () => true,
  attachment: ({ logo }) => logo && { file: logo, path: [['Logo']] },
  table: {
    name: 'Company',
    row: ({ body }) => ({
      Name: body.name,
      Address: oneLine(body.address),
      Phone: body.phone,
      Email: body.email,
      'F-Gas certificate number': body.fgasCertNo,
    }),
  },
});

/** Untracked because joining and key changes write it too. Writable after a trial to replace a recovery code. */
export const memberKind = defineKind({
  kind: 'member',
  schema: member,
  version: 1,
  upgrades: {},
  parent: null,
  label: 'Profile',
  name: ({ displayName }) => [displayName],
  merge: byField(),
  traits: ['erasable', 'neverDeleted', 'afterTrial', 'holdsKeys', 'untracked'],
  concerns: ({ id }, memberId) => id === memberId,
  table: {
    name: 'Team',
    row: ({ body }) => ({
      Name: body.displayName,
      'F-Gas operative number': body.fgasOperativeNo,
      Category: body.category,
      Instruments: body.instruments.map(({ name, serial }) => `${name} ${serial}`.trim()).join('; '),
    }),
  },
});

export const memberName = (lookup: Lookup, id: Id): string | undefined => lookup.body(memberKind, id)?.displayName;

export const teamKinds = [companyKind, memberKind];
