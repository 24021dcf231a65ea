import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { multiCertificate, splitCertificate, vrfCertificate } from '../../../test/certificates';
import { faultsIn, fonts, mediaStore, sourceOf } from '../../../test/documents';
import { heatRecoveryCertificate } from '../../../test/heatRecovery';
import { faultsOn, lines, squeezed, textOf } from '../../../test/pages';
import { readPdf } from '../../../test/readPdf';
import { sectionsOf } from '../../certificates/form';
import { reportOf } from '../../certificates/report';
import { makePdf } from '../files';
import { toHtml } from '../render/html';
import { certificatePages, certificateParts } from './pages';

const blockOf = (draft, key) =>
  sourceOf(draft).certificate.snapshot.wording.sections.find((section) => section.key === key)?.blocks[0];

describe('the heat-recovery sample', () => {
  const draft = heatRecoveryCertificate();
  const source = sourceOf(draft, { logo: mediaStore().logo(60, 20), footerText: 'Registered in England and Wales.' });
  const pages = certificatePages(source);

  test('fills every section, and takes at most five pages', () => {
    const filled = reportOf(draft).map(({ key }) => key);
    const empty = sectionsOf(draft).flatMap(({ key }) => (filled.includes(key) ? [] : key));
    expect(empty).toEqual(['parts', 'photos', 'signatures']);
    expect(pages.length).toBeLessThanOrEqual(5);
    expect(pages.flatMap(faultsOn)).toEqual([]);
  });

  test('prints every value in a real PDF', async () => {
    const plain = sourceOf(draft);
    const { bytes } = await makePdf(certificateParts(plain)[0], mediaStore().pdfMaker);
    expect(faultsIn(readPdf(bytes), plain)).toEqual([]);
  });

  test('gives a head one row, with both modes and their differences', () => {
    const text = pages.map(textOf).join(' ');
    expect(text).toContain(
      'IU-01 Reception Ground floor EX-C45 C2741207 4.5 1-01 Box 1, A 22.0 9.0 −13.0 19.0 39.0 +20.0 780 Level, drain, filter OK · A. Engineer, 5 Jan 2027',
    );
    // Its row and its place in the drawing.
    expect(text.match(/Boardroom/g)).toHaveLength(2);
  });

  test('is drawn on the phone’s route too', () => {
    const html = toHtml({ title: '', pages, bitmaps: new Map() }, fonts);
    expect(html).toContain('>Box 2 · First floor corridor</text>');
    expect(html).not.toContain('NaN');
  });
});

test('a split has its plain table and no drawing, and blank columns drop out', () => {
  expect(blockOf(splitCertificate(), 'indoor').columns).toEqual(['Indoor unit', 'Model', 'Serial number', 'Location']);
  expect(blockOf(splitCertificate(), 'circuit')).toBeUndefined();
  expect(blockOf(multiCertificate(), 'indoor').columns).toEqual([
    'Indoor unit',
    'Model',
    'Serial number',
    'Room',
    'On',
    'Off',
    'Diff.',
  ]);
});

test('the drawing joins only what was recorded', () => {
  const joins = (draft) => blockOf(draft, 'circuit').branches.map(({ kind, heads }) => [kind, heads.length]);
  const draft = heatRecoveryCertificate();
  const indoorUnits = draft.equipment.indoorUnits.map((head, n) => (n < 3 ? { ...head, boxId: null } : head));
  expect(joins({ ...draft, equipment: { ...draft.equipment, indoorUnits } })).toEqual([
    ['box', 5],
    ['box', 8],
    ['unknown', 3],
  ]);
  expect(joins(vrfCertificate())).toEqual([['pipe', 12]]);

  const multi = multiCertificate();
  multi.pipework.runs[0].headId = 'indoor-2';
  const [{ kind, heads }] = blockOf(multi, 'circuit').branches;
  expect([kind, ...heads.map(({ link }) => link)]).toEqual(['outdoor', [], ['6.35 / 9.52'], [], []]);
});

test('2 to 64 heads with long names, on any boxes, stay legible and are each drawn and listed once', () => {
  const base = heatRecoveryCertificate();
  const shape = fc.record({
    count: fc.oneof(fc.constant(64), fc.integer({ min: 2, max: 64 })),
    boxes: fc.constantFrom(0, 1, 3, 20),
    modules: fc.integer({ min: 0, max: 5 }),
  });
  fc.assert(
    fc.property(shape, ({ count, boxes, modules }) => {
      const times = (length, make) => Array.from({ length }, (_, n) => make(n));
      const [head] = base.equipment.indoorUnits;
      const indoorUnits = times(count, (n) => ({
        ...head,
        ...{ id: `h${n}`, tag: `AC-${n}`, address: `1-${n}`, port: String(n), model: 'PLFY-M125VEM6-E' },
        ...{ serial: `SN${n}-0123456789AB`, location: 'Second-floor open-plan office, north-east corner by the lifts' },
        boxId: n % (boxes + 1) < boxes ? `b${n % (boxes + 1)}` : null,
      }));
      const each = (value) => Object.fromEntries(indoorUnits.map(({ id }) => [id, value]));
      const pages = certificatePages(
        sourceOf({
          ...base,
          equipment: {
            ...base.equipment,
            indoorUnits,
            branchBoxes: times(boxes, (n) => ({ ...base.equipment.branchBoxes[0], id: `b${n}` })),
            modules: times(modules, (n) => ({ ...base.equipment.modules[0], id: `m${n}` })),
          },
          electrical: { ...base.electrical, modules: {} },
          running: base.running.map((run) => ({ ...run, air: each(run.air[head.id]) })),
          headChecks: each(base.headChecks[head.id]),
        }),
      );
      expect(pages.flatMap(faultsOn)).toEqual([]);
      const all = pages.flatMap(lines);
      expect(all.filter((line) => /^SN\d/.test(line))).toEqual(indoorUnits.map(({ serial }) => serial));
      expect(all.filter((line) => /^AC-\d+$/.test(line))).toHaveLength(2 * count);
      for (const page of pages.filter((page) => lines(page).some((line) => /^SN\d/.test(line))))
        expect(textOf(page)).toMatch(/Cooling air, °C Heating air, °C Unit/);
    }),
    { numRuns: 12 },
  );
});

describe.each([
  ['with a logo', mediaStore().logo(60, 20)],
  ['with none', null],
])('the letterhead %s', (_, logo) => {
  const first = (brand) => certificatePages(sourceOf(splitCertificate(), { logo, ...brand }))[0];

  test('keeps a name on one line while there is room', () => {
    expect(lines(first({ name: 'Pennine Refrigeration Services Ltd' }))).toContain(
      'Pennine Refrigeration Services Ltd',
    );
  });

  test('wraps a very long name between words, well clear of its neighbour', () => {
    const name =
      'Pennine and West Riding Refrigeration, Air Conditioning and Heat Pump Services (Northern Division) Limited';
    const page = first({ name });
    const parts = page.filter(({ bold, text, y }) => bold && y < 130 && name.includes(text));
    expect(parts.map(({ text }) => text).join(' ')).toBe(name);
    const widened = page.map((mark) =>
      parts.includes(mark) ? { ...mark, x: mark.x - (logo ? 15 : 0), width: mark.width + 15 } : mark,
    );
    expect(faultsOn(widened)).toEqual([]);
  });
});

test('the footer keeps its line breaks', () => {
  const [page] = certificatePages(sourceOf(splitCertificate(), { footerText: 'Company 0123\r\n\nVAT 456\n' }));
  expect(lines(page).map(squeezed)).toEqual(expect.arrayContaining(['Company0123', 'VAT456']));
});
