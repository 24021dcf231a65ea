import { unzipSync } from 'fflate';
import { rmSync } from 'node:fs';
import { atHome, signIn } from './support/account';
import { button, download, expectAccessible, field, openTab, readyForOffline, tap, text } from './support/actions';
import { foundCompany } from './support/member';
import { launchServer } from './support/server';
import { expect, test } from './support/test';

test('with the server empty, the device opens its records, exports them and brings the company back', async ({
  newDevice,
}) => {
  const server = await launchServer();
  try {
    const sam = await foundCompany(server.url);
    await sam.certificate();
    await sam.client.close();
    const page = await sam.open(await newDevice({ baseURL: server.url }));
    await readyForOffline(page);
    await server.stop();
    await openTab(page, 'Customers');
    await tap(page, 'Add customer');
    await field(page, 'Name').fill('Mill Lane Bakery');
    await tap(page, 'Save');
    await expect(field(page, 'Name')).toBeHidden();
    await page.goto('/');
    await expect(text(page, 'This browser may clear unsent work')).toBeVisible();

    rmSync(server.dataDir, { recursive: true });
    await server.start();
    await expect(text(page, 'The server no longer has your company')).toBeVisible();
    await tap(page, 'Open my records');
    await expect(text(page, 'You are not signed in')).toBeVisible();
    await expect(button(page, 'New Certificate')).toBeHidden();
    await expectAccessible(page);
    const unsent = unzipSync((await download(page, 'Export unsent work')).bytes);
    expect(Buffer.from(unsent['Customers.csv']).toString()).toContain('Mill Lane Bakery');
    expect(Object.keys(unsent)).not.toContain('Certificates.csv');
    expect((await download(page, 'Save a copy')).name).toMatch(/\.hvacbackup$/);

    await tap(page, 'Back to Sign-in');
    await signIn(page, sam.login);
    await tap(page, 'Bring it back from this device');
    await expect(field(page, 'Last certificate number')).toHaveValue('1');
    await tap(page, 'Bring the company back');
    await atHome(page);
    const office = await sam.on(server.url);
    expect((await office.certificate({ equipment: { serial: 'K1' }, customer: { name: 'Ash Vets' } })).number).toMatch(
      /00002$/,
    );
    expect((await office.client.records.list('customer')).map(({ body }) => body.name)).toContain('Mill Lane Bakery');
    await office.client.close();
  } finally {
    await server.dispose();
  }
});
