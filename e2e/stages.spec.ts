import { button, expectAccessible, field, goTo, readyForOffline, sign, synced, tap, text } from './support/actions';
import { fill, pick, signBoth, submitCertificate } from './support/editor';
import { downloadEmail, downloadPdf } from './support/pdf';
import { expect, test } from './support/test';

test('one engineer times, signs and sends a pressure test, and another finishes the certificate', async ({
  page,
  newCompany,
  newDevice,
}) => {
  const sam = await newCompany({ plan: 'small' });
  const raj = await sam.colleague({ name: 'Raj Patel' });
  await raj.does(({ records }) => records.patch('member', raj.id, { fgasOperativeNo: 'CG-777' }));
  const id = await sam.draft({ pressure: { performed: true }, vacuum: { performed: true }, unsigned: true });

  await raj.open(page, 'Editor', { id, step: 'tests' });
  await fill(page, { 'Tightness test: Test pressure': 41.5 });
  await tap(page, 'Start timing the test');
  await tap(page, '24 h');
  await expect(text(page, '24 h left')).toBeVisible();
  await goTo(page, 'Home');
  await page.getByRole('button', { name: /^Tightness test, 24 h left/ }).click();
  await tap(page, 'Finish now');
  await expect(field(page, 'Tightness test: Duration')).toHaveValue(/^[01]$/);
  await fill(page, {
    'Tightness test: Pressure drop': 0,
    'Vacuum reached': 350,
    'Held for': 60,
    'Rise while held': 20,
  });
  await pick(page, 'Tightness test: Result', 'Pass');

  await readyForOffline(page);
  await page.context().setOffline(true);
  await tap(page, 'Sign and send this test now');
  await sign(page, 'Engineer signature');
  await sign(page, 'Witness signature', 'Wyn Jones');
  await tap(page, 'Lock as signed');
  await expect(button(page, 'Withdraw to change it')).toBeVisible();
  await expect(field(page, 'Tightness test: Pressure drop')).toHaveCount(0);
  await expectAccessible(page);
  await tap(page, 'Email record');
  const { subject, pdfs } = await downloadEmail(page);
  expect(subject).toBe('Pressure test record from Pennine Cooling Ltd');
  expect(pdfs[0].text).toMatch(/This is not the commissioning certificate.*Oxygen-free nitrogen/);
  const [fingerprint] = pdfs[0].text.match(/\w{4}-\w{4}-\w{4}/);
  await page.context().setOffline(false);
  await goTo(page, 'Home');
  await synced(page);

  const next = await sam.open(await newDevice(), 'Editor', { id, step: 'sign' });
  await expect(next.getByRole('button', { name: /^Evacuation, Raj Patel/ })).toBeVisible();
  await tap(next, 'Discard draft');
  await expect(text(next, 'It holds a pressure test signed by Raj Patel')).toBeVisible();
  await tap(next, 'Keep draft');
  await tap(next, 'Confirm names and dates');
  await signBoth(next);
  await submitCertificate(next);
  const certificate = await downloadPdf(next);
  expect(certificate.text).toMatch(/Evacuation \d+ \w+ \d{4} Raj Patel CG-777/);
  expect(certificate.text).toContain('Wyn Jones');
  expect(certificate.text).toContain(fingerprint);
});
