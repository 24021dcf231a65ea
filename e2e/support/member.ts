import { formatRecoveryCode } from '@hvac/core/account/keys/codes';
import type { Page } from '@playwright/test';
import { remember } from '../../app/src/sync/account/remembered';
import { addMember, anotherDevice, setUpCompany, type Seated } from '../../app/test/support/company';
import { nodeDevice } from '../../app/test/support/nodeDevice';
import { atHome } from './account';
import { goTo } from './actions';
import { recordsOf } from './records';

const COMPANY = {
  name: 'Pennine Cooling Ltd',
  address: '4 Canal Road, Leeds LS12 2TX',
  phone: '0113 496 0123',
  email: 'office@pennine.example',
  fgasCertNo: 'REF1012345',
};

/** Signs `page` in as a returning member: its keychain holds what signing in and giving the recovery code left in Node's. */
async function signInAs(page: Page, member: Seated) {
  const device = nodeDevice();
  const keychain = {};
  const { set } = device.secrets;
  device.secrets.set = (name, value) => set(name, (keychain[name] = value));
  const { client, serverUrl, token } = await anotherDevice(member, device);
  const seat = { companyId: client.companyId, memberId: client.memberId, standing: client.standing.getState() };
  await client.close();
  await remember(device.secrets, () => ({ session: { serverUrl, token, seat } }));

  await page.goto(`${serverUrl}/health`);
  await page.evaluate((secrets) => void Object.assign(localStorage, secrets), keychain);
  await page.goto(serverUrl);
  await atHome(page);
}

/** One member, on a device in Node that runs the real client. It syncs before and after each thing that it does. */
function memberOf(seated: Seated, opened: Seated[]) {
  opened.push(seated);
  return {
    ...recordsOf(seated.client),
    account: seated,
    client: seated.client,
    id: seated.client.memberId,
    login: seated.login,
    recoveryCode: formatRecoveryCode(seated.keys.vault().code),

    /** Needs a team plan. */
    async colleague({ name = 'Priya Shah', role = 'engineer' }: Parameters<typeof addMember>[1] = {}) {
      return memberOf(await addMember(seated, { name, role }), opened);
    },

    /** The same member, once the company has moved to another server. */
    async on(serverUrl: string) {
      return memberOf(await anotherDevice({ ...seated, serverUrl }), opened);
    },

    /** Makes `page` another device of this member's, synced and on Home, or on the screen with that route name. */
    async open(page: Page, route?: string, params?: object) {
      await signInAs(page, seated);
      if (route) await goTo(page, route, params);
      return page;
    },
  };
}

export type Member = ReturnType<typeof memberOf>;
export type CompanyOptions = Parameters<typeof setUpCompany>[1] & { company?: object };

/** A company on its trial, and its master. `company` overrides fields of its record. Every member is added to `opened`. */
export async function foundCompany(serverUrl: string, { company, ...options }: CompanyOptions = {}, opened = []) {
  const master = memberOf(await setUpCompany(serverUrl, options), opened);
  await master.does(({ records, companyId }) => records.patch('company', companyId, { ...COMPANY, ...company }));
  return master;
}
