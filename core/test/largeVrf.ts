import { blankBranchBox, blankHead, blankRunning } from '../src/certificates/blank';
import type { Certificate } from '../src/certificates/records';
import { vrfCertificate } from './certificates';

const PORTS = 8;

/** An unsigned heat-recovery VRF whose heads have every column filled, and were read in both modes and checked. */
export function largeVrf(count: number): Certificate {
  const vrf = vrfCertificate();
  const numbers = (length: number): number[] => Array.from({ length }, (_, index) => index + 1);
  const idOf = (kind: number, number: number): string =>
    `0000000${kind}-0000-4000-8000-${String(number).padStart(12, '0')}`;
  const branchBoxes = numbers(Math.ceil(count / PORTS)).map((number) => ({
    ...blankBranchBox(idOf(1, number)),
    model: 'BS8Q14AV1B',
    serial: `B${5500 + number}`,
    location: `Riser ${number}`,
    ports: PORTS,
  }));
  const indoorUnits = numbers(count).map((number, index) => ({
    ...blankHead(idOf(2, number)),
    tag: `IU-${String(number).padStart(2, '0')}`,
    floor: String(Math.ceil(number / 16)),
    location: `Office ${number}`,
    model: 'FXZQ25A2VEB',
    serial: `E0${41_200 + number}`,
    capacityKw: 2.8,
    address: `${Math.ceil(number / 16)}-${String(index % 16).padStart(2, '0')}`,
    boxId: idOf(1, Math.ceil(number / PORTS)),
    port: 'ABCDEFGH'.charAt(index % PORTS),
  }));
  const each = <T>(value: T): Record<string, T> => Object.fromEntries(indoorUnits.map(({ id }) => [id, value]));
  const check = { level: true, drain: true, filter: true, checkedBy: 'Sam Carter', airflowM3h: 540 };
  const running = [
    { ...blankRunning(), ...vrf.running[0], air: each({ onC: 22, offC: 9.5 }) },
    { ...blankRunning('heating'), air: each({ onC: 19, offC: 41 }) },
  ];
  const typed = running.flatMap(({ air }, run) =>
    Object.entries(air).flatMap(([id, ends]) =>
      Object.entries(ends).map(([end, value]) => [`running.${run}.air.${id}.${end}`, String(value)]),
    ),
  );
  return {
    ...vrf,
    equipment: { ...vrf.equipment, system: 'heatRecovery', serial: '7700640', indoorUnits, branchBoxes },
    running,
    headChecks: each({ ...check, checkedOn: vrf.visitDate }),
    typed: Object.fromEntries(typed),
    engineerSignature: null,
    customerSignature: null,
  };
}
