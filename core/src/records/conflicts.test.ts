import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { actor, issued, splitCertificate } from '../../test/certificates';
import { approve, reject, reopen } from '../certificates/transitions';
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
        const { write, clashes = [] } = resolveConflict('site', { mine, theirs, ancestor });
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
        const merged = resolveConflict('site', { mine, theirs, ancestor }).write?.body ?? theirs;
        expect(resolveConflict('site', { mine, theirs: merged, ancestor })).toEqual({});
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
  const edited = { ...draft, defects: 'Rattle', updatedAt: '2027-01-06T18:00:00.000Z' };
  const pending = issued(draft, true);
  const locked = { pending, rejected: reject(pending, actor, 'No'), issued: approve(pending, actor) };
  const resolve = (mine, theirs) => resolveConflict('certificate', { mine, theirs, ancestor: draft });

  it('writes nothing when the server has all of a draft already', () => {
    expect(resolve(draft, edited)).toEqual({});
  });

  it.each(Object.keys(locked))('lets one that is %s beat an edit of its draft, in either order', (status) => {
    const missed = [expect.objectContaining({ values: { defects: 'Rattle' } })];
    expect(resolve(edited, locked[status])).toEqual({ missed });
    expect(resolve(locked[status], edited)).toEqual({ write: { body: locked[status] }, missed });
  });

  it.each(Object.keys(locked))('keeps a different submission as a copy when the server has one %s', (status) => {
    expect(resolve(issued(edited, true), locked[status])).toEqual({ copy: 'mine' });
  });

  it('makes no copy of identical content, but says when a decision was lost', () => {
    expect(resolve(draft, pending)).toEqual({ missed: [] });
    expect(resolve(issued(draft, true), pending)).toEqual({ overtaken: false });
    expect(resolve(locked.rejected, locked.issued)).toEqual({ overtaken: true });
    expect(resolve(locked.issued, { ...reopen(locked.rejected, actor), defects: 'Since' })).toEqual({
      overtaken: true,
    });
  });

  it('counts a half-typed figure as content', () => {
    const mine = { ...draft, typed: { 'vacuum.holdMin': '60,' } };
    expect(resolve(mine, draft).write.body.typed).toEqual({ 'vacuum.holdMin': '60,' });
  });
});

it('keeps the further read marker', () => {
  const resolve = (a, b) =>
    resolveConflict('readMarker', { mine: { readToSeq: a }, theirs: { readToSeq: b }, ancestor: null });
  expect([resolve(5, 3), resolve(3, 5)]).toEqual([{ write: { body: { readToSeq: 5, skipped: [] } } }, {}]);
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
