import { expectAccessible, field, readyForOffline, synced, tap, text } from './support/actions';
import { step } from './support/editor';
import { expect, test, wide } from './support/test';

test('two people fill in one draft, and choose between values that they both changed', async ({
  page,
  newCompany,
  newDevice,
}) => {
  const sam = await newCompany({ plan: 'small' });
  const priya = await sam.colleague();
  const id = await priya.draft({ unsigned: true });
  const office = await newDevice(wide);
  await Promise.all([priya.open(page, 'Editor', { id }), sam.open(office, 'Editor', { id })]);
  async function retype(where, label, value) {
    await field(where, label).clear();
    await field(where, label).pressSequentially(value, { delay: 250 });
  }
  const [model, email] = ['RXYSQ8TMY1B-ROOF-PLANT-2', 'estates@harbour.example'];

  await Promise.all([step(page, 'Unit'), step(office, 'Customer')]);
  await Promise.all([retype(page, 'Model', model), retype(office, 'Email', email)]);
  await Promise.all([step(page, 'Customer'), step(office, 'Unit')]);
  await expect(field(page, 'Email')).toHaveValue(email);
  await expect(field(office, 'Model')).toHaveValue(model);

  await step(office, 'Customer');
  await field(page, 'Site address').press('Control+Home');
  await field(office, 'Site address').fill('12 Wharf Street, Leeds LS2 9ZZ');
  await expect(field(page, 'Site address')).toHaveValue(/9ZZ$/);
  await page.keyboard.type('1');
  await expect(field(office, 'Site address')).toHaveValue('112 Wharf Street, Leeds LS2 9ZZ');

  await readyForOffline(page);
  await page.context().setOffline(true);
  await field(page, 'Email').fill('van@harbour.example');
  await field(office, 'Email').fill('office@harbour.example');
  await page.context().setOffline(false);
  for (const where of [page, office]) await expect(text(where, 'van@harbour.example')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue('office@harbour.example');
  await expectAccessible(page);
  await tap(page, 'Use this');
  await expect(field(office, 'Email')).toHaveValue('van@harbour.example');
  await expect(text(office, 'Also entered')).toBeHidden();
  await synced(page);
  expect(await sam.does(({ records }) => records.list('certificate'))).toHaveLength(1);
});

test('typing on into the question about signatures does not answer it', async ({ page, newCompany }) => {
  const sam = await newCompany();
  await sam.open(page, 'Editor', { id: await sam.draft() });
  await field(page, 'Customer name').press('x');
  await expect(text(page, 'Clear the signatures?')).toBeVisible();
  await page.keyboard.type(' and Co\n', { delay: 50 });
  await tap(page, 'Keep as signed');
  await expect(field(page, 'Customer name')).toHaveValue('Harbour Dental');
});
