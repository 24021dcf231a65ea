import fc from 'fast-check';
import { expect, it } from 'vitest';
import { issued, splitCertificate } from '../../test/certificates';
import { auditProblem } from '../certificates/audit';
import { blankCertificate } from '../certificates/blank';
import { problemsOf } from '../certificates/problems';
import { tidy } from '../certificates/submit';
import { customerKind } from '../customers/kinds';
import { readBody, toStore, upgrade } from './bodies';
import { KINDS } from './kinds';

const textsIn = (value, path = []) =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, part]) => textsIn(part, [...path, key]))
    : value === ''
      ? [path]
      : [];

it('names each kind once', () => {
  expect(new Set(KINDS).size).toBe(KINDS.length);
});

it('reads a draft that lacks any of its text fields as if they were blank', () => {
  const draft = splitCertificate();
  fc.assert(
    fc.property(fc.subarray(textsIn(draft)), (missing) => {
      const stored = structuredClone(draft);
      for (const path of missing) delete path.slice(0, -1).reduce((part, key) => part[key], stored)[path.at(-1)];
      const read = readBody('certificate', 1, stored);
      expect([read, problemsOf(read), tidy(read)]).toEqual([draft, problemsOf(draft), tidy(draft)]);
    }),
    { numRuns: 20 },
  );
});

it('shares no default between two bodies', () => {
  const actor = { memberId: 'm', memberName: 'Sam', at: '2027-01-06T09:00:00.000Z' };
  const [a, b] = [blankCertificate('serviceQuick', actor), blankCertificate('serviceQuick', actor)];
  for (const field of ['gasLines', 'typed', 'leakCheck', 'running']) expect(a[field]).not.toBe(b[field]);
});

it('keeps fields that it does not know, at any depth', () => {
  const draft = splitCertificate();
  const stored = { ...draft, weather: 'wet', equipment: { ...draft.equipment, assetRef: 'AC-1' } };
  expect(toStore('certificate', readBody('certificate', 1, stored)).body).toEqual(stored);
});

it('takes the upgrade steps from the stored version on, in order', () => {
  const adding = (mark) => (body) => ({ ...body, name: body.name.concat(mark) });
  const definition = { ...customerKind, version: 4, upgrades: { 3: adding('c'), 1: adding('a') } };
  const names = [1, 2, 3, 4].map((version) => upgrade(definition, { version, body: { name: '' } }).name);
  expect(names).toEqual(['ac', 'c', 'c', '']);
  expect(upgrade(definition, { version: 1, body: {} })).toBeNull();
});

it('stores only changed kinds above the version that the first release edits', () => {
  expect(toStore('stockItem', { name: 'Pump' }).schema).toBe(1);
  expect(toStore('certificate', splitCertificate()).schema).toBeGreaterThan(1);
  expect(toStore('certificate', issued(splitCertificate())).body).not.toHaveProperty('offers');
});

it('does not let a stored certificate say what it was stored as', () => {
  const { schema, body } = toStore('certificate', issued(splitCertificate()));
  const asStored = { version: schema, changes: [{ field: 'defects', was: body.defects, read: 'Forged' }] };
  expect(auditProblem(readBody('certificate', schema, body))).toBeNull();
  expect(auditProblem(readBody('certificate', schema, { ...body, defects: 'Forged', asStored }))).toMatch('altered');
});
