import type { Wording } from '../schema';
import type { Body } from './body';
import { date } from './formats';

const TYPES = { commissioning: 'Commissioning', serviceQuick: 'Quick service', serviceFull: 'Comprehensive service' };

export const resultOf = ({ result }: Body): string =>
  result ? { pass: 'Pass', passWithDefects: 'Pass with defects', fail: 'Fail' }[result] : '';

export function format1Summary(body: Body): Wording['summary'] {
  const { engineer, fgas } = body.snapshot;
  const facts = [
    { label: 'Visit', value: date(body.visitDate) },
    { label: 'Engineer', value: engineer.displayName },
    { label: 'Result', value: resultOf(body) },
    { label: 'Next service', value: date(body.nextServiceDate) },
    { label: 'Next leak check', value: date(fgas.nextLeakCheckOn) },
    { label: 'Recheck repair by', value: date(fgas.recheckOn) },
  ];
  return { type: TYPES[body.type], facts: facts.filter(({ value }) => value) };
}
