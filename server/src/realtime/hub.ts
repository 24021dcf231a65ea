import type { ServerRecord } from '@hvac/core/protocol/records';
import type { Id } from '@hvac/core/records/common';
import { type Log, logFailure } from '../log';
import type { Db } from '../models/schema';
import type { Bus, CompanyEvent, PresenceEvent } from './bus';
import { type Peer, Room } from './room';

export const HEARTBEAT_MS = 30_000;
/** The WebSocket code that asks a device to connect again. */
export const RESTART = 1012;

/** Delivers each company's events to its connected devices, on this instance and through the bus on others. */
export class Hub {
  private readonly rooms = new Map<Id, Room>();
  private readonly timer: NodeJS.Timeout;
  private readonly db: Db;
  private readonly log: Log;
  private readonly bus: Bus;

  constructor(db: Db, log: Log, bus: Bus) {
    this.db = db;
    this.log = log;
    this.bus = bus;
    bus.listen({
      hear: (event, instance) => (event.type === 'presence' ? this.hearPresence(event, instance) : this.deliver(event)),
      recover: () => this.disconnectAll(),
    });
    this.timer = setInterval(() => this.beat(), HEARTBEAT_MS).unref();
  }

  /** The peer joins before its cursor is read, so no commit can fall between the two. */
  join(companyId: Id, peer: Peer): void {
    const room = this.rooms.get(companyId) ?? new Room(this.db, companyId);
    this.rooms.set(companyId, room);
    room.peers.add(peer);
    this.tellPresence(room, room.peers.size === 1);
    this.enqueue(room, async () => {
      await room.review([peer], 'ready');
      room.showPresence(peer);
    });
  }

  leave(companyId: Id, peer: Peer): void {
    const room = this.rooms.get(companyId);
    if (!room?.peers.delete(peer)) return;
    this.tellPresence(room, false);
    if (room.peers.size === 0) this.rooms.delete(companyId);
    else this.enqueue(room, async () => room.showPresence());
  }

  publish(event: CompanyEvent, records?: ServerRecord[]): void {
    this.deliver(event, records);
    this.bus.send(event);
  }

  disconnectAll(): void {
    for (const room of [...this.rooms.values()]) this.disconnect(room);
  }

  async close(): Promise<void> {
    clearInterval(this.timer);
    const queues = [...this.rooms.values()].map(({ queue }) => queue);
    this.disconnectAll();
    await Promise.all(queues);
    await this.bus.close();
  }

  private deliver(event: CompanyEvent, records?: ServerRecord[]): void {
    const room = this.rooms.get(event.companyId);
    if (!room) return;
    this.enqueue(room, async () => {
      if (event.type === 'change') return room.showChange(event, records);
      return event.type === 'closed' ? room.showClosed(event.drafts) : room.review([...room.peers], 'standing');
    });
  }

  /** If an event cannot be delivered, the devices connect again and catch up by pulling. */
  private enqueue(room: Room, step: () => Promise<void>): void {
    room.queue = room.queue.then(step).catch((error: unknown) => {
      logFailure(this.log, 'Delivering an event', error);
      this.disconnect(room);
    });
  }

  private disconnect(room: Room): void {
    for (const peer of [...room.peers]) peer.close(RESTART);
  }

  private tellPresence({ companyId, online }: Room, ask: boolean): void {
    this.bus.send({ type: 'presence', companyId, online, ask });
  }

  private hearPresence({ companyId, online, ask }: PresenceEvent, instance: string): void {
    const room = this.rooms.get(companyId);
    if (!room) return;
    room.elsewhere.set(instance, { online, heardAt: Date.now() });
    if (ask) this.tellPresence(room, false);
    this.enqueue(room, async () => room.showPresence());
  }

  /** Catches what no event tells: an instance that died, and sessions that an operator's command ended. */
  private beat(): void {
    for (const room of this.rooms.values()) {
      for (const [instance, { heardAt }] of room.elsewhere) {
        if (heardAt < Date.now() - 3 * HEARTBEAT_MS) room.elsewhere.delete(instance);
      }
      this.tellPresence(room, false);
      this.enqueue(room, async () => {
        await room.review([...room.peers], null);
        room.showPresence();
      });
    }
  }
}
