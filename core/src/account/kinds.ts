import { defineKind } from '../records/definition';
import { firstStands } from '../records/merging';
import { keyRotation } from './records';

export const keyRotationKind = defineKind({
  kind: 'keyRotation',
  schema: keyRotation,
  version: 1,
  upgrades: {},
  parent: null,
  label: 'Company key',
  name: () => [],
  merge: firstStands,
  traits: ['appendOnly', 'holdsKeys'],
  concerns: () => false,
  table: null,
});

export const accountKinds = [keyRotationKind];
