import { unzipSync } from 'fflate';
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { readPdf } from '../core/test/readPdf';
import { root } from '../scripts/run';
import { atHome, keepRecoveryCode, signIn } from './support/account';
import { button, download, expectAccessible, field, openMore, readyForOffline, tap, text } from './support/actions';
import { launchServer } from './support/server';
import { expect, test } from './support/test';

const tile = (page, detail) => page.getByRole('button', { name: new RegExp(`^Backup Now, ${detail}`) });
const inDialog = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

async function chooseCopy(page, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByRole('button', { name }).click()]);
  await chooser.setFiles({ name: 'Copy.hvacbackup', mimeType: 'application/octet-stream', buffer });
}

test('backup, its failure, deleting accounts and the company, and coming back on another server', async ({
  page,
  newCompany,
  newDevice,
  server,
}) => {
  test.slow();
  const me = await newCompany();
  await me.certificate();
  await me.open(page);

  await test.step('Backup Now, and its failure with no server', async () => {
    await tile(page, 'No backup yet').click();
    await expect(tile(page, '\\d')).toBeVisible();
    await readyForOffline(page);
    await server.stop();
    await tile(page, '\\d').click();
    await expect(text(page, 'Backup failed – check cloud sign-in')).toBeVisible();
    await expect(text(page, "Can't reach the server, try again. Your earlier backups")).toBeVisible();
    await expect(tile(page, 'Failed')).toBeVisible();
    await server.start();
    await openMore(page, 'Backup and restore');
    await expect(text(page, 'Your earlier backups are unchanged.')).toBeVisible();
    await page.getByRole('button', { name: /Latest backup$/ }).click();
    await inDialog(page, 'Restore');
    await expect(text(page, 'Nothing was missing')).toBeVisible();
  });

  const copy = await download(page, 'Save a copy');
  await test.step('a damaged copy is refused, and the whole one opens with no server', async () => {
    await chooseCopy(page, /^Restore from a file/, copy.bytes.subarray(0, -100));
    await expect(text(page, 'That backup is damaged or incomplete')).toBeVisible();
    await expectAccessible(page);
    const out = test.info().outputPath('opened');
    const command = [join(root, 'dist/cli.js'), 'open-backup', copy.path, '--out', out];
    expect(spawnSync(process.execPath, command, { input: me.recoveryCode, encoding: 'utf8' })).toMatchObject({
      status: 0,
    });
    expect(readdirSync(join(out, 'Certificates'))).toEqual([expect.stringMatching(/00001 - Harbour Dental.*\.pdf$/)]);
    await tap(page, 'Back');
  });

  await test.step('another device is signed out, after a warning', async () => {
    const office = await me.open(await newDevice());
    await expect(tile(office, '\\d')).toBeVisible();
    await openMore(page, 'Signed-in devices');
    await expect(button(page, 'Sign out other devices')).toBeVisible();
    await tap(page, 'Sign out other devices');
    await expect(text(page, 'Work there that has not synced')).toBeVisible();
    await inDialog(page, 'Sign out');
    await expect(text(office, 'Your session has ended')).toBeVisible();
    await expect(button(page, 'Sign out other devices')).toBeHidden();
    await office.context().close();
    await tap(page, 'Back');
  });

  await test.step('after the code is replaced, the copy asks for the old one', async () => {
    await openMore(page, 'Recovery code');
    await tap(page, 'Replace code');
    await tap(page, 'Replace');
    await keepRecoveryCode(page);
    await page.goto('/app/backup');
    await chooseCopy(page, /^Restore from a file/, copy.bytes);
    await field(page, 'Recovery code').fill(me.recoveryCode);
    await tap(page, 'Open backup');
    await inDialog(page, 'Restore');
    await expect(text(page, 'Nothing was missing')).toBeVisible();
    await tap(page, 'Back');
  });

  await test.step('the master exports everything and deletes the company', async () => {
    await openMore(page, 'Delete account');
    await expect(text(page, 'Keep F-Gas records for five years')).toBeVisible();
    await expect(text(page, 'You are the only master')).toBeVisible();
    const files = unzipSync((await download(page, 'Export all records')).bytes);
    const [pdf] = Object.keys(files).filter((name) => name.startsWith('Certificates/'));
    expect(readPdf(files[pdf]).text).toContain('J012345');
    expect(Buffer.from(files['Customers.csv']).toString()).toContain('Harbour Dental');
    await field(page, 'Company name').fill('Pennine');
    await tap(page, 'Delete the company');
    await expect(text(page, 'Type Pennine Cooling Ltd to confirm.')).toBeVisible();
    await expectAccessible(page);
    await field(page, 'Company name').fill('pennine cooling ltd');
    await tap(page, 'Delete the company');
    await signIn(page, me.login);
    await expect(text(page, 'Company Setup')).toBeVisible();
    await expect(text(page, 'This sign-in has no company')).toBeHidden();
  });

  const next = await launchServer();
  try {
    const phone = await newDevice({ baseURL: next.url });
    await test.step('the saved copy brings it back on another server', async () => {
      await phone.goto('/');
      await signIn(phone, me.login);
      await tap(phone, 'Start from a saved copy');
      await chooseCopy(phone, 'Choose the file', copy.bytes);
      await field(phone, 'Recovery code').fill(me.recoveryCode);
      await tap(phone, 'Open the copy');
      await expect(field(phone, 'Last certificate number')).toHaveValue('1');
      await expectAccessible(phone);
      await tap(phone, 'Bring the company back');
      await expect(text(phone, /PC-\d{4}-00001/)).toBeVisible();
      await atHome(phone);
    });

    await test.step('an engineer exports their data and deletes their account', async () => {
      await openMore(phone, 'Plan and trial');
      await tap(phone, 'Choose Small Team');
      await tap(phone, 'Confirm plan');
      await expect(text(phone, 'Your plan')).toBeVisible();
      await tap(phone, 'Back');
      const engineer = await (await me.on(next.url)).colleague();
      const van = await engineer.open(await newDevice());
      await expect(text(van, /PC-\d{4}-00001/)).toBeVisible();
      await openMore(van, 'Privacy');
      await expect(text(van, 'The server can see')).toBeVisible();
      const files = unzipSync((await download(van, 'Export my data')).bytes);
      const all = Buffer.concat(Object.values(files)).toString();
      expect(Object.keys(files)).toEqual(expect.arrayContaining(['Account.json', 'Team.csv']));
      expect([all.includes('Priya Shah'), /Sam Carter|Harbour/.test(all)]).toEqual([true, false]);
      await tap(van, 'Back');
      await openMore(van, 'Delete account');
      await expect(button(van, 'Delete my account')).toBeVisible();
      await tap(van, 'Delete my account');
      await inDialog(van, 'Delete for good');
      await signIn(van, engineer.login);
      await expect(text(van, 'Company Setup')).toBeVisible();
      await expect(text(van, 'This sign-in has no company')).toBeHidden();
    });

    await test.step('with a second master, the first can leave', async () => {
      const dana = await (await me.on(next.url)).colleague({ name: 'Dana Okafor', role: 'master' });
      const office = await dana.open(await newDevice());
      await openMore(phone, 'Delete account');
      await expect(button(phone, 'Delete my account')).toBeVisible();
      await tap(phone, 'Delete my account');
      await inDialog(phone, 'Delete for good');
      await expect(button(phone, 'Sign in on this computer')).toBeVisible();
      await openMore(office, 'Delete account');
      await expect(text(office, 'You are the only master')).toBeVisible();
    });
  } finally {
    await next.dispose();
  }
});
