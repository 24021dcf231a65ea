import type { Field, Group, Section } from './fields';
import { checklistSection, findingsSection, partsSection } from './sections/checks';
import { electricalSection } from './sections/electrical';
import { outdoorSection } from './sections/equipment';
import { boxesSection, headReadingsSection, indoorSection } from './sections/heads';
import { startUpSection, warrantySection } from './sections/handover';
import { chargeSection, pipeworkSection } from './sections/pipework';
import { instrumentsSection, runningSection } from './sections/readings';
import { fgasSection, gasSection, leakCheckSection } from './sections/refrigerant';
import { safetySection } from './sections/safety';
import { signaturesSection } from './sections/signatures';
import { pressureSection, vacuumSection } from './sections/tests';
import {
  customerSection,
  decommissioningSection,
  jobSection,
  nextServiceSection,
  siteSection,
  visitSection,
} from './sections/visit';
import type { Certificate, CertificateType } from './records';

const SECTIONS = {
  customer: customerSection,
  site: siteSection,
  visit: visitSection,
  job: jobSection,
  outdoor: outdoorSection,
  indoor: indoorSection,
  boxes: boxesSection,
  pipework: pipeworkSection,
  charge: chargeSection,
  safety: safetySection,
  pressure: pressureSection,
  vacuum: vacuumSection,
  fgas: fgasSection,
  gas: gasSection,
  leakCheck: leakCheckSection,
  decommissioning: decommissioningSection,
  running: runningSection,
  headReadings: headReadingsSection,
  electrical: electricalSection,
  startUp: startUpSection,
  instruments: instrumentsSection,
  checklist: checklistSection,
  parts: partsSection,
  findings: findingsSection,
  warranty: warrantySection,
  photos: (): Section => ({ title: 'Photos', groups: [] }),
  signatures: signaturesSection,
  nextService: nextServiceSection,
} satisfies Record<string, (certificate: Certificate) => Section>;

export type SectionKey = keyof typeof SECTIONS;

export const STEP_TITLES = {
  customer: 'Customer',
  unit: 'Unit',
  pipework: 'Pipework',
  tests: 'Tests',
  refrigerant: 'F-Gas',
  readings: 'Readings',
  checks: 'Checks',
  photos: 'Photos',
  sign: 'Sign',
  finish: 'Finish',
} as const;

export type Step = keyof typeof STEP_TITLES;

type Layout = Partial<Record<Step, readonly SectionKey[]>>;

const OPENING: Layout = { customer: ['customer', 'site', 'visit', 'job'], unit: ['outdoor', 'indoor', 'boxes'] };
const CLOSING: Layout = { photos: ['photos'], sign: ['signatures'], finish: ['nextService'] };
const CHECKS: readonly SectionKey[] = ['checklist', 'parts', 'findings'];
const READINGS: readonly SectionKey[] = ['running', 'headReadings', 'electrical', 'instruments'];
const SERVICE_GAS: readonly SectionKey[] = ['fgas', 'leakCheck', 'gas', 'decommissioning'];

/** Each type's steps, in the order in which the work is done. */
const LAYOUTS: Record<CertificateType, Layout> = {
  commissioning: {
    ...OPENING,
    pipework: ['pipework', 'charge', 'safety'],
    tests: ['pressure', 'vacuum'],
    refrigerant: ['fgas', 'gas', 'leakCheck'],
    readings: ['startUp', ...READINGS],
    checks: [...CHECKS, 'warranty'],
    ...CLOSING,
  },
  serviceQuick: {
    ...OPENING,
    checks: CHECKS,
    readings: ['running', 'headReadings'],
    refrigerant: SERVICE_GAS,
    ...CLOSING,
  },
  serviceFull: {
    ...OPENING,
    checks: CHECKS,
    readings: READINGS,
    refrigerant: SERVICE_GAS,
    tests: ['pressure', 'vacuum'],
    ...CLOSING,
  },
};

export interface PlacedSection extends Section {
  key: SectionKey;
  step: Step;
}

export const stepsOf = (type: CertificateType): Step[] => Object.keys(LAYOUTS[type]) as Step[];

export function hasSection(type: CertificateType, key: SectionKey): boolean {
  return Object.values(LAYOUTS[type]).some((keys) => keys.includes(key));
}

/** Every field that applies to the certificate as it stands. The editor, validation and documents all read this. */
export function sectionsOf(certificate: Certificate): PlacedSection[] {
  const layout = LAYOUTS[certificate.type];
  return stepsOf(certificate.type).flatMap((step) =>
    (layout[step] ?? []).map((key) => ({ ...SECTIONS[key](certificate), key, step })),
  );
}

export function fieldsOf(sections: readonly Section[]): Field[] {
  return sections.flatMap(({ groups }) => groups.flatMap(({ fields }) => fields));
}

/** Tells a field from its namesakes: "Indoor unit 2: Serial number". */
export function fieldName(group: Group, field: Field): string {
  return group.title ? `${group.title}: ${field.label}` : field.label;
}
