import type { CertificateType, ChecklistItem } from './records';

const INSTALLATION: Record<string, string> = {
  damage: 'Equipment free from damage',
  fixing: 'Units level and securely fixed',
  clearances: 'Airflow and service clearances kept',
  pipeSupports: 'Pipework supported and insulated',
  purge: 'Nitrogen purged while brazing',
  drainTest: 'Condensate drain tested with water',
  valves: 'Service valves open and capped',
  isolatorFitted: 'Local isolator fitted',
  controllerSet: 'Controller set up',
  labelFitted: 'F-Gas label completed and fitted',
  handover: 'Controls and manuals handed over',
};

const QUICK: Record<string, string> = {
  complaints: 'Complaints and fault codes checked',
  filters: 'Filters cleaned',
  coils: 'Indoor and outdoor coils inspected',
  drain: 'Drain and pump checked',
  fans: 'Fans and noise checked',
  oil: 'Pipework checked for oil stains and lagging',
  controller: 'Controller checked',
  air: 'Air on and air off checked',
  isolator: 'Isolator checked',
  label: 'F-Gas label present and legible',
};

const COMPREHENSIVE: Record<string, string> = {
  isolation: 'Safely isolated before work',
  ...QUICK,
  wash: 'Coils, fan barrel and tray washed',
  pourTest: 'Drain pour test',
  brackets: 'Brackets checked for security and rust',
  terminals: 'Electrical terminals tight',
  electrical: 'Volts, amps, insulation and earth tested',
  bothModes: 'Run in cooling and heating',
  pressures: 'Pressures, superheat and subcooling checked',
  sensors: 'Sensors, louvres and reversing valve checked',
  safety: 'Safety devices and leak alarms tested',
  ducts: 'Ducts and grilles checked',
  history: 'Fault history reviewed',
  detector: 'Leak checked with an instrument',
  caps: 'Valve caps refitted',
};

const TASKS: Record<CertificateType, Record<string, string>> = {
  commissioning: INSTALLATION,
  serviceQuick: QUICK,
  serviceFull: COMPREHENSIVE,
};

/** The type's tasks, keeping any answers already given to them. */
export function checklistFor(type: CertificateType, answered: readonly ChecklistItem[] = []): ChecklistItem[] {
  return Object.entries(TASKS[type]).map(
    ([key, label]) => answered.find((item) => item.key === key) ?? { key, label, answer: null, note: '' },
  );
}
