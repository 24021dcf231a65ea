import type { Certificate, GasLine } from '@hvac/core/certificates/records';
import { localDate, localTime } from '@hvac/core/dates/dates';
import type { Instant } from '@hvac/core/records/common';
import { lineTime, shifted } from '@hvac/core/stock/lineTimes';
import type { ReactElement } from 'react';
import { Chips } from '../../components/Choice';
import type { CylinderRow } from '../../data/stock/ledger';

interface Props {
  certificate: Certificate;
  line: GasLine;
  cylinder: CylinderRow;
  onChange(at: Instant): unknown;
}

/** On a day when the cylinder was also weighed or refilled, only the engineer knows which came first. */
export function LineTime({ certificate, line, cylinder, onChange }: Props): ReactElement | null {
  const events = cylinder.events.filter(
    ({ kind, at }) => kind !== 'returned' && localDate(new Date(at)) === certificate.visitDate,
  );
  const last = events.at(-1);
  if (!last || !line.at) return null;
  const name = ({ kind, at }: typeof last): string =>
    `the ${kind === 'weighed' ? 'weigh-in' : 'refill'} at ${localTime(new Date(at))}`;
  const options = [
    ...events.map((event) => ({ value: shifted(event.at, -1), label: `Before ${name(event)}` })),
    { value: shifted(last.at, 1), label: `After ${name(last)}` },
  ];
  const next = events.findIndex(({ at }) => lineTime(line, certificate) <= at);
  return <Chips label="When" options={options} value={options.at(next)?.value ?? null} onChange={onChange} />;
}
