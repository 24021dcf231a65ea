import { daysAfter, localDate } from '@hvac/core/dates/dates';
import { expectAccessible, field, goTo, tap, text } from './support/actions';
import { fill, startCertificate, step } from './support/editor';
import { expect, test } from './support/test';

const press = (page, name) => page.getByRole('button', { name }).last().click();

test('a commissioned model fills the next certificate, and its warranty is marked registered from Due', async ({
  page,
  newCompany,
}) => {
  const sam = await newCompany();
  const { number, unitId } = await sam.certificate({
    equipment: { capacityKw: 3.5 },
    pipework: { prechargedM: 10, runs: [{ id: 'run', liquidMm: 6.35, gasMm: 9.52, lengthM: 8, gramsPerMetre: 20 }] },
    warranty: { years: 7, registerBy: daysAfter(localDate(new Date()), 20) },
  });
  await sam.open(page);
  await startCertificate(page);
  await step(page, 'Unit');
  await fill(page, { 'Factory charge': '0.8', Model: 'rxm35' });
  await press(page, new RegExp(`^Use RXM35R5V1B, .* From ${number}`));
  await expect(text(page, 'Factory charge: 0.8 kg → 0.76 kg')).toBeVisible();
  await tap(page, 'Keep mine, fill the rest');
  await expect(field(page, 'Refrigerant')).toHaveValue('R32');
  await expect(field(page, 'Factory charge')).toHaveValue('0.8');
  await step(page, 'Pipework');
  await expect(field(page, 'Pipe run 1: Length')).toHaveValue('');
  await tap(page, 'Add a pipe run');
  await expect(field(page, 'Pipe run 2: Charge rate')).toHaveValue('20');

  await goTo(page, 'Due');
  await press(page, /Warranty registration by/);
  await tap(page, 'Mark warranty registered');
  await fill(page, { 'Registration reference': 'W-2291' });
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(text(page, /Warranty registration by/)).toBeHidden();
  await goTo(page, 'Unit', { id: unitId });
  await expect(text(page, 'W-2291')).toBeVisible();
});
