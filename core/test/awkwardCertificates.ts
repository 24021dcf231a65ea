import fc from 'fast-check';
import { blankHead } from '../src/certificates/blank';
import { blankCertificate } from '../src/certificates/blank';
import { snapshotOf } from '../src/certificates/submit';
import { actor, company, engineer, vrfCertificate } from './certificates';
import { issue } from './documents';

const word = fc.oneof(
  {
    weight: 12,
    arbitrary: fc.constantFrom('the', 'condenser', 'Llŷr', 'Łódź', 'plant-room', '−2°C', 'MΩ', 'WWW', '<b>', '&'),
  },
  {
    weight: 1,
    arbitrary: fc.constantFrom(
      'W'.repeat(70),
      'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
      '空调维修',
      'تكييف',
      '👍',
    ),
  },
);

/** Up to `length` characters: a phrase, repeated. */
const prose = (length, breaks = [' ']) =>
  fc
    .tuple(
      fc.array(fc.tuple(word, fc.constantFrom(...breaks)), { minLength: 1, maxLength: 12 }),
      fc.oneof(fc.constant(length), fc.integer({ min: 1, max: length })),
    )
    .map(([words, size]) =>
      [
        ...words
          .flat()
          .join('')
          .repeat(size)
          .slice(0, size * 2),
      ]
        .slice(0, size)
        .join(''),
    );

const name = prose(200);
const note = prose(5000, [' ', ' ', ' ', ' ', '\n', '\n\n\n']);
const shape = fc.constantFrom([1600, 1200], [1200, 1600], [600, 600], [1600, 40], [30, 600]);
const image = ([width, height], id) => ({ id, mime: 'image/jpeg', bytes: 1000, width, height });

/** Long names, 5,000-character notes, 1 to 64 indoor units and 0 to 200 photos. */
export const awkwardSource = fc
  .record({
    type: fc.constantFrom('commissioning', 'serviceQuick', 'serviceFull'),
    status: fc.constantFrom('draft', 'pending', 'issued'),
    names: fc.array(name, { minLength: 8, maxLength: 8 }),
    notes: fc.array(note, { minLength: 4, maxLength: 4 }),
    address: prose(500, [' ', ' ', '\n']),
    footerText: prose(600),
    units: fc.integer({ min: 1, max: 64 }),
    photos: fc.integer({ min: 0, max: 200 }),
    shapes: fc.array(shape, { minLength: 3, maxLength: 3 }),
    performed: fc.boolean(),
  })
  .map(({ type, status, names, notes, address, footerText, units, photos, shapes, performed }) => {
    const base = vrfCertificate();
    const indoorUnits = Array.from({ length: units }, (_, n) => ({
      ...blankHead(`unit-${n}`),
      model: n % 7 ? 'FXZQ25A2VEB' : names[0],
      serial: `SERIAL${n}X`,
      location: n % 5 ? `Room ${n}` : names[1],
    }));
    const draft = {
      ...base,
      type,
      status,
      customer: { ...base.customer, name: names[2] },
      site: { address, region: 'NI' },
      equipment: { ...base.equipment, manufacturer: names[3], model: names[0], location: names[1], indoorUnits },
      pressure: { ...base.pressure, performed, notPerformedReason: notes[3] },
      running: [
        { ...base.running[0], air: Object.fromEntries(indoorUnits.map(({ id }) => [id, { onC: 21, offC: 9 }])) },
      ],
      checklist: blankCertificate(type, actor).checklist.map((item, n) => ({
        ...item,
        answer: n % 4 ? 'done' : 'failed',
        note: n === 2 ? notes[2] : '',
      })),
      parts: [{ id: 'part', stockItemId: null, description: names[4], qty: 2 }],
      defects: notes[0],
      recommendations: notes[1],
      customerSignature: { ...base.customerSignature, printedName: names[5] },
      photos: Array.from({ length: photos }, (_, n) => ({
        image: image(shapes[n % 3], `photo-${n}`),
        caption: n === 5 ? notes[2] : n % 9 ? '' : names[4],
        takenAt: actor.at,
      })),
    };
    const brand = {
      ...company,
      name: names[6],
      address,
      footerText,
      logo: performed ? image(shapes[0], 'logo') : null,
    };
    const snapshot = snapshotOf(draft, brand, { ...engineer, displayName: names[7] });
    return { certificate: { ...draft, snapshot }, issue: status === 'issued' ? issue : null, supersededBy: null };
  });
