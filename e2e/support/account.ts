import { PLANS } from '@hvac/core/team/plans';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { chooseFiles, field, synced, tap, text } from './actions';

const newLogin = () => `user-${randomUUID().slice(0, 8)}`;

/** From the Sign-in screen, through the local provider's window. The same `login` is the same person. */
export async function signIn(page, login) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), tap(page, 'Sign in on this computer')]);
  await popup.getByRole('textbox').fill(login);
  await Promise.all([
    popup.waitForEvent('close'),
    // The window may close before the key press has been reported.
    popup
      .getByRole('textbox')
      .press('Enter')
      .catch(() => {}),
  ]);
}

export async function atHome(page) {
  await expect(text(page, /^Hello, /)).toBeVisible();
  await synced(page);
}

/** From the last step of set-up or joining. */
export async function keepRecoveryCode(page) {
  const saved = page.getByRole('checkbox', { name: 'I have saved it somewhere safe' });
  await saved.click();
  const code = await page.getByTestId('recovery-code').innerText();
  await tap(page, 'Continue');
  await expect(saved).toBeHidden();
  return code.replace('\n', '-');
}

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(String(value));
}

/** A new company by the screens, for benchmarks and tools, ending on Home. Returns what `recover` needs: `{ login, recoveryCode }`. */
export async function signUp(
  page,
  {
    login = newLogin(),
    plan = 'solo',
    company = 'Pennine Cooling Ltd',
    name = 'Sam Carter',
    prefix = 'PC',
    firstNumber = 1,
    logo = null,
  } = {},
) {
  await page.goto('/');
  await signIn(page, login);
  await fill(page, {
    'Company name': company,
    'Company address': '4 Canal Road, Leeds LS12 2TX',
    'Company phone': '0113 496 0123',
    'Company email': 'office@pennine.example',
    'F-Gas company certificate number': 'REF1012345',
    "Engineer's name": name,
    'F-Gas operative number': 'CG2079-44821',
    'Certificate prefix': prefix,
    'First number': firstNumber,
  });
  if (logo) {
    await chooseFiles(page, 'Choose logo', logo);
    await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();
  }
  await page.getByRole('radio', { name: PLANS[plan].name, exact: true }).click();
  await tap(page, 'Start free trial');
  const recoveryCode = await keepRecoveryCode(page);
  await atHome(page);
  return { login, recoveryCode };
}

/** The same member on another device, ending on Home. */
export async function recover(page, { login, recoveryCode }) {
  await page.goto('/');
  await signIn(page, login);
  await field(page, 'Recovery code').fill(recoveryCode);
  await tap(page, 'Unlock records');
  await atHome(page);
}

/** From the Team screen, to which it returns. Returns the invite's code. */
export async function makeInvite(master, role = 'Engineer') {
  await tap(master, 'Invite a member');
  await tap(master, role);
  const code = await master.getByTestId('invite-code').innerText();
  await tap(master, 'Done');
  return code.replace('\n', '-');
}
