import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Plan, Role } from '@hvac/core/team/plans';
import type { Reply, Route } from '@hvac/core/protocol/api';
import type { Membership, RotateRequest } from '@hvac/core/protocol/company';
import type { RefusalBody } from '@hvac/core/protocol/errors';
import type { Envelope, PullReply } from '@hvac/core/protocol/records';
import { pack, unpack, WIRE_TYPE } from '@hvac/core/protocol/wire';
import { WebSocket } from 'ws';

export const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');
export const bytes = (length = 40) => new Uint8Array(randomBytes(length));

export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(`${status} ${code}: ${message}`);
  }
}

/** 'ok', or the code of the refusal. */
export const outcome = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error) => (error instanceof Refused ? error.code : Promise.reject(error)),
  );

/** A device that speaks the protocol directly. The server never opens a record, so random bytes serve as ciphertext. */
export class Device {
  token = '';
  identityId = '';
  companyId = '';
  memberId = '';
  keyVersion = 1;
  epoch: number | null = null;

  constructor(
    public url: string,
    readonly name: string = randomUUID(),
  ) {}

  async call<Name extends Route>(
    route: Name,
    { params = {}, query = {}, body }: { params?: object; query?: object; body?: unknown } = {},
  ): Promise<Reply<Name>> {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
    const isFile = body instanceof Uint8Array;
    const response = await fetch(`${this.url}${path}?${new URLSearchParams(query)}`, {
      method,
      headers: {
        Authorization: `Bearer ${this.token}`,
        Accept: WIRE_TYPE,
        'Content-Type': isFile ? 'application/octet-stream' : WIRE_TYPE,
      },
      body: isFile ? body : body && pack(body),
    });
    const content = new Uint8Array(await response.arrayBuffer());
    const reply = response.headers.get('content-type') === WIRE_TYPE ? unpack(content) : content;
    if (!response.ok) throw new Refused(response.status, (reply as RefusalBody).error, (reply as RefusalBody).message);
    return reply as Reply<Name>;
  }

  async signIn(): Promise<this> {
    const nonce = randomUUID();
    const { idToken } = await this.call('POST /auth/local/token', { body: { name: this.name, nonce: sha256(nonce) } });
    const reply = await this.call('POST /auth/session', { body: { provider: 'local', idToken, nonce, device: 'web' } });
    this.token = reply.token;
    this.identityId = reply.identityId;
    if (reply.membership) this.take(reply.membership);
    return this;
  }

  take({ companyId, memberId, standing }: Membership) {
    Object.assign(this, { companyId, memberId, keyVersion: standing.keyVersion, epoch: standing.epoch });
  }

  /** The same person on another device, perhaps through another instance. */
  another(url = this.url) {
    return new Device(url, this.name).signIn();
  }

  record(kind: Envelope['kind'], fields: Partial<Envelope> = {}): Envelope {
    const id = fields.id ?? { company: this.companyId, member: this.memberId }[kind as string] ?? randomUUID();
    return {
      format: 1,
      companyId: this.companyId,
      id,
      kind,
      op: randomUUID(),
      base: null,
      author: this.memberId,
      keyVersion: this.keyVersion,
      status: kind === 'certificate' ? 'draft' : null,
      conversationId: kind === 'conversation' ? id : null,
      members: null,
      media: [],
      deleted: false,
      sealed: bytes(),
      ...fields,
    };
  }

  /** The next version of a record, by this device. */
  edit({ kind, id, op, status, conversationId, members, media }: Envelope, fields: Partial<Envelope> = {}): Envelope {
    return this.record(kind, { id, base: op, status, conversationId, members, media, ...fields });
  }

  async push(...records: Envelope[]) {
    return (await this.call('POST /sync/push', { body: { epoch: this.epoch, records } })).results;
  }

  /** Pushes a record that must be accepted, and returns it as a device would then hold it. */
  async save(record: Envelope) {
    const answer = record.status === 'issued' ? await this.issue(record) : (await this.push(record))[0];
    if (answer.result !== 'ok') throw new Error(`Not accepted: ${answer.result} ${answer.reason ?? ''}`);
    return { ...record, seq: answer.seq as number, issue: answer.issue };
  }

  async issue(record: Envelope = this.record('certificate', { status: 'issued' })) {
    const reply = await this.call('POST /certificates/:id/issue', {
      params: record,
      body: { epoch: this.epoch, record },
    });
    return reply.results[0];
  }

  async pull(since?: string, limit = 1000): Promise<PullReply> {
    const page = await this.call('GET /sync/pull', { query: since ? { since, limit } : { limit } });
    if (!page.more) return page;
    const rest = await this.pull(page.cursor, limit);
    return { ...rest, records: [...page.records, ...rest.records] };
  }

  async find(id: string) {
    return (await this.pull()).records.find((record) => record.id === id);
  }

  async resend(...records: object[]) {
    const resealed = records.map((record) => ({ ...record, keyVersion: this.keyVersion }));
    return (await this.call('POST /sync/resend', { body: { records: resealed } })).results;
  }

  upload(id: string, content: Uint8Array = bytes(), backup?: string) {
    return this.call('POST /media', { query: backup ? { id, backup } : { id }, body: content });
  }

  download(key: string) {
    return this.call('GET /media/:key', { params: { key } });
  }

  async backUp(media: string[] = []) {
    const [id, ...parts] = [randomUUID(), randomUUID(), randomUUID()];
    for (const part of parts) await this.upload(part, bytes(), id);
    return this.call('POST /backups', { body: { id, parts, media } });
  }

  setUpRequest(plan: Plan = 'small', firstNumber = 1) {
    Object.assign(this, { companyId: randomUUID(), memberId: randomUUID() });
    const records = [this.record('member'), this.record('company')];
    return {
      companyId: this.companyId,
      memberId: this.memberId,
      prefix: 'PC',
      firstNumber,
      plan,
      wrappedRing: 'ring',
      records,
    };
  }

  async invite(role: Role = 'engineer', replaces: string | null = null) {
    const proof = randomUUID();
    const body = { role, replaces, proof, wrappedRing: 'invite ring', keyVersion: this.keyVersion };
    return { code: (await this.call('POST /invites', { body })).code as string, proof };
  }

  async redeemRequest(invite: { code: string; proof: string }) {
    const { companyId, memberId, keyVersion, member } = await this.call('POST /invites/look-up', { body: invite });
    Object.assign(this, { companyId, memberId, keyVersion });
    return { ...invite, wrappedRing: randomUUID(), member: this.record('member', { base: member?.op ?? null }) };
  }

  async redeem(invite: { code: string; proof: string }): Promise<this> {
    this.take(await this.call('POST /invites/redeem', { body: await this.redeemRequest(invite) }));
    return this;
  }

  async hire(role: Role = 'engineer', url = this.url) {
    return (await new Device(url).signIn()).redeem(await this.invite(role));
  }

  async rotateRequest(remove: string | null = null) {
    const roster = await this.call('GET /members');
    const recipients = roster.members.map(({ id }) => id).filter((id: string) => id !== remove);
    return {
      rosterVersion: roster.version,
      record: this.record('keyRotation'),
      recipients,
      remove,
      replace: null as RotateRequest['replace'],
    };
  }

  async rotate(remove: string | null = null) {
    this.keyVersion = (await this.call('POST /keys/rotate', { body: await this.rotateRequest(remove) })).keyVersion;
  }

  chatWith(...others: Device[]) {
    return this.save(this.record('conversation', { members: [this, ...others].map(({ memberId }) => memberId) }));
  }

  async connect(socket = new WebSocket(`${this.url.replace('http', 'ws')}/ws`)) {
    const line = await Line.over(socket);
    line.send({ type: 'auth', token: this.token });
    return line;
  }
}

export async function newCompany(url: string, plan: Plan = 'small', firstNumber = 1) {
  const master = await new Device(url).signIn();
  master.take(await master.call('POST /company', { body: master.setUpRequest(plan, firstNumber) }));
  return master;
}

/** A socket whose frames can be awaited. Its close arrives as a last frame, `{ type: 'closed', code }`. */
export class Line {
  readonly frames = [];
  private wake = () => {};

  private constructor(readonly socket: WebSocket) {}

  static async over(socket: WebSocket) {
    const line = new Line(socket);
    const take = (frame: unknown) => (line.frames.push(frame), line.wake());
    socket.binaryType = 'arraybuffer';
    socket.addEventListener('message', ({ data }) => take(unpack(data as ArrayBuffer)));
    socket.addEventListener('close', ({ code }) => take({ type: 'closed', code }));
    await new Promise((resolve, reject) => Object.assign(socket, { onopen: resolve, onerror: reject }));
    return line;
  }

  send(frame: unknown) {
    this.socket.send(pack(frame));
  }

  /** Takes the first frame of one of these types that passes the test, waiting for it if need be. */
  async next(types: string | string[], test = (_frame) => true) {
    for (;;) {
      const index = this.frames.findIndex((frame) => [types].flat().includes(frame.type) && test(frame));
      if (index >= 0) return this.frames.splice(index, 1)[0];
      if (this.frames.at(-1)?.type === 'closed')
        throw new Error(`Closed with ${this.frames.at(-1).code}, waiting for ${types}`);
      await new Promise<void>((resolve) => (this.wake = resolve));
    }
  }
}
