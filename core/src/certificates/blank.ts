import { localDate, monthsAfter } from '../dates/dates';
import type { Id } from '../records/common';
import type { Component, Equipment } from '../customers/records';
import { withAuditEntry } from './audit';
import { checklistFor } from './tasks';
import type {
  Actor,
  Certificate,
  CertificateType,
  ElectricalTest,
  GasLine,
  PartLine,
  PipeRun,
  Pipework,
  PressureRun,
  PressureTest,
  RunningData,
  VacuumTest,
} from './records';

export const DEFAULT_SERVICE_MONTHS = 12;

export const blankComponent = (id: Id): Component => ({ id, model: '', serial: '', location: '' });

export const blankEquipment = (): Equipment => ({
  manufacturer: '',
  model: '',
  serial: '',
  location: '',
  modules: [],
  indoorUnits: [],
  refrigerant: '',
  typedGwp: null,
  factoryChargeGrams: null,
  additionalChargeGrams: null,
  hermetic: false,
  leakDetection: false,
});

export const blankPipeRun = (id: Id): PipeRun => ({
  id,
  liquidMm: null,
  gasMm: null,
  lengthM: null,
  gramsPerMetre: null,
});

export const blankPipework = (): Pipework => ({
  method: 'split',
  runs: [],
  heightDifferenceM: null,
  prechargedM: null,
  allowanceGrams: null,
  smallestRoomM2: null,
  roomHeightM: null,
  mounting: null,
});

export const blankPressureRun = (): PressureRun => ({
  testBar: null,
  durationMin: null,
  dropBar: null,
  passed: null,
  endBar: null,
  startC: null,
  endC: null,
  startedAt: null,
  endedAt: null,
});

export const blankPressureTest = (performed: boolean): PressureTest => ({
  performed,
  notPerformedReason: '',
  tightness: blankPressureRun(),
  strength: null,
});

export const blankVacuumTest = (performed: boolean): VacuumTest => ({
  performed,
  notPerformedReason: '',
  unit: 'microns',
  targetMicrons: null,
  micronsReached: null,
  holdMin: null,
  riseMicrons: null,
  tripleEvacuation: false,
  passed: null,
});

export const blankRunning = (mode: RunningData['mode'] = null): RunningData => ({
  mode,
  ambientC: null,
  suctionBar: null,
  dischargeBar: null,
  suctionPipeC: null,
  liquidPipeC: null,
  superheatK: null,
  subcoolK: null,
  air: {},
});

export const blankElectrical = (phases: ElectricalTest['phases'] = 1): ElectricalTest => ({
  phases,
  supply: Array.from({ length: phases }, () => ({ volts: null, amps: null })),
  insulationMOhm: null,
  insulationAbove: false,
  earthContinuityOhm: null,
});

export const blankGasLine = (id: Id, direction: GasLine['direction']): GasLine => ({
  id,
  direction,
  grams: null,
  reason: null,
  origin: null,
  facility: { name: '', address: '', certNo: '' },
  cylinderId: null,
  cylinderNo: '',
  consignmentNote: '',
  at: null,
});

export const blankPartLine = (id: Id): PartLine => ({ id, stockItemId: null, description: '', qty: 1 });

/** A draft dated today, whose audit trail opens with `origin`. */
export function blankCertificate(type: CertificateType, actor: Actor, origin: string = ''): Certificate {
  const today = localDate(new Date(actor.at));
  const draft: Certificate = {
    type,
    status: 'draft',
    engineerId: actor.memberId,
    approvedBy: null,
    rejectReason: '',
    corrects: null,
    conflictOf: null,
    updatedAt: actor.at,
    customerId: null,
    siteId: null,
    unitId: null,
    customer: { name: '', email: '', phone: '' },
    site: { address: '', region: 'GB' },
    equipment: blankEquipment(),
    visitDate: today,
    nextServiceDate: monthsAfter(today, DEFAULT_SERVICE_MONTHS),
    serviceMonths: DEFAULT_SERVICE_MONTHS,
    decommissioned: null,
    pipework: blankPipework(),
    pressure: blankPressureTest(type === 'commissioning'),
    vacuum: blankVacuumTest(type === 'commissioning'),
    gasLines: [],
    leakCheck: { result: null, method: null, location: '', repaired: false, repair: '' },
    running: [blankRunning()],
    electrical: blankElectrical(),
    instruments: [],
    checklist: checklistFor(type),
    parts: [],
    defects: '',
    recommendations: '',
    result: null,
    photos: [],
    engineerSignature: null,
    customerSignature: null,
    typed: {},
    copiedIn: null,
    snapshot: null,
    audit: [],
  };
  return withAuditEntry(draft, 'created', actor, origin);
}
