import type { Plan, Role } from '@hvac/core/team/plans';
import { randomUUID } from 'node:crypto';
import { startServer, type RunningServer, type ServerOptions } from '../../../server/src/start';
import type { Device } from '../../src/data/ports';
import { createCompany, joinCompany, lookUpInvite, type Profile } from '../../src/sync/account/enrol';
import { createInvite } from '../../src/sync/account/invites';
import { openAccount, type Login, type OpenAccount, type Seat } from '../../src/sync/account/open';
import { recoverKeys } from '../../src/sync/account/recover';
import { signInLocally } from '../../src/sync/account/signIn';
import { nodeDevice } from './nodeDevice';

/** One member signed in on one device. Nothing syncs until `client.sync.run()` or `start()`. */
export interface Seated extends OpenAccount {
  /** What they sign in with. */
  login: string;
}

interface Options {
  name?: string;
  device?: Device;
}

const profileOf = (displayName: string): Profile => ({ displayName, fgasOperativeNo: 'FG-104422', category: 'I' });

async function seat(session: Login, login: string, membership: Seat): Promise<Seated> {
  const account = await openAccount(session, membership);
  if (!account) throw new Error('This device does not hold the keys.');
  return { ...account, login };
}

async function synced(seated: Seated): Promise<Seated> {
  const { sync } = seated.client;
  if (!(await sync.run()))
    throw new Error(sync.status.getState().problem ?? `The first sync ended ${sync.status.getState().phase}.`);
  return seated;
}

/** A new company and its master, already synced. */
export async function setUpCompany(
  serverUrl: string,
  {
    plan = 'solo',
    name = 'Sam Carter',
    device = nodeDevice(),
    login = randomUUID(),
  }: Options & { plan?: Plan; login?: string } = {},
): Promise<Seated> {
  const session = await signInLocally({ device, serverUrl }, login);
  const company = {
    name: 'Pennine Cooling',
    address: '4 Mill Lane\nLeeds LS1 4AB',
    phone: '0113 496 0000',
    email: 'office@pennine-cooling.example',
    fgasCertNo: 'REF1009876',
  };
  const terms = { company, profile: profileOf(name), prefix: 'PC', firstNumber: 1, plan };
  return synced(await seat(session, login, await createCompany(session, terms)));
}

/** Has joined, and has not synced yet. */
export async function newMember(
  master: Seated,
  { role = 'engineer', name = 'Alex Reid', device = nodeDevice() }: Options & { role?: Role } = {},
): Promise<Seated> {
  const login = randomUUID();
  const session = await signInLocally({ device, serverUrl: master.serverUrl }, login);
  const invitation = await lookUpInvite(session, await createInvite(master, role));
  return seat(session, login, await joinCompany(session, invitation, profileOf(name)));
}

export const addMember: typeof newMember = async (master, options) => synced(await newMember(master, options));

/** The same member on an empty device, by sign-in and recovery code. It has not synced yet. */
export async function anotherDevice(member: Seated, device: Device = nodeDevice()): Promise<Seated> {
  const session = await signInLocally({ device, serverUrl: member.serverUrl }, member.login);
  return seat(session, member.login, await recoverKeys(session, member.keys.vault().code));
}

/** Closes the app and opens it again, with a new session if asked. */
export async function relaunch(member: Seated, { signIn = false } = {}): Promise<Seated> {
  const { client, device, serverUrl, token, login } = member;
  await client.close();
  const session = signIn ? await signInLocally({ device, serverUrl }, login) : { device, serverUrl, token };
  return seat(session, login, { ...client, standing: client.standing.getState() });
}

/** The real server, in memory on a free port, with no rate limit. */
export function testServer({ settings, ...options }: ServerOptions = {}): Promise<RunningServer> {
  return startServer({ ...options, settings: { RATE_LIMIT: '0', SIGN_IN_RATE_LIMIT: '0', ...settings } });
}

/** A server of its own with one company. `close` ends both. */
export async function signedIn(
  options: Options & { plan?: Plan } = {},
): Promise<Seated & { server: RunningServer; close(): Promise<void> }> {
  const server = await testServer();
  const master = await setUpCompany(server.url, options);
  return { ...master, server, close: () => master.client.close().then(() => server.close()) };
}
