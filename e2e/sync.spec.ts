import { expectAccessible, field, openTab, readyForOffline, synced, tap, text } from './support/actions';
import { fill, step } from './support/editor';
import { expect, test } from './support/test';

async function editCustomer(page, values) {
  await openTab(page, 'Customers');
  await page.getByRole('button', { name: /Harbour Dental/ }).click();
  await tap(page, 'Edit customer');
  await fill(page, values);
  await tap(page, 'Save');
  await expect(field(page, 'Name')).toBeHidden();
  await tap(page, 'Back');
}

async function editDraft(page, model) {
  await openTab(page, 'Certificates');
  await page.getByRole('button', { name: /, Draft,/ }).click();
  await tap(page, 'Continue editing');
  await step(page, 'Unit');
  await fill(page, { Model: model });
  await leaveDraft(page);
}

async function leaveDraft(page) {
  await expect(async () => {
    await page.goBack();
    await expect(page.getByRole('tab', { name: /^Home/ })).toBeVisible({ timeout: 500 });
  }).toPass();
}

test('two devices change the same things with no signal, and nothing is lost', async ({
  page,
  newCompany,
  newDevice,
  server,
}) => {
  const sam = await newCompany();
  await sam.customer();
  await sam.draft({
    customer: { name: 'Mill Lane Bakery', email: '', phone: '' },
    site: { address: '3 Mill Lane' },
    unsigned: true,
  });
  const laptop = await sam.open(await newDevice());
  await sam.open(page);
  await openTab(laptop, 'Certificates');
  await expect(text(laptop, 'Mill Lane Bakery')).toBeVisible();
  await Promise.all([readyForOffline(page), readyForOffline(laptop)]);

  await server.stop();
  await editCustomer(laptop, { Phone: '0113 496 0111', Notes: 'Side gate' });
  await editDraft(laptop, 'RXM25R');
  await editCustomer(page, { Phone: '0113 496 0222' });
  await editDraft(page, 'RXM50R');
  await page.context().setOffline(true);
  await server.start();
  await synced(laptop);
  await page.context().setOffline(false);

  await openTab(page, 'Home');
  await page.getByRole('button', { name: /Needs attention/ }).click();
  for (const words of ['0113 496 0111', '0113 496 0222']) await expect(text(page, words)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Use theirs');
  await expect(text(page, 'Nothing needs attention')).toBeVisible();

  await laptop.getByRole('button', { name: /, Draft,/ }).click();
  await tap(laptop, 'Continue editing');
  await step(laptop, 'Unit');
  await expect(field(laptop, 'Model')).toHaveValue('RXM50R');
  await expect(text(laptop, /RXM25R/)).toBeVisible();

  await tap(page, 'Back');
  await openTab(page, 'Customers');
  await page.getByRole('button', { name: /Harbour Dental/ }).click();
  for (const words of ['0113 496 0111', 'Side gate']) await expect(text(page, words)).toBeVisible();
});

test('a full disk is reported, and the same save works once there is room', async ({ page, baseURL, newCompany }) => {
  await (await newCompany()).open(page);
  await readyForOffline(page);
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await page.reload();
  await openTab(page, 'Customers');
  await tap(page, 'Add customer');
  await fill(page, { Name: 'Harbour Dental' });
  await tap(page, 'Save');
  await expect(text(page, /out of storage/)).toBeVisible();

  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await tap(page, 'Save');
  await expect(field(page, 'Name')).toBeHidden();
  await page.goto('/');
  await openTab(page, 'Customers');
  await expect(page.getByRole('button', { name: /Harbour Dental/ })).toHaveCount(1);
});
