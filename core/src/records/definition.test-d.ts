import type { Customer } from '../customers/records';
import type { defineKind } from './definition';

/* Nothing imports this. It is here so that `tsc` fails if a definition could leave out a part or name a wrong field. */

type Given = Parameters<typeof defineKind<Customer & { ownerId: string; age: number }, 'customer'>>[0];
type Refuses<Candidate> = Candidate extends Given ? false : true;
type Holds<Claim extends true> = Claim;

type Part =
  'kind' | 'schema' | 'version' | 'upgrades' | 'parent' | 'label' | 'name' | 'merge' | 'traits' | 'concerns' | 'table';
type With<Changes> = Omit<Given, keyof Changes> & Changes;
type ParentAt<Field> = With<{ parent: { field: Field; of: NonNullable<Given['parent']>['of'] } }>;

export type Checks = [
  Holds<{ [Missing in Part]: Refuses<Omit<Given, Missing>> }[Part]>,
  Holds<ParentAt<'ownerId'> extends Given ? true : false>,
  Holds<Refuses<ParentAt<'siteId'>>>,
  Holds<Refuses<ParentAt<'age'>>>,
  Holds<Refuses<With<{ traits: ['chatty'] }>>>,
];
