import { parseRecoveryCode } from '@hvac/core/account/keys/codes';
import { spawn } from 'node:child_process';
import { openAccount } from '../../src/sync/account/open';
import { recoverKeys } from '../../src/sync/account/recover';
import { signInLocally } from '../../src/sync/account/signIn';

/** Runs what `npm start -- --demo` does, and reads its instructions as a user would. */
export async function launchDemo(root, settings = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'demo/start.ts'], {
    cwd: root,
    env: { ...process.env, PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  for await (const text of child.stdout) {
    output += text;
    const [, url, login, recoveryCode] = /(http:\S+)\nSign in as "(.+)".* code (.+)\n/.exec(output) ?? [];
    if (url) return { url, login, recoveryCode, stop: () => child.kill() };
  }
  throw new Error(`The demo stopped: ${output}`);
}

/** Signs `device` in to the sample company. Gives params that name its records, for the routes that need them. */
export async function planTour(demo, device) {
  const session = await signInLocally({ device, serverUrl: demo.url }, demo.login);
  const seat = await recoverKeys(session, parseRecoveryCode(demo.recoveryCode).value);
  const { client } = await openAccount(session, seat);
  await client.sync.run();
  const first = async (kind) => (await client.records.list(kind, { limit: 1 }))[0].id;
  const newest = async (state) =>
    (await client.records.query('SELECT * FROM certificates WHERE state = ? ORDER BY sortKey DESC', [state]))[0];
  const { id, unitId, siteId, customerId } = await newest('issued');
  const params = {
    CertificateDetail: { id },
    Preview: { id },
    EmailCertificates: { ids: [id] },
    Editor: { id: (await newest('draft')).id },
    Customer: { id: customerId },
    Unit: { id: unitId },
    NewUnit: { siteId },
    EditUnit: { id: unitId },
    PrintLabel: { unitId },
    Job: { id: await first('job') },
    Thread: { id: await first('conversation') },
    StockItem: { id: await first('stockItem') },
    Cylinder: { id: await first('cylinder') },
  };
  await client.close();
  return { session, seat, params };
}
