import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { issued, splitCertificate } from '../../test/certificates';
import { resolveConflict } from './conflicts';
import { fieldLabel, valueText } from './describe';
import { includesEdits, mediaIn, nextEdits } from './payload';

const value = fc.constantFrom('', 'a', 'b', null, { x: 1 }, [1, 2]);
const fields = fc.record({ name: value, email: value, phone: value, notes: value });
const equal = (a, b) => JSON.stringify(a) === JSON.stringify(b);

describe('merging by field', () => {
  it('takes each change, and shows every value that it overwrites', () => {
    fc.assert(
      fc.property(fields, fields, fields, (ancestor, mine, theirs) => {
        const { write, clashes = [] } = resolveConflict('customer', { mine, theirs, ancestor });
        const merged = write?.body ?? theirs;
        for (const field of Object.keys(mine)) {
          const [iChanged, theyChanged] = [mine, theirs].map((side) => !equal(side[field], ancestor[field]));
          expect(merged[field]).toEqual(iChanged ? mine[field] : theirs[field]);
          const clashed = iChanged && theyChanged && !equal(mine[field], theirs[field]);
          expect(clashes.filter((clash) => clash.field === field)).toEqual(
            clashed ? [{ field, kept: mine[field], other: theirs[field] }] : [],
          );
        }
      }),
    );
  });

  it('has nothing left to do once its result is on the server', () => {
    fc.assert(
      fc.property(fc.option(fields), fields, fields, (ancestor, mine, theirs) => {
        const merged = resolveConflict('unit', { mine, theirs, ancestor }).write?.body ?? theirs;
        expect(resolveConflict('unit', { mine, theirs: merged, ancestor })).toEqual({});
      }),
    );
  });

  it('keeps a field that only the other side knows', () => {
    const sides = { ancestor: { name: 'a' }, mine: { name: 'b' }, theirs: { name: 'a', vatNo: '1' } };
    expect(resolveConflict('customer', sides).write.body).toEqual({ name: 'b', vatNo: '1' });
  });

  it('lets an edit outlive a deletion, whichever arrives first', () => {
    const [ancestor, edited] = [{ name: 'a' }, { name: 'b' }];
    expect(resolveConflict('customer', { ancestor, mine: edited, theirs: null })).toEqual({ write: { body: edited } });
    expect(resolveConflict('customer', { ancestor, mine: null, theirs: edited })).toEqual({});
  });
});

describe('certificates', () => {
  const draft = splitCertificate();
  const at = (hour, defects, status = 'draft') => ({
    ...draft,
    defects,
    status,
    updatedAt: `2027-01-06T${hour}:00:00.000Z`,
  });
  const resolve = (mine, theirs) => resolveConflict('certificate', { mine, theirs, ancestor: draft });

  it('keeps the later draft in place and the other as a copy', () => {
    expect(resolve(at(11, 'a'), at(10, 'b'))).toEqual({ write: { body: at(11, 'a') }, copy: 'theirs' });
    expect(resolve(at(10, 'a'), at(11, 'b'))).toEqual({ copy: 'mine' });
  });

  it.each(['pending', 'rejected', 'issued'])("lets the server's copy stand when either side is %s", (status) => {
    expect(resolve(at(11, 'a'), at(10, 'b', status))).toEqual({ copy: 'mine' });
    expect(resolve(at(11, 'a', status), at(10, 'b'))).toEqual({ copy: 'mine' });
  });

  it('makes no copy of identical content, but says when a decision was lost', () => {
    expect(resolve(draft, issued(draft))).toEqual({ overtaken: false });
    expect(resolve(at(11, 'a', 'rejected'), at(10, 'a', 'issued'))).toEqual({ overtaken: true });
  });

  it('counts a half-typed figure as content', () => {
    expect(resolve({ ...draft, typed: { 'vacuum.holdMin': '6,' } }, draft)).toEqual({ copy: 'mine' });
  });
});

it('keeps the further read marker', () => {
  const resolve = (a, b) =>
    resolveConflict('readMarker', { mine: { readToSeq: a }, theirs: { readToSeq: b }, ancestor: null });
  expect([resolve(5, 3), resolve(3, 5)]).toEqual([{ write: { body: { readToSeq: 5 } } }, {}]);
});

it('orders a version after everything that it was made from, and only that', () => {
  const writer = fc.constantFrom('a', 'b', 'c');
  const edits = fc.dictionary(writer, fc.integer({ min: 1, max: 4 }));
  fc.assert(
    fc.property(writer, edits, edits, (name, one, other) => {
      const next = nextEdits(name, one, other);
      for (const source of [one, other]) {
        expect([includesEdits(next, source), includesEdits(source, next)]).toEqual([true, false]);
      }
    }),
  );
});

it('finds each file that a body names, once', () => {
  const file = (id) => ({ id, mime: 'image/jpeg', bytes: 1 });
  const body = {
    photos: [{ image: file('a') }, { image: file('a') }],
    lines: [{ id: 'x' }],
    snapshot: { logo: file('b') },
  };
  expect(mediaIn(body)).toEqual(['a', 'b']);
});

it('puts fields and values into words', () => {
  expect(['indoorUnits', 'siteId', 'fgasCertNo'].map(fieldLabel)).toEqual([
    'Indoor units',
    'Site',
    'F-Gas certificate number',
  ]);
  expect(
    valueText([
      { id: '1', model: 'FTXM35', serial: 'J1', location: '' },
      { id: '2', model: 'FTXM25' },
    ]),
  ).toBe('FTXM35, J1; FTXM25');
});
