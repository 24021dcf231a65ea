import { cpSync, rmSync } from 'node:fs';
import { goTo, text } from './support/actions';
import { expect, test } from './support/test';

test('a browser tells a server that its folder was put back, and a number given twice is reissued', async ({
  page,
  newCompany,
  server,
}) => {
  const sam = await newCompany({ plan: 'solo' });
  await sam.open(page);
  const copy = test.info().outputPath('copy');
  cpSync(server.dataDir, copy, { recursive: true });
  const first = await (await sam.on(server.url)).certificate({ equipment: { serial: 'FIRST1' } });
  await goTo(page, 'CertificateDetail', { id: first.id });
  await expect(text(page, first.number)).toBeVisible();
  await page.goto('/health');

  await server.stop();
  rmSync(server.dataDir, { recursive: true });
  cpSync(copy, server.dataDir, { recursive: true });
  await server.start();
  const later = await sam.certificate({ customer: { name: 'Mill Bakery' }, equipment: { serial: 'LATER1' } });
  expect(later.number).toBe(first.number);

  await page.goto('/');
  await expect(text(page, 'Needs attention')).toBeVisible();
  await goTo(page, 'NeedsAttention');
  await expect(page.getByText('Number used twice')).toHaveCount(2);
  await goTo(page, 'CertificateDetail', { id: later.id });
  await expect(text(page, /Superseded by PC-\d{4}-00002/)).toBeVisible();
});
