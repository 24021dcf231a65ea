import { button, goTo, openTab, text } from './support/actions';
import { expect, test } from './support/test';

test('a new device says what is incomplete until its history has arrived', async ({ page, newCompany }) => {
  const sam = await newCompany();
  await sam.cylinder('BOC-448120', 9_000);
  await sam.certificate();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  // A record a page makes this company as slow to fetch as a large one.
  await page.route(/\/sync\/pull/, async (route) => {
    const url = route.request().url();
    if (url.includes('part=history')) await released;
    await route.continue({ url: url.replace(/bytes=\d+/, 'bytes=1') });
  });
  const opening = sam.open(page);

  const notice = text(page, 'Earlier records are still arriving');
  await expect(notice).toBeVisible({ timeout: 30_000 });
  await expect(page.getByRole('progressbar', { name: /[1-9]\d% on this device/ })).toBeVisible();
  await openTab(page, 'Stock');
  await expect(text(page, /Balances are incomplete/)).toBeVisible();
  await goTo(page, 'ImportCustomers');
  await expect(button(page, 'Choose a CSV file')).toBeDisabled();
  await goTo(page, 'Home');
  release();
  await opening;
  await expect(notice).toBeHidden();
});
