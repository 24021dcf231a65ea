import { formatDate } from '../../dates/dates';
import { formatUkTime } from '../../dates/ukTime';
import { when } from '../fields';
import type { Certificate, PressureRecord } from '../records';
import type { Fact, WordedSection } from '../wording/schema';
import { recordFingerprint, standingRecords } from './held';
import { STAGE_TITLES, STAGES } from './stages';

/** Who signed a pressure test's record, in its own words. */
export function signedFacts(record: PressureRecord): Fact[] {
  const people = record.wording.signOff.signatories.map(({ role, name, lines: [signed = '', ...rest], unsigned }) => ({
    label: role,
    value: name,
    working: unsigned ? [unsigned] : [signed, ...rest],
  }));
  return [
    ...people,
    { label: 'Test date', value: formatDate(record.doneOn) },
    { label: 'Record fingerprint', value: recordFingerprint(record) },
  ];
}

export function withdrawalText({ withdrawn }: PressureRecord): string {
  return withdrawn ? `Withdrawn by ${withdrawn.memberName} on ${formatUkTime(withdrawn.at)}: ${withdrawn.reason}` : '';
}

/** A signed test prints as it was signed, with who signed it. One that was withdrawn is named, since it may have been sent. */
function pressureWording(today: WordedSection | undefined, certificate: Certificate): WordedSection | undefined {
  const [record] = standingRecords(certificate);
  const withdrawals = certificate.pressureRecords.flatMap((each): Fact[] =>
    when(each.withdrawn, {
      label: `Earlier record ${recordFingerprint(each)}`,
      value: withdrawalText(each),
      long: true,
    }),
  );
  if (!record && withdrawals.length === 0) return today;
  const section = record?.wording.sections[0] ?? today ?? { key: 'pressure', title: 'Pressure test', blocks: [] };
  const blocks = [...section.blocks];
  if (record) {
    const isAnother = record.serial !== '' && record.serial !== certificate.equipment.serial;
    const rows = [
      ...signedFacts(record),
      ...when(isAnother, { label: 'Signed for serial', value: record.serial, alert: true }),
    ];
    blocks.push({ type: 'rows', title: 'Signed as its own record', rows });
  }
  if (withdrawals.length > 0) blocks.push({ type: 'rows', rows: withdrawals });
  return { ...section, blocks };
}

function stagesWording({ stages }: Certificate): WordedSection[] {
  const rows = STAGES.flatMap((key) => {
    const { doneOn, engineer } = stages[key];
    if (!doneOn || !engineer) return [];
    const { displayName, fgasOperativeNo, category } = engineer;
    const held = [fgasOperativeNo, category && `Category ${category}`].filter(Boolean).join(' · ');
    return [[STAGE_TITLES[key], formatDate(doneOn), displayName, held]];
  });
  const columns = ['Stage', 'Date', 'Engineer', 'F-Gas operative no.'];
  return when(rows.length, { key: 'stages', title: 'Who did the work', blocks: [{ type: 'table', columns, rows }] });
}

/** A certificate's sections, with its signed pressure test and its stages. */
export function withStages(sections: readonly WordedSection[], certificate: Certificate): WordedSection[] {
  const today = sections.find(({ key }) => key === 'pressure');
  const added = [...stagesWording(certificate), ...[pressureWording(today, certificate) ?? []].flat()];
  return today ? sections.flatMap((section) => (section === today ? added : section)) : [...sections, ...added];
}
