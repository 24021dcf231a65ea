import { formatDate } from '../../dates/dates';
import { isContradictedPass } from '../concerns';
import { leakCheckNeed, recheckIsLaw } from '../fgas/duty';
import { formatInterval } from '../fgas/format';
import type { Certificate, Snapshot } from '../records';
import { RESULT_LABELS } from '../state';
import { concernsWording } from './concerns';
import type { Wording } from './schema';
import { qualification } from './signOff';

export const NOT_RECORDED = 'Not recorded';

function nextLeakCheck({ type, decommissioned, equipment, site }: Certificate, fgas: Snapshot['fgas']): string {
  if (fgas.nextLeakCheckOn) return formatDate(fgas.nextLeakCheckOn);
  if (decommissioned) return 'Out of service';
  const need = leakCheckNeed(equipment, site.region);
  if (need.unknown) return 'Not worked out';
  if (need.months === null) return formatInterval(null);
  return type === 'commissioning' ? 'Due now' : 'See last check';
}

function glance(certificate: Certificate, fgas: Snapshot['fgas']): Wording['glance'] {
  const { visitDate, nextServiceDate, decommissioned } = certificate;
  const nextService = nextServiceDate ? formatDate(nextServiceDate) : 'Not set';
  return [
    { label: 'Visit date', value: visitDate ? formatDate(visitDate) : NOT_RECORDED },
    { label: 'Next service', value: decommissioned ? 'Out of service' : nextService },
    { label: 'Next leak check', value: nextLeakCheck(certificate, fgas) },
  ];
}

/** Said here, so that only the signer is named under a correction's signature. */
function whoWorked({ snapshot }: Certificate): string {
  if (!snapshot?.workedBy) return '';
  const { workedBy, engineer } = snapshot;
  const held = qualification(workedBy);
  return ` The work was carried out by ${workedBy.displayName}${held && ` (${held})`}, and its record corrected by ${engineer.displayName}.`;
}

function notices(certificate: Certificate, fgas: Snapshot['fgas']): Wording['notices'] {
  const { type, corrects, leakCheck, decommissioned, equipment, site } = certificate;
  const { recheckOn, leakCheckMonths } = fgas;
  const unchecked = leakCheckMonths !== null && leakCheck.result === null && !decommissioned;
  const byKey = {
    corrects: corrects && `This certificate corrects and replaces ${corrects.number}.${whoWorked(certificate)}`,
    decommissioned: decommissioned && 'This system was decommissioned and taken out of service.',
    noLeakCheck:
      unchecked &&
      (type === 'commissioning'
        ? 'No start-up leak check is recorded on this certificate, so one is due now.'
        : 'No leak check is recorded for this visit, so any date set by the last check still stands.'),
    recheck:
      recheckOn &&
      (recheckIsLaw(equipment, site.region)
        ? `A leak was repaired. The repair must be rechecked by ${formatDate(recheckOn)}.`
        : `A leak was repaired. It is good practice to recheck the repair by ${formatDate(recheckOn)}.`),
  };
  return Object.entries(byKey).flatMap(([key, text]) => (text ? { key, text } : []));
}

function parties({ customer, site }: Certificate): Wording['parties'] {
  const given = (lines: string[]): string[] => lines.filter((line) => line.trim());
  const [street = NOT_RECORDED, ...town] = given(site.address.split('\n'));
  return [
    { label: 'Customer', lines: [customer.name.trim() || NOT_RECORDED, ...given([customer.email, customer.phone])] },
    { label: 'Site', lines: [street, ...town, site.region === 'NI' ? 'Northern Ireland' : 'Great Britain'] },
  ];
}

/** What page one answers at a glance, in today's words. */
export function coverWording(
  certificate: Certificate,
  fgas: Snapshot['fgas'],
): Pick<Wording, 'result' | 'glance' | 'concerns' | 'notices' | 'parties'> {
  const { result } = certificate;
  const verdict = { kind: result, label: 'Result', value: result ? RESULT_LABELS[result] : NOT_RECORDED };
  return {
    result: isContradictedPass(certificate) ? { ...verdict, kind: 'contradictedPass', note: 'see below' } : verdict,
    concerns: concernsWording(certificate),
    glance: glance(certificate, fgas),
    notices: notices(certificate, fgas),
    parties: parties(certificate),
  };
}
