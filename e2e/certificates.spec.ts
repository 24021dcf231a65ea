import { readFileSync } from 'node:fs';
import { filesUnder } from '../scripts/build/stamp';
import { button, field, openMore, openTab, synced, tap, text } from './support/actions';
import { fill, pick, startCertificate } from './support/editor';
import { downloadPdf } from './support/pdf';
import { expect, test } from './support/test';

const CUSTOMER = 'Quillfeather Opticians';

test('the list filters and searches, later edits leave an issued PDF alone, and the server can read none of it', async ({
  page,
  newCompany,
  server,
}) => {
  const cards = page.getByTestId('certificate-list').getByRole('button', { name: /^PC-|, Draft,/ });
  const search = page.getByRole('searchbox');
  const sam = await newCompany();
  await sam.open(page);
  await expect(page.getByRole('tab', { name: /^Messages/ })).toBeHidden();
  await openTab(page, 'Certificates');
  await expect(text(page, 'No certificates yet')).toBeVisible();
  await expect(button(page, 'Create')).toBeVisible();

  await sam.certificate({ customer: { name: CUSTOMER }, equipment: { serial: 'ZX-778812' }, photos: 1 });
  await startCertificate(page, 'Quick service');
  await fill(page, { 'Customer name': 'Mill Lane Gym' });
  await tap(page, 'Back');

  await openMore(page, 'Company details');
  await field(page, 'Company name').fill(' ');
  await tap(page, 'Save');
  await expect(text(page, "Enter the company's name.")).toBeVisible();
  await field(page, 'Company name').fill('Renamed Cooling');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Save');
  await page.getByRole('button', { name: /^Sam Carter, Renamed Cooling/ }).click();
  await field(page, "Engineer's name").fill('Alex Newname');
  await tap(page, 'Save');

  await openTab(page, 'Home');
  await expect(text(page, 'Hello, Alex')).toBeVisible();
  await tap(page, 'Drafts: 1');
  await expect(cards).toHaveText([/Mill Lane Gym/]);
  await pick(page, 'Status', 'All');
  await expect(cards).toHaveCount(2);
  await tap(page, 'Filter by type');
  await pick(page, 'Type', 'Comprehensive service');
  await tap(page, 'Show all');
  for (const [words, found] of [
    ['00001', CUSTOMER],
    ['gym', 'Mill Lane Gym'],
    ['x778', CUSTOMER],
  ]) {
    await search.fill(words);
    await expect(cards).toHaveText([new RegExp(found)]);
  }

  await cards.click();
  await expect(button(page, 'Email PDF')).toBeVisible();
  const pdf = (await downloadPdf(page)).text;
  expect(pdf).toContain('Pennine Cooling Ltd');
  expect(pdf).not.toMatch(/Renamed|Newname/);

  await synced(page);
  const held = filesUnder(server.dataDir);
  expect(held.some((file) => file.includes('media'))).toBe(true);
  for (const bytes of [Buffer.from(server.log), ...held.map((file) => readFileSync(file))]) {
    expect(
      ['Quillfeather', 'ZX-778812', 'Mill Lane Gym', 'Renamed Cooling'].filter((marker) => bytes.includes(marker)),
    ).toEqual([]);
  }
});
