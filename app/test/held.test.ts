import { expect, it, onTestFinished } from 'vitest';
import { recordsOf } from '../../e2e/support/records';
import { setSuspended } from '../../server/src/commands/accounts';
import { call } from '../src/api/client';
import { approveCertificate, rejectCertificate, submitCertificate } from '../src/data/certificates/commands';
import { linkToRecords } from './support/certificates';
import { addMember, setUpCompany, testServer } from './support/company';
import { interfere, syncAll } from './support/network';
import { nodeDevice } from './support/nodeDevice';
import { splitCertificate } from '../../core/test/certificates';

async function world(plan, settings = {}) {
  const time = { ahead: 0 };
  const clock = { now: () => new Date(Date.now() + time.ahead) };
  const server = await testServer({ settings, clock });
  onTestFinished(server.close);
  const master = await setUpCompany(server.url, { plan, device: nodeDevice({ clock }) });
  return { server, master, client: master.client, time };
}

const stateOf = async ({ records }, id) =>
  (await records.query('SELECT state FROM certificates WHERE id = ?', [id]))[0].state;
const demote = (by, { memberId }) =>
  call(by.api, 'PUT /members/:id/role', { params: { id: memberId }, body: { role: 'engineer' } });

async function expectBackInQueue(demoted, master, id) {
  await demoted.sync.run();
  expect(await stateOf(demoted, id)).toBe('pending');
  expect(await demoted.attention.list()).toMatchObject([{ reason: 'notMaster', recordId: id }]);
  expect(demoted.sync.status.getState().unsent).toBe(0);
  await recordsOf(master).approve(id);
  await demoted.sync.run();
  const [only, ...others] = await demoted.records.list('certificate');
  expect([only.issue.number.slice(-5), only.body.approvedBy, others]).toEqual(['00001', master.memberId, []]);
  expect(only.body.audit.map(({ action }) => action).slice(-2)).toEqual(['submitted', 'approved']);
}

it.each([
  ['approval', approveCertificate],
  ['rejection', (client, id) => rejectCertificate(client, id, 'Wrong serial')],
])("a demoted master's offline %s goes back to the queue", async (_, decide) => {
  const { master, client } = await world('small');
  const { client: dana } = await addMember(master, { role: 'master' });
  const id = await recordsOf(client).draft();
  await submitCertificate(client, id);
  await syncAll(client, dana);
  await decide(dana, id);
  await demote(client, dana);
  await expectBackInQueue(dana, client, id);
});

it('so does a certificate of their own that was submitted and approved offline', async () => {
  const { master, client } = await world('small');
  const { client: dana } = await addMember(master, { role: 'master' });
  const id = await recordsOf(dana).draft();
  await submitCertificate(dana, id);
  await approveCertificate(dana, id);
  await demote(client, dana);
  await expectBackInQueue(dana, client, id);
});

it('and one that they issued while they still worked alone', async () => {
  const { master, client } = await world('solo');
  const id = await recordsOf(client).draft();
  await submitCertificate(client, id);
  await call(client.api, 'PUT /company/plan', { body: { plan: 'small' } });
  const { client: dana } = await addMember(master, { role: 'master' });
  await demote(dana, client);
  await expectBackInQueue(client, dana, id);
});

it('files wait with their reason and are not sent again at once, while numbers go on', async () => {
  const { client, time } = await world('solo', { DAILY_FILES_MB: '1' });
  const issueWith = async (size) => {
    const image = { ...(await client.media.add(new Uint8Array(size), 'image/jpeg')), width: 4, height: 3 };
    const [id, photos] = [client.newId(), [{ image, caption: '', takenAt: client.clock.now().toISOString() }]];
    await client.records.put('certificate', id, { ...splitCertificate(), engineerId: client.memberId, photos });
    await linkToRecords(client, id);
    await submitCertificate(client, id);
    await client.sync.run();
    return (await client.records.get('certificate', id)).issue.number.slice(-5);
  };
  await issueWith(1_200_000);
  expect(await issueWith(1_000)).toBe('00002');
  const paths = [];
  interfere(client, (path) => (paths.push(path), 'none'));
  expect(await issueWith(1_000)).toBe('00003');
  expect(paths.filter((path) => /^\/media(\/pieces)?$/.test(path))).toEqual([]);
  expect(client.sync.status.getState()).toMatchObject({
    problem: null,
    filesProblem: expect.stringContaining('tomorrow'),
  });

  time.ahead += 86_400_000;
  await syncAll(client);
  expect(client.sync.status.getState()).toMatchObject({ phase: 'synced', unsent: 0, filesProblem: null });
});

it("a suspended company's work waits with the reason, and goes when it is resumed", async () => {
  const { client, server, time } = await world('solo');
  const id = await recordsOf(client).draft();
  await setSuspended(server.context, client.companyId, true);
  await submitCertificate(client, id);
  await client.sync.run();
  const paths = [];
  interfere(client, (path) => (paths.push(path), 'none'));
  await client.sync.run();
  expect(paths.filter((path) => /push|issue/.test(path))).toEqual([]);
  expect(client.sync.status.getState()).toMatchObject({
    needsAttention: 0,
    problem: expect.stringContaining('suspended'),
  });

  await setSuspended(server.context, client.companyId, false);
  time.ahead += 61_000;
  await syncAll(client);
  expect((await client.records.get('certificate', id)).issue.number).toMatch(/00001$/);
});
