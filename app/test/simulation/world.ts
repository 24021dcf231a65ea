import type { Id } from '@hvac/core/records/common';
import { call, createApi } from '../../src/api/client';
import type { Device } from '../../src/data/ports';
import { addCylinder } from '../../src/data/stock/commands';
import { signInLocally } from '../../src/sync/account/signIn';
import type { Client } from '../../src/sync/types';
import { addMember, anotherDevice, relaunch, setUpCompany, type Seated } from '../support/company';
import { DiskServer } from '../support/diskServer';
import { interfere, syncAll, type Fault } from '../support/network';
import { nodeCipher, nodeDevice } from '../support/nodeDevice';
import { Dice } from './dice';

export const CYLINDER_GRAMS = 1_000_000;
const HOUR_MS = 3_600_000;
const FAULTS: readonly Fault[] = ['loseRequest', 'loseReply', 'loseReply', 'duplicate'];

export interface Issued {
  id: Id;
  payload: string;
  issue: string;
}

/** What people did, which the end of a run must still show. */
export interface Promises {
  /** Words typed into records, each unique. */
  words: Set<string>;
  gasLines: Map<Id, number>;
  gasMovedGrams: number;
  photos: Map<Id, Uint8Array>;
  /** The fingerprint that each certificate was last submitted with. */
  submitted: Map<Id, string>;
  /** Only a certificate that was discarded, or submitted twice, can have a copy. */
  mayFork: Set<Id>;
  /** Every issued certificate as a device first showed it. */
  issued: Map<Id, Issued>;
  /** Issued again by a server that had lost it and had not yet been told. Each device keeps the one that it saw. */
  issuedTwice: Set<Id>;
}

/** One company on three devices: a Solo engineer's, or a master's two and an engineer's. */
export class World {
  readonly promises: Promises = {
    words: new Set(),
    gasLines: new Map(),
    gasMovedGrams: 0,
    photos: new Map(),
    submitted: new Map(),
    mayFork: new Set(),
    issued: new Map(),
    issuedTwice: new Set(),
  };
  readonly seats: Seated[] = [];
  readonly log: string[] = [];
  readonly dice: Dice;
  readonly isTeam: boolean;
  cylinderId = '';
  conversationId = '';
  faultPercent = 0;
  /** The journal has gone back too, so the server knows of lost numbers only from devices. */
  lostJournal = false;
  private readonly backups: string[] = [];
  private readonly copies: string[] = [];

  private constructor(
    readonly seed: number,
    readonly server: DiskServer,
  ) {
    this.dice = new Dice(String(seed));
    this.isTeam = seed % 3 !== 0;
  }

  static async open(seed: number): Promise<World> {
    const world = new World(seed, await DiskServer.start());
    const { seats, isTeam } = world;
    const master = await setUpCompany(world.server.url, { plan: isTeam ? 'small' : 'solo', device: world.device() });
    seats.push(master, await anotherDevice(master, world.device()));
    seats.push(await (isTeam ? addMember(master, { device: world.device() }) : anotherDevice(master, world.device())));

    const { client } = master;
    const cylinder = { memberId: client.memberId, gas: 'R32', cylinderNo: 'BOC-448120', use: 'supply' } as const;
    world.cylinderId = await addCylinder(client, cylinder, CYLINDER_GRAMS);
    world.conversationId = client.newId();
    const memberIds = [...new Set(world.clients.map(({ memberId }) => memberId))];
    if (isTeam)
      await client.records.put('conversation', world.conversationId, { memberIds, title: '', isGroup: false });
    await syncAll(...world.clients);
    world.clients.forEach((each) => world.disturb(each));
    await world.backUp();
    world.copyFolder();
    return world;
  }

  get clients(): Client[] {
    return this.seats.map(({ client }) => client);
  }

  /** Its clock is up to two days out, and now and then is set to another wrong time. */
  private device(): Device {
    const dice = new Dice(`${this.seed}.${this.dice.below(1e9)}`);
    const wrongness = (): number => (dice.below(96) - 48) * HOUR_MS;
    let offset = wrongness();
    const now = (): Date => new Date(Date.now() + (offset = dice.percent(2) ? wrongness() : offset));
    return { ...nodeDevice({ clock: { now } }), cipher: { ...nodeCipher, randomBytes: dice.bytes } };
  }

  private disturb(client: Client): void {
    const dice = new Dice(`${this.seed}.${this.dice.below(1e9)}`);
    interfere(client, () => (dice.percent(this.faultPercent) && dice.pick(FAULTS)) || 'none');
  }

  async relaunch(index: number, signIn: boolean): Promise<void> {
    const seat = await relaunch(this.seats[index]!, { signIn });
    this.disturb(seat.client);
    this.seats[index] = seat;
  }

  /** Its user signs in again if the session has ended. */
  async sync(index: number): Promise<boolean> {
    const { sync } = this.seats[index]!.client;
    const reached = await sync.run();
    const { phase, problem } = sync.status.getState();
    if (problem && this.lostJournal && this.seats[index]!.client.standing.getState().unconfirmed) {
      await this.confirm();
      return this.sync(index);
    }
    if (problem) throw new Error(`Device ${index}: ${problem}`);
    if (phase !== 'unauthorised') return reached;
    await this.relaunch(index, true);
    return this.sync(index);
  }

  /** The backup was later than what the journal had gone back to. The master gives no number, so devices must. */
  private async confirm(): Promise<void> {
    const { serverUrl, token } = await signInLocally(this.seats[0]!, this.seats[0]!.login);
    const body = { memberIds: this.clients.map(({ memberId }) => memberId), lastNumber: 0, rotations: [] };
    await call(createApi(serverUrl, token), 'POST /company/confirm', { body });
  }

  async backUp(): Promise<void> {
    this.backups.push(await this.server.backUp());
  }

  async restore(): Promise<void> {
    await this.server.running.restore(this.dice.pick(this.backups)!);
  }

  copyFolder(): void {
    this.copies.push(this.server.copy());
  }

  /** Half of the seeds keep their journal throughout, so that their numbers must be exact. */
  async putFolderBack(): Promise<void> {
    const keepJournal = this.seed % 2 === 0 || this.dice.percent(25);
    this.lostJournal ||= !keepJournal;
    this.log.push(keepJournal ? '  but not the journal' : '  and the journal');
    await this.server.putBack(this.dice.pick(this.copies)!, { keepJournal });
  }

  async close(): Promise<void> {
    await Promise.all(this.clients.map((client) => client.close()));
    await this.server.close();
  }
}
