import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { actor, company, engineer, issued, signatureOf, splitCertificate } from '../../../test/certificates';
import { pressureRecordPart } from '../../documents/certificate/pressureRecord';
import { lineTime } from '../../stock/lineTimes';
import { auditProblem } from '../audit';
import { blankCertificate } from '../blank';
import { correction } from '../copies';
import { followThrough } from '../edit';
import { mergeDrafts, missedBy } from '../merge';
import { openOffers, usingOffer } from '../offering';
import { describeOffer } from '../offerText';
import { withStored } from '../paths';
import { personOf } from '../people';
import { blocks, problemsOf } from '../problems';
import { certificate, furtherRun } from '../records';
import { reportOf } from '../report';
import { failedTests } from '../sections/tests';
import { tidy } from '../submit';
import { discardWarning, recordFingerprint, standingRecords } from './held';
import { signPressureTest, withdrawPressureTest } from './signing';
import { noteEntries, proposalsOf, stagesInDoubt, withStage } from './stages';
import { finishTimer, runningTimers, startTimer } from './timers';

const me = actor.memberId;
const raj = { id: 'raj', displayName: 'Raj Patel', fgasOperativeNo: 'CG-777', category: 'I' };
const edit = (draft, path, value) => followThrough(draft, withStored(draft, path, value), () => 'new');
const later = (draft, minute) => ({ ...draft, updatedAt: `2027-02-01T10:0${minute}:00.000Z` });
const unsigned = () => ({ ...splitCertificate(), engineerSignature: null, customerSignature: null });
const words = (draft, key) => JSON.stringify(reportOf(draft).find((section) => section.key === key));
const printed = (draft, key) => {
  const { customerSignature } = splitCertificate();
  const engineerSignature = { ...signatureOf(actor.memberName), signer: personOf(me, engineer) };
  const { sections } = issued({ ...draft, engineerSignature, customerSignature }).snapshot.wording;
  return sections.find((section) => section.key === key);
};

function sign(draft, id = 'r1', signedAt = actor.at) {
  const signature = { ...signatureOf('Raj Patel', signedAt), signer: raj };
  return signPressureTest(draft, {
    id,
    actor,
    company,
    doneOn: '2027-01-04',
    engineer: signature,
    witness: signatureOf('Wyn Jones'),
  });
}

describe('the figures', () => {
  test('a new draft says nitrogen, and a stored one that did not say so stays silent', () => {
    const draft = unsigned();
    expect(words(draft, 'pressure')).toContain('Oxygen-free nitrogen');
    const stored = certificate.parse({ ...draft, pressure: { performed: true, tightness: { testBar: 40 } } });
    expect(words(stored, 'pressure')).not.toMatch(/nitrogen/);
  });

  test('a test is a multiple of its own side’s PS, never rounded up, and a failure in any is a failure', () => {
    const low = furtherRun.parse({ id: 'low', name: 'Low side', psBar: 25, testBar: 27.49, passed: false });
    const draft = edit(edit(unsigned(), 'pressure.psBar', 41.5), 'pressure.others', [low]);
    expect(words(draft, 'pressure')).toMatch(/1\.00 × PS.*Low side.*1\.09 × PS/);
    expect(failedTests(draft)).toEqual(['pressure']);
    expect(edit(draft, 'pressure.others.low.endBar', 27).pressure.others[0].dropBar).toBe(0.49);
  });

  test('each pull-down prints with its date, and goes if the evacuation was not triple after all', () => {
    const triple = edit(unsigned(), 'vacuum.tripleEvacuation', true);
    const draft = edit(triple, 'vacuum.pulls.first', { on: '2027-01-04', microns: 1500, brokenBar: 0.5 });
    expect(words(draft, 'vacuum')).toContain('4 Jan 2027, 1,500 microns, broken at 0.5 bar');
    expect(words(draft, 'vacuum')).not.toContain('Second');
    expect(tidy(edit(draft, 'vacuum.tripleEvacuation', false)).vacuum.pulls.first.microns).toBeNull();
  });
});

describe('stages', () => {
  const blank = blankCertificate('commissioning', actor);
  const enter = (draft, by, at, path, value) => noteEntries(draft, edit(draft, path, value), by, at);
  const filledBy = (by, at, draft = unsigned()) => noteEntries(blank, draft, by, at);

  test('one engineer on one day is asked nothing, and nothing more is printed', () => {
    const draft = filledBy(me, actor.at, splitCertificate());
    expect(proposalsOf(draft, me)).toHaveLength(4);
    expect(problemsOf(draft)).toEqual(problemsOf(splitCertificate()));
    expect(printed(draft, 'stages')).toBeUndefined();
  });

  test('preparing a draft or mending a figure takes nobody’s place', () => {
    let draft = enter(blank, 'office', actor.at, 'pressure.tightness.testBar', 41.5);
    draft = enter(draft, 'office', actor.at, 'equipment.additionalChargeGrams', 900);
    expect(Object.values(draft.stages).filter(({ entered }) => entered)).toEqual([]);
    draft = enter(draft, 'raj', '2027-01-07T10:00:00Z', 'vacuum.micronsReached', 3500);
    draft = enter(draft, me, '2027-01-09T10:00:00Z', 'vacuum.micronsReached', null);
    draft = enter(draft, me, '2027-01-09T10:00:00Z', 'vacuum.micronsReached', 350);
    expect(proposalsOf(draft, me)[0]).toEqual({
      key: 'evacuation',
      doneOn: '2027-01-07',
      memberId: 'raj',
      confirmed: false,
    });
  });

  test('a back-dated visit and a correction propose nothing from the typing', () => {
    expect(stagesInDoubt({ ...filledBy(me, actor.at), visitDate: '2026-12-20' }, me)).toEqual([]);
    const mended = correction(issued(splitCertificate()), { id: 'c', number: 'X-1' }, { ...actor, memberId: 'office' });
    expect(noteEntries(blank, mended, 'office', '2027-03-01T10:00:00Z').stages).toEqual(blank.stages);
  });

  test('a proposal is asked about, and printed only once it is confirmed', () => {
    const own = filledBy(me, actor.at, splitCertificate());
    const entered = { memberId: 'raj', at: '2027-01-05T10:00:00Z' };
    const draft = withStored(withStored(own, 'stages.evacuation.entered', entered), 'stages.charging.entered', entered);
    expect(problemsOf(draft).at(-1)).toMatchObject({
      kind: 'odd',
      message: expect.stringMatching(/^Evacuation, Charging/),
    });
    expect(printed(draft, 'stages')).toBeUndefined();
    const { rows } = printed(withStage(draft, 'evacuation', '2027-01-05', raj), 'stages').blocks[0];
    expect(rows.map(([stage, day]) => `${stage} ${day}`)).toEqual([
      'Pressure test 6 Jan 2027',
      'Evacuation 5 Jan 2027',
      'Start-up 6 Jan 2027',
    ]);
    expect(rows[1].slice(2)).toEqual(['Raj Patel', 'CG-777 · Category I']);
  });

  test('two devices’ stages merge, and one stage never mixes two answers', () => {
    const base = unsigned();
    const sam = { id: 'sam', displayName: 'Sam', fgasOperativeNo: '', category: null };
    const one = withStage(withStage(base, 'pressure', '2027-01-04', raj), 'charging', '2027-01-04', raj);
    const { stages, offers } = mergeDrafts(
      later(one, 1),
      later(withStage(base, 'charging', '2027-01-05', sam), 2),
      base,
    );
    expect([stages.pressure.engineer, stages.charging.engineer, stages.charging.doneOn]).toEqual([
      raj,
      sam,
      '2027-01-05',
    ]);
    expect(offers.map((offer) => describeOffer(base, offer))).toEqual([
      { name: 'Charging', text: 'Raj Patel, 4 Jan 2027' },
    ]);
  });

  test('gas keeps the time that it was charged, whichever side of the visit date that falls', () => {
    const at = '2027-01-08T10:00:00.000Z';
    const base = filledBy('raj', at);
    const timeOf = (visitDate, stamped) => {
      const draft = withStage(
        { ...base, visitDate, gasLines: [{ ...base.gasLines[0], at: stamped }] },
        'charging',
        '2027-01-08',
        raj,
      );
      return lineTime(draft.gasLines[0], draft);
    };
    expect([timeOf('2027-01-06', at), timeOf('2027-01-11', '2027-01-11T09:00:00.000Z')]).toEqual([at, at]);
  });
});

describe('a signed pressure test', () => {
  test('needs its figures, a result and a day that has come', () => {
    expect(() => sign(edit(unsigned(), 'pressure.tightness.dropBar', null))).toThrow('A figure is needed');
    expect(() => sign(edit(unsigned(), 'pressure.tightness.passed', null))).toThrow('pass or a fail');
    expect(() => sign(sign(unsigned()))).toThrow('already been signed');
    expect(() => signPressureTest(unsigned(), { actor, doneOn: '2027-01-07' })).toThrow('future');
  });

  test('prints as its own record, and the same after being stored', () => {
    const draft = sign(unsigned());
    const [record] = certificate.parse(JSON.parse(JSON.stringify(draft))).pressureRecords;
    const text = JSON.stringify(pressureRecordPart(record).pages);
    expect(text).toContain('This is not the commissioning certificate');
    expect(text).toContain(recordFingerprint(draft.pressureRecords[0]));
    expect(text).not.toMatch(/Certificate number|DRAFT/);
    expect([auditProblem(draft), discardWarning(draft)]).toEqual([
      null,
      expect.stringContaining('signed by Raj Patel'),
    ]);
  });

  test('survives any edits, here or merged in', () => {
    const base = unsigned();
    const signed = sign(base);
    const edits = fc.array(
      fc.constantFrom(
        ['pressure.tightness.dropBar', 2],
        ['pressure.tightness.endBar', 30],
        ['pressure.performed', false],
        ['pressure.strength', base.pressure.tightness],
        ['pressure.gas', 'Air'],
        ['stages.pressure.doneOn', '2027-01-01'],
        ['type', 'serviceQuick'],
        ['vacuum.holdMin', 90],
      ),
    );
    const applied = (draft, changes) => changes.reduce((next, [path, value]) => edit(next, path, value), draft);
    fc.assert(
      fc.property(edits, edits, fc.constantFrom(1, 3), fc.boolean(), (mine, theirs, minute, known) => {
        const merged = mergeDrafts(
          later(applied(signed, mine), 2),
          later(applied(base, theirs), minute),
          known ? base : null,
        );
        const { pressure, pressureRecords, stages } = tidy(merged);
        expect([pressure, pressureRecords, stages.pressure]).toEqual([
          signed.pressure,
          signed.pressureRecords,
          signed.stages.pressure,
        ]);
      }),
      { seed: 16, numRuns: 60 },
    );
  });

  test.each([1, 3])('a colleague’s edit is offered, and can be used after an open withdrawal (%i)', (minute) => {
    const base = unsigned();
    const theirs = later(edit(base, 'pressure.tightness.dropBar', 0.05), minute);
    const merged = mergeDrafts(later(sign(base), 2), theirs, base);
    const [offer, ...others] = openOffers(merged);
    expect([describeOffer(merged, offer), others]).toEqual([
      { name: 'Tightness test: Pressure drop', text: '0.05 bar' },
      [],
    ]);

    expect(() => withdrawPressureTest(merged, 'r1', actor, ' ')).toThrow('reason');
    const open = withdrawPressureTest(merged, 'r1', actor, 'Misread gauge');
    expect(open.audit.at(-1)).toMatchObject({
      action: 'pressureWithdrawn',
      detail: expect.stringContaining('Misread gauge'),
    });
    expect(JSON.stringify(pressureRecordPart(open.pressureRecords[0]).pages)).toContain('WITHDRAWN');
    const mended = followThrough(open, usingOffer(open, offer), () => 'new');
    expect(JSON.stringify(printed(sign(mended, 'r2'), 'pressure'))).toMatch(
      /0\.05 bar.*Raj Patel.*Wyn Jones.*Misread gauge/,
    );
  });

  test('is on the certificate in its own words, whatever the type has become', () => {
    const draft = sign(unsigned());
    draft.pressureRecords[0].wording.sections[0].title = 'As it was then';
    expect(printed(draft, 'pressure').title).toBe('As it was then');
    expect(printed(edit(draft, 'type', 'serviceQuick'), 'pressure').title).toBe('As it was then');
  });

  test('signed on two devices, both are kept and one must be withdrawn', () => {
    const base = unsigned();
    const second = sign(edit(base, 'pressure.tightness.testBar', 42), 'r2', '2027-01-06T23:00:00.000Z');
    const merged = mergeDrafts(later(sign(base), 1), later(second, 2), base);
    expect(standingRecords(merged).map(({ id }) => id)).toEqual(['r1', 'r2']);
    expect(problemsOf(merged).find(blocks).message).toContain('two devices');
    expect(withdrawPressureTest(merged, 'r1', actor, 'Twice').pressure.tightness.testBar).toBe(42);
  });

  test('that missed a colleague’s submission is offered whole', () => {
    const base = splitCertificate();
    const offer = missedBy(issued(base), sign(base), base).find(({ path }) => path === 'pressureRecords');
    expect(describeOffer(base, offer).text).toBe('Signed by Raj Patel');
    expect(standingRecords(usingOffer(base, offer))).toHaveLength(1);
  });
});

test.each([
  ['pressure.tightness', (draft) => draft.pressure.tightness.durationMin],
  ['vacuum', (draft) => draft.vacuum.holdMin],
])('a timer on %s records how long it really ran', (at, minutes) => {
  const started = startTimer(unsigned(), at, { memberId: me, minutes: 1440 }, '2027-03-27T12:00:00.000Z');
  expect([minutes(started), runningTimers(started)[0].endsAt]).toEqual([null, '2027-03-28T12:00:00.000Z']);
  const finished = followThrough(started, finishTimer(started, at, '2027-03-28T08:30:00.000Z'), () => 'new');
  expect([minutes(finished), runningTimers(finished)]).toEqual([1230, []]);
});
