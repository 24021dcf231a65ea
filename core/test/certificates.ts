import {
  blankCertificate,
  blankGasLine,
  blankHead,
  blankPipeRun,
  blankPipework,
  blankPressureRun,
  blankRunning,
} from '../src/certificates/blank';
import type { Ink } from '../src/certificates/ink';
import { submit } from '../src/certificates/submit';
import { personOf } from '../src/certificates/people';
import type { Actor, Certificate, Signature } from '../src/certificates/records';
import { traced } from '../src/certificates/tracing';
import type { Company, Member } from '../src/team/records';
import { handwritten } from './handwriting';

/** Invented jobs. Each function gives a fresh, signed draft that is ready to submit; `issued` locks one. */

export const actor: Actor = {
  memberId: '00000000-0000-4000-8000-000000000001',
  memberName: 'Sam Okafor',
  at: '2027-01-06T15:30:00.000Z',
};

export const company: Company = {
  name: 'Pennine Air Ltd',
  address: 'Unit 4, Canal Road\nLeeds LS12 2AA',
  phone: '0113 496 0123',
  email: 'office@pennine-air.example',
  fgasCertNo: 'REF1012345',
  logo: null,
  accentColour: '',
  footerText: '',
  emailSubject: '',
  emailBody: '',
  copyEmailToOffice: false,
};

export const engineer: Member = {
  displayName: actor.memberName,
  fgasOperativeNo: 'FG-204518',
  category: 'I',
  instruments: [],
  publicKey: '',
};

const inks = new Map<string, Ink>();

/** That name, written on the pad and saved. */
export function signatureOf(printedName: string, signedAt: string = actor.at): Signature {
  const ink = inks.get(printedName) ?? (traced(handwritten(printedName)) as Ink);
  inks.set(printedName, ink);
  return { ...ink, printedName, signedAt };
}

/** The draft with both signatures. */
export function signed(draft: Certificate, customerName = 'Priya Shah'): Certificate {
  return withSigner({
    ...draft,
    engineerSignature: signatureOf(actor.memberName),
    customerSignature: signatureOf(customerName),
  });
}

/** Its engineer's signature is marked as theirs, unless it still has the invented engineer, whom callers replace. */
export function withSigner(draft: Certificate): Certificate {
  const { engineerId, engineerSignature } = draft;
  if (!engineerSignature || engineerId === actor.memberId) return draft;
  return { ...draft, engineerSignature: { ...engineerSignature, signer: personOf(engineerId, engineer) } };
}

export function issued(draft: Certificate, needsApproval = false): Certificate {
  return submit(draft, { actor, company, engineer, needsApproval });
}

const installed = (id: string, grams: number) => ({
  ...blankGasLine(id, 'added'),
  grams,
  reason: 'installation' as const,
  origin: 'virgin' as const,
  cylinderNo: 'BOC-448120',
});

const heads = (model: string, locations: string[]) =>
  locations.map((location, index) => ({
    ...blankHead(`indoor-${index + 1}`),
    model,
    serial: `E0${41200 + index}`,
    location,
  }));

const airOf = (units: { id: string }[], onC: number, offC: number) =>
  Object.fromEntries(units.map(({ id }, index) => [id, { onC, offC: offC + index / 2 }]));

/** A Daikin R32 wall split: 0.76 + 0.08 kg, 0.57 t. */
export function splitCertificate(): Certificate {
  const draft = blankCertificate('commissioning', actor);
  const indoorUnits = heads('FTXM35R2V1B', ['Consulting room']);
  return signed({
    ...draft,
    customer: { name: 'Harbour Dental', email: 'priya@harbour-dental.example', phone: '0113 496 0456' },
    site: { address: '12 Wharf Street\nLeeds LS2 7EQ', region: 'GB' },
    equipment: {
      ...draft.equipment,
      manufacturer: 'Daikin',
      model: 'RXM35R5V1B',
      serial: 'J012345',
      location: 'Rear wall',
      indoorUnits,
      refrigerant: 'R32',
      factoryChargeGrams: 760,
      additionalChargeGrams: 80,
    },
    pipework: {
      ...draft.pipework,
      runs: [{ ...blankPipeRun('run-1'), liquidMm: 6.35, gasMm: 9.52, lengthM: 14, gramsPerMetre: 20 }],
      heightDifferenceM: 3,
      prechargedM: 10,
    },
    pressure: {
      ...draft.pressure,
      tightness: { ...blankPressureRun(), testBar: 41.5, durationMin: 1440, dropBar: 0, passed: true },
    },
    vacuum: { ...draft.vacuum, micronsReached: 350, holdMin: 60, riseMicrons: 20, passed: true },
    gasLines: [installed('gas-split', 80)],
    leakCheck: { ...draft.leakCheck, result: 'noLeak', method: 'electronic' },
    running: [
      { ...blankRunning('cooling'), ambientC: -2, suctionBar: 8.5, suctionPipeC: 11, air: airOf(indoorUnits, 21, 8) },
    ],
    electrical: {
      ...draft.electrical,
      phases: 1,
      supply: [{ volts: 238, amps: 3.9 }],
      insulationMOhm: 999,
      insulationAbove: true,
      earthContinuityOhm: 0.12,
    },
    instruments: [{ name: 'Testo 557s manifold', serial: '61234567', calibratedOn: '2026-09-14' }],
    checklist: draft.checklist.map((item) => ({ ...item, answer: 'done' })),
    result: 'pass',
  });
}

/** A four-head R32 multi-split run in heating: 2.4 + 0.32 kg, 1.84 t, with one failed check. */
export function multiCertificate(): Certificate {
  const split = splitCertificate();
  const indoorUnits = heads('CTXM15R2V1B', ['Lounge', 'Kitchen', 'Main bedroom', 'Study']);
  const run = (lengthM: number, index: number) => ({
    ...blankPipeRun(`run-${index + 1}`),
    liquidMm: 6.35,
    gasMm: 9.52,
    lengthM,
    gramsPerMetre: 20,
  });
  const draft: Certificate = {
    ...split,
    customer: { name: 'Siân Llŷr', email: 'sian@llyr.example', phone: '029 2018 0789' },
    site: { address: 'Tŷ Gwyn, Heol y Bryn\nCardiff CF14 6HX', region: 'GB' },
    equipment: {
      ...split.equipment,
      model: '4MXM80A2V1B',
      serial: 'J204881',
      location: 'Side passage',
      indoorUnits,
      factoryChargeGrams: 2400,
      additionalChargeGrams: 320,
    },
    pipework: {
      ...split.pipework,
      runs: [8, 11, 15, 12].map(run),
      prechargedM: 30,
      smallestRoomM2: 9,
      mounting: 'wall',
    },
    vacuum: { ...split.vacuum, unit: 'torr', micronsReached: 500, riseMicrons: 100, targetMicrons: 2000 },
    gasLines: [installed('gas-multi', 320)],
    running: [
      { ...blankRunning('heating'), ambientC: 4, dischargeBar: 27, liquidPipeC: 38, air: airOf(indoorUnits, 18, 41) },
    ],
    electrical: { ...split.electrical, supply: [{ volts: 241, amps: 9.6 }] },
    checklist: split.checklist.map((item) =>
      item.key === 'clearances' ? { ...item, answer: 'failed', note: 'Fence is 200 mm from the fan' } : item,
    ),
    defects: 'The fence restricts airflow from the outdoor unit.',
    recommendations: 'Move the fence panel at least 500 mm from the fan.',
    result: 'passWithDefects',
  };
  return signed(draft, 'Siân Llŷr');
}

/** A two-module R410A VRF with 12 indoor units and three liquid sizes: 17.7 + 7.3 = 25 kg, 52.20 t. */
export function vrfCertificate(): Certificate {
  const split = splitCertificate();
  const indoorUnits = heads(
    'FXZQ25A2VEB',
    Array.from({ length: 12 }, (_, index) => `Office ${index + 1}`),
  );
  const draft: Certificate = {
    ...split,
    customer: { name: 'Northgate Chambers', email: 'facilities@northgate.example', phone: '0161 496 0321' },
    site: { address: '80 Northgate\nManchester M3 2JA', region: 'GB' },
    equipment: {
      ...split.equipment,
      model: 'RXYQ14U7Y1B',
      serial: '7700412',
      location: 'Roof',
      modules: [{ id: 'module-2', model: 'RXYQ8U7Y1B', serial: '7700398', location: 'Roof' }],
      indoorUnits,
      refrigerant: 'R410A',
      factoryChargeGrams: 17_700,
      additionalChargeGrams: 7300,
    },
    pipework: {
      ...blankPipework(),
      runs: [
        { ...blankPipeRun('run-1'), liquidMm: 12.7, gasMm: 28.58, lengthM: 30, gramsPerMetre: 120 },
        { ...blankPipeRun('run-2'), liquidMm: 9.52, gasMm: 15.88, lengthM: 40, gramsPerMetre: 59 },
        { ...blankPipeRun('run-3'), liquidMm: 6.35, gasMm: 12.7, lengthM: 70, gramsPerMetre: 22 },
      ],
      heightDifferenceM: 18,
      allowanceGrams: -200,
    },
    pressure: {
      ...split.pressure,
      tightness: {
        ...blankPressureRun(),
        testBar: 40,
        durationMin: 1440,
        dropBar: 1.4,
        passed: true,
        endBar: 38.6,
        startC: 18,
        endC: 8,
        startedAt: '2027-01-04T09:00:00.000Z',
        endedAt: '2027-01-05T09:00:00.000Z',
      },
      strength: { ...blankPressureRun(), testBar: 44, durationMin: 15, dropBar: 0, passed: true },
    },
    vacuum: { ...split.vacuum, targetMicrons: 500, tripleEvacuation: true },
    gasLines: [installed('gas-vrf', 7300)],
    running: [
      {
        ...blankRunning('cooling'),
        ambientC: 9,
        suctionBar: 8.3,
        suctionPipeC: 12,
        dischargeBar: 26,
        liquidPipeC: 37,
        air: airOf(indoorUnits, 22, 9),
      },
    ],
    electrical: {
      ...split.electrical,
      phases: 3,
      modules: { first: { amps: null }, 'module-2': { amps: null } },
      supply: [
        { volts: 402, amps: 17.1 },
        { volts: 404, amps: 16.8 },
        { volts: 401, amps: 17.4 },
      ],
    },
  };
  return signed(draft, 'Tom Reilly');
}
