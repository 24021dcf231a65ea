import { unzipSync } from 'fflate';
import { pngOf } from '../core/test/documents';
import { readPdf } from '../core/test/readPdf';
import {
  button,
  chooseFiles,
  download,
  expectAccessible,
  field,
  goTo,
  openMore,
  openTab,
  readyForOffline,
  tap,
  text,
} from './support/actions';
import { submitCertificate } from './support/editor';
import { downloadEmail, downloadPdf } from './support/pdf';
import { expect, test } from './support/test';

const pages = (page, title = 'Certificate pages') => page.locator(`iframe[title="${title}"]`).last().contentFrame();

test('a branded certificate is previewed, saved, printed and emailed with no signal', async ({
  page,
  context,
  newCompany,
}) => {
  const sam = await newCompany();
  await sam.open(page);
  await openMore(page, 'Branding');
  await chooseFiles(page, 'Choose logo', {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: Buffer.from(pngOf(240, 80)),
  });
  await field(page, 'Accent colour').fill('blueish');
  await tap(page, 'Save');
  await expect(text(page, 'Enter a colour like')).toBeVisible();
  await field(page, 'Accent colour').fill('0e7490');
  await field(page, 'Footer text').fill('VAT GB 000 0000 00');
  const live = pages(page, 'First page of the certificate');
  await expect(live.getByText('VAT GB 000 0000 00')).toBeAttached();
  await expect(live.locator('rect[fill="#0E7490"]')).toBeAttached();
  await expect(live.locator('image')).toBeAttached();
  await expectAccessible(page);
  await tap(page, 'Save');

  await openMore(page, 'Email template');
  await field(page, 'Subject').fill('{numbr}');
  await tap(page, 'Save');
  await expect(text(page, '{numbr} is not one of the fields')).toBeVisible();
  await field(page, 'Subject').fill('{Number} for {customer}');
  await page.getByRole('switch', { name: 'Copy to the office' }).click();
  await expectAccessible(page);
  await tap(page, 'Save');

  const customer = 'Tŷ 空调 <img src=x>';
  const id = await sam.draft({
    customer: { name: customer, email: '' },
    equipment: { manufacturer: '', areaServed: 'Reception' },
    photos: 13,
  });
  await openTab(page, 'Home');
  await expect(button(page, 'Drafts: 1')).toBeVisible();
  await goTo(page, 'Editor', { id });
  await tap(page, 'Preview');
  await expect(pages(page).getByText('DRAFT – not a valid certificate').first()).toBeVisible();
  const width = () =>
    pages(page)
      .locator('svg')
      .first()
      .evaluate((svg) => svg.clientWidth);
  const fitted = await width();
  await tap(page, 'Zoom in');
  await tap(page, 'Zoom in');
  await expect.poll(width).toBeGreaterThan(fitted * 1.9);
  await tap(page, 'Later pages');
  await expect(pages(page).getByText('Photo 13')).toBeAttached();
  await expectAccessible(page);
  await tap(page, 'Back');
  await submitCertificate(page);
  await expect(button(page, 'Email PDF')).toBeVisible();

  await readyForOffline(page);
  await context.setOffline(true);
  await page.reload();
  const pdf = await downloadPdf(page);
  expect(pdf.name).toMatch(/^PC-\d{4}-00001 - Tŷ 空调 img src=x - Reception - RXM35R5V1B\.pdf$/);
  expect(new Set(pdf.sizes.map(String))).toEqual(new Set(['595,842']));
  expect(pdf.text.replaceAll(' ', '')).toContain(customer.replaceAll(' ', ''));
  expect(pdf.text).toContain('Pressure test Result N/A – Not Performed');
  expect(pdf.text).not.toMatch(/DRAFT|missing/);
  expect(pdf.pages.every((words) => words.includes('VAT GB 000 0000 00'))).toBe(true);
  expect(pdf.images[0]).toEqual({ page: 1, width: 240, height: 80 });
  // The logo, the Chinese characters (as customer and as signer) and the photos.
  expect(pdf.images).toHaveLength(1 + 2 + 13);
  expect((await downloadPdf(page, 'Share')).text).toBe(pdf.text);
  await tap(page, 'Print');
  await expect(pages(page, 'Print').locator('svg')).toHaveCount(pdf.pageCount);
  await expectAccessible(page);

  await tap(page, 'Email PDF');
  await tap(page, 'Download email draft');
  await expect(text(page, 'Enter an email address.')).toBeVisible();
  await field(page, 'To').fill('sian@llyr.example');
  await expectAccessible(page);
  const email = await downloadEmail(page);
  expect(email).toMatchObject({ to: [{ address: 'sian@llyr.example' }], cc: [{ address: 'office@pennine.example' }] });
  expect(email.subject).toBe(`${pdf.name.slice(0, 13)} for ${customer}`);
  expect(email.text).toContain(`Dear ${customer},`);
  expect(email.pdfs).toMatchObject([{ name: pdf.name, text: pdf.text }]);
  await expect(text(page, 'Email draft downloaded')).toBeVisible();

  await tap(page, 'Email PDF');
  await expect(field(page, 'To')).toHaveValue('sian@llyr.example');
  expect((await downloadPdf(page, 'Download PDF only')).name).toBe(pdf.name);
  await expect(text(page, 'Downloaded to attach to an email')).toBeVisible();
});

test('certificates numbered after a reconnect wait to be emailed, go one email a customer, and export', async ({
  page,
  context,
  newCompany,
}) => {
  const sam = await newCompany();
  const drafts = [];
  for (const [name, email, serial, visitDate] of [
    ['=1+1', 'sum@example.com', 'A1', '2025-12-31'],
    ['=1+1', 'sum@example.com', 'A2', '2026-01-01'],
    ['Harbour Dental', 'priya@example.com', 'B1', '2026-03-01'],
  ]) {
    const whose = { customer: { name, email, phone: '' }, site: { address: `${name} House` } };
    drafts.push(await sam.draft({ type: 'serviceQuick', ...whose, equipment: { serial }, visitDate }));
  }
  await sam.open(page);
  await readyForOffline(page);
  await context.setOffline(true);
  for (const id of drafts) {
    await goTo(page, 'Editor', { id });
    await submitCertificate(page);
    await expect(button(page, 'Email PDF')).toBeHidden();
    await tap(page, 'Back');
  }
  await context.setOffline(false);

  await openTab(page, 'Certificates');
  await page.getByRole('radio', { name: /^To email/ }).click();
  const waiting = page.getByRole('button', { name: /PC-\d{4}-0000\d/ });
  await expect(waiting).toHaveCount(3);
  await tap(page, 'Select certificates');
  const ticked = page.getByRole('checkbox', { checked: true });
  await page.getByRole('checkbox').first().click();
  await expect(ticked).toHaveCount(1);
  await tap(page, 'Select all');
  await expect(ticked).toHaveCount(3);
  await expectAccessible(page);
  await tap(page, 'Email');
  await expect(text(page, 'Email 1 of 2')).toBeVisible();
  const first = await downloadEmail(page);
  await expect(text(page, 'Email 2 of 2')).toBeVisible();
  const sent = [first, await downloadEmail(page)].map(({ to, cc, pdfs }) => [to[0].address, cc, pdfs.length]);
  expect(sent.sort()).toEqual([
    ['priya@example.com', undefined, 1],
    ['sum@example.com', undefined, 2],
  ]);
  await expect(page.getByRole('radio', { name: /^To email/ })).toBeVisible();
  await expect(text(page, /PC-\d{4}-0000\d/)).toBeHidden();
  await tap(page, 'Select certificates');
  await expect(text(page, '0 selected')).toBeVisible();

  await openMore(page, 'Export certificates');
  await expect(text(page, '3 certificates')).toBeVisible();
  await field(page, 'From').fill('2026-01-01');
  await field(page, 'To').fill('2026-03-01');
  await expect(text(page, '2 certificates')).toBeVisible();
  await expectAccessible(page);
  const { name, bytes } = await download(page, 'Export ZIP');
  expect(name).toBe('Certificates 2026-01-01 to 2026-03-01.zip');
  const { 'Index.csv': index, ...pdfs } = unzipSync(bytes);
  expect(Object.values(pdfs).map((pdf) => /Serial number (\w+)/.exec(readPdf(pdf).text)[1])).toEqual(['A2', 'B1']);
  expect(Buffer.from(index).toString()).toMatch(/,"?'=1\+1"?,/);
});
