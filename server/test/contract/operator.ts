import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { eraseCompany, listCompanies, setPlan, setSuspended } from '../../src/commands/accounts';
import { DAY_MS } from '../../src/time';
import { bytes, Device, newCompany, outcome } from '../support/device';
import { type Backend, keysOf, ownServer, scratchFolder } from '../support/servers';

export async function sendFile(device: Device, size = 100) {
  const id = randomUUID();
  await device.save(device.record('certificate', { media: [id] }));
  return outcome(device.upload(id, bytes(size)));
}

/** Sets what every disk says that it has free. */
export function setFreeMb(free: number) {
  const reading = vi.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: free, bsize: 1_000_000 } as never);
  onTestFinished(() => reading.mockRestore());
}

async function health(url: string, query = '') {
  const response = await fetch(`${url}/health${query}`);
  return [response.status, await response.json()];
}

const fateOf = async ({ url, companyId, memberId }: Device) =>
  (await new Device(url).call('POST /auth/fate', { body: { companyId, memberId } })).fate;

export function operatorContract(backend: Backend) {
  test("a day's files and backups are bounded for one company, whose numbers go on", async () => {
    const server = await ownServer({ ...(await backend.empty()), DAILY_FILES_MB: '1' });
    const [stranger, other] = [await newCompany(server.url), await newCompany(server.url)];
    expect(await health(server.url)).toEqual([200, { status: 'ok', disk: 'ok', companiesAtLimit: 0 }]);

    const backup = randomUUID();
    const burst = Array.from({ length: 6 }, () => outcome(stranger.upload(randomUUID(), bytes(600_000), backup)));
    expect((await Promise.all(burst)).filter((answer) => answer === 'ok').length).toBeLessThanOrEqual(3);
    expect([await sendFile(stranger), await sendFile(other)]).toEqual(['noRoom', 'ok']);
    expect((await stranger.issue()).issue.number).toMatch(/00001$/);
    expect(await health(server.url)).toEqual([200, { status: 'warning', disk: 'ok', companiesAtLimit: 1 }]);
    expect((await health(server.url, '?strict'))[0]).toBe(503);

    server.travel(DAY_MS);
    expect(await sendFile(stranger)).toBe('ok');
    expect((await health(server.url, '?strict'))[0]).toBe(200);
  });

  test("a day's records are bounded, but a repeat is answered and a member can still be removed", async () => {
    const server = await ownServer({ ...(await backend.empty()), DAILY_RECORDS_MB: '1' });
    const master = await newCompany(server.url);
    const engineer = await master.hire();
    const large = engineer.record('customer', { sealed: bytes(1_000_000) });
    await engineer.save(large);
    const next = master.record('certificate', { status: 'issued' });
    expect([await outcome(master.issue(next)), await outcome(engineer.push(large))]).toEqual(['noRoom', 'ok']);
    await master.rotate(engineer.memberId);
    server.travel(DAY_MS);
    expect((await master.issue({ ...next, keyVersion: 2 })).issue.number).toMatch(/00001$/);
  });

  test('as the disk fills, files stop first, then trials, and paying companies last', async () => {
    const server = await ownServer({ ...(await backend.empty()), DATA_DIR: scratchFolder() });
    const [paying, trial] = [await newCompany(server.url), await newCompany(server.url)];
    await setPlan(server.context, paying.companyId, 'small');
    const at = async (free: number) => {
      setFreeMb(free);
      const [status, { disk }] = await health(server.url);
      const part = paying.upload(randomUUID(), bytes(), randomUUID());
      return [status, disk, await outcome(part), await outcome(trial.issue()), await outcome(paying.issue())];
    };
    expect(await at(1_900)).toEqual([200, 'low', 'noRoom', 'ok', 'ok']);
    expect(await at(400)).toEqual([200, 'veryLow', 'noRoom', 'noRoom', 'ok']);
    expect(await outcome(newCompany(server.url))).toBe('noRoom');
    expect(await at(10)).toEqual([503, 'full', 'noRoom', 'noRoom', 'noRoom']);
    expect(await at(9_000)).toEqual([200, 'ok', 'ok', 'ok', 'ok']);
  });

  test('the operator sees sizes, suspends, resumes and deletes', async () => {
    const { url, context } = await ownServer(await backend.empty());
    const master = await newCompany(url);
    const { companyId } = master;
    await sendFile(master, 300_000);
    await master.upload(randomUUID(), bytes(200_000), randomUUID());
    await master.save(master.record('customer', { sealed: bytes(100_000) }));

    await setSuspended(context, companyId, true);
    const [heading, sizes] = await listCompanies(context);
    expect(heading).toContain('suspended');
    expect(sizes).toBe('  records 0.1 MB, files 0.3 MB, backups 0.2 MB; sent today: records 0.1 MB, files 0.5 MB');
    const tries = [master.issue(), master.upload(randomUUID(), bytes(), randomUUID()), master.pull()];
    expect(await Promise.all(tries.map(outcome))).toEqual(['suspended', 'suspended', 'ok']);
    await setSuspended(context, companyId, false);
    expect((await master.issue()).issue.number).toMatch(/00001$/);

    await expect(eraseCompany(context, companyId, false)).rejects.toThrow('Nothing was deleted');
    expect(await fateOf(master)).toBe('member');
    await eraseCompany(context, companyId, true);
    expect([await fateOf(master), await outcome(master.pull())]).toEqual(['companyDeleted', 'unauthorised']);
    expect(await keysOf(context.media)).toEqual([]);
  });

  test('with sign-up closed, invites still work', async () => {
    const server = await ownServer(await backend.empty());
    const master = await newCompany(server.url);
    server.context.config.signUpOpen = false;
    expect((await master.call('GET /server')).signUp).toBe(false);
    expect([await outcome(newCompany(server.url)), await outcome(master.hire())]).toEqual(['signUpClosed', 'ok']);
  });

  test('a device with no session is told what became of its member', async () => {
    const JOURNAL_DIR = scratchFolder();
    const master = await newCompany((await ownServer({ ...(await backend.empty()), JOURNAL_DIR })).url);
    const [removed, left] = [await master.hire(), await master.hire()];
    await left.call('DELETE /account');
    await master.rotate(removed.memberId);
    const others = [
      { memberId: randomUUID() },
      { companyId: randomUUID() },
      { url: (await ownServer({ JOURNAL_DIR })).url },
    ].map((fields) => ({ ...master, ...fields }) as Device);
    expect(await Promise.all([removed, left, ...others].map(fateOf))).toEqual([
      'removed',
      'erased',
      'notListed',
      'companyUnknown',
      'awaitingRestore',
    ]);
  });

  test('a joiner keeps an earlier id only in a company that was brought back, and only one that is free', async () => {
    const { url } = backend.shared;
    const back = await new Device(url).signIn();
    back.take(await back.call('POST /company', { body: { ...back.setUpRequest(), copyEpoch: 1 } }));
    const joiner = await new Device(url).signIn();
    const keeps = async (master: Device, formerly: string) =>
      (await joiner.call('POST /invites/look-up', { body: { ...(await master.invite()), formerly } })).memberId ===
      formerly;
    const chat = await back.chatWith();
    expect([
      await keeps(back, randomUUID()),
      await keeps(back, back.memberId),
      await keeps(back, chat.id),
      await keeps(await newCompany(url), randomUUID()),
    ]).toEqual([true, false, false, false]);
  });
}
