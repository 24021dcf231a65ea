import { button, field, sign, tap, text } from './support/actions';
import { step } from './support/editor';
import { expect, test } from './support/test';

test('a room too small is raised before signing, at submit and to the master, and its pass needs a reason', async ({
  page,
  newCompany,
  newDevice,
}) => {
  const sam = await newCompany({ plan: 'small' });
  const priya = await sam.colleague({ name: 'Priya Nair', role: 'engineer' });
  const id = await priya.draft({
    type: 'commissioning',
    equipment: { refrigerant: 'R32', factoryChargeGrams: 4000 },
    pipework: { smallestRoomM2: 6, mounting: 'wall' },
    result: 'pass',
    unsigned: true,
  });
  await priya.open(page, 'Editor', { id });
  await step(page, 'Sign');
  await expect(text(page, 'Room too small')).toBeVisible();
  await expect(page.getByText('Give the reason above first')).toHaveCount(2);
  await tap(page, 'Go to Pipework');
  await expect(text(page, 'Mechanical ventilation')).toBeInViewport();
  await step(page, 'Sign');
  await field(page, 'Reason for the pass').fill('The door is being removed');
  await sign(page, 'Engineer signature');
  await sign(page, 'Customer signature', 'Tom Reilly');

  await step(page, 'Finish');
  await tap(page, 'Submit');
  await expect(page.getByRole('dialog').getByText('Room too small').last()).toBeVisible();
  await tap(page, 'Send for approval');
  await expect(button(page, 'Duplicate as service')).toBeVisible();

  const office = await sam.open(await newDevice(), 'CertificateDetail', { id });
  await expect(text(office, 'The door is being removed')).toBeVisible();
  await tap(office, 'Approve');
  await expect(text(office, 'Room too small. The certificate for')).toBeVisible();
});
