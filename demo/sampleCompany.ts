import { formatRecoveryCode } from '@hvac/core/account/keys/codes';
import type { Id } from '@hvac/core/records/common';
import { approveCertificate, submitCertificate } from '../app/src/data/certificates/commands';
import { openDirectChat, sendMessage } from '../app/src/data/messages/commands';
import { addCylinder, addItem } from '../app/src/data/stock/commands';
import type { Client } from '../app/src/sync/types';
import { addMember, setUpCompany } from '../app/test/support/company';
import { nodeDevice } from '../app/test/support/nodeDevice';
import { setPlan } from '../server/src/commands/accounts';
import { startServer, type RunningServer } from '../server/src/start';
import { draftInstallation, draftService } from './work';

const DAY_MS = 86_400_000;
const INSTALLATIONS = 38;
const DAYS_APART = 10;
/** About six months, in installations. */
const SERVICE_LAG = 18;
const [MASTER, ENGINEER] = ['Sample Master', 'Sample Engineer'];

export interface Demo {
  server: RunningServer;
  login: string;
  recoveryCode: string;
}

async function stockVan(client: Client): Promise<void> {
  const { memberId } = client;
  await addCylinder(client, { memberId, gas: 'R32', cylinderNo: 'SAMPLE-1', use: 'supply' }, 9000);
  await addCylinder(client, { memberId, gas: 'R410A', cylinderNo: 'SAMPLE-2', use: 'recovery' }, 0);
  await addItem(client, { memberId, name: 'Condensate pump', sku: 'CP-12', minQty: 2 }, 1);
  await addItem(client, { memberId, name: 'Run capacitor 35 µF', sku: 'RC-35', minQty: 3 }, 8);
}

async function chat(from: Client, to: Client): Promise<void> {
  const text = 'The last one is signed and in your queue.';
  await sendMessage(from, await openDirectChat(from, to.memberId), { type: 'text', text });
}

/** An in-memory server holding a made-up company's last year, lived through by two real clients on a clock set back. */
export async function startDemo(settings: Record<string, string>): Promise<Demo> {
  let daysAgo = INSTALLATIONS * DAYS_APART;
  const clock = { now: (): Date => new Date(Date.now() - daysAgo * DAY_MS) };
  const server = await startServer({ clock, settings });
  const master = await setUpCompany(server.url, {
    plan: 'small',
    name: MASTER,
    login: 'sample',
    device: nodeDevice({ clock }),
  });
  const office = master.client;
  await setPlan(server.context, office.companyId, 'small');
  await office.records.patch('company', office.companyId, {
    name: 'SAMPLE Cooling Ltd',
    address: '1 Sample Street\nLeeds LS1 0ZZ',
    email: 'office@sample.example',
    fgasCertNo: 'SAMPLE-0000',
    footerText: 'SAMPLE: made-up data, not a record of real work.',
  });
  await office.sync.run();
  const van = (await addMember(master, { name: ENGINEER, device: nodeDevice({ clock }) })).client;

  async function exchange(...clients: Client[]): Promise<void> {
    for (const { sync } of clients) if (!(await sync.run())) throw new Error('The sample company could not sync.');
  }

  async function issue(id: Id): Promise<Id> {
    await submitCertificate(van, id);
    await exchange(van, office);
    await approveCertificate(office, id);
    await exchange(office, van);
    if (daysAgo <= DAYS_APART * 2) return id;
    const at = clock.now().toISOString();
    await office.records.put('certificateEvent', office.newId(), {
      certificateId: id,
      action: 'openedInMail',
      memberName: MASTER,
      at,
      detail: '',
    });
    return id;
  }

  const installed: Id[] = [];
  for (let nth = 0; nth < INSTALLATIONS; nth++, daysAgo -= DAYS_APART) {
    installed.push(await issue(await draftInstallation(van, ENGINEER, nth)));
    const earlier = installed[nth - SERVICE_LAG];
    if (earlier && nth % 3 === 0) await issue(await draftService(van, ENGINEER, earlier));
  }
  await draftInstallation(office, MASTER, INSTALLATIONS);
  await submitCertificate(van, await draftInstallation(van, ENGINEER, INSTALLATIONS + 1));
  await stockVan(office);
  const { customerId } = (await office.records.get('certificate', installed[0] as Id))?.body ?? {};
  if (customerId)
    await office.records.put('job', office.newId(), {
      customerId,
      title: 'Add a unit in reception',
      notes: '',
      scheduledAt: null,
    });
  await chat(van, office);
  await exchange(van, office);
  await Promise.all([van.close(), office.close()]);
  return { server, login: master.login, recoveryCode: formatRecoveryCode(master.keys.vault().code) };
}
