import { auditProblem } from '@hvac/core/certificates/audit';
import { correctionId } from '@hvac/core/certificates/copies';
import { personOf } from '@hvac/core/certificates/people';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { issued, signed, splitCertificate } from '../../core/test/certificates';
import * as commands from '../src/data/certificates/commands';
import { openDraft } from '../src/data/certificates/opening';
import { peopleFor } from '../src/data/certificates/people';
import { keepOnceChanged } from '../src/data/certificates/started';
import { entryText, recoverUnsaved } from '../src/data/certificates/unsaved';
import { companyClient, putDraft } from './support/certificates';
import { addMember, anotherDevice, setUpCompany, testServer } from './support/company';
import { syncAll } from './support/network';

let server;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

/** Sam is the master and Alex has a signed draft. On Solo both devices are Sam's. */
async function company(plan = 'small') {
  const master = await setUpCompany(server.url, { plan });
  const [office, van] = [master.client, (await (plan === 'solo' ? anotherDevice : addMember)(master)).client];
  onTestFinished(async () => void (await Promise.all([office.close(), van.close()])));
  await office.records.patch('member', office.memberId, { fgasOperativeNo: 'FG-SAM' });
  const id = await putDraft(van);
  await syncAll(van, office);

  async function approveAll() {
    await syncAll(van, office);
    for (const row of await office.records.query("SELECT id FROM certificates WHERE state = 'pending'"))
      await commands.approveCertificate(office, row.id);
    await syncAll(office, van);
  }
  async function issue(client, draftId) {
    await commands.submitCertificate(client, draftId);
    await approveAll();
  }
  return { office, van, id, approveAll, issue };
}

async function sign(client, id, fields = {}) {
  const { body } = await client.records.get('member', client.memberId);
  await commands.editDraft(client, id, (draft) => {
    const next = signed({ ...draft, ...fields });
    const mark = { printedName: body.displayName, signer: personOf(client.memberId, body) };
    return { ...next, engineerSignature: { ...next.engineerSignature, ...mark } };
  });
  return id;
}
const correct = async (client, id, fields = {}) => sign(client, await commands.correctCertificate(client, id), fields);
const bodyOf = async ({ records }, id) => (await records.get('certificate', id)).body;
const signatory = async (client, id) => (await bodyOf(client, id)).snapshot.wording.signOff.signatories[0];
const live = ({ records }) =>
  records.query('SELECT id FROM certificates WHERE number IS NOT NULL AND supersededBy IS NULL');
const defects = async ({ records }, status) =>
  (await records.list('certificate')).flatMap(({ body }) =>
    body.status === status && body.defects ? body.defects : [],
  );

describe('the name under a signature', () => {
  it('is the signer’s, whoever started, merges into or submits the draft', async () => {
    const { office, van, id, issue } = await company();
    await sign(office, id);
    await commands.editDraft(van, id, (draft) => ({ ...draft, nextServiceDate: '2027-11-01' }));
    await syncAll(office, van);
    await issue(van, id);
    expect(await signatory(van, id)).toMatchObject({
      name: 'Sam Carter',
      lines: [expect.anything(), expect.stringContaining('FG-SAM')],
    });
    expect(await bodyOf(van, id)).toMatchObject({ engineerId: office.memberId });
  });

  it.each([
    ['the master typed his own name', 'office', 'sam carter', 'Sam Carter'],
    ['its engineer signed', 'van', 'Alex Reid', 'Alex Reid'],
    ['the master left the name that was offered', 'office', 'Alex Reid', null],
  ])('on a format 1 draft where %s', async (_, who, printedName, expected) => {
    const team = await company();
    await commands.editDraft(team[who], team.id, (draft) => ({
      ...draft,
      engineerSignature: { ...splitCertificate().engineerSignature, printedName },
    }));
    await syncAll(team.office, team.van);
    const submitting = commands.submitCertificate(team.van, team.id);
    if (expected) expect((await submitting).snapshot.engineer.displayName).toBe(expected);
    else await expect(submitting).rejects.toThrow('Sign again');
  });
});

it('names who did the work and who corrected it, through a chain', async () => {
  const { office, van, id, issue } = await company();
  await issue(van, id);
  const first = await correct(office, id);
  await issue(office, first);
  const second = await correct(office, first);
  await issue(office, second);
  const body = await bodyOf(van, second);
  const people = {
    workedBy: { id: van.memberId, displayName: 'Alex Reid' },
    correctedBy: { displayName: 'Sam Carter' },
  };
  expect(await peopleFor(van.records, body)).toMatchObject(people);
  // As format 1 stored it.
  expect(await peopleFor(van.records, { ...body, snapshot: { ...body.snapshot, workedBy: undefined } })).toMatchObject(
    people,
  );
  expect(await signatory(van, second)).toMatchObject({
    name: 'Sam Carter',
    statement: expect.stringMatching(/^I made the corrections/),
  });
  expect(body.snapshot.wording.notices[0].text).toMatch(
    /carried out by Alex Reid \(.*FG-104422.*corrected by Sam Carter/,
  );
});

describe.each(['solo', 'small'])('on the %s plan', (plan) => {
  describe.each(['van', 'office'])('with the %s connecting first', (first) => {
    const order = ({ van, office }) => (first === 'van' ? [van, office] : [office, van]);

    async function expectOneIssued(team, count) {
      await syncAll(...order(team));
      await team.approveAll();
      for (const client of order(team)) {
        const [{ id }, ...more] = await live(client);
        expect([more, auditProblem(await bodyOf(client, id))]).toEqual([[], null]);
        expect(await client.records.query('SELECT id FROM certificates WHERE number IS NOT NULL')).toHaveLength(count);
        expect(await defects(client, 'issued')).toEqual([first]);
        expect(await defects(client, 'draft')).toContain(first === 'van' ? 'office' : 'van');
      }
    }

    it('two corrections end as one issued, and the other is kept', async () => {
      const team = await company(plan);
      await team.issue(team.van, team.id);
      for (const who of ['van', 'office'])
        await commands.submitCertificate(team[who], await correct(team[who], team.id, { defects: who }));
      await expectOneIssued(team, 2);
    });

    it('so do a draft and its conflict copy', async () => {
      const team = await company(plan);
      const { van, office, id } = team;
      const copy = await putDraft(van, { ...(await bodyOf(van, id)), conflictOf: id });
      await syncAll(van, office);
      await commands.submitCertificate(van, await sign(van, copy, { defects: 'van' }));
      await commands.submitCertificate(office, await sign(office, id, { defects: 'office' }));
      await expectOneIssued(team, 1);
    });
  });
});

describe('a second attempt at a correction', () => {
  it('merges with one that is still a draft', async () => {
    const { office, van, id, issue } = await company();
    await issue(van, id);
    await correct(van, id, { defects: 'Hers' });
    await correct(office, id, { recommendations: 'His' });
    await syncAll(van, office);
    expect(await bodyOf(van, correctionId(id))).toMatchObject({ defects: 'Hers', recommendations: 'His', offers: [] });
  });

  it('is issued after one that it never saw was discarded', async () => {
    const { office, van, id, issue } = await company('solo');
    await issue(van, id);
    await correct(office, id);
    await syncAll(office);
    await commands.discardDraft(office, correctionId(id), { gasUsed: false });
    await syncAll(office);
    await issue(van, await correct(van, id, { defects: 'Second' }));
    expect([await live(office), await defects(office, 'issued')]).toEqual([[{ id: correctionId(id) }], ['Second']]);
  });

  it('takes the place of one that was rejected, which is kept', async () => {
    const { office, van, id, issue } = await company();
    await issue(van, id);
    await commands.submitCertificate(office, await correct(office, id, { defects: 'First' }));
    await commands.rejectCertificate(office, correctionId(id), 'Wrong');
    await commands.submitCertificate(van, await correct(van, id, { defects: 'Second' }));
    await syncAll(office, van);
    await issue(van, await commands.correctCertificate(van, id));
    expect([await defects(office, 'issued'), await defects(office, 'draft')]).toEqual([['Second'], ['First']]);
  });
});

it('counts only the last of two corrections that format 1 issued', async () => {
  const { van, id, issue } = await company('solo');
  await issue(van, id);
  const { body, issue: first } = await van.records.get('certificate', id);
  const rivals = [van.newId(), van.newId()];
  for (const rival of rivals) {
    const corrects = { id, number: first.number };
    await van.records.put('certificate', rival, issued({ ...splitCertificate(), unitId: body.unitId, corrects }));
    await syncAll(van);
  }
  expect(await live(van)).toEqual([{ id: rivals[1] }]);
  await expect(commands.correctCertificate(van, rivals[0])).rejects.toThrow(/superseded by PC-\d+-00003/);
});

it('keeps a new certificate only once it is changed, even if the app closes on the first keystroke', async () => {
  const client = await companyClient();
  const start = () => commands.startCertificate(client, 'serviceQuick', {}, keepOnceChanged);
  const [untouched, typed] = [await start(), await start()];
  const ancestor = await openDraft(client, typed);
  const text = entryText({ known: [], ancestor, draft: { ...ancestor, defects: 'R' } });
  await recoverUnsaved(client, { entries: () => [[typed, text]], write() {}, remove() {} });
  expect(await client.records.list('certificate')).toMatchObject([
    { id: typed, body: { defects: 'R', conflictOf: null } },
  ]);
  expect(await openDraft(client, untouched)).toMatchObject({ type: 'serviceQuick' });
});
