import { button, field, sign, synced, tap, text } from './support/actions';
import { chooseType, fill, openRow, pick, step } from './support/editor';
import { effortCounter } from './support/effort';
import { downloadPdf } from './support/pdf';
import { expect, test } from './support/test';

const MOST_TAPS = 60;

const HEADS = Array.from({ length: 16 }, (_, index) => ({
  tag: `IU-${String(index + 1).padStart(2, '0')}`,
  room: `Office ${'ABCDEFGHJKLMNPQR'[index]}`,
  model: index % 4 ? 'FXZQ32A' : 'FXSQ50A',
  serial: `E0${41_200 + index * 7}`,
  kw: index % 4 ? '3,6' : '5,6',
  address: `1-${String(index).padStart(2, '0')}`,
  box: index < 8 ? 'BS1' : 'BS2',
  port: 'ABCDEFGH'[index % 8],
}));
const SCHEDULE = [
  ['Northgate Chambers: indoor unit schedule'],
  [],
  ['Ref', 'Room', 'Model', 'Serial No.', 'Capacity (kW)', 'Address', 'BS box', 'Port'],
  ...HEADS.map(Object.values),
]
  .map((cells) => cells.join('\t'))
  .join('\r\n');

const airOff = (index) => 8 + index / 2;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test(
  'two engineers commission a 16-head, two-module, two-box heat-recovery VRF',
  { tag: '@effort-vrf' },
  async ({ page: first, newCompany, newDevice }) => {
    const sam = await newCompany({ plan: 'small' });
    const priya = await sam.colleague({ name: 'Priya Shah' });
    const second = await newDevice();
    const { effort, watch } = effortCounter();
    await Promise.all([watch(first), watch(second)]);
    await Promise.all([priya.open(first), sam.open(second)]);

    await test.step('Priya lists the system', async () => {
      await first.getByRole('button', { name: /^New Certificate/ }).click();
      await chooseType(first);
      await fill(first, { 'Customer name': 'Northgate Chambers', 'Site address': '80 Northgate, Manchester M3 2JA' });
      await tap(first, 'Next: Unit');
      await tap(first, 'Add an outdoor module');
      await pick(first, 'System', 'Heat-recovery VRF');
      await fill(first, {
        Manufacturer: 'Daikin',
        Model: 'REYQ14U',
        'Serial number': '7700412',
        Location: 'Roof',
        Refrigerant: 'r-410a',
        'Factory charge': '21.5',
        'Outdoor module 2: Model': 'REYQ8U',
        'Outdoor module 2: Serial number': '7700398',
        Capacity: '62.4',
      });
      await first.evaluate((rows) => navigator.clipboard.writeText(rows), SCHEDULE);
      await tap(first, 'Paste indoor units');
      await tap(first, 'Add 16 indoor units');
      await openRow(first, 'Branch box 1');
      await field(first, 'Branch box 1: Model').focus();
      await first.keyboard.type('BS8Q14A\nB5501\nEast riser\n8\nBS10Q14A\nB5502\nWest riser\n10\n');
    });

    await test.step('she pipes, tests and charges it', async () => {
      await tap(first, 'Next: Pipework');
      const runs = [
        ['12.7', '28.58', 30, 120],
        ['9.52', '15.88', 40, 59],
        ['6.35', '12.7', 70, 22],
      ];
      for (const [index, [liquid, gas, metres, rate]] of runs.entries()) {
        const run = `Pipe run ${index + 1}`;
        if (index > 0) await tap(first, 'Add a pipe run');
        await field(first, `${run}: Liquid pipe`).selectOption(liquid);
        await field(first, `${run}: Gas pipe`).selectOption(gas);
        await fill(first, { [`${run}: Length`]: metres, [`${run}: Charge rate`]: rate });
      }
      await fill(first, { 'Height difference': 18, "Maker's allowance": '-0.2' });
      await tap(first, 'Use 7.3 kg');

      await tap(first, 'Next: Tests');
      await tap(first, 'Start and end readings');
      await fill(first, {
        'Tightness test: Test pressure': 40,
        'Tightness test: End pressure': 38.6,
        'Tightness test: Start temperature': 18,
        'Tightness test: End temperature': 8,
        'Started date': '2026-08-28',
        'Started time': '09:00',
        'Ended date': '2026-08-29',
        'Ended time': '09:00',
      });
      await pick(first, 'Tightness test: Result', 'Pass');
      await tap(first, 'Add a strength test');
      await fill(first, {
        'Strength test: Test pressure': 44,
        'Strength test: Duration': 15,
        'Strength test: Pressure drop': 0,
        'Vacuum reached': 400,
        'Held for': 120,
        'Rise while held': 30,
      });
      await pick(first, 'Strength test: Result', 'Pass');
      await pick(first, 'Vacuum result', 'Pass');
      await tap(first, 'Target and triple evacuation');
      await first.getByRole('checkbox', { name: 'Triple evacuation' }).click();

      await tap(first, 'Next: F-Gas');
      await pick(first, 'Gas added: Origin', 'Virgin');
      await pick(first, 'Leak check result', 'No leak');
      await pick(first, 'Method', 'Electronic detector');
    });

    await test.step('Sam starts it up on his own phone', async () => {
      await second.getByRole('button', { name: /Drafts/ }).click();
      await second.getByRole('button', { name: /Northgate Chambers/ }).click();
      await tap(second, 'Continue editing');
      await step(second, 'Readings');
      await expect(second.getByRole('tab', { name: /^F-Gas, done/ })).toBeAttached({ timeout: 30_000 });
      await pick(second, 'Mode', 'Cooling');
      await fill(second, {
        Ambient: 19,
        'Suction pressure': 8.3,
        'Suction pipe': 12,
        'Discharge pressure': 26,
        'Liquid pipe': 37,
      });
      await openRow(second, 'Indoor unit IU-01');
      await field(second, 'Indoor unit IU-01, Office A: Air on').focus();
      await second.keyboard.type(HEADS.map((_, index) => `22\n${airOff(index)}\n`).join(''));
      await pick(second, 'Supply', 'Three-phase');
      await tap(second, 'Add an instrument');
      await fill(second, {
        'L1 voltage': 402,
        'L1 current': 17.1,
        'L2 voltage': 404,
        'L2 current': 16.8,
        'L3 voltage': 401,
        'L3 current': 17.4,
        Insulation: 250,
        'Earth continuity': 0.12,
        'Instrument 1: Name': 'Testo 557s',
        'Instrument 1: Serial number': '61234567',
      });
      await tap(second, 'Next: Checks');
      await tap(second, 'Mark all as done');
      await pick(second, 'Overall result', 'Pass');
    });

    await test.step('he signs it, and as a master issues it', async () => {
      await Promise.all([synced(first), synced(second)]);
      await step(second, 'Sign');
      await tap(second, 'Confirm names and dates');
      await sign(second, 'Engineer signature');
      await sign(second, 'Customer signature', 'Morgan Reid');
      await tap(second, 'Next: Finish');
      await tap(second, 'Submit');
      await tap(second, 'Send for approval');
      await tap(second, 'Approve');
      await tap(second, 'Approve and issue');
      await expect(text(second, /^PC-\d{4}-00001$/)).toBeVisible();
      await expect(button(second, 'Email PDF')).toBeVisible();
    });

    const pdf = await downloadPdf(second);
    const { taps, typed } = effort;
    console.log(`16-head VRF: ${taps.length} taps and ${typed.length} typed fields, on two devices`);
    console.log('A drop-down is two taps. Putting the cursor in a box counts with that typed field, not as a tap.');
    expect(taps.length, taps.join('\n')).toBeLessThanOrEqual(MOST_TAPS);
    expect(typed.filter((name, index) => typed.indexOf(name) !== index)).toEqual([]);
    expect(typed.filter((name) => /^Indoor unit \d|Additional charge|Gas added/.test(name))).toEqual([]);

    const wanted = [
      'Heat-recovery VRF',
      'REYQ8U 7700398',
      'BS8Q14A B5501 East riser 8',
      'BS10Q14A B5502 West riser 10',
      '105.1%',
      '30 m × 120 g/m = 3600 g',
      'Total charge 28.8 kg',
      '60.13 t',
      'Duration 1,440 min (24 h)',
      'Pressure drop 1.4 bar',
      'Test pressure 44 bar',
      'Triple evacuation Yes',
      'Superheat 7.1 K',
      'L3 current 17.4 A',
      'Testo 557s 61234567',
      'Priya Shah',
      'Sam Carter',
      'Morgan Reid',
    ];
    expect(
      wanted.filter((row) => !pdf.text.includes(row)),
      pdf.text,
    ).toEqual([]);
    for (const [index, { tag, room, model, serial, address }] of HEADS.entries()) {
      const line = pdf.text.slice(pdf.text.indexOf(serial) - 60, pdf.text.indexOf(serial) + 90);
      for (const cell of [tag, room, model, address]) expect(line).toContain(cell);
      expect(pdf.text).toMatch(new RegExp(`${tag}.{0,120}22(\\.0)?\\D{1,5}${airOff(index)}`, 's'));
    }
  },
);
