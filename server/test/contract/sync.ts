import { createPublicKey, randomUUID, verify } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time';
import { bytes, Device, newCompany, outcome } from '../support/device';
import { type Backend, ownServer } from '../support/servers';

export function syncContract(backend: Backend) {
  test('set-up is safe to retry, and an account has one company', async () => {
    const master = await new Device(backend.shared.url).signIn();
    const body = master.setUpRequest();
    const [first, retry] = await Promise.all([1, 2].map(() => master.call('POST /company', { body })));
    expect(retry).toEqual(first);
    expect(first.standing).toMatchObject({
      role: 'master',
      plan: 'small',
      keyVersion: 1,
      trialEndsAt: expect.stringMatching(/^2027-03-08/),
    });
    expect(await outcome(master.call('POST /company', { body: master.setUpRequest() }))).toBe('alreadyMember');
    expect(await outcome((await new Device(master.url).signIn()).call('POST /company', { body }))).toBe('invalid');
  });

  test('a pull can be limited by size, position, part and id, and the parts hold each record once', async () => {
    const master = await newCompany(backend.shared.url, 'solo');
    const [draft, customer] = [master.record('certificate'), master.record('customer')];
    const issued = master.record('certificate', { status: 'issued' });
    await master.call('POST /certificates/:id/issue', { params: issued, body: { epoch: null, record: issued } });
    await master.push(draft, customer);
    const pull = (query) => master.call('GET /sync/pull', { query });
    const ids = async (query) => (await pull(query)).records.map(({ id }) => id);

    const [first, all] = [await pull({ bytes: 1 }), await pull({})];
    expect(first.records).toHaveLength(1);
    expect(first).toMatchObject({ more: true, rest: { cursor: all.cursor, count: 4 } });
    expect((await pull({ part: 'people' })).records.map(({ kind }) => kind).sort()).toEqual(['company', 'member']);
    expect(await ids({ part: 'working' })).toEqual([draft.id, customer.id]);
    expect(await ids({ part: 'history' })).toEqual([issued.id]);
    expect(await ids({ part: 'working', until: 4 })).toEqual([draft.id]);
    expect(await ids({ ids: [customer.id, randomUUID()].join() })).toEqual([customer.id]);
    expect(await outcome(pull({ ids: 'everything' }))).toBe('invalid');
    const stranger = await newCompany(backend.shared.url);
    expect((await stranger.call('GET /sync/pull', { query: { ids: customer.id } })).records).toEqual([]);
  });

  test('each write in a batch gets its own answer, and a repeat gets its first', async () => {
    const master = await newCompany(backend.shared.url);
    const first = master.record('customer');
    const second = master.edit(first);
    const rival = master.edit(first);
    const results = await master.push(
      first,
      second,
      rival,
      master.record('site', { keyVersion: 2 }),
      master.record('keyRotation'),
      first,
    );
    expect(results).toMatchObject([
      { result: 'ok', seq: 3 },
      { result: 'ok', seq: 4 },
      { result: 'conflict', current: { op: second.op, sealed: second.sealed } },
      { result: 'staleKey', keyVersion: 1 },
      { result: 'denied', reason: 'invalid' },
      { result: 'ok', seq: 3 },
    ]);
    await master.save(master.edit(second, { deleted: true }));
    expect((await master.push(second, first)).map(({ seq }) => seq)).toEqual([4, 3]);
    expect(await master.find(first.id)).toMatchObject({ deleted: true, seq: 5 });
  });

  test('a pull returns what was pushed, in pages bounded by count and by size', async () => {
    const master = await newCompany(backend.shared.url);
    const { cursor } = await master.pull();
    const small = Array.from({ length: 450 }, () => master.record('customer'));
    await master.push(...small);
    const pulled = await master.pull(cursor, 70);
    expect(pulled.records).toEqual(
      small.map((record, index) => ({ ...record, seq: index + 3, receivedAt: expect.any(String), issue: null })),
    );

    await master.push(...Array.from({ length: 5 }, () => master.record('unit', { sealed: bytes(1_500_000) })));
    const page = await master.call('GET /sync/pull', { query: { since: pulled.cursor } });
    expect([page.records.length, page.more]).toEqual([2, true]);
    expect((await master.pull(page.cursor)).records.length).toBe(3);
  });

  test('a pull racing eight writers misses nothing', async () => {
    const reader = await newCompany(backend.shared.url);
    const written: string[] = [];
    let isWriting = true;
    const writers = Promise.all(
      Array.from({ length: 8 }, async (_, index) => {
        const writer = await reader.another(index % 2 ? backend.second.url : reader.url);
        for (let count = 0; count < 25; count++) {
          const records = Array.from({ length: 1 + (count % 5) }, () => writer.record('site'));
          await writer.push(...records);
          written.push(...records.map(({ id }) => id));
        }
      }),
    ).finally(() => (isWriting = false));

    const seen = [];
    for (let cursor: string | undefined, isLast = false; !isLast;) {
      isLast = !isWriting;
      const page = await reader.pull(cursor, 40);
      seen.push(...page.records);
      cursor = page.cursor;
    }
    await writers;
    expect(seen.map(({ seq }) => seq)).toEqual(Array.from({ length: 602 }, (_, index) => index + 1));
    expect(
      seen
        .slice(2)
        .map(({ id }) => id)
        .sort(),
    ).toEqual(written.sort());
  });

  test('devices issuing at once, each retrying, get every number once and a receipt that verifies', async () => {
    const master = await newCompany(backend.shared.url, 'solo', 95);
    const devices = [master, await master.another(backend.second.url)];
    const records = Array.from({ length: 10 }, () => master.record('certificate', { status: 'issued' }));
    const answers = await Promise.all(
      records.map((record) => Promise.all(devices.map((device) => device.issue(record)))),
    );
    for (const [first, retry] of answers) expect(retry).toEqual(first);
    expect(answers.map(([{ issue }]) => issue.number).sort()).toEqual(
      records.map((_, index) => `PC-2027-${String(95 + index).padStart(5, '0')}`),
    );

    const { number, issuedAt, receipt } = answers[0][0].issue;
    const key = createPublicKey({
      format: 'jwk',
      key: { kty: 'OKP', crv: 'Ed25519', x: (await devices[1].call('GET /server')).receiptKey },
    });
    const signed = JSON.stringify(['hvac-receipt-1', master.companyId, records[0].id, records[0].op, number, issuedAt]);
    expect(verify(null, Buffer.from(signed), key, Buffer.from(receipt, 'base64url'))).toBe(true);
  });

  test('a refused issue takes no number', async () => {
    const master = await newCompany(backend.shared.url, 'solo');
    const draft = await master.save(master.record('certificate'));
    expect((await master.issue(master.edit(draft, { status: 'issued', base: randomUUID() }))).result).toBe('conflict');
    expect((await master.issue(master.edit(draft, { status: 'issued', keyVersion: 9 }))).result).toBe('staleKey');
    expect((await master.issue(master.edit(draft))).result).toBe('denied');
    expect((await master.issue(master.edit(draft, { status: 'issued' }))).issue.number).toBe('PC-2027-00001');
  });

  test('the counter runs on through a new year and a new prefix', async () => {
    const server = await ownServer(await backend.empty());
    server.travel(Date.parse('2027-12-31T23:50:00Z') - server.context.clock.now().getTime());
    const master = await newCompany(server.url, 'solo', 99_999);
    expect((await master.issue()).issue.number).toBe('PC-2027-99999');
    server.travel(15 * 60_000);
    await master.call('PUT /company/prefix', { body: { prefix: 'AC' } });
    expect((await master.issue()).issue.number).toBe('AC-2028-100000');
  });

  test('after a trial, queued work is taken for 30 days, and reading and key changes never stop', async () => {
    const server = await ownServer(await backend.empty());
    const master = await newCompany(server.url);
    const engineer = await master.hire();
    server.travel(36 * DAY_MS);
    expect(await outcome(master.invite())).toBe('expired');
    const file = randomUUID();
    await master.save(master.record('certificate', { status: 'issued', media: [file] }));

    server.travel(2 * DAY_MS);
    expect(await master.push(master.record('customer'))).toMatchObject([{ reason: 'expired' }]);
    expect(await master.issue()).toMatchObject({ reason: 'expired' });
    expect(await outcome(master.upload(file))).toBe('expired');
    await master.rotate(engineer.memberId);
    expect((await master.pull()).records).toHaveLength(5);

    expect(await master.call('PUT /company/plan', { body: { plan: 'solo' } })).toMatchObject({
      plan: 'solo',
      trialEndsAt: null,
    });
    expect((await master.issue()).issue.number).toBe('PC-2027-00002');
  });
}
