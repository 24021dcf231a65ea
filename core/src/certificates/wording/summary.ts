import { formatDate } from '../../dates/dates';
import type { Certificate } from '../records';
import { RESULT_LABELS, TYPE_LABELS } from '../state';
import { storedForm } from '../stored';
import type { Body } from './format1/body';
import { format1Summary } from './format1/summary';
import type { Wording } from './schema';

/** In today's words. */
export function currentSummary({
  type,
  visitDate,
  result,
  nextServiceDate,
  corrects,
  snapshot,
}: Certificate): Wording['summary'] {
  const { nextLeakCheckOn, recheckOn } = snapshot?.fgas ?? {};
  const facts = Object.entries({
    Visit: visitDate && formatDate(visitDate),
    Engineer: (corrects ? snapshot?.workedBy : snapshot?.engineer)?.displayName,
    'Corrected by': corrects && snapshot?.engineer.displayName,
    Result: result && RESULT_LABELS[result],
    'Next service': nextServiceDate && formatDate(nextServiceDate),
    'Next leak check': nextLeakCheckOn && formatDate(nextLeakCheckOn),
    'Recheck repair by': recheckOn && formatDate(recheckOn),
  });
  return { type: TYPE_LABELS[type], facts: facts.flatMap(([label, value]) => (value ? { label, value } : [])) };
}

/** Only format 1 locked certificates without a wording. Upgrades may reshape a body, so this is the one that it stored. */
export const format1Body = (certificate: Certificate): Body => storedForm(certificate).body as unknown as Body;

/** Any certificate's summary, without loading the rest of format 1's wording. */
export function summaryOf(certificate: Certificate): Wording['summary'] {
  const { snapshot } = certificate;
  if (!snapshot) return currentSummary(certificate);
  return snapshot.wording?.summary ?? format1Summary(format1Body(certificate));
}
