import { randomUUID } from 'node:crypto';
import type { Route } from '@hvac/core/protocol/api';
import type { Envelope, WriteResult } from '@hvac/core/protocol/records';
import { beforeAll, describe, expect, test } from 'vitest';
import { routeTable } from '../../src/routes/table';
import { bytes, Device, type Line, newCompany, outcome, Refused, sha256 } from '../support/device';
import type { Backend } from '../support/servers';

/** One company, with one of everyone who might reach for its things. `owner` and `partner` share a direct chat. */
async function cast(url: string) {
  const master = await newCompany(url, 'business');
  const [owner, partner, colleague, removed] = [
    await master.hire(),
    await master.hire(),
    await master.hire(),
    await master.hire(),
  ];
  await master.rotate(removed.memberId);
  for (const device of [owner, partner, colleague, removed]) device.keyVersion = 2;

  const [photo, voice, awaited] = [randomUUID(), randomUUID(), randomUUID()];
  const chat = await owner.chatWith(partner);
  const message = await owner.save(owner.record('message', { conversationId: chat.id, media: [voice] }));
  await owner.save(owner.record('certificate', { media: [photo, awaited] }));
  await Promise.all([owner.upload(photo), owner.upload(voice)]);
  const people = {
    nobody: new Device(url),
    newcomer: await new Device(url).signIn(),
    removed,
    rival: await newCompany(url),
    colleague,
    master,
  };
  return {
    ...people,
    people,
    owner,
    partner,
    chat,
    message,
    photo,
    voice,
    awaited,
    backup: await owner.backUp(),
    invite: await master.invite(),
  };
}

type Cast = Awaited<ReturnType<typeof cast>>;
type Attempt = (who: Device, world: Cast) => Promise<unknown>;

/** What each gets, in order: no session, no company, removed, another company's master, an engineer, the master. */
const ANYONE = ['ok', 'ok', 'ok', 'ok', 'ok', 'ok'];
const signedIn = (...rest: string[]) => ['unauthorised', rest[0], 'unauthorised', ...rest.slice(1)];
const SIGNED_IN = signedIn('ok', 'ok', 'ok', 'ok');
const members = (rival: string, engineer: string, master: string) => signedIn('noCompany', rival, engineer, master);
const MEMBERS = members('ok', 'ok', 'ok');
const MASTERS = members('ok', 'forbidden', 'ok');

const call =
  (route: Route, input: (world: Cast) => object = () => ({})): Attempt =>
  (who, world) =>
    who.call(route, input(world));

/** Turns a denied write into a refusal, so that the table reads the same for both. */
async function unlessDenied(reply: Promise<{ results: WriteResult[] }>) {
  const [{ result, reason }] = (await reply).results;
  if (result !== 'ok') throw new Refused(200, reason ?? result, '');
}

/** A record of the cast's company, whoever sends it. */
const recordBy = (who: Device, { master }: Cast, kind: Envelope['kind'], fields: Partial<Envelope> = {}) =>
  master.record(kind, { author: who.memberId || randomUUID(), ...fields });

/** Only the people who can read `id` see it in the reply. */
const revealing =
  (route: Route, id: (world: Cast) => string, input: (world: Cast) => object = () => ({})): Attempt =>
  async (who, world) => {
    if (!JSON.stringify(await who.call(route, input(world))).includes(id(world))) throw new Refused(200, 'unseen', '');
  };

const onSpareSession =
  (attempt: Attempt): Attempt =>
  async (who, world) =>
    attempt(who === world.nobody || who === world.removed ? who : await who.another(), world);

const TABLE: [Route, string, Attempt, string[], fresh?: 'fresh'][] = [
  ['GET /server', '', call('GET /server'), ANYONE],
  [
    'POST /auth/local/token',
    '',
    call('POST /auth/local/token', () => ({ body: { name: 'Sam', nonce: sha256('') } })),
    ANYONE,
  ],
  ['POST /auth/session', '', (who) => who.another(), ANYONE],
  [
    'POST /auth/fate',
    '',
    call('POST /auth/fate', ({ master: { companyId, memberId } }) => ({ body: { companyId, memberId } })),
    ANYONE,
  ],
  ['DELETE /auth/session', '', onSpareSession(call('DELETE /auth/session')), SIGNED_IN],
  ['GET /auth/sessions', '', call('GET /auth/sessions'), SIGNED_IN],
  ['DELETE /auth/sessions', '', call('DELETE /auth/sessions'), SIGNED_IN],
  [
    'DELETE /auth/sessions/:id',
    "leaves another's session alone",
    async (who, { owner }) => {
      await who.call('DELETE /auth/sessions/:id', { params: (await owner.call('GET /auth/sessions')).sessions[0] });
      await owner.pull();
    },
    SIGNED_IN,
  ],
  [
    'GET /account',
    '',
    revealing('GET /account', ({ master }) => master.companyId),
    signedIn('unseen', 'unseen', 'ok', 'ok'),
  ],
  ['DELETE /account', '', call('DELETE /account'), signedIn('ok', 'lastMaster', 'ok', 'lastMaster'), 'fresh'],
  [
    'POST /company',
    "with this company's id",
    (who, { master }) =>
      who.call('POST /company', { body: { ...new Device('').setUpRequest(), companyId: master.companyId } }),
    signedIn('invalid', 'alreadyMember', 'alreadyMember', 'alreadyMember'),
  ],
  ['PUT /company/prefix', '', call('PUT /company/prefix', () => ({ body: { prefix: 'AC' } })), MASTERS],
  ['PUT /company/plan', '', call('PUT /company/plan', () => ({ body: { plan: 'business' } })), MASTERS],
  [
    'POST /company/confirm',
    '',
    call('POST /company/confirm', () => ({ body: { memberIds: [], lastNumber: 9, rotations: [] } })),
    MASTERS,
  ],
  ['DELETE /company', '', call('DELETE /company'), MASTERS, 'fresh'],
  [
    'GET /members',
    'the members',
    revealing('GET /members', ({ owner }) => owner.memberId),
    members('unseen', 'ok', 'ok'),
  ],
  [
    'GET /members',
    'open invites',
    revealing('GET /members', ({ invite }) => invite.code),
    members('unseen', 'unseen', 'ok'),
  ],
  [
    'PUT /members/:id/role',
    '',
    call('PUT /members/:id/role', ({ colleague }) => ({
      params: { id: colleague.memberId },
      body: { role: 'master' },
    })),
    members('notFound', 'forbidden', 'ok'),
    'fresh',
  ],
  [
    'POST /keys/rotate',
    'removing a member',
    async (who, world) => {
      const body = {
        ...(await world.master.rotateRequest(world.owner.memberId)),
        record: recordBy(who, world, 'keyRotation'),
      };
      await who.call('POST /keys/rotate', { body });
    },
    members('staleKey', 'forbidden', 'ok'),
    'fresh',
  ],
  [
    'GET /keys/rotations',
    '',
    revealing(
      'GET /keys/rotations',
      ({ master }) => master.companyId,
      () => ({ query: { from: 1 } }),
    ),
    members('unseen', 'ok', 'ok'),
  ],
  ['POST /invites', 'a newcomer', (who) => who.invite('master'), MASTERS],
  [
    'POST /invites',
    'in place of a member',
    (who, { owner }) => who.invite('engineer', owner.memberId),
    members('notFound', 'forbidden', 'ok'),
  ],
  [
    'DELETE /invites/:code',
    '',
    async (who, { master, newcomer }) => {
      const invite = await master.invite();
      await who.call('DELETE /invites/:code', { params: invite });
      if ((await outcome(newcomer.call('POST /invites/look-up', { body: invite }))) === 'ok')
        throw new Refused(200, 'unchanged', '');
    },
    members('unchanged', 'forbidden', 'ok'),
  ],
  [
    'POST /invites/look-up',
    'with the code alone',
    call('POST /invites/look-up', ({ invite }) => ({ body: { ...invite, proof: randomUUID() } })),
    signedIn('badInvite', 'badInvite', 'badInvite', 'badInvite'),
  ],
  [
    'POST /invites/redeem',
    '',
    async (who, { master }) =>
      who.call('POST /invites/redeem', { body: await (await master.another()).redeemRequest(await master.invite()) }),
    signedIn('ok', 'alreadyMember', 'alreadyMember', 'alreadyMember'),
    'fresh',
  ],
  [
    'POST /sync/push',
    '',
    (who, world) =>
      unlessDenied(who.call('POST /sync/push', { body: { epoch: 1, records: [recordBy(who, world, 'customer')] } })),
    members('invalid', 'ok', 'ok'),
  ],
  ['GET /sync/pull', 'a certificate', revealing('GET /sync/pull', ({ photo }) => photo), members('unseen', 'ok', 'ok')],
  [
    'GET /sync/pull',
    "others' chat",
    revealing('GET /sync/pull', ({ chat }) => chat.id),
    members('unseen', 'unseen', 'unseen'),
  ],
  ['POST /company/proof', '', call('POST /company/proof', () => ({ body: { proof: 'not one' } })), ANYONE],
  [
    'POST /sync/compare',
    "the company's record",
    revealing(
      'POST /sync/compare',
      ({ master }) => master.companyId,
      () => ({ body: { digests: [0] } }),
    ),
    members('unseen', 'ok', 'ok'),
  ],
  [
    'POST /sync/compare',
    "others' chat",
    revealing(
      'POST /sync/compare',
      ({ message }) => message.id,
      () => ({ body: { digests: [0] } }),
    ),
    members('unseen', 'unseen', 'unseen'),
  ],
  [
    'POST /sync/resend',
    'with no restore',
    (who, world) =>
      unlessDenied(
        who.call('POST /sync/resend', {
          body: { records: [{ ...world.owner.record('customer'), seq: 900, issue: null }] },
        }),
      ),
    members('invalid', 'invalid', 'invalid'),
  ],
  [
    'POST /certificates/:id/issue',
    '',
    async (who, world) => {
      const { id, op } = await world.owner.save(world.owner.record('certificate', { status: 'pending' }));
      const record = recordBy(who, world, 'certificate', { id, base: op, status: 'issued' });
      await unlessDenied(who.call('POST /certificates/:id/issue', { params: { id }, body: { epoch: 1, record } }));
    },
    members('invalid', 'masterOnly', 'ok'),
  ],
  ['POST /media', '', (who, { awaited }) => who.upload(awaited), members('unreferenced', 'ok', 'ok')],
  [
    'POST /media/pieces',
    '',
    call('POST /media/pieces', ({ awaited }) => ({
      query: { id: awaited, size: 9, start: 0, upload: 'a' },
      body: Uint8Array.of(1),
    })),
    members('unreferenced', 'ok', 'ok'),
  ],
  [
    'GET /media/:key/sha256',
    'a photo',
    call('GET /media/:key/sha256', ({ photo }) => ({ params: { key: photo } })),
    members('notFound', 'ok', 'ok'),
  ],
  [
    'GET /media/:key/sha256',
    "others' voice note",
    call('GET /media/:key/sha256', ({ voice }) => ({ params: { key: voice } })),
    members('notFound', 'notFound', 'notFound'),
  ],
  ['GET /media/:key', 'a photo', (who, { photo }) => who.download(photo), members('notFound', 'ok', 'ok')],
  [
    'GET /media/:key',
    "others' voice note",
    (who, { voice }) => who.download(voice),
    members('notFound', 'notFound', 'notFound'),
  ],
  [
    'GET /media/:key',
    "another's backup",
    (who, { backup }) => who.download(backup.parts[0]),
    members('notFound', 'notFound', 'notFound'),
  ],
  [
    'POST /media/missing',
    '',
    revealing(
      'POST /media/missing',
      ({ photo }) => photo,
      ({ photo }) => ({ body: { ids: [photo] } }),
    ),
    members('ok', 'unseen', 'unseen'),
  ],
  ['POST /backups', 'their own', (who) => who.backUp(), MEMBERS],
  [
    'POST /backups',
    "another's",
    call('POST /backups', ({ backup }) => ({ body: { ...backup, media: [] } })),
    members('incomplete', 'incomplete', 'incomplete'),
  ],
  ['GET /backups', '', revealing('GET /backups', ({ backup }) => backup.id), members('unseen', 'unseen', 'unseen')],
];

const STATUSES = ['draft', 'pending', 'rejected', 'issued', 'deleted'] as const;

/** The moves that each may make on an engineer's certificate. Every other is denied and changes nothing. */
const OWN_MOVES = [
  'draft>draft',
  'draft>pending',
  'draft>deleted',
  'rejected>draft',
  'rejected>pending',
  'rejected>deleted',
  'deleted>draft',
  'deleted>pending',
  'deleted>deleted',
];
const MOVES = {
  owner: OWN_MOVES,
  master: [...OWN_MOVES, 'pending>rejected', 'pending>issued'],
  colleague: OWN_MOVES.filter((move) => !move.endsWith('deleted')),
  rival: [],
};

export function accessContract(backend: Backend) {
  let world: Cast;
  beforeAll(async () => void (world = await cast(backend.shared.url)));

  test('the table covers every route', () => {
    const routes = Object.keys(routeTable(backend.shared.context, null as never));
    expect([...new Set(TABLE.map(([route]) => route))].sort()).toEqual(routes.sort());
  });

  test.each(TABLE)('%s %s', async (_route, _what, attempt, expected, fresh) => {
    const own = fresh ? await cast(backend.shared.url) : world;
    const outcomes: string[] = [];
    for (const who of Object.values(own.people)) outcomes.push(await outcome(attempt(who, own)));
    expect(outcomes).toEqual(expected);
  });

  describe.each(['HTTP', 'socket'])('writes over %s', (transport) => {
    const lines = new Map<Device, Line>();
    const write = async (who: Device, record: Envelope) => {
      if (transport === 'HTTP') return record.status === 'issued' ? who.issue(record) : (await who.push(record))[0];
      const line = lines.get(who) ?? (await who.connect());
      lines.set(who, line);
      const type = { message: 'message.send', readMarker: 'message.read' }[record.kind as string] ?? 'push';
      line.send({ type, ref: 1, epoch: 1, record, records: [record] });
      return (await line.next('ack')).results[0];
    };

    test.each(Object.keys(MOVES) as (keyof typeof MOVES)[])('every move of a certificate by its %s', async (role) => {
      const { owner, master } = world;
      const change = (status: string) =>
        (status === 'deleted' ? { status: null, deleted: true } : { status }) as Partial<Envelope>;
      const made: string[] = [];
      for (const [from, to] of STATUSES.flatMap((from) => STATUSES.map((to) => [from, to]))) {
        const isDecided = from === 'rejected' || from === 'issued';
        const first = await owner.save(owner.record('certificate', change(isDecided ? 'pending' : from)));
        const before = isDecided ? await master.save(master.edit(first, change(from))) : first;
        const answer = await write(
          world[role],
          world[role].edit(before, { ...change(to), companyId: master.companyId }),
        );
        if (answer.result === 'ok') made.push(`${from}>${to}`);
        else
          expect([answer.result, answer.current?.op ?? null]).toEqual(['denied', role === 'rival' ? null : before.op]);
      }
      // A number comes only from the issue route.
      expect(made.sort()).toEqual(
        MOVES[role].filter((move) => transport === 'HTTP' || !move.endsWith('issued')).sort(),
      );
    });

    test("nobody writes in another's name, chat, profile or place", async () => {
      const { owner, partner, colleague, master, rival, chat, message } = world;
      const conversationId = chat.id;
      const marker = await owner.save(owner.record('readMarker', { conversationId }));
      const event = await owner.save(owner.record('certificateEvent'));
      const ownChat = await colleague.chatWith(master);
      const hidden: [Device, Envelope, string][] = [
        [colleague, colleague.record('customer', { author: owner.memberId }), 'invalid'],
        [master, master.edit(await owner.find(owner.memberId)), 'invalid'],
        [master, master.record('message', { conversationId }), 'notYours'],
        [colleague, colleague.record('readMarker', { conversationId }), 'notYours'],
        [colleague, colleague.edit(chat, { members: [...chat.members!, colleague.memberId] }), 'notYours'],
        [colleague, colleague.edit(message, { conversationId: ownChat.id, base: null }), 'notYours'],
        [colleague, colleague.edit(message, { op: message.op, base: null }), 'notYours'],
        [colleague, colleague.record('conversation', { members: [owner.memberId] }), 'notYours'],
        [rival, rival.record('message', { conversationId }), 'notYours'],
        [colleague, colleague.record('customer', { id: event.id, base: event.op }), 'notYours'],
        [owner, owner.edit(message, { deleted: true }), 'invalid'],
      ];
      for (const [who, record, reason] of hidden)
        expect(await write(who, record)).toMatchObject({ result: 'denied', reason, current: null });

      const visible: [Device, Envelope, string][] = [
        [colleague, colleague.edit(await master.find(master.companyId)), 'masterOnly'],
        [partner, partner.edit(marker), 'notYours'],
        [partner, partner.edit(message), 'notYours'],
        [owner, owner.edit(message), 'immutable'],
        [master, master.edit(event), 'immutable'],
        [owner, owner.edit(chat, { members: [...chat.members!, master.memberId] }), 'immutable'],
      ];
      for (const [who, record, reason] of visible)
        expect(await write(who, record)).toMatchObject({ reason, current: { op: record.base } });
      expect(await write(owner, owner.record('customer', { keyVersion: 1 }))).toEqual({
        result: 'staleKey',
        keyVersion: 2,
      });
    });
  });

  test('a socket admits only members, and takes nothing before its token', async () => {
    const firstFrames = [];
    for (const who of Object.values(world.people))
      firstFrames.push(await (await who.connect()).next(['ready', 'closed']));
    expect(firstFrames.map(({ type, code }) => code ?? type)).toEqual([4401, 4403, 4401, 'ready', 'ready', 'ready']);
  });

  test('events reach only those who may read them', async () => {
    const { owner, partner, colleague, master, rival, chat } = await cast(backend.shared.url);
    const listeners = [partner, colleague, master, rival];
    const lines = await Promise.all(listeners.map(async (who) => (await who.another(backend.second.url)).connect()));
    for (const line of lines) await line.next('presence');

    const [message, marker] = (['message', 'readMarker'] as const).map((kind) =>
      owner.record(kind, { conversationId: chat.id, sealed: bytes(7) }),
    );
    await owner.push(message);
    await owner.push(marker, owner.record('certificate', { sealed: bytes(7) }));
    // Frames keep their order, so once this last one has come, nothing earlier is on its way.
    for (const who of [owner, rival]) await who.save(who.record('job'));
    for (const line of lines) await line.next('record.changed', ({ records }) => records[0].kind === 'job');

    const heard = lines.map(({ frames }) =>
      frames.flatMap(({ records = [] }) => records.filter(({ sealed }) => sealed.length === 7).map(({ kind }) => kind)),
    );
    expect(heard).toEqual([['message', 'readMarker', 'certificate'], ['certificate'], ['certificate'], []]);
    expect(JSON.stringify(lines[3].frames)).not.toContain(master.memberId);
  });
}
