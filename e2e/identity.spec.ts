import { button, expectAccessible, field, goTo, tap, text } from './support/actions';
import { fill, signBoth, step } from './support/editor';
import { expect, test } from './support/test';

const row = (page, name) => page.getByRole('button', { name }).last();

test('another plate is asked about, and a duplicate is merged', async ({ page, newCompany }) => {
  const sam = await newCompany();
  const { unitId, siteId, customerId } = await sam.unit({ assetRef: 'AC-07', location: 'Roof' });
  const twin = await sam.unit({ siteId, serial: '', model: 'RXM35' });
  await sam.open(page, 'Editor', { id: await sam.draft({ unitId, type: 'serviceQuick', unsigned: true }) });

  await step(page, 'Unit');
  await fill(page, { 'Serial number': 'K777001' });
  await expect(text(page, 'Same unit, replaced, or a different one?')).toBeVisible();
  await page.getByRole('radio', { name: 'New unit' }).click();
  await expect(text(page, 'This would replace: Serial number.')).toBeVisible();
  await tap(page, 'Cancel');
  await expect(field(page, 'Serial number')).toHaveValue('K777001');
  await signBoth(page);
  await step(page, 'Finish');
  await tap(page, 'Submit');
  await expect(text(page, 'Before you submit')).toBeVisible();
  await expectAccessible(page);
  await row(page, /^Replaced by this new unit/).click();
  await expect(text(page, /^Mark .*J012345 as replaced/)).toBeVisible();
  await tap(page, 'Issue certificate');
  await expect(button(page, 'Duplicate as service')).toBeVisible();

  await goTo(page, 'EditUnit', { id: twin.unitId });
  await fill(page, { Location: 'Yard' });
  await tap(page, 'Save');
  await expect(text(page, 'Saved')).toBeVisible();
  await goTo(page, 'Unit', { id: twin.unitId });
  await tap(page, 'More for this unit');
  await row(page, /^Merge/).click();
  await row(page, /K777001/).click();
  await tap(page, 'Merge, using the other’s');
  await expect(row(page, /^Took the place of.*J012345/)).toBeVisible();
  await goTo(page, 'Customer', { id: customerId });
  await expect(page.getByRole('button', { name: /RXM35/ })).toHaveCount(2);
});
