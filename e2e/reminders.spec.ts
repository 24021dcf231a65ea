import { daysAfter, formatDate, localDate, monthsAfter } from '@hvac/core/dates/dates';
import ICAL from 'ical.js';
import PostalMime from 'postal-mime';
import {
  button,
  chooseFiles,
  download,
  expectAccessible,
  field,
  goTo,
  openMore,
  openTab,
  tap,
  text,
} from './support/actions';
import { chooseType, pick, signBoth, step, submitCertificate } from './support/editor';
import { expect, test } from './support/test';

const today = localDate(new Date());
const inDays = (days) => daysAfter(today, days);
const dayFirst = (days) => inDays(days).split('-').reverse().join('/');

const SHEET = [
  'Service contracts;;;;;;;;;',
  'Customer;E-mail;Tel;Site address;Postcode;Make;Model;Serial No.;Next service;Leak check due',
  `Harbour Dental;priya@example.com;0113 496 0456;12 Wharf Street, Leeds;LS2 7EQ;Daikin;RXM35;0012345;${dayFirst(-3)};${dayFirst(-3)}`,
  `Café Rouge;jo@example.com;7700900123;3 Oak Street, Hull;HU1 1AA;Mitsubishi;MUZ-AP25;M1;${dayFirst(2)};`,
  `Café Rouge;jo@example.com;7700900123;3 Oak Street, Hull;HU1 1AA;Mitsubishi;MUZ-AP35;M2;${dayFirst(5)};`,
  `Tom Reed;;;4 Elm Close, York;YO1 7HH;Fujitsu;AOYG12;T9;${dayFirst(200)};`,
  'Mill Garage;;;9 Mill Lane, Otley;LS21 1AA;Toshiba;RAV-GM56;G7;31/02/2027;',
].join('\r\n');
const FILE = { name: 'contracts.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET, 'latin1') };

const row = (page, name) => page.getByRole('button', { name: new RegExp(name) }).last();

async function expectCounts(page, counts) {
  for (const [index, period] of ['Overdue', 'This week', 'This month', 'Later'].entries()) {
    await expect(page.getByRole('checkbox', { name: `${period}: ${counts[index]}` })).toBeVisible();
  }
}

async function calendarFile(page) {
  await tap(page, 'Add the dates to your calendar');
  await expectAccessible(page);
  const { bytes } = await download(page, 'Download calendar file');
  await tap(page, 'Back');
  const events = new ICAL.Component(ICAL.parse(bytes.toString())).getAllSubcomponents('vevent');
  return events.map((event) => new ICAL.Event(event));
}

test('a firm imports its due dates and works through them', async ({ page, newCompany }) => {
  await (await newCompany()).open(page);

  await test.step('the import shows what it will do, and what it could not read', async () => {
    await openMore(page, 'Import customers');
    await chooseFiles(page, 'Choose a CSV file', { ...FILE, buffer: Buffer.from('PK\x03\x04') });
    await expect(text(page, 'This is a workbook')).toBeVisible();
    await chooseFiles(page, 'Choose a CSV file', FILE);
    await expect(text(page, 'Row 7')).toBeVisible();
    await expect(text(page, '“31/02/2027” is not a date')).toBeVisible();
    await expectAccessible(page);
    await tap(page, 'Import');
    await expect(text(page, 'Added 4 customers and 5 units')).toBeVisible();
    await expectCounts(page, [2, 2, 0, 1]);
    await expect(row(page, 'Serial G7, Due now, Charge not recorded, No leak check on record')).toBeVisible();
    await expect(text(page, 'A closed browser cannot remind you.')).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('the customer is emailed', async () => {
    const email = await PostalMime.parse((await download(page, 'Email Harbour Dental')).bytes);
    expect(email.to[0].address).toBe('priya@example.com');
    expect(email.text).toContain(`Service and leak check was due ${formatDate(inDays(-3))}`);
    await expect(button(page, 'Call Café Rouge')).toBeVisible();
  });

  const before = await calendarFile(page);
  expect(before.map((event) => `${event.startDate}`)).toEqual([0, -3, 2, 5, 200].map(inDays));

  await test.step('a snooze leaves the leak check overdue', async () => {
    await row(page, 'Serial 0012345').click();
    await expectAccessible(page);
    await tap(page, 'Snooze');
    await expect(text(page, 'The leak check cannot be snoozed')).toBeVisible();
    await row(page, '^2 weeks').click();
    await expect(row(page, `Leak check by ${formatDate(inDays(-3))}, Service ${formatDate(inDays(14))}`)).toBeVisible();
    await expectCounts(page, [2, 2, 0, 1]);
    const moved = (await calendarFile(page)).find(({ uid }) => uid === before[1].uid);
    expect(`${moved.startDate}`).toBe(inDays(14));
  });

  await test.step('a whole site is booked at once', async () => {
    await tap(page, 'Manage all 2');
    await tap(page, 'Mark as booked');
    await field(page, 'Booked for').fill(inDays(4));
    await tap(page, 'Save booking');
    await expect(page.getByRole('button', { name: `Booked for ${formatDate(inDays(4))}` })).toHaveCount(2);
  });

  await test.step('reminders stop for a reason, and resume from the unit', async () => {
    await row(page, 'Serial M1').click();
    await tap(page, 'Open unit');
    await tap(page, 'Book, snooze or stop');
    await tap(page, 'Stop reminding');
    await tap(page, 'Stop reminders');
    await expect(text(page, 'Choose or type a reason.')).toBeVisible();
    await pick(page, 'Common reasons', 'Site closed');
    await tap(page, 'Stop reminders');
    await tap(page, 'Resume reminders');
    await expect(button(page, 'Book, snooze or stop')).toBeVisible();
    await tap(page, 'Back');
    await row(page, 'Serial M2').click();
    await tap(page, 'Stop reminding');
    await field(page, 'Reason').fill('Sold with the building');
    await tap(page, 'Stop reminders');
    await expectCounts(page, [2, 1, 0, 1]);
  });

  await test.step('the list exports, and the same file adds nothing again', async () => {
    await page.getByRole('checkbox', { name: 'This week: 1' }).click();
    await expect(text(page, 'Harbour Dental')).toBeHidden();
    const lines = (await download(page, 'Export as CSV')).bytes.toString().trim().split('\r\n');
    expect(lines.slice(1)).toEqual([
      `Café Rouge,jo@example.com,07700900123,"3 Oak Street, Hull, HU1 1AA",Mitsubishi,MUZ-AP25,M1,,,${inDays(2)},${inDays(2)},,${inDays(4)},,,Charge not recorded. No leak check on record,`,
    ]);
    await tap(page, 'Back');
    await openMore(page, 'Import customers');
    await chooseFiles(page, 'Choose a CSV file', FILE);
    await expect(text(page, 'Everything in this file is already here.')).toBeVisible();
    await expect(button(page, 'Import')).toBeDisabled();
    await tap(page, 'Back');
    await openTab(page, 'Home');
    await expect(button(page, 'Due soon: 3')).toBeVisible();
  });
});

test('certificates set the dates, and a service without a leak check leaves that date standing', async ({
  page,
  newCompany,
}) => {
  const visitDate = inDays(-170);
  const leakCheckOn = monthsAfter(visitDate, 6);
  const sam = await newCompany();
  const id = await sam.draft({
    equipment: { refrigerant: 'R410A', factoryChargeGrams: 30_000 },
    visitDate,
    leakCheck: { result: 'noLeak', method: 'electronic' },
    nextServiceDate: monthsAfter(visitDate, 12),
    unsigned: true,
  });
  await sam.open(page, 'Editor', { id, step: 'finish' });
  await expect(text(page, 'The leak check falls before the service')).toBeVisible();
  await pick(page, 'Next service', '3 months');
  await expect(text(page, 'The leak check falls before the service')).toBeHidden();
  await signBoth(page);
  await submitCertificate(page);

  await goTo(page, 'Home');
  await tap(page, 'Due soon: 1');
  await expectCounts(page, [1, 0, 0, 0]);
  await row(page, `Service ${formatDate(monthsAfter(visitDate, 3))}, Leak check by ${formatDate(leakCheckOn)}`).click();
  await tap(page, 'Start certificate');
  await chooseType(page, 'Quick service');
  await signBoth(page);
  await step(page, 'Finish');
  await expect(page.getByRole('radio', { name: '3 months' })).toBeChecked();
  await expect(text(page, `One is still due by ${formatDate(leakCheckOn)}.`)).toBeVisible();
  await submitCertificate(page);

  await page.goto(`/app/due?date=${daysAfter(leakCheckOn, -14)}`);
  await expect(text(page, 'Units from the reminder of')).toBeVisible();
  await expect(
    row(page, `Leak check by ${formatDate(leakCheckOn)}, Service ${formatDate(monthsAfter(today, 3))}`),
  ).toBeVisible();
  await tap(page, 'Show everything due');
  await expectCounts(page, [0, 0, 1, 0]);
});

test('a future date and a Belfast address are put right at submit, and a leak is due now', async ({
  page,
  newCompany,
}) => {
  const sam = await newCompany();
  const id = await sam.draft({
    type: 'serviceQuick',
    site: { address: '4 Quay Street, Belfast BT1 3AB' },
    equipment: { refrigerant: 'R1234ze', factoryChargeGrams: 40_000 },
    leakCheck: { result: 'leakFound', method: 'electronic', location: 'Flare' },
    visitDate: inDays(30),
    unsigned: true,
  });
  await sam.open(page, 'Editor', { id });
  await expect(text(page, 'Cannot be in the future')).toBeVisible();
  await field(page, 'Visit date').fill(today);
  await signBoth(page);
  await step(page, 'Finish');
  await tap(page, 'Submit');
  await tap(page, 'Yes, use its rules');
  await tap(page, 'Issue certificate');
  await expect(button(page, 'Duplicate as service')).toBeVisible();

  await goTo(page, 'Due');
  const dates = `Leak repair due now, Leak check by ${formatDate(monthsAfter(today, 6))}`;
  await row(page, `Due now, Leaking since ${formatDate(today)}, ${dates}`).click();
  await tap(page, 'Open unit');
  await expect(text(page, 'Every 6 months')).toBeVisible();
});
