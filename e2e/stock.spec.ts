import { formatDate, localDate, monthsAfter } from '@hvac/core/dates/dates';
import Papa from 'papaparse';
import {
  button,
  chooseFiles,
  download,
  expectAccessible,
  field,
  goTo,
  openTab,
  picture,
  readyForOffline,
  sign,
  synced,
  tap,
  text,
} from './support/actions';
import { chooseType, draftCertificate, fill, pick, step, submitCertificate } from './support/editor';
import { downloadPdf } from './support/pdf';
import { expect, test, wide } from './support/test';

const row = (page, name) => page.getByRole('button', { name }).last();
const choose = (scope, name) => scope.getByRole('radio', { name }).last().click();

async function saveSheet(page, values = {}) {
  await fill(page, values);
  await tap(page, 'Save');
  await expect(button(page, 'Save')).toBeHidden();
}

async function remove(page, what) {
  await tap(page, `Delete ${what}`);
  await tap(page, 'Delete');
}

async function startService(page) {
  await tap(page, 'Start a service');
  await chooseType(page, 'Quick service');
}

async function csvOf(page) {
  const { bytes } = await download(page, 'Save CSV');
  return Papa.parse(new TextDecoder().decode(bytes), { header: true, skipEmptyLines: true }).data;
}

test('gas and parts on a draft come off the van @check-8', async ({ page, newCompany }) => {
  const sam = await newCompany();
  const { unitId } = await sam.unit({ model: 'RZQG125', factoryChargeGrams: 2900 });
  await sam.open(page, 'Stock');
  await tap(page, 'Add cylinder');
  await choose(page, 'Supply');
  await saveSheet(page, { Refrigerant: 'r-32', 'Cylinder number': 'BOC-1', 'Gas in it now (kg)': '2,0' });
  await tap(page, 'Add cylinder');
  await choose(page, 'R410A');
  await fill(page, { 'Cylinder number': 'boc-1', 'Gas in it now (kg)': '0.3' });
  await tap(page, 'Save');
  await expect(text(page, 'A cylinder with this number is in stock already.')).toBeVisible();
  await saveSheet(page, { 'Cylinder number': 'BOC-2' });
  await expectAccessible(page);

  await row(page, /^BOC-2/).click();
  await tap(page, 'Use gas');
  await field(page, 'Added to a system (kg)').fill('0.4');
  await tap(page, 'Save');
  await expect(text(page, 'Only 0.3 kg remains in cylinder BOC-2')).toBeVisible();
  await saveSheet(page, { 'Added to a system (kg)': '0.1' });
  await tap(page, 'Back');
  await expect(button(page, 'BOC-2, R410A, Supply, 0.2 kg')).toBeVisible();

  await choose(page, 'Parts');
  await tap(page, 'Add part');
  await saveSheet(page, { Part: 'Condensate pump', 'Part number': 'FP2212', Minimum: 2, 'Quantity in the van': 1 });
  await tap(page, 'One more Condensate pump');
  await expect(button(page, 'Condensate pump, 2 in the van')).toBeVisible();

  await goTo(page, 'Unit', { id: unitId });
  await startService(page);
  await step(page, 'Checks');
  await row(page, /^Add a part/).click();
  await field(page, 'From van stock').selectOption({ index: 1 });
  await expect(text(page, 'Condensate pump is low: 1 left, below the minimum of 2.')).toBeVisible();
  await step(page, 'F-Gas');
  await tap(page, 'Gas added');
  await expect(page.getByRole('radio', { name: /^BOC-2/ })).toBeHidden();
  await expect(page.getByRole('radio', { name: 'BOC-1, 2.0 kg left' })).toBeChecked();
  await field(page, 'Gas added: Quantity').fill('2.5');
  await expect(text(page, 'Only 2.0 kg remains in cylinder BOC-1')).toBeVisible();
  await field(page, 'Gas added: Quantity').fill('1.2');
  await expect(page.getByRole('radio', { name: 'BOC-1, 0.8 kg left' })).toBeVisible();
  await expect(text(page, /^Only .* remains/)).toBeHidden();

  await page.goto('/');
  await openTab(page, 'Stock');
  await expect(button(page, 'BOC-1, R32, Supply, 0.8 kg')).toBeVisible();
  await choose(page, 'Parts');
  await tap(page, 'Condensate pump, 1 in the van, Low');
  await expectAccessible(page);

  await row(page, /^Used on a job: −1/).click();
  await row(page, /^Discard/).click();
  await expect(text(page, /1\.2 kg added from cylinder BOC-1/)).toBeVisible();
  await tap(page, 'Discard, gas was used');
  await tap(page, 'Adjust stock');
  await saveSheet(page, { 'Quantity in the van': 6, Note: 'Delivery' });
  await expect(text(page, 'Counted: +4')).toBeVisible();
  await tap(page, 'Back');
  await choose(page, 'Refrigerant');
  await tap(page, 'BOC-1, R32, Supply, 0.8 kg');
  await expect(text(page, /J012345 · Harbour Dental\s+From a discarded draft/)).toBeVisible();
});

test('a leak repair leaves the charge unchanged, both cylinders right and a recheck due', async ({
  page,
  newCompany,
}) => {
  const sam = await newCompany();
  await sam.cylinder('NEW-1', 10_000, { gas: 'R410A' });
  await sam.open(page, 'Customers');
  await tap(page, 'Add customer');
  await saveSheet(page, {
    Name: 'Harbour Dental',
    Email: 'priya@harbour.example',
    Phone: '0113 496 0456',
    'Site address': '12 Wharf Street\nLeeds LS2 7EQ',
  });
  await tap(page, 'Add unit');
  await saveSheet(page, {
    Manufacturer: 'Daikin',
    Model: 'RZQG125',
    'Serial number': 'J012345',
    Location: 'Roof',
    Refrigerant: '410a',
    'Factory charge (kg)': '5,5',
  });
  await row(page, /^Daikin RZQG125/).click();
  await tap(page, 'Edit unit');
  await tap(page, 'Add indoor unit');
  await saveSheet(page, { 'Added at installation (kg)': '500 g', 'Serial number': 'IN-778', Location: 'Reception' });
  await expect(text(page, 'Reception · IN-778')).toBeVisible();
  await startService(page);
  await step(page, 'F-Gas');
  await choose(page, 'Leak found');
  await field(page, 'Where the leak was').fill('Liquid flare');
  await page
    .getByRole('switch', { name: 'Repaired' })
    .or(page.getByRole('checkbox', { name: 'Repaired' }))
    .click();

  await tap(page, 'Gas recovered');
  await tap(page, 'Add cylinder');
  await saveSheet(page, { 'Cylinder number': 'REC-1' });
  await field(page, 'Gas recovered: Quantity').fill('3.8');
  await choose(page, 'Leak repair');
  for (const [label, cylinder, kg, origin] of [
    ['Gas added', /^REC-1/, '3.8', 'Recycled'],
    ['Gas added 2', /^NEW-1/, '2.2', 'Virgin'],
  ] as const) {
    await tap(page, 'Gas added');
    await field(page, `${label}: Quantity`).fill(kg);
    await expect(page.getByRole('radio', { name: cylinder })).toHaveCount(2);
    for (const name of [cylinder, 'Leak repair', origin]) await choose(page, name);
  }
  await step(page, 'Sign');
  await sign(page, 'Engineer signature');
  await sign(page, 'Customer signature', 'Priya Shah');
  await submitCertificate(page);
  await expect(text(page, /PC-\d{4}-00001/)).toBeVisible();

  await goTo(page, 'Customers');
  await page.getByRole('searchbox').fill('in778');
  await expectAccessible(page);
  await row(page, /^Harbour Dental/).click();
  await tap(page, 'More for this customer');
  await tap(page, 'Delete customer');
  await expect(text(page, /has issued certificates, so it cannot be deleted/)).toBeVisible();
  await tap(page, 'Erase contact details');
  await tap(page, 'Erase, keep the name');
  await expect(text(page, 'priya@harbour.example')).toBeHidden();
  await expectAccessible(page);

  await row(page, /^Daikin RZQG125/).click();
  const recheck = formatDate(monthsAfter(localDate(new Date()), 1));
  await expect(text(page, recheck)).toBeVisible();
  await expect(row(page, /^Quick service, .*PC-\d{4}-00001/)).toBeVisible();
  await expectAccessible(page);
  const log = await downloadPdf(page);
  for (const words of [
    'Total charge 6.0 kg',
    'Gas recovered 3.800',
    'Gas added 3.800 Leak repair, recycled gas',
    'Gas added 2.200 Leak repair, virgin gas',
    `Recheck by ${recheck}`,
  ]) {
    expect(log.text).toContain(words);
  }
  expect(
    (await csvOf(page)).map((line) => [line.Record, line['Quantity (kg)'], line['Total charge (kg)']].join()),
  ).toEqual(['Quick service,,6', 'Leak check,,6', 'Gas recovered,3.8,6', 'Gas added,3.8,6', 'Gas added,2.2,6']);

  await goTo(page, 'Stock');
  await expect(button(page, 'NEW-1, R410A, Supply, 7.8 kg')).toBeVisible();
  await tap(page, 'REC-1, R410A, Recovery, 0.0 kg');
  await tap(page, 'Weigh in');
  await saveSheet(page, { 'Gas in it now (kg)': '50 g' });
  await expectAccessible(page);
  await tap(page, 'Return');
  await tap(page, 'Save');
  await expect(text(page, /travels with a consignment note/)).toBeVisible();
  await saveSheet(page, { 'Consignment note number': 'PENNIN/00042' });
  expect((await downloadPdf(page)).text).toContain('Consignment note PENNIN/00042');
  expect((await csvOf(page)).map((line) => line['Balance (kg)'])).toEqual(['0', '3.8', '0', '0.05', '0']);
});

test('a charge is drawn from the van as it is typed, and finished from a second cylinder', async ({
  page,
  newCompany,
}) => {
  const sam = await newCompany();
  const first = await sam.cylinder('ONE', 10_000, { gas: 'R410A' });
  await sam.unit({ serial: 'K-77', refrigerant: 'R410A' });
  await sam.open(page);
  await draftCertificate(page, { customer: 'Mill Bakery', refrigerant: 'R410A', factoryKg: '11.5' });
  await pick(page, 'Pressure test', 'Performed');
  await fill(page, { 'Tightness test: Duration': '24' });
  await expect(text(page, 'Is that 24 min or 24 h? Choose one')).toBeVisible();
  await choose(page, '24 h');
  await expect(text(page, '1,440 min (24 h)')).toBeVisible();

  await step(page, 'Pipework');
  await fill(page, { 'Additional charge': '14' });
  await step(page, 'F-Gas');
  await expect(text(page, 'Only 10.0 kg remains in cylinder ONE')).toBeVisible();
  await fill(page, { 'Gas added: Quantity': '10' });
  await expect(text(page, /^The additional charge is 14.0 kg, but/)).toBeVisible();
  await tap(page, 'Gas added');
  await tap(page, 'Use 4 kg');
  await tap(page, 'Add cylinder');
  await tap(page, 'Maximum weight and delivery');
  await saveSheet(page, { 'Cylinder number': 'TWO', 'Gas in it now (kg)': '10', Supplier: 'BOC' });
  await expect(page.getByRole('radio', { name: 'TWO, 6.0 kg left' }).last()).toBeChecked();
  await expect(text(page, '25.5 kg')).toBeVisible();
  await expect(text(page, 'Every 6 months')).toBeVisible();

  await goTo(page, 'Cylinder', { id: first });
  await tap(page, 'Weigh in');
  await fill(page, { 'Gas in it now (kg)': '400' });
  await tap(page, 'Save');
  await tap(page, 'Change it');
  await tap(page, 'Save');
  await tap(page, 'It is right');
  await tap(page, 'Use gas');
  await fill(page, { 'Added to a system (kg)': '0.2', Unit: 'k77' });
  await choose(page, /K-77/);
  await choose(page, 'Top-up');
  await saveSheet(page);
  await row(page, /^Weighed/).click();
  await tap(page, 'Void');
  await expect(text(page, 'Entered as 400.0 kg. Voided by')).toBeVisible();
  await expectAccessible(page);
});

test('job files added with no signal open on a colleague’s device', async ({
  page,
  context,
  newCompany,
  newDevice,
}) => {
  const sam = await newCompany({ plan: 'small' });
  const alex = await sam.colleague({ name: 'Alex Reid' });
  await alex.cylinder('VAN-2', 9000);
  const { customerId } = await alex.customer({ name: 'Mill Lane Bakery' });
  const office = await newDevice(wide);
  await Promise.all([sam.open(office), alex.open(page, 'Customer', { id: customerId })]);
  await choose(page, 'Jobs');
  await tap(page, 'Add job');
  await field(page, 'Title').fill('Replace the shop unit');
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await saveSheet(page, { 'Scheduled date': '2030-03-04', 'Scheduled time': '08:30', Notes: 'Park at the rear.' });
  await expect(text(page, '4 Mar 2030, 08:30')).toBeVisible();
  await tap(page, 'Edit job');
  await expect(text(page, /^Monday,? 4 March 2030$/)).toBeVisible();
  await tap(page, 'Close');

  await readyForOffline(page);
  await context.setOffline(true);
  await expect(text(page, /^Offline/)).toBeVisible();
  const quote = { name: 'Quote 42.txt', mimeType: 'text/plain', buffer: Buffer.from('Supply and fit: £1,850') };
  await chooseFiles(page, 'Add document', quote);
  await chooseFiles(page, 'Choose photos', picture());
  await tap(page, 'Photo 1');
  await field(page, 'Caption').fill('The old unit');
  await tap(page, 'Done');
  await expect(button(page, 'Photo 1: The old unit')).toBeVisible();
  await context.setOffline(false);
  await tap(page, 'Start one');
  await chooseType(page);
  await field(page, 'Model').fill('RXM25');
  await tap(page, 'Back');
  await tap(page, 'Unlink Draft');
  await tap(page, 'Link one');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Draft/ })
    .click();
  await expect(button(page, 'Unlink Draft')).toBeVisible();
  await expectAccessible(page);
  await synced(page);

  await openTab(office, 'Stock');
  await field(office, 'Van').selectOption({ label: 'Alex Reid' });
  await expect(button(office, 'VAN-2, R32, Supply, 9.0 kg')).toBeVisible();
  await row(office, /^VAN-2/).click();
  await tap(office, 'Edit cylinder');
  await choose(office, 'Sam Carter');
  await saveSheet(office, { 'Cylinder number': 'VAN-1' });
  await tap(office, 'Back');
  await expect(text(office, 'No cylinders in this van')).toBeVisible();
  await field(office, 'Van').selectOption({ label: 'My van' });
  await row(office, /^VAN-1/).click();
  await remove(office, 'cylinder');
  await expect(text(office, 'No cylinders in this van')).toBeVisible();

  await openTab(office, 'Customers');
  await row(office, /^Mill Lane Bakery/).click();
  await tap(office, 'Edit customer');
  await saveSheet(office, { Phone: '0113 496 0999' });
  await expect(button(office, 'Call, 0113 496 0999')).toBeVisible();
  await tap(office, 'Add unit');
  await saveSheet(office, { Model: 'RXM35', 'Serial number': 'J777' });
  await tap(office, 'Add site');
  await saveSheet(office, { 'Site address': 'The annexe' });
  await row(office, /^RXM35/).click();
  await tap(office, 'More for this unit');
  await row(office, /^Move/).click();
  await row(office, /^The annexe/).click();
  await tap(office, 'Move');
  await expect(row(office, /^Mill Lane Bakery, The annexe/)).toBeVisible();
  await tap(office, 'Back');
  await tap(office, 'More for site The annexe');
  await remove(office, 'site');
  await expect(button(office, 'Edit site The annexe')).toBeHidden();
  await expect(row(office, /^RXM35/)).toBeHidden();
  await row(office, /^Edit site/).click();
  await choose(office, 'Northern Ireland');
  await saveSheet(office, { 'Site address': '2 Quay Street, Belfast' });
  await expect(text(office, 'Northern Ireland')).toBeVisible();
  await choose(office, 'Jobs');
  await row(office, /^Replace the shop unit/).click();
  expect(await download(office, 'Quote 42.txt, 1 KB')).toMatchObject({ name: quote.name, bytes: quote.buffer });
  await expect(button(office, 'Photo 1: The old unit').locator('img')).toHaveJSProperty('naturalWidth', 320);
  await expect(button(office, 'Unlink Draft')).toBeVisible();

  await remove(office, 'job');
  await expect(text(office, 'No jobs yet')).toBeVisible();
  await expect(text(page, "This job isn't here")).toBeVisible();
});
