import type { ChangeFrame, ServerFrame } from '@hvac/core/protocol/frames';
import type { ServerRecord } from '@hvac/core/protocol/records';
import { REFUSALS } from '@hvac/core/protocol/errors';
import { cursorAt, pack } from '@hvac/core/protocol/wire';
import type { Id } from '@hvac/core/records/common';
import type { Kind } from '@hvac/core/records/kinds';
import { getCompany, standingOf } from '../models/companies';
import { audiencesOf, mayRead, recordIn } from '../models/records';
import type { Db } from '../models/schema';
import { seatedSessions } from '../models/sessions';
import type { ChangeEvent } from './bus';

/** One end of a socket, whatever carries it. */
export interface Line {
  send(frame: Uint8Array): void;
  close(code: number): void;
}

export interface Peer extends Line {
  sessionId: Id;
  memberId: Id;
  /** The drafts that it has open. Undefined for a device that wants every change whole. */
  drafts?: Id[];
}

export const closeCodeFor = (status: number): number => 4000 + status;

/** A larger commit is announced without its records, and devices pull it: on a weak signal it would look like silence. */
const CARRIED_RECORDS = 100;
const CARRIED_BYTES = 24 * 1024;

const FRAME_TYPES: [Kind, ChangeFrame['type']][] = [
  ['message', 'message.new'],
  ['readMarker', 'message.read'],
  ['certificate', 'cert.changed'],
];

function changeFrame(
  { epoch, from, to, stamp }: ChangeEvent,
  records: ServerRecord[] | null,
  typed?: Id[],
): Uint8Array {
  const isLight =
    records &&
    records.length <= CARRIED_RECORDS &&
    records.reduce((sum, { sealed }) => sum + sealed.length, 0) <= CARRIED_BYTES;
  const frame: ChangeFrame = {
    type:
      FRAME_TYPES.find(([kind]) => records?.some((record) => record.kind === kind))?.[1] ??
      (typed ? 'cert.changed' : 'record.changed'),
    from: cursorAt(epoch, from),
    cursor: cursorAt(epoch, to),
    records: isLight ? records : null,
    typed,
    stamp,
  };
  return pack(frame);
}

/** One company's devices on this instance. */
export class Room {
  readonly peers = new Set<Peer>();
  /** Who is connected to each other instance, and when it last said so. */
  readonly elsewhere = new Map<string, { online: Id[]; heardAt: number }>();
  /** Events are handled one after another, so that frames keep the order of commits. */
  queue: Promise<void> = Promise.resolve();
  readonly companyId: Id;
  private readonly db: Db;
  private lastPresence: string = '';

  constructor(db: Db, companyId: Id) {
    this.db = db;
    this.companyId = companyId;
  }

  get online(): Id[] {
    return [...new Set([...this.peers].map(({ memberId }) => memberId))];
  }

  /** Tells everyone if the list has changed, and otherwise only a newcomer. */
  showPresence(newcomer?: Peer): void {
    const online = [
      ...new Set([...this.online, ...[...this.elsewhere.values()].flatMap((other) => other.online)]),
    ].sort();
    const frame = pack({ type: 'presence', online } satisfies ServerFrame);
    if (online.join() === this.lastPresence) newcomer?.send(frame);
    else for (const peer of this.peers) peer.send(frame);
    this.lastPresence = online.join();
  }

  /** Closes the sockets of sessions that have ended, and tells the rest where they stand. */
  async review(peers: Peer[], type: 'ready' | 'standing' | null): Promise<void> {
    if (peers.length === 0) return;
    const seats = await seatedSessions(
      this.db,
      this.companyId,
      peers.map(({ sessionId }) => sessionId),
    );
    const company = type && seats.length > 0 ? await getCompany(this.db, this.companyId) : null;
    for (const peer of peers) {
      const seat = seats.find(({ sessionId, memberId }) => sessionId === peer.sessionId && memberId === peer.memberId);
      if (!seat) peer.close(closeCodeFor(REFUSALS.unauthorised));
      else if (company && type) {
        const standing = standingOf(company, seat.role);
        const frame: ServerFrame =
          type === 'ready' ? { type, standing, cursor: cursorAt(company.epoch, company.position) } : { type, standing };
        peer.send(pack(frame));
      }
    }
  }

  async showChange(event: ChangeEvent, committed?: ServerRecord[]): Promise<void> {
    if (![...this.peers].some(({ sessionId }) => sessionId !== event.origin)) return;
    const records = committed ?? (await this.read(event));
    const audiences = await audiencesOf(
      this.db,
      this.companyId,
      records?.map(({ conversationId }) => conversationId) ?? [],
    );
    const typing = records?.filter(
      ({ id, status, deleted }) => status === 'draft' && !deleted && event.typed?.includes(id),
    );
    let whole: Uint8Array | undefined;
    for (const peer of this.peers) {
      if (peer.sessionId === event.origin) continue;
      const readable = records?.filter(({ conversationId }) => mayRead(audiences, conversationId, peer.memberId));
      const typed = typing?.map(({ id }) => id).filter((id) => peer.drafts && !peer.drafts.includes(id)) ?? [];
      if (typed.length > 0)
        peer.send(changeFrame(event, readable?.filter(({ id }) => !typed.includes(id)) ?? null, typed));
      else if (readable?.length === records?.length) peer.send((whole ??= changeFrame(event, records)));
      else if (readable?.length) peer.send(changeFrame(event, readable));
    }
  }

  showClosed(drafts: Id[]): void {
    const frame = pack({ type: 'closed', drafts } satisfies ServerFrame);
    for (const peer of this.peers) if (peer.drafts) peer.send(frame);
  }

  /** Another instance's commit. A record that was written again since is left to the later event. */
  private async read({ from, to }: ChangeEvent): Promise<ServerRecord[] | null> {
    if (to - from > CARRIED_RECORDS) return null;
    const rows = await this.db
      .selectFrom('records')
      .select('packed')
      .where('company_id', '=', this.companyId)
      .where('position', '>', from)
      .where('position', '<=', to)
      .orderBy('position')
      .execute();
    return rows.map(recordIn);
  }
}
