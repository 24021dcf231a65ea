import { blankGasLine, blankHead, blankPipeRun, blankPressureRun, blankRunning } from '../src/certificates/blank';
import { personOf } from '../src/certificates/people';
import type { Certificate } from '../src/certificates/records';
import { signPressureTest } from '../src/certificates/stages/signing';
import { actor, company, engineer, signatureOf, vrfCertificate } from './certificates';

export const firstEngineer = { ...engineer, displayName: 'A. Engineer', fgasOperativeNo: 'SAMPLE-0002' };
const first = personOf(actor.memberId, firstEngineer);
const second = personOf('00000000-0000-4000-8000-000000000002', {
  ...engineer,
  displayName: 'B. Engineer',
  fgasOperativeNo: 'SAMPLE-0003',
});

/** Each floor's rooms, with their heads' kW. */
const FLOORS = {
  'Ground floor': [
    ['Reception', 4.5],
    ['Waiting area', 3.6],
    ['Meeting room 1', 2.8],
    ['Meeting room 2', 2.8],
    ['Open office, north', 5.6],
    ['Open office, south', 5.6],
    ['Post room', 2.2],
    ['Staff kitchen', 3.6],
  ],
  'First floor': [
    ['Boardroom', 5.6],
    ['Director’s office', 2.8],
    ['Accounts', 3.6],
    ['Library', 3.6],
    ['Open office, east', 4.5],
    ['Open office, west', 4.5],
    ['Interview room', 2.2],
    ['Training room', 4.5],
  ],
};

const heads = Object.entries(FLOORS).flatMap(([floor, rooms], box) =>
  rooms.map(([location, capacityKw], port) => {
    const n = box * 8 + port + 1;
    return {
      ...blankHead(`head-${n}`),
      tag: `IU-${String(n).padStart(2, '0')}`,
      floor,
      location,
      model: `EX-C${capacityKw * 10}`,
      serial: `C27${41_200 + n * 7}`,
      capacityKw,
      address: `${box + 1}-0${port + 1}`,
      boxId: `box-${box + 1}`,
      port: 'ABCDEFGH'[port],
    };
  }),
);

const byHead = (entry) => Object.fromEntries(heads.map((head, n) => [head.id, entry(n, head)]));
const air = (onC, offC) => byHead((n) => ({ onC: onC + ((n * 3) % 5) / 2, offC: offC + ((n * 5) % 7) / 2 }));

const pipeRun = (n, liquidMm, gasMm, thirdMm, lengthM, gramsPerMetre) => ({
  ...blankPipeRun(`run-${n}`),
  ...{ liquidMm, gasMm, thirdMm, lengthM, gramsPerMetre },
});

const charged = (n, beforeGrams, afterGrams) => ({
  ...blankGasLine(`gas-${n}`, 'added'),
  ...{ grams: beforeGrams - afterGrams, beforeGrams, afterGrams },
  ...{ reason: 'installation', origin: 'virgin', cylinderNo: `CYL-10${n}` },
});

/** An invented 16-head, two-module, two-box heat-recovery system, by two engineers over four days, with every section filled. */
export function heatRecoveryCertificate(): Certificate {
  const base = vrfCertificate();
  const briefTest = { ...blankPressureRun(), dropBar: 0, passed: true };
  const draft = {
    ...base,
    customer: { name: 'Sample Chambers LLP', email: 'facilities@example.com', phone: '01632 960789' },
    site: { address: '80 Sample Road\nAnytown AB1 4GH', region: 'GB' },
    job: { project: 'Ground and first floor refit', orderNo: 'PO-20481' },
    equipment: {
      ...base.equipment,
      system: 'heatRecovery',
      manufacturer: 'Example Air',
      model: 'EX-HR335',
      serial: 'R7700412',
      assetRef: 'VRF-01',
      location: 'Roof plant enclosure',
      areaServed: 'Ground and first floors',
      capacityKw: 56,
      installedOn: '2026-12-18',
      modules: [{ id: 'module-2', model: 'EX-HR224', serial: 'R7700398', location: 'Roof plant enclosure' }],
      branchBoxes: [
        { id: 'box-1', model: 'EX-B8', serial: 'B5500121', location: 'Ground floor corridor', ports: 8 },
        { id: 'box-2', model: 'EX-B8', serial: 'B5500134', location: 'First floor corridor', ports: 8 },
      ],
      indoorUnits: heads,
      factoryChargeGrams: 19_600,
      additionalChargeGrams: 13_200,
    },
    pipework: {
      ...base.pipework,
      runs: [
        pipeRun(1, 15.88, 28.58, 22.22, 24, 180),
        pipeRun(2, 9.52, 22.22, 19.05, 20, 59),
        pipeRun(3, 6.35, 12.7, null, 200, 22),
      ],
      ...{ heightDifferenceM: 11, furthestM: 58, fromBranchM: 34, headsHeightM: 3.5, allowanceGrams: 3300 },
      ...{ smallestRoomM2: 12, roomHeightM: 2.6, mounting: 'ceiling' },
    },
    safety: { ...base.safety, detector: true, ventilation: true },
    pressure: {
      ...base.pressure,
      ...{ psBar: 40, witness: 'C. Consultant' },
      tightness: {
        ...base.pressure.tightness,
        name: 'Whole system',
        startedAt: '2026-12-21T09:00:00.000Z',
        endedAt: '2026-12-22T09:00:00.000Z',
      },
      strength: { ...briefTest, name: 'Whole system', testBar: 44, durationMin: 15 },
      others: [
        {
          ...briefTest,
          id: 'test-3',
          purpose: 'tightness',
          psBar: null,
          name: 'First floor branch',
          testBar: 40,
          durationMin: 60,
        },
      ],
    },
    vacuum: {
      ...base.vacuum,
      pulls: {
        first: { on: '2027-01-04', microns: 1500, brokenBar: 0.5 },
        second: { on: '2027-01-04', microns: 900, brokenBar: 0.5 },
        finalOn: '2027-01-04',
      },
    },
    stages: {
      pressure: { doneOn: '2026-12-22', engineer: second },
      evacuation: { doneOn: '2027-01-04', engineer: second },
      charging: { doneOn: '2027-01-05', engineer: first },
      startUp: { doneOn: '2027-01-06', engineer: first },
    },
    gasLines: [charged(1, 17_400, 7600), charged(2, 17_500, 14_100)],
    running: [
      { ...base.running[0], dischargePipeC: 68, air: air(22, 9) },
      {
        ...blankRunning('heating'),
        ...{ ambientC: 9, suctionBar: 7.2, suctionPipeC: 6, dischargeBar: 28, liquidPipeC: 40, dischargePipeC: 84 },
        air: air(19, 39),
      },
    ],
    headChecks: byHead((n, { capacityKw }) => ({
      ...{ level: true, drain: true, filter: true },
      ...{ checkedBy: (n < 8 ? first : second).displayName, checkedOn: '2027-01-05' },
      airflowM3h: Math.round(capacityKw * 12 + 24 + (n % 3)) * 10,
    })),
    electrical: {
      ...base.electrical,
      ...{ breakerType: 'MCB type C', breakerAmps: 32, rcdType: 'Type B', rcdMa: 100, cableMm2: 6 },
      ...{ commsCable: '2-core 1.25 mm²', commsScreen: 'earthed', rotationCorrect: true, poweredHours: 18 },
      modules: { first: { amps: 10.2 }, 'module-2': { amps: 6.9 } },
    },
    startUp: { testRun: 'passed', errorCode: '', settings: 'Night quiet mode on. High-ceiling airflow on IU-01.' },
    warranty: { years: 7, reference: 'WR-558201', registerBy: '2027-02-05' },
    instruments: [
      { name: 'Digital manifold', serial: '61234567', calibratedOn: '2026-09-14' },
      { name: 'Vacuum gauge', serial: '40811952', calibratedOn: '2026-09-14' },
      { name: 'Charging scales', serial: '77015530', calibratedOn: '2026-06-02' },
    ],
    recommendations: 'Test the room leak detectors at every service.',
  };
  const at = '2026-12-22T10:15:00.000Z';
  const tested = signPressureTest(draft, {
    id: 'record-1',
    actor: { memberId: second.id, memberName: second.displayName, at },
    company,
    doneOn: '2026-12-22',
    engineer: { ...signatureOf(second.displayName, at), signer: second },
    witness: signatureOf('C. Consultant', at),
  });
  return { ...tested, engineerSignature: signatureOf('A. Engineer'), customerSignature: signatureOf('A. Customer') };
}
