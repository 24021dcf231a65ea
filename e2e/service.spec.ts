import { field, goTo, openTab, sign, synced, tap, text } from './support/actions';
import { chooseType, fill, pick, signBoth, startCertificate, step, submitCertificate } from './support/editor';
import { downloadEmail, downloadPdf } from './support/pdf';
import { expect, test } from './support/test';

test("a quick service takes 20 taps or fewer from the unit's page to the email, and a comprehensive one decommissions it", async ({
  page,
  newCompany,
}) => {
  const sam = await newCompany();
  const equipment = { model: 'RXS50', refrigerant: 'R410A', factoryChargeGrams: 3000 };
  const { id } = await sam.certificate({ type: 'serviceQuick', equipment });
  await sam.open(page, 'CertificateDetail', { id });
  await tap(page, 'Unit and service history');
  await expect(text(page, /^Service history$/)).toBeVisible();

  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });
  await tap(page, 'Start a service');
  await chooseType(page, 'Quick service');
  await tap(page, 'Mark all as done');
  await pick(page, 'Overall result', 'Pass');
  await tap(page, 'Next: Readings');
  await fill(page, { 'Air on': 23, 'Air off': 9 });
  await tap(page, 'Next: F-Gas');
  await pick(page, 'Leak check result', 'No leak');
  await pick(page, 'Method', 'Electronic detector');
  await tap(page, 'Next: Photos');
  await tap(page, 'Next: Sign');
  const beforeSigning = await taps.evaluate(({ count }) => count);
  await sign(page, 'Engineer signature');
  await sign(page, 'Customer signature', 'Priya Shah');
  await taps.evaluate((counter, count) => (counter.count = count), beforeSigning);
  await tap(page, 'Next: Finish');
  await tap(page, 'Submit');
  await tap(page, 'Issue certificate');
  await tap(page, 'Email PDF');
  const { pdfs } = await downloadEmail(page);
  const count = await taps.evaluate((counter) => counter.count);
  expect(count).toBeGreaterThan(beforeSigning);
  expect(count).toBeLessThanOrEqual(20);
  for (const row of ['00002', 'Filters cleaned Done', 'Air off 9 °C', 'No leak', 'Every 12 months'])
    expect(pdfs[0].text).toContain(row);

  await tap(page, 'Duplicate as service');
  await tap(page, 'Comprehensive service');
  await expect(text(page, 'Coils, fan barrel and tray washed')).toBeVisible();
  await tap(page, 'Add a part');
  await fill(page, { 'Part 1: Description': 'Schrader core', 'Part 1: Quantity': 2 });
  await step(page, 'Readings');
  await expect(field(page, 'Air off')).toHaveValue('');
  await step(page, 'F-Gas');
  await tap(page, 'Gas recovered');
  await fill(page, { 'Gas recovered: Quantity': '2,9', 'Gas recovered: Consignment note': 'PENNIN/00042' });
  await pick(page, 'Gas recovered: Reason', 'Decommissioning');
  await tap(page, 'The unit was decommissioned');
  await fill(page, { 'Taken out of service: How the gas was recovered and disposed of': 'Returned for reclaim' });
  await signBoth(page);
  await submitCertificate(page);
  const pdf = await downloadPdf(page);
  for (const row of [
    'RXS50',
    'Schrader core 2',
    'Quantity 2.9 kg',
    'PENNIN/00042',
    'Returned for reclaim',
    'N/A – Not Performed',
  ])
    expect(pdf.text).toContain(row);

  await test.step('a customer, site and model on record are offered to the next certificate', async () => {
    await goTo(page, 'Home');
    await startCertificate(page);
    await fill(page, { 'Customer name': 'harb' });
    await page.getByRole('button', { name: /^Use Harbour Dental/ }).click();
    await expect(field(page, 'Email')).toHaveValue('priya@harbour.example');
    await step(page, 'Unit');
    await fill(page, { Model: 'rxs' });
    await page.getByRole('button', { name: /^Use RXS50/ }).click();
    await expect(field(page, 'Refrigerant')).toHaveValue('R410A');
    await expect(field(page, 'Factory charge')).toHaveValue('3');
    await tap(page, 'Discard draft');
    await page.getByRole('dialog').getByRole('button', { name: 'Discard draft' }).click();
    await expect(page.getByRole('button', { name: /Harbour Dental/ })).toHaveCount(3);
  });
});

test('a draft that is open on two devices follows the other, and neither writes over it', async ({
  page,
  newCompany,
  newDevice,
}) => {
  const me = await newCompany();
  await me.open(page);
  await startCertificate(page, 'Quick service');
  await fill(page, { 'Customer name': 'Harbour Dental' });
  const office = await me.open(await newDevice());
  await openTab(office, 'Certificates');
  await office.getByRole('button', { name: /Harbour Dental/ }).click();
  await tap(office, 'Continue editing');
  await fill(office, { Phone: '0113 496 0456' });
  await expect(field(page, 'Phone')).toHaveValue('0113 496 0456');
  await fill(page, { Email: 'priya@harbour.example' });
  await expect(field(office, 'Email')).toHaveValue('priya@harbour.example');
  await expect(field(office, 'Phone')).toHaveValue('0113 496 0456');
  await synced(page);
});
