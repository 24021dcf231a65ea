import { correction } from '@hvac/core/certificates/copies';
import { auditProblem } from '@hvac/core/certificates/audit';
import { contentFingerprint } from '@hvac/core/certificates/fingerprint';
import { snapshotOf } from '@hvac/core/certificates/submit';
import { summaryOf } from '@hvac/core/certificates/wording/summary';
import { indexRow } from '@hvac/core/documents/certificate/indexRow';
import { readBody } from '@hvac/core/records/bodies';
import { readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { actor, company, engineer } from '../../core/test/certificates';
import { planEmails } from '../src/data/documents/emails';
import { certificates, releasedCompany } from './format1/company';
import { changedWords, pinnedText, printedText, SAME_WORDS, textOf } from './format1/wording';

// This file runs as a later release would: with a field added, labels renamed, and a formula, a rule and a format changed.

vi.mock('@hvac/core/certificates/records', async (original) => {
  const records = await original();
  const { group, text, withDefault } = await import('@hvac/core/records/fields');
  const certificate = group({ ...records.certificate.shape, colour: withDefault(text, 'Ivory') });
  return { ...records, certificate };
});

vi.mock('@hvac/core/certificates/sections/equipment', async (original) => {
  const sections = await original();
  const { text } = await import('@hvac/core/certificates/fields');
  function outdoorSection(certificate) {
    const {
      groups: [first, ...rest],
      ...section
    } = sections.outdoorSection(certificate);
    const renamed = first.fields.map((field) =>
      field.path === 'equipment.manufacturer' ? { ...field, label: 'Brand' } : field,
    );
    return {
      ...section,
      groups: [{ ...first, fields: [...renamed, text('colour', 'Casing colour', 'text')] }, ...rest],
    };
  }
  return { ...sections, outdoorSection };
});

vi.mock('@hvac/core/certificates/state', async (original) => {
  const state = await original();
  return {
    ...state,
    TYPE_LABELS: { ...state.TYPE_LABELS, commissioning: 'Start-up' },
    RESULT_LABELS: { ...state.RESULT_LABELS, passWithDefects: 'Conditional' },
  };
});

vi.mock('@hvac/core/certificates/declarations', () => ({
  declaration: () => 'I accept this work.',
}));

vi.mock('@hvac/core/certificates/fgas/saturation', async (original) => ({
  ...(await original()),
  subcoolK: () => 3.3,
}));

vi.mock('@hvac/core/certificates/fgas/rules', async (original) => {
  const { RULES } = await original();
  const bands = [{ from: 1, months: 9, monthsWithDetection: 9 }];
  return { RULES: { ...RULES, tonnes: { ...RULES.tonnes, bands }, r32Room: { ...RULES.r32Room, aboveKg: 4 } } };
});

vi.mock('@hvac/core/dates/dates', async (original) => ({ ...(await original()), formatDate: (date) => date }));

// The release that first froze wordings issued this one. Never make it again.
const stored = (name) => readFileSync(new URL(`./fixtures/format-2/${name}`, import.meta.url), 'utf8');
const { schema, body, fingerprint, ...numbered } = JSON.parse(stored('multi.json'));
const issued = readBody('certificate', schema, body);

function expectReleasedNames(certificate) {
  const { type, facts } = summaryOf(certificate);
  expect(type).toBe('Commissioning');
  expect(facts).toContainEqual({ label: 'Result', value: 'Pass with defects' });
  expect(facts).toContainEqual({ label: 'Visit', value: '2 Jul 2026' });
  expect(indexRow({ certificate, ...numbered }, [], [])).toMatchObject({ Type: type, Result: 'Pass with defects' });
}

test('a draft shows every change', async () => {
  const { office } = await releasedCompany();
  const draft = correction(issued, { id: 'earlier', number: numbered.issue.number }, actor);
  const certificate = { ...draft, snapshot: snapshotOf(draft, company, engineer) };
  const text = await textOf(office, { certificate, issue: null, supersededBy: null });
  for (const words of [
    'Ivory',
    'Brand',
    'Start-up certificate',
    'Conditional',
    'I accept this work.',
    '3.3 K',
    'Every 9 months',
    'Large enough',
    '2026-07-02',
  ]) {
    expect(text).toContain(words);
  }
  expect(summaryOf(draft).type).toBe('Start-up');
});

test('a certificate issued with its wording keeps every word and figure, and its fingerprint', async () => {
  const { office } = await releasedCompany();
  expect(issued.colour).toBe('Ivory');
  const text = await textOf(office, { certificate: issued, ...numbered });
  expect(changedWords(stored('multi.txt'), text)).toEqual(SAME_WORDS);
  expect([contentFingerprint(issued), auditProblem(issued)]).toEqual([fingerprint, null]);
  expectReleasedNames(issued);
});

test('so does every certificate that format 1 locked', async () => {
  const { office } = await releasedCompany();
  for (const [name, pinned] of Object.entries(certificates).filter(([, each]) => each.body.status !== 'draft')) {
    const { body: read } = await office.records.get('certificate', pinned.id);
    expect([read.colour, contentFingerprint(read)], name).toEqual(['Ivory', pinned.fingerprint]);
    expect.soft(changedWords(pinnedText(name), await printedText(office, pinned.id)), name).toEqual(SAME_WORDS);
  }
  const { id, issue } = certificates.multi;
  expectReleasedNames((await office.records.get('certificate', id)).body);
  expect((await planEmails(office, [id])).emails[0].body).toContain(`Commissioning certificate ${issue.number}`);
});
