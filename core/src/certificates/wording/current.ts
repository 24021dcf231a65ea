import { formatUkTime } from '../../dates/ukTime';
import type { SectionKey } from '../form';
import type { Certificate, Snapshot } from '../records';
import { reportOf, type ReportSection } from '../report';
import { ANSWERS } from '../sections/checks';
import { withStages } from '../stages/wording';
import { circuitWording } from './circuit';
import { coverWording, NOT_RECORDED } from './cover';
import { headsWording } from './heads';
import type { WordedSection, Wording } from './schema';
import { signOffWording } from './signOff';
import { currentSummary } from './summary';

/** The cover says all that these hold. */
const ON_COVER: readonly SectionKey[] = ['customer', 'site', 'visit', 'nextService'];

/** Most sections print as the editor groups them. */
function asPrinted(section: ReportSection, { checklist }: Certificate): WordedSection {
  const { key, blocks } = section;
  const [first, second] = blocks;
  if (key === 'checklist') {
    const checks = checklist.map(({ label, answer, note }) => ({
      kind: answer,
      label,
      value: answer ? ANSWERS[answer] : NOT_RECORDED,
      note: note || undefined,
    }));
    return { ...section, blocks: [{ type: 'checks', checks }] };
  }
  // "Gas added" says more than the section's own title does.
  if (key === 'gas' && first?.title && !second)
    return { ...section, title: first.title, blocks: [{ ...first, title: undefined }] };
  if (key !== 'outdoor') return section;
  const title = 'Further outdoor modules';
  return { ...section, blocks: blocks.map((block) => (block.type === 'table' ? { ...block, title } : block)) };
}

/** The heads' one table says all that these hold. */
const IN_HEADS_TABLE: readonly SectionKey[] = ['indoor', 'headReadings'];

function sectionsWording(certificate: Certificate): WordedSection[] {
  const sections = reportOf(certificate)
    .filter(({ key }) => !ON_COVER.includes(key) && !IN_HEADS_TABLE.includes(key))
    .map((section) => asPrinted(section, certificate));
  const boxes = sections.filter(({ key }) => key === 'boxes');
  const rest = sections.filter((section) => !boxes.includes(section));
  return [...circuitWording(certificate), ...boxes, ...headsWording(certificate), ...rest];
}

/** As it will be read back from storage, less the marks that are off. */
const compact = (wording: Wording): Wording =>
  JSON.parse(JSON.stringify(wording, (_, value: unknown) => (value === false ? undefined : value))) as Wording;

/** What the certificate says with today's labels, formulas and rules. Submit freezes it. */
export function currentWording(certificate: Certificate & { snapshot: Snapshot }): Wording {
  const { snapshot, photos } = certificate;
  const summary = currentSummary(certificate);
  return compact({
    title: `${summary.type} certificate`,
    subtitle: 'Air-conditioning and heat-pump equipment · F-Gas record',
    summary,
    ...coverWording(certificate, snapshot.fgas),
    sections: withStages(sectionsWording(certificate), certificate),
    signOff: signOffWording(certificate, snapshot),
    photos: photos.map(({ caption, takenAt }, n) => ({
      name: `Photo ${n + 1}`,
      added: `Added ${formatUkTime(takenAt)}`,
      caption,
    })),
    labels: {
      number: 'Certificate number',
      fingerprint: 'Fingerprint',
      registration: 'F-Gas company certificate',
      approved: 'Approved by {name} on {time}.',
      issued: 'Issued {time}.',
      superseded: 'SUPERSEDED – replaced by {number}',
    },
  });
}
