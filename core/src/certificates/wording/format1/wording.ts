import type { Signatory, WordedSection, Wording } from '../schema';
import type { Body } from './body';
import { date, time } from './formats';
import { format1Sections } from './sections';
import { format1Summary, resultOf } from './summary';

const NONE = 'Not recorded';

function glance({ visitDate, nextServiceDate, decommissioned, snapshot: { fgas } }: Body): Wording['glance'] {
  const stopped = decommissioned && 'Out of service';
  const undated =
    fgas.tonnesCo2e === null ? 'Not worked out' : fgas.leakCheckMonths === null ? 'No set interval' : 'See last check';
  return [
    { label: 'Visit date', value: date(visitDate) || NONE },
    { label: 'Next service', value: stopped || date(nextServiceDate) || 'Not set' },
    { label: 'Next leak check', value: date(fgas.nextLeakCheckOn) || stopped || undated },
  ];
}

function notices(
  { corrects, decommissioned, leakCheck, snapshot: { fgas } }: Body,
  sections: WordedSection[],
): Wording['notices'] {
  const failed = (key: string): boolean => sections.some((section) => section.key === key && section.failed);
  const unchecked = fgas.nextLeakCheckOn
    ? 'No start-up leak check is recorded on this certificate.'
    : 'No leak check is recorded for this visit, so any date set by the last check still stands.';
  return Object.entries({
    corrects: corrects && `This certificate corrects and replaces ${corrects.number}.`,
    decommissioned: decommissioned && 'This system was decommissioned and taken out of service.',
    pressureFailed: failed('pressure') && 'The pressure test failed.',
    vacuumFailed: failed('vacuum') && 'The vacuum test failed.',
    noLeakCheck: fgas.leakCheckMonths !== null && leakCheck.result === null && !decommissioned && unchecked,
    leaking: failed('leakCheck') && 'A refrigerant leak was found and has not been repaired.',
    recheck: fgas.recheckOn && `A leak was repaired. The repair must be rechecked by ${date(fgas.recheckOn)}.`,
  }).flatMap(([key, text]) => (text ? { key, text } : []));
}

function parties({ customer, site }: Body): Wording['parties'] {
  const [street = NONE, ...town] = site.address.split('\n').filter((line) => line.trim());
  return [
    { label: 'Customer', lines: [customer.name || NONE, customer.email, customer.phone].filter(Boolean) },
    { label: 'Site', lines: [street, ...town, site.region === 'NI' ? 'Northern Ireland' : 'Great Britain'] },
  ];
}

function signatories(body: Body): Signatory[] {
  const signed = (
    key: 'engineerSignature' | 'customerSignature',
    role: string,
    ...more: string[]
  ): Omit<Signatory, 'statement' | 'name'> => {
    const when = time(body[key]?.signedAt ?? null);
    const lines = [when ? `${role}, signed ${when}` : role, ...more].filter(Boolean);
    return { key, role, lines, unsigned: when ? undefined : 'Not signed' };
  };
  const { displayName, fgasOperativeNo, category } = body.snapshot.engineer;
  const signedAs = body.engineerSignature?.printedName.trim() || displayName;
  const held = [fgasOperativeNo && `F-Gas operative no. ${fgasOperativeNo}`, category && `Category ${category}`];
  return [
    {
      ...signed('engineerSignature', 'Engineer', held.filter(Boolean).join(' · ')),
      statement:
        'I carried out the work on this certificate. Its readings and refrigerant quantities are true to the best of my knowledge.',
      name: signedAs === displayName ? displayName : `${displayName} (signed as ${signedAs})`,
    },
    {
      ...signed('customerSignature', 'Customer'),
      statement: 'The work on this certificate has been carried out and explained to me.',
      name: body.customerSignature?.printedName ?? '',
    },
  ];
}

/** What the format 1 release printed for that body. */
export function format1Wording(body: Body): Wording {
  const [summary, sections] = [format1Summary(body), format1Sections(body)];
  return {
    title: `${summary.type} certificate`,
    subtitle: 'Air-conditioning and heat-pump equipment · F-Gas record',
    summary,
    result: { kind: body.result, label: 'Result', value: resultOf(body) || NONE },
    glance: glance(body),
    notices: notices(body, sections),
    parties: parties(body),
    sections,
    signOff: {
      title: 'Declaration and signatures',
      signatories: signatories(body),
      notes: ['Keep this certificate with the equipment’s F-Gas records for at least five years.'],
    },
    photos: body.photos.map(({ caption, takenAt }, n) => ({
      name: `Photo ${n + 1}`,
      added: `Added ${time(takenAt)}`,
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
  };
}
