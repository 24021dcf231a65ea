import { layOutLabel } from '@hvac/core/labels/layout';
import { qrModules } from '@hvac/core/labels/modules';
import { singlePage } from '@hvac/core/labels/page';
import { qrText } from '@hvac/core/labels/token';
import { readPdf } from '../core/test/readPdf';
import {
  button,
  chooseFiles,
  expectAccessible,
  field,
  openTab,
  picture,
  readyForOffline,
  tap,
  text,
} from './support/actions';
import { photograph, plateHtml, showToCamera, withCameraFeed } from './support/camera';
import { startCertificate, step } from './support/editor';
import { expect, test } from './support/test';

test.use(withCameraFeed);

const FIELDS = ['Manufacturer', 'Model', 'Serial number', 'Refrigerant', 'Factory charge (kg)'];

const PLATES = [
  {
    html: plateHtml('DAIKIN', [
      ['MODEL', 'RXM35R5V1B'],
      ['MFG. NO.', '2107354'],
      ['MFG. DATE', '2021.06'],
      ['NET WEIGHT', '32 kg'],
      ['REFRIGERANT', 'R32 0.76 kg'],
    ]),
    lens: { tilt: 3, blur: 1 },
    values: ['Daikin', 'RXM35R5V1B', '2107354', 'R32', '0.76'],
  },
  {
    html: plateHtml(
      'MITSUBISHI ELECTRIC',
      [
        ['MODEL', 'PUZ-ZM71VHA'],
        ['SERVICE REF.', 'PUZ-ZM71VHAR1.UK'],
        ['REFRIGERANT', 'R32 2.80 kg'],
        ['WEIGHT', '70 kg'],
        ['SERIAL No.', '94U63817'],
      ],
      { ruled: true },
    ),
    lens: { tilt: -5, blur: 1.4, dim: 0.8 },
    values: ['Mitsubishi Electric', 'PUZ-ZM71VHA', '94U63817', 'R32', '2.8'],
  },
  {
    html: plateHtml(
      'Panasonic',
      [
        ['Model No.', 'CU-Z35XKE'],
        ['Serial No.', '6712304518'],
        ['Refrigerant', 'R410A'],
        ['Factory charge', '1,050 g'],
        ['Net weight', '31 kg'],
      ],
      { dark: true },
    ),
    lens: { tilt: 7, blur: 1.2 },
    values: ['Panasonic', 'CU-Z35XKE', '6712304518', 'R410A', '1.05'],
  },
];

async function openPlateScan(page, member) {
  await member.open(page);
  await startCertificate(page);
  await step(page, 'Unit');
  await tap(page, 'Scan plate');
}

async function expectRead(page, values) {
  await expect(text(page, 'Check each value against the photo')).toBeVisible({ timeout: 90_000 });
  for (const [index, name] of FIELDS.entries())
    await expect(field(page, name)).toHaveValue(values[index], { timeout: 60_000 });
}

/** Stands in for Web Bluetooth, with one printer whose link drops during its first job. */
function offerPrinter() {
  const printer = (window.printer = { received: '', jobs: 0 });
  const port = {
    properties: { write: true },
    async writeValueWithResponse(piece) {
      if (printer.jobs === 1 && printer.received.length > 100) throw new DOMException('Disconnected', 'NetworkError');
      printer.received += String.fromCharCode(...piece);
    },
  };
  const gatt = {
    connect: async () => (Object.assign(printer, { received: '', jobs: printer.jobs + 1 }), gatt),
    disconnect() {},
    getPrimaryService: async () => ({ getCharacteristic: async () => port }),
  };
  const value = { getAvailability: async () => true, requestDevice: async () => ({ id: '1', name: 'P200', gatt }) };
  Object.defineProperty(navigator, 'bluetooth', { value });
}

async function scanQr(page) {
  await openTab(page, 'Home');
  await page.getByRole('button', { name: /^Scan QR/ }).click();
}

test('a printed label, shown to the camera, opens its unit with both certificates @check-7', async ({
  page,
  context,
  newCompany,
  newDevice,
}) => {
  await context.grantPermissions(['camera']);
  const sam = await newCompany();
  await sam.certificate({ type: 'serviceQuick' });
  const { id } = await sam.certificate({ type: 'serviceQuick' });
  await sam.open(page, 'CertificateDetail', { id });
  await expect(page.getByRole('heading', { name: /-00002$/ })).toBeVisible();

  await tap(page, 'Print QR label');
  await expect(
    page.getByRole('img', { name: /^Label: Pennine Cooling Ltd, 0113 496 0123.*J012345.*GWP 675/ }),
  ).toBeVisible();
  await expectAccessible(page);
  const paper = await newDevice();
  async function print(size) {
    await tap(page, 'Print label');
    const job = page.locator(`iframe[title=Print][srcdoc*="size:${size}"]`);
    const html = await job.getAttribute('srcdoc');
    await expect(page.getByRole('button', { name: 'Print label' })).toHaveAttribute('aria-busy', 'false');
    await paper.setContent(html);
    return { html, ...readPdf(await paper.pdf({ preferCSSPageSize: true })) };
  }
  const label = await print('76mm 51mm');
  expect(label.pageCount).toBe(1);
  expect(label.text).toContain('Total 0.76 kg, 0.51 t CO2e');
  await page.getByRole('radio', { name: 'A4 sheet' }).click();
  await field(page, 'Place on the sheet').selectOption({ label: 'All ten' });
  const sheet = await print('210mm 297mm');
  expect([sheet.pageCount, sheet.text.match(/J012345/g).length]).toEqual([1, 10]);
  await page.getByRole('radio', { name: 'Bluetooth' }).click();
  await tap(page, 'Set up a printer');
  await page.evaluate(offerPrinter);
  await tap(page, 'Find printers');
  await tap(page, 'P200, Use this printer');
  await page.getByRole('radio', { name: 'TSPL' }).click();
  await tap(page, 'Print a test label');
  await expect(page.getByRole('alert')).toContainText('The connection to the printer dropped');
  await expectAccessible(page);
  await tap(page, 'Back');
  await expect(button(page, 'P200, Printer settings')).toBeVisible();
  await tap(page, 'Print label');
  await page.waitForFunction(() => /^SIZE 76 mm,51 mm.*PRINT 1,1\r\n$/s.test(window.printer.received));
  await tap(page, 'Back');
  await expect(text(page, 'Label sent to a printer')).toBeVisible();
  await expect(text(page, /P200/)).toBeVisible();
  await tap(page, 'Back');

  const content = { company: 'Other Firm', phone: '', model: '', serial: '', gas: [] };
  const foreign = singlePage(layOutLabel(content, qrModules(qrText('7K3M9QW2XB4TZ8RD')), 'small'));
  showToCamera(await photograph(paper, foreign.html, { zoom: 4 }));
  await readyForOffline(page);
  await scanQr(page);
  await expect(page.getByRole('alert')).toContainText('Unit not in your companyAnother company printed this label');
  await expectAccessible(page);
  await tap(page, 'Back');

  showToCamera(await photograph(paper, label.html, { zoom: 3, tilt: 12, blur: 1.5 }));
  await context.setOffline(true);
  await page.reload();
  await scanQr(page);
  for (const number of ['00001', '00002'])
    await expect(page.getByRole('button', { name: new RegExp(`-${number}`) })).toBeVisible();
  await expect(button(page, 'Print QR label')).toBeVisible();
});

test('with the camera denied, Scan plate opens manual entry with a link to settings @check-10', async ({
  page,
  newCompany,
}) => {
  await openPlateScan(page, await newCompany());
  await expect(text(page, 'The camera is off for this app')).toBeVisible();
  await tap(page, 'Open settings');
  await expect(text(page, "open the site's settings and allow the camera")).toBeVisible();
  await tap(page, 'OK');
  await field(page, 'Serial number').fill('J048213');
  await field(page, 'Factory charge (kg)').fill('lots');
  await tap(page, 'Use these details');
  await expect(field(page, 'Factory charge (kg)')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await field(page, 'Factory charge (kg)').fill('0,76');
  await tap(page, 'Use these details');
  await expect(field(page, 'Factory charge')).toHaveValue('0.76');
  await expect(field(page, 'Serial number')).toHaveValue('J048213');
});

test('tilted and blurred plates are read in the browser, offline after first use', async ({
  page,
  context,
  newCompany,
  newDevice,
}) => {
  await context.grantPermissions(['camera']);
  const studio = await newDevice();
  const photos = [];
  for (const { html, lens } of PLATES) photos.push(await photograph(studio, html, lens));
  showToCamera(photos[0]);
  await openPlateScan(page, await newCompany());
  await readyForOffline(page);
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await tap(page, 'Read plate');
  await expectRead(page, PLATES[0].values);
  await expectAccessible(page);

  await context.setOffline(true);
  await chooseFiles(page, 'Choose photo', picture());
  await expect(text(page, "Couldn't read that photo")).toBeVisible({ timeout: 90_000 });
  for (const index of [1, 2]) {
    await chooseFiles(page, 'Choose photo', { name: 'plate.png', mimeType: 'image/png', buffer: photos[index] });
    await expectRead(page, PLATES[index].values);
  }

  await tap(page, 'Use these details');
  await expect(field(page, 'Factory charge')).toHaveValue('1.05');
  await expect(field(page, 'Model')).toHaveValue('CU-Z35XKE');
  await step(page, 'Photos');
  await expect(button(page, 'Photo 1: Data plate')).toBeVisible();
});

test('a plate on its side is read with its doubts marked, and a failed second photo costs nothing @long', async ({
  page,
  newCompany,
  newDevice,
}) => {
  const [{ html, values }] = PLATES;
  const studio = await newDevice();
  const onItsSide = await photograph(studio, `<style>body { rotate: 90deg }</style>${html}`);
  const blank = await photograph(studio, '<body></body>');
  const choose = (buffer) => chooseFiles(page, 'Choose photo', [{ name: 'plate.png', mimeType: 'image/png', buffer }]);
  await openPlateScan(page, await newCompany());
  await choose(blank);
  await expect(text(page, "Couldn't read plate – enter manually.")).toBeVisible({ timeout: 90_000 });
  await choose(onItsSide);
  await expectRead(page, values);
  await expect(text(page, 'Check against the photo: 5 or S')).toBeVisible();
  await choose(blank);
  await expect(text(page, "Couldn't read that photo")).toBeVisible({ timeout: 90_000 });
  await expect(field(page, 'Model')).toHaveValue(values[1]);
});
