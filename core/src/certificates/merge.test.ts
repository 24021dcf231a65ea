import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { actor, issued, multiCertificate, signed, splitCertificate } from '../../test/certificates';
import { enter, newId } from '../../test/editing';
import { auditProblem } from './audit';
import { blankCertificate, blankHead, blankPipeRun } from './blank';
import { followThrough, readyToEdit, withoutSignatures } from './edit';
import { withTypedFigure } from './figures';
import { fieldsOf, sectionsOf } from './form';
import { clearedByMerge, mergeDrafts, missedBy } from './merge';
import { isStale, openOffers, usingOffer, withOffers, withoutOffer } from './offering';
import { describeOffer } from './offerText';
import { valueAt, withValue } from './paths';
import { certificate } from './records';
import { withCustomer } from './subject';
import { asDraft } from './transitions';

const at = (hour, draft) => ({ ...draft, updatedAt: `2027-01-07T${hour}:00:00.000Z` });
const unsigned = (draft) => ({ ...draft, engineerSignature: null, customerSignature: null });
const set = (draft, entries) =>
  Object.entries(entries).reduce(
    (before, [path, value]) => {
      const field = fieldsOf(sectionsOf(before)).find((each) => each.path === path);
      const after = field?.kind === 'figure' ? withTypedFigure(before, field, value) : withValue(before, path, value);
      return followThrough(before, after, newId);
    },
    readyToEdit(draft, newId),
  );
/** The second is the later. */
const merged = (base, one, other) => mergeDrafts(at(10, set(base, one)), at(11, set(base, other)), base);
const offered = (draft) => openOffers(draft).map((offer) => Object.values(describeOffer(draft, offer)).join(' = '));

const blank = blankCertificate('commissioning', actor);
const split = unsigned(splitCertificate());
const multi = unsigned(multiCertificate());

describe('any two edits of a draft', () => {
  const steps = fc.array(fc.record({ what: fc.nat(9), which: fc.nat(400) }), { maxLength: 8 });
  const edits = fc.record({
    base: fc.constantFrom(blank, split, multi, signed(multi), blankCertificate('serviceFull', actor)),
    one: steps,
    other: steps,
    hour: fc.constantFrom(10, 11, 12),
    known: fc.boolean(),
  });

  /** Each text and figure that is typed is unique, so that it can be looked for afterwards. */
  function edited(base, script, side) {
    return script.reduce(
      (draft, { what, which }, index) => {
        const pick = (list) => list[which % (what % 2 ? list.length : Math.min(list.length, 12))];
        const sections = sectionsOf(draft);
        const mark = `${side}0${index}7`;
        if (what === 0) {
          const changes = sections.flatMap(({ groups }) =>
            groups.flatMap((g) => [...(g.adds ?? []), g.remove ?? []].flat()),
          );
          return followThrough(draft, changes[which % changes.length].apply(draft, newId), newId);
        }
        if (what === 1) {
          const image = { id: newId(), mime: 'image/jpeg', bytes: 1, width: 1, height: 1 };
          return { ...draft, photos: [...draft.photos, { image, caption: `<${mark}>`, takenAt: actor.at }] };
        }
        const field = pick(fieldsOf(sections).filter(({ kind }) => ['text', 'figure', 'choice'].includes(kind)));
        if (field.kind === 'choice')
          return set(draft, { [field.path]: field.options[which % field.options.length].value });
        return set(draft, { [field.path]: field.kind === 'figure' && what > 4 ? `${side}.${index}` : `<${mark}>` });
      },
      readyToEdit(base, newId),
    );
  }
  const marks = (value) => JSON.stringify(value).match(/<\d+>/g) ?? [];
  /** Text left behind by a row that has gone, or under a figure that was then worked out, is on no screen. */
  const shownIn = (draft) =>
    marks([draft.photos, fieldsOf(sectionsOf(draft)).map(({ path }) => draft.typed[path] ?? valueAt(draft, path))]);

  const cases = fc.sample(edits, { numRuns: 150, seed: 13 }).map(({ base, one, other, hour, known }) => {
    const [a, b, ancestor] = [at(11, edited(base, one, 1)), at(hour, edited(base, other, 2)), known ? base : null];
    return { a, b, ancestor, result: mergeDrafts(a, b, ancestor) };
  });
  const always = (check) => cases.forEach(check);

  it('lose nothing: whatever was typed is in place or offered, in a draft that can be stored', () => {
    always(({ a, b, result }) => {
      expect(marks(result)).toEqual(expect.arrayContaining([...shownIn(a), ...shownIn(b)]));
      expect(certificate.safeParse(result).error).toBeUndefined();
      expect(auditProblem(result)).toBeNull();
    });
  });

  it('leave each changed figure in its field, or one tap from it', () => {
    always(({ a, b, ancestor, result }) => {
      const choices = [result, ...result.offers.map((offer) => usingOffer(result, offer))];
      for (const side of [a, b]) {
        for (const path of Object.keys(side.typed).filter((each) => !each.startsWith('gasLines'))) {
          const value = valueAt(side, path);
          if (value === null || (ancestor && value === valueAt(ancestor, path))) continue;
          expect(
            choices.map((draft) => valueAt(draft, path)),
            path,
          ).toContain(value);
        }
      }
    });
  });

  it('merge alike in either order', () => {
    always(({ a, b, ancestor, result }) => expect(mergeDrafts(b, a, ancestor)).toEqual(result));
  });

  it('gain nothing from being merged again', () => {
    always(({ a, b, ancestor, result }) => {
      expect(mergeDrafts(result, result, ancestor)).toEqual(result);
      for (const side of [a, b]) expect(mergeDrafts(side, result, side)).toEqual(result);
      for (const side of ancestor ? [] : [a, b]) {
        expect(new Set(marks(mergeDrafts(side, result, null)))).toEqual(new Set(marks(result)));
      }
    });
  });

  it('are all offered when a submission overtakes one of them', () => {
    always(({ a, b, ancestor }) => {
      const offers = missedBy({ ...a, status: 'pending' }, b, ancestor);
      expect(marks(offers)).toEqual(expect.arrayContaining(shownIn(b)));
    });
  });
});

describe('fields', () => {
  it('offers the earlier value as its field shows it, and no more once it is used or dismissed', () => {
    const draft = merged(split, { 'vacuum.holdMin': '45' }, { 'vacuum.holdMin': '90', defects: 'Rattle' });
    const [offer] = draft.offers;
    expect([draft.vacuum.holdMin, offered(draft)]).toEqual([90, [expect.stringMatching(/ = 45 min$/)]]);
    expect(usingOffer(draft, offer)).toMatchObject({ vacuum: { holdMin: 45 }, typed: {}, offers: [] });
    const elsewhere = set(draft, { recommendations: 'None' });
    expect(mergeDrafts(withoutOffer(draft, offer), elsewhere, draft).offers).toEqual([]);
    expect([isStale(elsewhere, offer), isStale(set(draft, { 'vacuum.holdMin': '91' }), offer)]).toEqual([false, true]);
  });

  it('keeps a figure with its own text, and sees no clash between two spellings', () => {
    const draft = merged(split, { 'vacuum.holdMin': '45' }, { 'vacuum.holdMin': 'six' });
    expect([draft.vacuum.holdMin, draft.typed]).toEqual([null, { 'vacuum.holdMin': 'six' }]);
    expect(merged(split, { 'running.0.suctionBar': '9' }, { 'running.0.suctionBar': '9.0' }).offers).toEqual([]);
  });

  it('never shows a reading in a gauge unit that it was not typed in', () => {
    const draft = merged(split, { 'vacuum.unit': 'torr' }, { 'vacuum.micronsReached': '500' });
    expect([draft.vacuum.unit, draft.vacuum.micronsReached, draft.typed]).toEqual(['torr', 500, {}]);
  });

  it('does not take Fail for a blank when there is no ancestor', () => {
    const draft = mergeDrafts(at(10, set(split, { 'vacuum.passed': false })), at(11, split), null);
    expect(offered(draft)).toEqual([expect.stringMatching(/= Fail$/)]);
  });

  it('moves a customer with their details, and a cylinder with its number', () => {
    const known = { id: 'c1', body: { name: 'Ada', email: 'ada@example.com', phone: '1' } };
    const typed = at(11, set(blank, { 'customer.name': 'Bo', 'equipment.model': 'RXM' }));
    const draft = mergeDrafts(at(10, withCustomer(blank, known)), typed, blank);
    expect(draft).toMatchObject({ customerId: null, customer: { name: 'Bo', email: '' } });
    expect(usingOffer(draft, draft.offers[0])).toMatchObject({
      customerId: 'c1',
      customer: known.body,
      equipment: { model: 'RXM' },
    });
    const line = 'gasLines.gas-split';
    const gas = merged(
      split,
      { [`${line}.cylinderId`]: 'can', [`${line}.cylinderNo`]: 'A1' },
      { [`${line}.cylinderNo`]: 'B2' },
    );
    expect(gas.gasLines[0]).toMatchObject({ cylinderId: null, cylinderNo: 'B2' });
    expect(usingOffer(gas, gas.offers[0]).gasLines[0]).toMatchObject({ cylinderId: 'can', cylinderNo: 'A1' });
  });

  it("keeps one type's tasks when both changed the type", () => {
    const draft = merged(blank, { type: 'serviceFull' }, { type: 'serviceQuick' });
    expect(draft.checklist).toEqual(blankCertificate('serviceQuick', actor).checklist);
  });
});

describe('rows', () => {
  it('makes one first row, whoever fills in which part of it', () => {
    const head = readyToEdit(blank, newId).equipment.indoorUnits[0].id;
    const draft = merged(
      blank,
      { [`equipment.indoorUnits.${head}.model`]: 'FTXM' },
      { [`running.0.air.${head}.onC`]: '21' },
    );
    expect(draft).toMatchObject({
      equipment: { indoorUnits: [{ model: 'FTXM' }] },
      pipework: { runs: [{}] },
      running: [{ air: { [head]: { onC: 21 } } }],
    });
  });

  it('does not double the blank rows that format 1 gave each device', () => {
    const opened = (id) =>
      set(blank, { 'equipment.indoorUnits': [blankHead(id)], 'pipework.runs': [blankPipeRun(id)] });
    const { equipment, pipework } = mergeDrafts(opened('a'), opened('b'), blank);
    expect([equipment.indoorUnits.length, pipework.runs.length]).toEqual([1, 1]);
  });

  it('draws the additional charge once when both typed it', () => {
    const charge = 'equipment.additionalChargeGrams';
    expect(merged(blank, { [charge]: '0.5' }, { [charge]: '0.6' }).gasLines).toMatchObject([{ grams: 600 }]);
  });

  it('removes a row, unless it or its readings were edited meanwhile', () => {
    const removal = { 'equipment.indoorUnits': multi.equipment.indoorUnits.slice(0, 1) };
    const edits = { 'equipment.indoorUnits.indoor-2.serial': 'X', 'running.0.air.indoor-4.onC': '19' };
    const ids = merged(multi, edits, removal).equipment.indoorUnits.map(({ id }) => id);
    expect(ids).toEqual(['indoor-1', 'indoor-2', 'indoor-4']);
  });

  it('follows rows with no id when one before them is removed', () => {
    const [gauge, scales, meter] = ['Gauge', 'Scales', 'Meter'].map((name) => ({
      name,
      serial: '',
      calibratedOn: null,
    }));
    const base = { ...split, instruments: [gauge, scales] };
    expect(merged(base, { instruments: [scales, meter] }, { 'instruments.1.serial': '77' }).instruments).toEqual([
      { ...scales, serial: '77' },
      meter,
    ]);
  });
});

describe('signatures', () => {
  it('stay when the other change is not one that they vouch for', () => {
    const base = readyToEdit(split, newId);
    const draft = mergeDrafts(signed(base), set(base, { 'customer.email': 'new@example.com' }), base);
    expect([draft.customerSignature, draft.audit]).toEqual([signed(base).customerSignature, base.audit]);
  });

  it.each([split, null])('are cleared by a change that the signers did not see, which the trail says', (ancestor) => {
    const draft = mergeDrafts(at(11, signed(split)), at(10, set(split, { defects: 'Rattle' })), ancestor);
    expect(draft).toMatchObject({ defects: 'Rattle', engineerSignature: null, customerSignature: null });
    expect([clearedByMerge(draft), auditProblem(draft)]).toEqual([true, null]);
  });

  it('leave one unbroken trail when both sides added to it', () => {
    const cleared = (memberId) => withoutSignatures(signed(split), { ...actor, memberId });
    const draft = mergeDrafts(cleared('a'), cleared('b'), signed(split));
    expect([draft.audit.length, auditProblem(draft)]).toEqual([3, null]);
  });
});

it("offers only the editor's own changes against a submission, rows included", () => {
  const submitted = { ...issued(signed(set(multi, { defects: 'Hers' })), true), customerId: 'c1', unitId: 'u1' };
  const part = { id: 'p', stockItemId: null, description: 'Pump', qty: 1 };
  const edit = enter(set(multi, { parts: [part], instruments: [] }), { Recommendations: 'His' });
  const draft = withOffers(asDraft(submitted), missedBy(submitted, edit, multi));
  expect(draft.offers.map(({ path }) => path).sort()).toEqual(['instruments', 'parts', 'recommendations']);
  expect(draft.offers.reduce(usingOffer, draft)).toMatchObject({
    defects: 'Hers',
    recommendations: 'His',
    parts: [part],
    instruments: [],
    offers: [],
  });
});
