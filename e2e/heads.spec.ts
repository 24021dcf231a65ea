import { button, expectAccessible, field, tap, text } from './support/actions';
import { photograph, showToCamera, withCameraFeed } from './support/camera';
import { fill, openRow, startCertificate, step } from './support/editor';
import { expect, test, wide } from './support/test';

test.use(withCameraFeed);

/** In Code 39 each character is nine bars and gaps, of which three are wide. */
const CODE_39 = { '*': '010010100', J: '000011100', 0: '000110100', 1: '100100001', 2: '001100001', 3: '101100000' };

function barcode(serial) {
  const widths = [...`*${serial}*`].flatMap((character) => [...CODE_39[character], '0']);
  const bars = widths.map(
    (wide, at) => `<div style="width: ${wide === '1' ? 15 : 6}px; background: ${at % 2 ? 'white' : 'black'}"></div>`,
  );
  return `<body style="display: flex; height: 300px; padding: 90px; background: white">${bars.join('')}</body>`;
}

test('the office lists the heads by keyboard, and an engineer scans and checks them', async ({
  page,
  newCompany,
  newDevice,
}) => {
  const sam = await newCompany({ plan: 'small' });
  const priya = await sam.colleague({ name: 'Priya Shah' });
  const office = await newDevice(wide);
  showToCamera(await photograph(office, barcode('J01232')));
  await office.setViewportSize(wide.viewport);
  await sam.open(office);
  await startCertificate(office);
  await fill(office, { 'Customer name': 'Northgate Chambers' });
  await step(office, 'Unit');
  await tap(office, 'Add several');
  await fill(office, { 'How many': 16, Model: 'FXZQ25A' });
  await tap(office, 'Save');

  await field(office, 'Indoor unit 1: Room').click();
  await office.keyboard.type('Hall\nKitchen');
  for (const key of ['ArrowRight', 'ArrowRight', 'Tab', 'Tab']) await office.keyboard.press(key);
  await office.keyboard.type('7');
  await office.keyboard.press('ArrowUp');
  await office.keyboard.type('07');
  await expect(field(office, 'Indoor unit 2: Room')).toHaveValue('Kitchen');
  await expect(field(office, 'Indoor unit 2: Address')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(office);
  await tap(office, 'Hand to an engineer');
  await tap(office, 'Priya Shah');

  await page.setViewportSize({ width: 360, height: 640 });
  await priya.open(page);
  await page.getByRole('button', { name: /Drafts/ }).click();
  await page.getByRole('button', { name: /Northgate Chambers/ }).click();
  await tap(page, 'Continue editing');
  await expect(text(page, 'Prepared by Sam Carter')).toBeVisible();
  await expect(field(page, 'Visit date')).toHaveValue('');
  await tap(page, 'The visit is today');

  await step(page, 'Finish');
  await tap(page, 'Submit');
  await tap(page, 'Unit · Indoor unit 2: Address, Another indoor unit has this address');
  await expect(field(page, 'Indoor unit 2: Address')).toBeFocused();
  await fill(page, { 'Indoor unit 2: Address': '8' });
  await tap(page, 'Close');

  await tap(page, 'Scan indoor units');
  await expect(button(page, 'Open settings')).toBeVisible();
  await expect(button(page, 'Save and go to the next')).toBeVisible();
  await tap(page, 'Done');
  await page.context().grantPermissions(['camera']);
  await tap(page, 'Scan indoor units');
  await expect(button(page, 'Use J01232')).toBeVisible();
  await tap(page, 'Use J01232');
  await expect(page.getByRole('dialog').getByText('IU-02, Kitchen')).toBeVisible();
  await expect(text(page, 'J01232 is already entered.')).toBeVisible();
  await tap(page, 'Done');
  await expect(page.getByRole('button', { name: /^Indoor unit 1, IU-01, Hall, FXZQ25A · J01232$/ })).toBeVisible();

  const screens = async (title) => {
    const section = await page.getByRole('heading', { name: title, exact: true }).locator('../..').boundingBox();
    const room = await page.locator('div[tabindex="0"]:has(h2)').filter({ visible: true }).last().boundingBox();
    return section.height / room.height;
  };
  expect(await screens('Indoor units')).toBeLessThanOrEqual(3);
  await step(page, 'Readings');
  expect(await screens('Indoor unit readings')).toBeLessThanOrEqual(3);
  await openRow(page, 'Indoor unit IU-01');
  await tap(page, 'All three are OK');
  await expect(text(page, /^Checked by Priya Shah, /)).toBeVisible();
  await expectAccessible(page);
});
