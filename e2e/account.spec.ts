import { atHome, keepRecoveryCode, recover, signIn } from './support/account';
import {
  button,
  chooseFiles,
  download,
  expectAccessible,
  field,
  openMore,
  openTab,
  picture,
  readyForOffline,
  synced,
  tap,
  text,
} from './support/actions';
import { draftCertificate, fill } from './support/editor';
import { expect, test } from './support/test';

test('a new user sets up a company and reaches an empty Home @check-1', async ({ page, server }) => {
  await page.goto('/');
  await expect(button(page, 'Sign in on this computer')).toBeVisible();
  await expectAccessible(page);

  await test.step('a first sign-in needs the server', async () => {
    await readyForOffline(page);
    await server.stop();
    await page.reload();
    await expect(text(page, "Can't reach the server, try again")).toBeVisible();
    await server.start();
    await tap(page, 'Try again');
  });

  await signIn(page, `Dana ${test.info().testId}${test.info().repeatEachIndex}`);
  await field(page, 'Certificate prefix').fill('n/a');
  await field(page, 'First number').fill('0');
  await tap(page, 'Start free trial');
  for (const error of ["Enter the company's name.", 'Use 1 to 10 letters or digits.', 'Enter a whole number from 1'])
    await expect(text(page, error)).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Company name').fill(' Northern Air & Cooling Ltd ');
  const company = {
    'Company address': '4 Canal Road, Leeds LS12 2TX',
    'Company phone': '0113 496 0123',
    'Company email': 'office@northern.example',
    'F-Gas company certificate number': 'REF1012345',
  };
  await fill(page, { ...company, "Engineer's name": 'Dana Okafor', 'F-Gas operative number': 'CG2079-44821' });
  await expect(page.getByRole('radio', { name: 'Solo', exact: true })).toBeChecked();
  await page.getByRole('radio', { name: 'Small Team', exact: true }).click();
  await field(page, 'Certificate prefix').fill('');
  await field(page, 'First number').fill('1,042');
  await expect(text(page, /will be NAC-\d{4}-01042/)).toBeVisible();
  await chooseFiles(page, 'Choose logo', picture());
  await expect(button(page, 'Change logo')).toBeVisible();
  await tap(page, 'Start free trial');

  await expect(button(page, 'Continue')).toBeDisabled();
  await expectAccessible(page);
  const saved = await download(page, 'Save to my cloud drive');
  expect(saved.bytes.toString()).toContain(await keepRecoveryCode(page));

  await atHome(page);
  await expect(page.getByRole('heading', { name: 'Northern Air & Cooling Ltd' })).toBeVisible();
  for (const count of ['Drafts: 0', 'Pending: 0', 'Due soon: 0']) await expect(button(page, count)).toBeVisible();
  await expect(text(page, 'No certificates yet')).toBeVisible();
  await expect(text(page, '7 days left in your free trial.')).toBeVisible();
  await expect(page.getByRole('tab', { name: /^Messages/ })).toBeVisible();

  await openMore(page, 'Company details');
  for (const [label, value] of Object.entries(company)) await expect(field(page, label)).toHaveValue(value);
  await tap(page, 'Back');
  await openMore(page, 'Certificate numbers');
  await field(page, 'Certificate prefix').fill('north');
  await tap(page, 'Save');
  await openMore(page, 'Certificate numbers');
  await expect(text(page, /will be NORTH-\d{4}-01042/)).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Home');

  await test.step('a later launch needs no server', async () => {
    await server.stop();
    await page.reload();
    await expect(text(page, 'Hello, Dana')).toBeVisible();
    await openMore(page, 'Branding');
    await expect(page.getByRole('img', { name: 'Company logo' }).first()).toBeVisible();
    await server.start();
  });

  await test.step('a second tab waits for the first', async () => {
    const tab = await page.context().newPage();
    await tab.goto('/');
    await expect(text(tab, 'Open in another tab')).toBeVisible();
    await page.close();
    await tap(tab, 'Try again');
    await atHome(tab);
  });
});

test('a second device, a replaced code, an ended session and another account', async ({
  page,
  newCompany,
  newDevice,
}) => {
  const me = await newCompany();
  await me.open(page);
  const office = await newDevice();
  await recover(office, { ...me, recoveryCode: me.recoveryCode.toLowerCase().replaceAll('-', ' ') });
  await expect(office.getByRole('heading', { name: 'Pennine Cooling Ltd' })).toBeVisible();

  await readyForOffline(page);
  await page.context().setOffline(true);
  await draftCertificate(page, { type: 'Quick service', customer: 'Unsent Bakery' });

  await openMore(office, 'Recovery code');
  await tap(office, 'Show code');
  await expect(office.getByTestId('recovery-code')).toContainText(me.recoveryCode.slice(0, 19));
  await expectAccessible(office);
  await tap(office, 'Replace code');
  await tap(office, 'Replace');
  const newCode = await keepRecoveryCode(office);

  await page.context().setOffline(false);
  await expect(text(page, 'Your session has ended')).toBeVisible();

  await test.step('another account on this browser sees nothing of the first', async () => {
    const other = await newCompany({ company: { name: 'Other Firm' } });
    await signIn(page, other.login);
    await field(page, 'Recovery code').fill(other.recoveryCode);
    await tap(page, 'Unlock records');
    await atHome(page);
    await expect(button(page, 'Drafts: 0')).toBeVisible();
    await openTab(page, 'Certificates');
    await expect(text(page, 'No certificates yet')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(/Pennine|Unsent Bakery/);
    await openTab(page, 'More');
    await tap(page, 'Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();
  });

  await signIn(page, me.login);
  for (const [code, error] of [
    [me.recoveryCode, "That isn't this account's recovery code"],
    [newCode.slice(0, -1), 'has 32 letters and digits, and this has 31'],
  ]) {
    await field(page, 'Recovery code').fill(code);
    await tap(page, 'Unlock records');
    await expect(text(page, error)).toBeVisible();
  }
  await expectAccessible(page);
  await field(page, 'Recovery code').fill(newCode);
  await field(page, 'Recovery code').press('Enter');
  await atHome(page);

  await office.goto('/');
  await expect(text(office, 'Unsent Bakery')).toBeVisible();
  await synced(office);
});
