import { auditProblem } from '@hvac/core/certificates/audit';
import { correctionId } from '@hvac/core/certificates/copies';
import { readyToEdit } from '@hvac/core/certificates/edit';
import { contentFingerprint } from '@hvac/core/certificates/fingerprint';
import { usingOffer } from '@hvac/core/certificates/offering';
import { valueAt, withValue } from '@hvac/core/certificates/paths';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { signed } from '../../core/test/certificates';
import { Autosave } from '../src/data/certificates/autosave';
import * as commands from '../src/data/certificates/commands';
import { turnIntoCorrection } from '../src/data/certificates/copies';
import { takeUpMissed } from '../src/data/certificates/missed';
import { placeOf } from '../src/data/certificates/place';
import { certificates, releasedCompany } from './format1/company';
import { putDraft } from './support/certificates';
import { addMember, anotherDevice, setUpCompany, testServer } from './support/company';
import { syncAll } from './support/network';

let server;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

/** A signed draft of the van's, on both devices. On Solo they are one person's. */
async function company(plan = 'small') {
  const master = await setUpCompany(server.url, { plan });
  const [office, van] = [master.client, (await (plan === 'solo' ? anotherDevice : addMember)(master)).client];
  onTestFinished(async () => void (await Promise.all([office.close(), van.close()])));
  const id = await putDraft(van);
  await syncAll(van, office);
  return { master, office, van, id };
}

const edit = (client, id, fields) => commands.editDraft(client, id, (draft) => signed({ ...draft, ...fields }));
const bodyOf = async ({ records }, id) => (await records.get('certificate', id)).body;
const all = ({ records }) => records.list('certificate');
const reasons = async ({ attention }) => (await attention.list()).map(({ reason }) => reason);

it('ends with one draft when two people online type in different fields', async () => {
  const { office, van } = await company();
  const id = await commands.startCertificate(van, 'commissioning');
  await syncAll(van, office);
  const typing = [
    [van, 'equipment.model', 'RXYSQ8TMY1B-REV2-ROOF-PLANT-EAST'],
    [office, 'customer.email', 'facilities@harbour-dental.example'],
  ];
  await Promise.all(
    typing.map(async ([client, path, text], who) => {
      const opened = await bodyOf(client, id);
      let draft = readyToEdit(opened, client.newId);
      const events = { replaced: (next) => (draft = readyToEdit(next, client.newId)), conflict() {}, failed() {} };
      const autosave = new Autosave(client, { write() {}, remove() {} }, id, opened, events);
      onTestFinished(autosave.watch());
      client.sync.start();
      for (const [index, key] of [...text].entries()) {
        draft = autosave.change(withValue(draft, path, valueAt(draft, path) + key));
        if (index % (2 + who) === 0) void autosave.flush().then(() => client.sync.run());
        await new Promise((resolve) => setTimeout(resolve, index % 9));
      }
      await autosave.flush();
    }),
  );
  await syncAll(van, office);
  for (const client of [van, office]) {
    await vi.waitFor(async () =>
      expect(await bodyOf(client, id)).toMatchObject({
        equipment: { model: typing[0][2], indoorUnits: [{}] },
        customer: { email: typing[1][2] },
        pipework: { runs: [{}] },
        offers: [],
      }),
    );
    expect([(await all(client)).length, await reasons(client)]).toEqual([2, []]);
  }
});

describe('who may do what', () => {
  it('leaves an engineer her draft when a master edited it offline and reconnected second', async () => {
    const { office, van, id } = await company();
    await edit(van, id, { defects: 'Hers' });
    await edit(office, id, { recommendations: 'His' });
    await syncAll(van, office);
    expect(await all(van)).toMatchObject([
      { body: { defects: 'Hers', recommendations: 'His', engineerSignature: null } },
    ]);
    await edit(van, id, {});
    await commands.submitCertificate(van, id);
    await syncAll(van, office);
    const body = await bodyOf(office, id);
    expect([body.status, body.engineerId, auditProblem(body), await reasons(van)]).toEqual([
      'pending',
      van.memberId,
      null,
      [],
    ]);
  });

  it('lets a colleague finish, submit and reopen a draft, but not discard or approve it', async () => {
    const { master, office, van, id } = await company();
    const { client: mate } = await addMember(master);
    onTestFinished(() => mate.close());
    await expect(commands.discardDraft(mate, id, { gasUsed: false })).rejects.toThrow('own engineer or a master');
    await edit(mate, id, { defects: 'Rattle' });
    await commands.submitCertificate(mate, id);
    await expect(commands.approveCertificate(mate, id)).rejects.toThrow('Only a master');
    await syncAll(mate, office);
    await commands.rejectCertificate(office, id, 'Which fan?');
    await syncAll(office, mate);
    await commands.reopenCertificate(mate, id);
    await syncAll(mate, van);
    await commands.discardDraft(van, id, { gasUsed: false });
    await syncAll(van, office);
    expect([await all(office), await reasons(mate), await reasons(van)]).toEqual([[], [], []]);
  });

  it.each(['submit', 'discard'])('lets her %s the copy of her work that format 1 gave to the master', async (what) => {
    const { office, van } = await releasedCompany();
    const { id } = certificates.mastersCopy;
    await syncAll(van, office);
    const place = what === 'discard' ? id : await placeOf(van.records, id);
    if (what === 'discard') await commands.discardDraft(van, id, { gasUsed: false });
    else await edit(van, id, {}).then(() => commands.submitCertificate(van, id));
    await syncAll(van, office);
    expect((await office.records.get('certificate', place))?.body.status).toBe(
      what === 'submit' ? 'pending' : undefined,
    );
    expect(await reasons(van)).not.toContain('refused');
  });
});

describe.each(['first', 'second'])('a submission that arrives %s', (order) => {
  async function race(plan, submit, swap = false) {
    const { office, van, id } = await company(plan);
    const [signer, editor] = swap ? [office, van] : [van, office];
    await edit(editor, id, { recommendations: 'Move the fence' });
    await edit(signer, id, { defects: 'Rattle' });
    const submitted = await commands.submitCertificate(signer, id);
    await submit?.(signer, id);
    await (order === 'first' ? syncAll(signer, editor) : syncAll(editor, signer));
    for (const client of [signer, editor]) {
      const [{ body }, ...others] = await all(client);
      expect([contentFingerprint(body), auditProblem(body), others]).toEqual([contentFingerprint(submitted), null, []]);
    }
    const notes = await editor.attention.list();
    expect(notes).toMatchObject([
      { reason: 'missed', recordId: id, offers: [{ values: { recommendations: 'Move the fence' } }] },
    ]);
    if (signer.memberId !== editor.memberId) expect(await reasons(signer)).toEqual([]);
    return { signer, editor, id, note: notes[0] };
  }
  async function takeUp(editor, note) {
    const draft = await bodyOf(editor, await takeUpMissed(editor, note));
    expect(await reasons(editor)).toEqual([]);
    return draft.offers.reduce(usingOffer, draft);
  }
  const both = { status: 'draft', defects: 'Rattle', recommendations: 'Move the fence' };

  it('stands, and the edit that it overtook can be used once it is sent back', async () => {
    const { signer, editor, id, note } = await race('small');
    await expect(takeUpMissed(editor, note)).rejects.toThrow('sent back');
    await commands.rejectCertificate(editor, id, 'One more thing');
    await syncAll(editor, signer);
    expect(await takeUp(editor, note)).toMatchObject({ ...both, corrects: null });
  });

  it.each([
    ['on Solo', 'solo'],
    ['by a master', 'small', commands.approveCertificate, true],
  ])('is issued %s, and the edit can go into a correction', async (_, ...how) => {
    const { editor, id, note } = await race(...how);
    expect(await takeUp(editor, note)).toMatchObject({
      ...both,
      corrects: { id, number: expect.stringMatching(/-00001$/) },
    });
  });
});

it('issues a visit once when two people submit it: the second becomes a copy, which can only correct the first', async () => {
  const { office, van, id } = await company();
  await edit(van, id, { defects: 'First' });
  await edit(office, id, { defects: 'Second' });
  for (const client of [van, office]) await commands.submitCertificate(client, id);
  await syncAll(van, office);
  const copy = (await all(van)).find((each) => each.id !== id);
  expect(copy.body).toMatchObject({ status: 'draft', defects: 'Second', engineerId: van.memberId, conflictOf: id });
  await expect(commands.submitCertificate(van, copy.id)).rejects.toThrow('waiting for approval');
  await commands.approveCertificate(office, id);
  await syncAll(office, van);
  await expect(commands.submitCertificate(van, copy.id)).rejects.toThrow(/issued as PC-\d+-00001/);

  await turnIntoCorrection(van, copy.id);
  await edit(van, copy.id, {});
  await commands.submitCertificate(van, copy.id);
  await syncAll(van, office);
  await commands.approveCertificate(office, correctionId(id));
  await syncAll(office);
  expect(await office.records.query('SELECT id FROM certificates WHERE supersededBy IS NULL')).toEqual([
    { id: correctionId(id) },
  ]);
  expect((await bodyOf(office, correctionId(id))).unitId).toBe((await bodyOf(office, id)).unitId);
});
