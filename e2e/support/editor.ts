import { expect } from '@playwright/test';
import { button, chooseFiles, field, openTab, picture, sign, tap } from './actions';

/** Opens one of the editor's steps: Customer, Unit, Pipework, Tests, F-Gas, Readings, Checks, Photos, Sign or Finish. */
export async function step(page, name) {
  const tab = page.getByRole('tablist', { name: 'Steps' }).getByRole('tab', { name: new RegExp(`^${name}`) });
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
}

/** Types into fields by their full names, such as "Indoor unit 2: Serial number". */
export async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(String(value));
}

/** On a phone, opens a row of a table, such as "Indoor unit 2" or "Branch box 1". */
export function openRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title},`) }).click();
}

/** Fills neighbouring rows down to the table's last, each given as its title and its values. */
export async function fillRows(page, rows) {
  await openRow(page, rows[0][0]);
  for (const [title, values] of rows) {
    for (const [label, value] of Object.entries(values)) await field(page, `${title}: ${label}`).fill(String(value));
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^(Next|Done)/ })
      .click();
  }
}

/** Taps one chip of a choice. */
export function pick(page, name, option) {
  return page.getByRole('radiogroup', { name, exact: true }).getByRole('radio', { name: option, exact: true }).click();
}

/** On the New certificate screen. */
export async function chooseType(page, type = 'Commissioning') {
  await page
    .getByRole('button', { name: new RegExp(`^${type}, `) })
    .last()
    .click();
  await expect(page.getByRole('tablist', { name: 'Steps' })).toBeVisible();
}

/** From any tab to the editor's first step. */
export async function startCertificate(page, type = 'Commissioning') {
  await openTab(page, 'Home');
  await page.getByRole('button', { name: /^New Certificate/ }).click();
  await chooseType(page, type);
}

export async function signBoth(page) {
  await step(page, 'Sign');
  await sign(page, 'Engineer signature');
  await sign(page, 'Customer signature', 'Priya Shah');
}

/** From any step to the certificate's detail screen: pending on a team plan, and otherwise issued. */
export async function submitCertificate(page) {
  await step(page, 'Finish');
  await tap(page, 'Submit');
  const send = page.getByRole('button', { name: /^(Issue certificate|Send for approval)$/, disabled: false });
  const known = page
    .getByRole('group', { name: /already on record/ })
    .last()
    .getByRole('button')
    .first();
  await expect(async () => {
    if (await known.isVisible()) await known.click({ timeout: 1000 });
    await expect(send).toBeVisible({ timeout: 1000 });
  }).toPass();
  await send.click();
  await expect(button(page, 'Duplicate as service')).toBeVisible();
}

interface Job {
  type?: 'Commissioning' | 'Quick service' | 'Comprehensive service';
  /** The same customer, address and serial again give a second certificate for the same unit. */
  customer?: string;
  email?: string;
  address?: string;
  serial?: string;
  model?: string;
  refrigerant?: string;
  factoryKg?: string;
  visitDate?: string;
  photos?: number;
  /** Runs before signing, to fill in anything else. */
  more?: () => Promise<unknown>;
}

/** From any tab: the least that is valid, left unsigned and open in the editor. */
export async function draftCertificate(page, job: Job = {}) {
  const { type = 'Commissioning', customer = 'Harbour Dental', serial = 'J012345', refrigerant = 'R32' } = job;
  const given = (values) => Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
  await startCertificate(page, type);
  await fill(
    page,
    given({ 'Customer name': customer, Email: job.email, 'Site address': job.address, 'Visit date': job.visitDate }),
  );
  await step(page, 'Unit');
  await fill(
    page,
    given({ Model: job.model, 'Serial number': serial, Refrigerant: refrigerant, 'Factory charge': job.factoryKg }),
  );
  if (type === 'Commissioning') {
    await step(page, 'Tests');
    await pick(page, 'Pressure test', 'Not Performed');
    await pick(page, 'Vacuum test', 'Not Performed');
  }
  if (job.photos) {
    await step(page, 'Photos');
    await chooseFiles(
      page,
      'Choose photos',
      Array.from({ length: job.photos }, (_, index) => picture(index)),
    );
    await expect(button(page, `Photo ${job.photos}`)).toBeVisible();
  }
  await job.more?.();
}

/** From any tab to the submitted certificate's detail screen. It does not wait for the number. */
export async function issueCertificate(page, job: Job = {}) {
  await draftCertificate(page, job);
  await signBoth(page);
  await submitCertificate(page);
}
