import { branchBox, component, equipment, head } from '../customers/records';
import type { BranchBox, Component, Equipment, Head } from '../customers/records';
import { localDate, monthsAfter } from '../dates/dates';
import type { Id } from '../records/common';
import { withAuditEntry } from './audit';
import * as shapes from './records';
import type {
  Actor,
  Certificate,
  CertificateType,
  ElectricalTest,
  GasLine,
  HeadCheck,
  PartLine,
  PipeRun,
  Pipework,
  PressureRun,
  PressureTest,
  RunningData,
  VacuumTest,
} from './records';
import { checklistFor } from './tasks';

export const DEFAULT_SERVICE_MONTHS = 12;

export const blankComponent = (id: Id): Component => component.parse({ id });
export const blankHead = (id: Id): Head => head.parse({ id });
export const blankBranchBox = (id: Id): BranchBox => branchBox.parse({ id });
export const blankHeadCheck = (): HeadCheck => shapes.headCheck.parse({});
export const blankEquipment = (): Equipment => equipment.parse({});
export const blankPipeRun = (id: Id): PipeRun => shapes.pipeRun.parse({ id });
export const blankPipework = (): Pipework => shapes.pipework.parse({});
export const blankPressureRun = (): PressureRun => shapes.pressureRun.parse({});
export const blankPressureTest = (performed: boolean): PressureTest => shapes.pressureTest.parse({ performed });
export const blankVacuumTest = (performed: boolean): VacuumTest => shapes.vacuumTest.parse({ performed });
export const blankRunning = (mode: RunningData['mode'] = null): RunningData => shapes.runningData.parse({ mode });
export const blankPartLine = (id: Id): PartLine => shapes.partLine.parse({ id, qty: 1 });

/** The sections that only a commissioning has. */
export const blankCommissioning = (): Pick<Certificate, 'safety' | 'startUp' | 'warranty'> => ({
  safety: shapes.safety.parse({}),
  startUp: shapes.startUp.parse({}),
  warranty: shapes.warranty.parse({}),
});

export const blankGasLine = (id: Id, direction: GasLine['direction']): GasLine =>
  shapes.gasLine.parse({ id, direction });

export const blankElectrical = (phases: ElectricalTest['phases'] = 1): ElectricalTest =>
  shapes.electricalTest.parse({ phases, supply: Array.from({ length: phases }, () => ({})) });

/** A draft dated today, whose audit trail opens with `origin`. */
export function blankCertificate(type: CertificateType, actor: Actor, origin: string = ''): Certificate {
  const today = localDate(new Date(actor.at));
  const draft = shapes.certificate.parse({
    type,
    status: 'draft',
    engineerId: actor.memberId,
    updatedAt: actor.at,
    visitDate: today,
    nextServiceDate: monthsAfter(today, DEFAULT_SERVICE_MONTHS),
    serviceMonths: DEFAULT_SERVICE_MONTHS,
    pressure: { ...blankPressureTest(type === 'commissioning'), gas: 'Oxygen-free nitrogen' },
    vacuum: blankVacuumTest(type === 'commissioning'),
    checklist: checklistFor(type),
  } satisfies Partial<Certificate>);
  return withAuditEntry(draft, 'created', actor, origin);
}
