import { randomUUID } from 'node:crypto';
import type { Route } from '@hvac/core/protocol/api';
import { KINDS, pack, unpack, WIRE_TYPE } from '@hvac/core/protocol/wire';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { unpackUntrusted } from '../src/middleware/input';
import { Line, newCompany, outcome } from './support/device';
import { expectNoFailures, testServer } from './support/servers';

const server = await testServer();
const master = await newCompany(server.url);
afterAll(server.close);

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.uint8Array({ maxLength: 20 }),
  fc.constantFrom(undefined, -1, 2 ** 53, NaN, '\0', new Date(0)),
);

/** A valid value with one part, at any depth, replaced. */
function withOnePartReplaced(valid): fc.Arbitrary<unknown> {
  const parts = valid && typeof valid === 'object' && !(valid instanceof Uint8Array) ? Object.keys(valid) : [];
  const replaced = parts.map((key) =>
    withOnePartReplaced(valid[key]).map((part) =>
      Object.assign(Array.isArray(valid) ? [...valid] : { ...valid }, { [key]: part }),
    ),
  );
  return parts.length > 0 ? fc.oneof(anyValue, ...replaced, ...replaced) : anyValue;
}

/** Noise, wrong shapes, and good bytes that are cut or changed. */
function spoiled(valid: unknown): fc.Arbitrary<Uint8Array> {
  const good = pack(valid);
  const offset = fc.nat(good.length - 1);
  return fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 200 }),
    withOnePartReplaced(valid).map(pack),
    offset.map((end) => good.slice(0, end + 1)),
    fc.tuple(offset, fc.nat(255)).map(([at, byte]) => good.with(at, byte)),
  );
}

test('the guard before the decoder passes every value that the protocol can hold', () => {
  const values = fc.anything({
    key: fc.string().filter((key) => key !== '__proto__'),
    values: [
      fc.string({ maxLength: 300, size: 'max' }),
      fc.maxSafeInteger(),
      fc.integer({ min: -70_000, max: 70_000 }),
      fc.double(),
      fc.boolean(),
      fc.constant(null),
      fc.uint8Array({ maxLength: 300, size: 'max' }),
    ],
    maxKeys: 20,
    maxDepth: 2,
  });
  fc.assert(
    fc.property(values, (value) => {
      const packed = Buffer.from(pack(value));
      expect(unpackUntrusted(packed)).toEqual(unpack(packed));
    }),
  );
});

test('a spoiled push body gets a clean answer', async () => {
  const valid = { epoch: 1, records: [master.record('certificate', { media: [randomUUID()] })] };
  await fc.assert(
    fc.asyncProperty(
      spoiled(valid),
      fc.constantFrom(WIRE_TYPE, WIRE_TYPE, WIRE_TYPE, 'application/json', 'text/plain'),
      async (body, type) => {
        const response = await fetch(`${server.url}/sync/push`, {
          method: 'POST',
          body,
          headers: { Authorization: `Bearer ${master.token}`, 'Content-Type': type },
        });
        expect([200, 400, 409, 413]).toContain(response.status);
        expect(await response.json()).toHaveProperty(response.ok ? 'results' : 'message');
      },
    ),
    { numRuns: 300 },
  );
  expectNoFailures(server);
});

test('a spoiled socket frame gets an answer or a clean close', async () => {
  const frames = [
    { type: 'message.send', ref: 1, epoch: 1, record: master.record('message', { conversationId: randomUUID() }) },
    { type: 'push', ref: 1, epoch: 1, records: [master.record('site')] },
    { type: 'auth', token: master.token },
  ];
  await fc.assert(
    fc.asyncProperty(fc.oneof(...frames.map(spoiled)), fc.boolean(), async (frame, isSignedIn) => {
      const line = await Line.over(server.openSocket() as never);
      if (isSignedIn) line.send(frames[2]);
      line.socket.send(frame);
      line.send({ type: 'ping' });
      expect([undefined, 4400, 4401, 4413]).toContain((await line.next(['pong', 'closed'])).code);
      line.socket.close();
    }),
    { numRuns: 600 },
  );
  expectNoFailures(server);
});

test('a wrong value in the body of any other route gets a clean answer', async () => {
  const invite = await master.invite();
  const newcomer = await master.another();
  const resent = {
    ...master.record('keyRotation'),
    seq: 1,
    issue: { number: 'PC-2027-00001', issuedAt: new Date(0).toISOString(), receipt: 'x' },
  };
  const bodies: [Route, object][] = [
    ['POST /auth/session', { provider: 'local', idToken: 'a.b.c', nonce: randomUUID(), device: 'web' }],
    ['POST /invites', { role: 'engineer', replaces: null, proof: invite.proof, wrappedRing: 'ring', keyVersion: 1 }],
    ['POST /invites/redeem', await newcomer.redeemRequest(invite)],
    ['POST /company', newcomer.setUpRequest()],
    ['POST /company/confirm', { memberIds: [master.memberId], lastNumber: 1, rotations: [resent] }],
    ['POST /keys/rotate', { ...(await master.rotateRequest()), rosterVersion: 99 }],
    ['POST /sync/compare', { digests: [0, 1] }],
    ['POST /company/proof', { proof: 'a.b.c.d.e' }],
    ['POST /sync/resend', { records: [resent] }],
    ['POST /backups', { id: randomUUID(), parts: [randomUUID()], media: [randomUUID()] }],
  ];
  const calls = bodies.map(([route, body]) => fc.tuple(fc.constant(route), withOnePartReplaced(body)));
  await fc.assert(
    fc.asyncProperty(fc.oneof(...calls), async ([route, body]) => {
      expect(await outcome(master.call(route, { body: body || undefined }))).not.toBe('serverError');
    }),
    { numRuns: 200 },
  );
});

test('whatever well-typed writes arrive, a pull holds exactly the last accepted version of each record', async () => {
  const owner = await newCompany(server.url);
  const ids = [owner.companyId, owner.memberId, ...Array.from({ length: 25 }, () => randomUUID())];
  const held = new Map<string, string>((await owner.pull()).records.map(({ id, op }) => [id, op]));
  const twist = fc.oneof(
    fc.constantFrom({}, { deleted: true }, { status: 'pending' }, { status: 'rejected' }, { status: 'issued' }),
    fc.record({ conversationId: fc.constantFrom(...ids) }),
    fc.record({ members: fc.subarray(ids) }),
    fc.record({ media: fc.subarray(ids) }),
  );
  const write = fc
    .tuple(fc.constantFrom(...KINDS), fc.constantFrom(...ids), twist)
    .map(([kind, id, fields]) => ({ kind, id, ...fields }));
  await fc.assert(
    fc.asyncProperty(fc.array(write, { maxLength: 30, size: 'max' }), async (writes) => {
      const records = writes.map((fields) =>
        owner.record(fields.kind, { ...fields, base: held.get(fields.id) ?? null } as never),
      );
      (await owner.push(...records)).forEach(
        ({ result }, index) => result === 'ok' && held.set(records[index].id, records[index].op),
      );
      expect(new Map((await owner.pull()).records.map(({ id, op }) => [id, op]))).toEqual(held);
    }),
    { numRuns: 50 },
  );
  expect(held.size).toBeGreaterThan(20);
});
