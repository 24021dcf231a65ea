import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '../scripts/run';
import { atHome, keepRecoveryCode, makeInvite, signIn } from './support/account';
import { button, expectAccessible, field, openMore, openTab, readyForOffline, tap, text } from './support/actions';
import { issueCertificate, submitCertificate } from './support/editor';
import { expect, test, wide } from './support/test';

const row = (page, name) => page.getByRole('button', { name }).last();

test('an offline certificate is rejected, mended and approved @check-5 @check-6', async ({
  page,
  newCompany,
  newDevice,
}) => {
  const sam = await newCompany({ plan: 'small' });
  const priya = await sam.colleague();
  const master = await newDevice(wide);
  await Promise.all([sam.open(master), priya.open(page)]);
  await tap(master, 'Pending: 0');
  await expect(text(master, 'Nothing to approve')).toBeVisible();

  await readyForOffline(page);
  await page.context().setOffline(true);
  await issueCertificate(page, { photos: 3 });
  await expect(text(page, /Offline · \d+ to send/)).toBeVisible();
  await expect(button(page, 'Approve')).toBeHidden();
  await expect(text(master, 'Nothing to approve')).toBeVisible();

  let sendPhotos;
  const held = new Promise((resolve) => (sendPhotos = resolve));
  await page.context().route(/\/media(\/pieces)?\?id=/, (route) => held.then(() => route.continue()));
  await page.context().setOffline(false);
  // The ten seconds are the acceptance check's own.
  await expect(text(master, 'From Priya Shah')).toBeVisible({ timeout: 10_000 });

  const { keyboard } = master;
  async function press(name, tabs) {
    for (let count = 0; count < tabs; count++) await keyboard.press('Tab');
    await expect(button(master, name)).toBeFocused();
    await keyboard.press('Enter');
  }
  await row(master, /Harbour Dental/).press('Enter');
  await expect(text(master, '0 of 3 photos have arrived')).toBeVisible();
  sendPhotos();
  await expect(text(master, 'All 3 photos have arrived')).toBeVisible();
  await expectAccessible(master);

  await press('Reject', 1);
  await expect(field(master, 'Reason')).toBeFocused();
  await keyboard.type('  ');
  await press('Reject and return', 1);
  await expect(text(master, 'Give a reason')).toBeVisible();
  await expect(text(page, 'Waiting for a master to approve it.')).toBeVisible();
  await expect(field(master, 'Reason')).toBeFocused();
  await keyboard.type('The serial does not match the plate photo');
  await press('Reject and return', 1);
  await expect(text(master, 'Nothing to approve')).toBeVisible();

  await expect(text(page, 'Reason for rejection')).toBeVisible();
  await expect(text(page, 'The serial does not match the plate photo')).toBeVisible();
  await expect(text(page, /^Rejected$/)).toBeVisible();
  await tap(page, 'Edit');
  await submitCertificate(page);

  await expect(text(master, 'All 3 photos have arrived')).toBeVisible();
  await press('Approve', 2);
  await press('Approve and issue', 0);
  for (const device of [master, page]) await expect(text(device, /^PC-\d{4}-00001$/)).toBeVisible();
});

test('seats, invites, roles, removal and the end of the trial @check-9', async ({ page, newCompany, newDevice }) => {
  await (await newCompany({ plan: 'small' })).open(page);
  await openMore(page, 'Team and invites');
  const invites = [];
  for (let seats = 2; seats <= 5; seats++) {
    invites.push(await makeInvite(page));
    await expect(text(page, `${seats} of 5 seats taken`)).toBeVisible();
  }
  await expectAccessible(page);
  await tap(page, 'Invite a member');
  await expect(text(page, 'Upgrade to invite more people')).toBeVisible();
  await tap(page, 'See plans');
  await tap(page, 'Choose Solo');
  await expect(text(page, 'Remove members or cancel invites first')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Back');

  await row(page, invites[0].slice(0, 9)).click();
  await tap(page, 'Cancel invite');
  await expect(text(page, '4 of 5 seats taken')).toBeVisible();

  const joiner = await newDevice();
  await joiner.goto('/');
  await signIn(joiner, `joiner-${invites[0].slice(0, 9)}`);
  await tap(joiner, 'Join with an invite');
  await field(joiner, 'Invite code or link').fill(invites[0]);
  await tap(joiner, 'Continue');
  await expect(text(joiner, 'This invite is wrong, used or out of date')).toBeVisible();
  await field(joiner, 'Invite code or link').fill(invites[1].toLowerCase());
  await tap(joiner, 'Continue');
  await expect(text(joiner, 'Pennine Cooling Ltd')).toBeVisible();
  await field(joiner, "Engineer's name").fill('Tom Webb');
  await expectAccessible(joiner);
  await tap(joiner, 'Join company');
  await keepRecoveryCode(joiner);
  await atHome(joiner);
  await openTab(joiner, 'More');
  await expect(row(joiner, 'Plan and trial')).toBeVisible();
  await expect(row(joiner, 'Team and invites')).toBeHidden();

  await row(page, 'Tom Webb, Engineer, Online').click();
  await page.getByRole('radio', { name: 'Master' }).click();
  await expect(row(joiner, 'Team and invites')).toBeVisible();
  await tap(page, 'Remove from company');
  await tap(page, 'Remove');
  await expect(text(page, '1 of 5 seats taken')).toBeVisible();
  await expect(text(joiner, 'You were removed from the company')).toBeVisible();
  await tap(joiner, 'Erase it from this device');
  await tap(joiner, 'Erase');
  await expect(text(joiner, 'You were removed from the company')).toBeHidden();

  // The server says that eight days have passed, and the browser's clock does not.
  await page.route('**', async (route) => {
    if (!['xhr', 'fetch'].includes(route.request().resourceType())) return route.continue();
    const response = await route.fetch();
    const time = new Date(Date.now() + 8 * 86_400_000).toISOString();
    await route.fulfill({ response, headers: { ...response.headers(), 'server-time': time } });
  });
  await page.goto('/');
  await expect(text(page, 'Your trial has ended')).toBeVisible();
  await expect(button(page, 'New Certificate')).toBeHidden();
  await openMore(page, 'Company details');
  await expect(text(page, '· Read-only')).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
  await tap(page, 'Choose a plan');
  await tap(page, 'Choose Team');
  await tap(page, 'Confirm plan');
  await expect(text(page, 'You are on Team. Nothing was charged.')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, 'Save')).toBeVisible();
});

test('a master confirms a restore that had no journal, then re-invites a member', async ({
  page,
  newCompany,
  newDevice,
  server,
}) => {
  const operator = (...args) =>
    execFileSync(process.execPath, [join(root, 'dist/cli.js'), ...args, '--data', server.dataDir]);
  const me = await newCompany({ plan: 'small' });
  const priya = await me.colleague();
  await me.open(page);

  const backup = test.info().outputPath('backup');
  operator('backup', '--out', backup);
  await server.stop();
  rmSync(join(server.dataDir, 'journal'), { recursive: true });
  operator('restore', backup);
  await server.start();

  await page.reload();
  await signIn(page, me.login);
  await tap(page, 'Check and confirm');
  await expect(page.getByRole('checkbox', { name: 'Priya Shah' })).toBeChecked();
  await expectAccessible(page);
  await field(page, 'Last certificate number').fill('00017');
  await tap(page, 'Confirm and resume');
  await atHome(page);
  await openMore(page, 'Certificate numbers');
  await expect(text(page, /will be PC-\d{4}-00018/)).toBeVisible();
  await tap(page, 'Back');

  await openMore(page, 'Team and invites');
  await row(page, 'Priya Shah').click();
  await tap(page, 'Re-invite');
  await tap(page, 'Make invite');
  const newPhone = await newDevice();
  const invite = await page.getByTestId('invite-code').innerText();
  await newPhone.goto(`/join#${invite.replace('\n', '-')}`);
  await signIn(newPhone, priya.login);
  await expect(field(newPhone, "Engineer's name")).toHaveValue('Priya Shah');
  await tap(newPhone, 'Join company');
  expect(await keepRecoveryCode(newPhone)).not.toBe(priya.recoveryCode);
  await atHome(newPhone);
  await tap(page, 'Done');
  await expect(row(page, 'Priya Shah, Engineer, Online')).toBeVisible();
  await expect(text(page, '2 of 5 seats taken')).toBeVisible();
});
