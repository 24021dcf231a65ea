import { button, chooseFiles, expectAccessible, field, picture, readyForOffline, tap, text } from './support/actions';
import { fill, fillRows, pick, signBoth, startCertificate, step, submitCertificate } from './support/editor';
import { downloadEmail, downloadPdf } from './support/pdf';
import { expect, test } from './support/test';

const numbered = (page, digits) =>
  expect(page.getByRole('heading', { name: new RegExp(`^PC-\\d{4}-${digits}$`) })).toBeVisible();

function expectRows(pdf, rows) {
  expect(
    rows.filter((row) => !pdf.text.includes(row)),
    pdf.text,
  ).toEqual([]);
}

async function pipeRun(page, number, [liquid, gas, metres, rate]) {
  if (number > 1) await tap(page, 'Add a pipe run');
  await field(page, `Pipe run ${number}: Liquid pipe`).selectOption(liquid);
  await field(page, `Pipe run ${number}: Gas pipe`).selectOption(gas);
  await fill(page, { [`Pipe run ${number}: Length`]: metres, [`Pipe run ${number}: Charge rate`]: rate });
}

async function indoorUnits(page, model, locations) {
  await tap(page, 'Add several');
  await fill(page, { 'How many': locations.length, 'First tag': '', Model: model });
  await tap(page, 'Save');
  await fillRows(
    page,
    locations.map((location, index) => [
      `Indoor unit ${index + 1}`,
      { Room: location, 'Serial number': `E${100 + index}` },
    ]),
  );
}

test(
  'a single split goes in by the screens, survives a reload, and the next system is issued with the server stopped',
  { tag: ['@check-2', '@check-3', '@check-4'] },
  async ({ page, newCompany, server }) => {
    await (await newCompany()).open(page);
    await startCertificate(page);
    await fill(page, {
      'Customer name': 'Harbour Dental',
      Email: 'priya@harbour.example',
      'Site address': '12 Wharf Street, Leeds',
    });
    await expectAccessible(page);
    await tap(page, 'Next: Unit');

    await test.step('Next moves from field to field, and a reload straight after a keystroke loses nothing', async () => {
      await field(page, 'Manufacturer').click();
      await page.keyboard.type('Daikin\nRXM35R5V1B\nJ012345\nAC-1\nRear wall\nr32\n0,7');
      await page.reload();
      await expect(field(page, 'Factory charge')).toHaveValue('0,7');
      await expect(field(page, 'Serial number')).toHaveValue('J012345');
    });
    await fill(page, { 'Factory charge': '0,76' });
    await fill(page, {
      'Indoor unit 1: Model': 'FTXM35R',
      'Indoor unit 1: Serial number': 'E100',
      'Indoor unit 1: Location': 'Surgery',
    });

    await tap(page, 'Next: Pipework');
    await pipeRun(page, 1, ['6.35', '9.52', 14, 20]);
    await fill(page, { 'Pre-charged length': 10, 'Height difference': 3 });
    await tap(page, 'Use 0.08 kg');

    await tap(page, 'Next: Tests');
    await fill(page, {
      'Tightness test: Test pressure': '415',
      'Tightness test: Pressure drop': 0,
      'Vacuum reached': 350,
      'Held for': 60,
      'Rise while held': 20,
    });
    await expect(text(page, 'Must be between 0 and 60 bar')).toBeVisible();
    await fill(page, { 'Tightness test: Test pressure': '41.5' });
    await pick(page, 'Tightness test: Result', 'Pass');
    await pick(page, 'Vacuum result', 'Pass');

    await tap(page, 'Next: F-Gas');
    await expect(text(page, '0.57 t')).toBeVisible();
    await pick(page, 'Gas added: Origin', 'Virgin');
    await pick(page, 'Leak check result', 'No leak');
    await pick(page, 'Method', 'Electronic detector');

    await tap(page, 'Next: Readings');
    await pick(page, 'Mode', 'Cooling');
    await fill(page, { Ambient: 2, 'Air on': 21, 'Air off': 8, 'Suction pressure': 8.5, 'Suction pipe': 11 });
    await tap(page, 'Change sign, Ambient');
    await fill(page, { 'Supply voltage': 238, 'Running current': 3.9, Insulation: 999, 'Earth continuity': 0.12 });
    await tap(page, 'Over range, Insulation');
    await tap(page, 'Add an instrument');
    await fill(page, { 'Instrument 1: Name': 'Testo 557s', 'Instrument 1: Serial number': '61234567' });
    await expectAccessible(page);

    await tap(page, 'Next: Checks');
    await tap(page, 'Mark all as done');
    await pick(page, 'Overall result', 'Pass');
    await tap(page, 'Next: Photos');
    await chooseFiles(
      page,
      'Choose photos',
      [0, 1, 2].map((seed) => picture(seed)),
    );
    await tap(page, 'Photo 3');
    await fill(page, { Caption: 'Gauge after 24 hours' });
    await tap(page, 'Done');

    await test.step('an empty duration blocks Submit, and its field is highlighted', async () => {
      await step(page, 'Finish');
      await tap(page, 'Submit');
      await expect(text(page, '3 things to put right')).toBeVisible();
      await expect(button(page, 'Issue certificate')).toBeHidden();
      await expectAccessible(page);
      await tap(page, 'Tests · Tightness test: Duration, A figure is needed');
      await expect(field(page, 'Tightness test: Duration')).toHaveAttribute('aria-invalid', 'true');
      await expect(field(page, 'Tightness test: Duration')).toBeFocused();
      await page.keyboard.type('1,440');
    });

    await signBoth(page);
    await submitCertificate(page);
    await numbered(page, '00001');
    await expect(text(page, /^Issued$/)).toBeVisible();
    await tap(page, 'Email PDF');
    const email = await downloadEmail(page);
    expect(email.to).toMatchObject([{ address: 'priya@harbour.example' }]);
    expectRows(email.pdfs[0], [
      'Manufacturer Daikin',
      'Model RXM35R5V1B',
      'Serial number J012345',
      'Refrigerant R32',
      'Factory charge 0.76 kg',
      '1 FTXM35R E100 Surgery',
      '1 1/4" (6.35 mm) 3/8" (9.52 mm) 14 m 20 g/m',
      'Height difference 3 m',
      'Additional charge 0.08 kg',
      '(14 m − 10 m pre-charged) × 20 g/m = 80 g',
      'Test pressure 41.5 bar',
      'Duration 1,440 min',
      'Pressure drop 0 bar',
      'Vacuum reached 350 microns',
      'Held for 60 min',
      'Rise while held 20 microns',
      'Total charge 0.84 kg',
      'GWP 675',
      '0.57 t',
      'Origin Virgin',
      'Method Electronic detector',
      'Ambient −2 °C',
      'Air on 21 °C',
      'Air off 8 °C',
      'Suction pressure 8.5 bar',
      'Superheat 6.0 K',
      'Supply voltage 238 V',
      'Running current 3.9 A',
      'Insulation >999 MΩ',
      'Earth continuity 0.12 Ω',
      'Testo 557s 61234567',
      'Gauge after 24 hours',
    ]);
    expect(email.pdfs[0].text).not.toContain('Subcooling');
    expect(email.pdfs[0].images.filter(({ width }) => width === 320)).toHaveLength(3);

    await readyForOffline(page);
    await server.stop();
    await page.reload();
    await tap(page, 'Another system on this site');
    await expect(field(page, 'Model')).toHaveValue('RXM35R5V1B');
    await expect(field(page, 'Serial number')).toHaveValue('');
    await fill(page, { 'Serial number': 'J012399' });
    await step(page, 'Tests');
    await expect(field(page, 'Tightness test: Test pressure')).toHaveValue('');
    await pick(page, 'Pressure test', 'Not Performed');
    await fill(page, { 'Vacuum reached': '1,500', 'Held for': 60, 'Rise while held': 0 });
    await tap(page, 'Preview');
    expectRows(await downloadPdf(page), ['Result N/A – Not Performed', 'Vacuum reached 1,500 microns', 'DRAFT']);
    await tap(page, 'Back');
    await signBoth(page);
    await submitCertificate(page);
    await expect(text(page, 'Awaiting number')).toBeVisible();
    await server.start();
    await numbered(page, '00002');
  },
);

test('a four-head multi-split in heating is issued, then corrected', async ({ page, newCompany }) => {
  await (await newCompany()).open(page);
  await startCertificate(page);
  await fill(page, { 'Customer name': 'Siân Llŷr', 'Site address': 'Tŷ Gwyn, Cardiff' });
  await step(page, 'Unit');
  await fill(page, { Model: '4MXM80A', 'Serial number': 'J204881', 'Factory charge': '2.4' });
  await pick(page, 'Common gases', 'R32');
  const rooms = ['Lounge', 'Kitchen', 'Bedroom', 'Study'];
  await indoorUnits(page, 'CTXM15R', rooms);
  await step(page, 'Pipework');
  for (const [index, metres] of [8, 11, 15, 12].entries())
    await pipeRun(page, index + 1, ['6.35', '9.52', metres, index ? '' : 20]);
  await fill(page, { 'Pre-charged length': 30 });
  await tap(page, 'Use 0.32 kg');
  await tap(page, 'Check the room size');
  await fill(page, { 'Smallest room': 9 });
  await pick(page, 'Mounting', 'Wall');
  await step(page, 'Tests');
  await fill(page, {
    'Tightness test: Test pressure': 40,
    'Tightness test: Duration': '24 h',
    'Tightness test: Pressure drop': 0,
  });
  await pick(page, 'Gauge reads in', 'Torr');
  await fill(page, { 'Vacuum reached': '0,5', 'Held for': 60, 'Rise while held': '2.5' });
  await pick(page, 'Vacuum result', 'Fail');
  await step(page, 'Readings');
  await pick(page, 'Mode', 'Heating');
  await fill(page, { Ambient: 4, 'Discharge pressure': 27, 'Liquid pipe': 38 });
  await fillRows(
    page,
    rooms.map((room, index) => [`Indoor unit ${index + 1}, ${room}`, { 'Air on': 18, 'Air off': 41 + index }]),
  );
  await step(page, 'Checks');
  await pick(page, 'Airflow and service clearances kept', 'Failed');
  await fill(page, { 'Airflow and service clearances kept: Note': 'Fence too close' });
  await tap(page, 'Mark the rest as done');
  await pick(page, 'Overall result', 'Pass with defects');
  await fill(page, { Defects: 'The fence restricts airflow.' });
  await expectAccessible(page);
  await signBoth(page);

  await test.step('changing signed content asks, then clears both signatures', async () => {
    await step(page, 'Readings');
    await fill(page, { Ambient: 9 });
    await tap(page, 'Keep as signed');
    await expect(field(page, 'Ambient')).toHaveValue('4');
    await fill(page, { Ambient: 5 });
    await tap(page, 'Change and clear');
    await expect(page.getByRole('tab', { name: 'Sign, 2 to put right' })).toBeAttached();
  });
  await signBoth(page);
  await submitCertificate(page);
  await numbered(page, '00001');
  await expect(text(page, 'Signatures cleared by an edit')).toBeVisible();
  expectRows(await downloadPdf(page), [
    'Siân Llŷr',
    ...rooms.map((room, index) => `${index + 1} CTXM15R E${100 + index} ${room} 18.0 ${41 + index}.0 +${23 + index}.0`),
    '8 m + 11 m + 15 m + 12 m = 46 m',
    'Additional charge 0.32 kg',
    'Total charge 2.72 kg',
    '1.84 t',
    'needs at least 7.00 m² of floor',
    'Duration 1,440 min (24 h)',
    'Vacuum reached 0.5 Torr (500 microns)',
    'Rise while held 2.5 Torr (2,500 microns)',
    'Vacuum test – FAILED',
    'Vacuum result Fail',
    'Mode Heating',
    'Ambient 5 °C',
    'Discharge pressure 27 bar',
    'Subcooling 7.1 K',
    'Fence too close Failed',
    'Pass with defects',
    'The fence restricts airflow.',
  ]);

  await tap(page, 'Correct this certificate');
  await tap(page, 'Start a correction');
  await step(page, 'Unit');
  await fill(page, { 'Serial number': 'J204818' });
  await tap(page, 'Same unit: correct its record');
  await signBoth(page);
  await submitCertificate(page);
  await numbered(page, '00002');
  await page.getByRole('button', { name: /^Open PC-\d{4}-00001$/ }).click();
  await expect(text(page, /^Superseded by PC-\d{4}-00002/)).toBeVisible();
  await expect(text(page, 'J204881')).toBeVisible();
});

test('a VRF with twelve indoor units and three liquid sizes', async ({ page, newCompany }) => {
  await (await newCompany()).open(page);
  await startCertificate(page);
  await fill(page, { 'Customer name': 'Northgate Chambers', 'Visit date': '2026-08-31' });
  await step(page, 'Unit');
  await tap(page, 'Add an outdoor module');
  await fill(page, {
    Model: 'RXYQ14U',
    'Serial number': '7700412',
    Refrigerant: 'r-410a',
    'Factory charge': '17.7',
    'Outdoor module 2: Model': 'RXYQ8U',
    'Outdoor module 2: Serial number': '7700398',
  });
  const offices = Array.from({ length: 12 }, (_, index) => `Office ${'ABCDEFGHIJKL'[index]}`);
  await indoorUnits(page, 'FXZQ25A', offices);
  await pick(page, 'System', 'VRF');
  await step(page, 'Pipework');
  await pipeRun(page, 1, ['12.7', '28.58', 30, 120]);
  await pipeRun(page, 2, ['9.52', '15.88', 40, 59]);
  await pipeRun(page, 3, ['6.35', '12.7', 70, 22]);
  await fill(page, { "Maker's allowance": '-0.2' });
  await tap(page, 'Use 7.3 kg');
  await step(page, 'Tests');
  await tap(page, 'Start and end readings');
  await fill(page, {
    'Tightness test: Test pressure': 40,
    'Tightness test: End pressure': 38.6,
    'Tightness test: Start temperature': 18,
    'Tightness test: End temperature': 8,
    'Started date': '2026-08-28',
    'Started time': '09:00',
    'Ended date': '2026-08-29',
    'Ended time': '09:00',
  });
  await tap(page, 'Add a strength test');
  await fill(page, {
    'Strength test: Test pressure': 61.5,
    'Strength test: Duration': 15,
    'Strength test: Pressure drop': 0,
    'Vacuum reached': 400,
    'Held for': 120,
    'Rise while held': 30,
  });
  await expect(text(page, '61.5 bar is unusually high. Is it right?')).toBeVisible();
  await tap(page, 'Target and triple evacuation');
  await page.getByRole('checkbox', { name: 'Triple evacuation' }).click();
  await step(page, 'F-Gas');
  await pick(page, 'Leak check result', 'No leak');
  await pick(page, 'Method', 'Electronic detector');
  await step(page, 'Readings');
  await fill(page, { 'Suction pressure': 8.3, 'Suction pipe': 12, 'Discharge pressure': 26, 'Liquid pipe': 37 });
  await fillRows(
    page,
    offices.map((office, index) => [`Indoor unit ${index + 1}, ${office}`, { 'Air on': 22, 'Air off': 5 + index }]),
  );
  await pick(page, 'Supply', 'Three-phase');
  await fill(page, {
    'L1 voltage': 402,
    'L1 current': 17.1,
    'L2 voltage': 404,
    'L2 current': 16.8,
    'L3 voltage': 401,
    'L3 current': 17.4,
  });
  await signBoth(page);
  await step(page, 'Finish');
  await expect(text(page, 'The leak check falls before the service')).toBeVisible();
  await submitCertificate(page);
  await numbered(page, '00001');
  expectRows(await downloadPdf(page), [
    '2 RXYQ8U 7700398',
    ...offices.map((office, index) => `FXZQ25A E${100 + index} ${office} 22.0 ${5 + index}.0 −${17 - index}.0`),
    '30 m × 120 g/m = 3600 g',
    '40 m × 59 g/m = 2360 g',
    '70 m × 22 g/m = 1540 g',
    "Maker's allowance −0.2 kg",
    'Refrigerant R410A',
    'Total charge 25.0 kg',
    'GWP 2088',
    '52.20 t',
    'Every 6 months',
    'Next leak check 28 Feb 2027',
    '31 Aug 2027',
    'Duration 1,440 min (24 h)',
    'Pressure drop 1.4 bar',
    'shows 38.59 bar at 8 °C',
    '+0.01 bar',
    'Test pressure 61.5 bar',
    'Triple evacuation Yes',
    'Superheat 7.1 K',
    'Subcooling 7.5 K',
    'L1 voltage 402 V',
    'L2 current 16.8 A',
    'L3 current 17.4 A',
  ]);
});
