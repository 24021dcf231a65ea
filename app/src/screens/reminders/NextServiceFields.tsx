import { needText } from '@hvac/core/certificates/fgas/duty';
import { formatDate, monthsAfter } from '@hvac/core/dates/dates';
import type { Certificate } from '@hvac/core/certificates/records';
import type { IsoDate } from '@hvac/core/records/common';
import { useState, type ReactElement } from 'react';
import { Chips, type Option } from '../../components/Choice';
import { DateField } from '../../components/DateField';
import { Facts } from '../../components/Facts';
import { FieldMessage } from '../../components/Field';
import { Inset, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useOutlook, type Outlook } from '../../store/reminders/unitDue';

export type NextService = Pick<Certificate, 'nextServiceDate' | 'serviceMonths'>;

interface Props {
  certificate: Certificate;
  onChange: (fields: NextService) => void;
  error?: string;
}

const QUICK_MONTHS: readonly number[] = [3, 6, 12];

function Advice({ outlook, certificate, onChange }: Props & { outlook: Outlook }): ReactElement {
  const { after, backDated, need } = outlook;
  const { nextServiceDate, visitDate } = certificate;
  const { leakCheckOn } = after;
  const uncheckedForLeaks = need.months !== null && !certificate.leakCheck.result;
  if (backDated) {
    return <Notice>A later visit to this unit is already certified, so its next service stays as it is.</Notice>;
  }
  if (after.stopped) {
    return <Notice tone="warning">{"This unit's reminders are stopped. Resume them from its page."}</Notice>;
  }
  const ahead = leakCheckOn && visitDate && leakCheckOn > visitDate ? leakCheckOn : null;
  return (
    <>
      {uncheckedForLeaks && leakCheckOn && (
        <Notice tone={ahead ? 'info' : 'warning'} title="No leak check on this visit">
          {ahead
            ? `One is still due by ${formatDate(ahead)}.`
            : `One ${leakCheckOn === visitDate ? 'is due now' : `was due by ${formatDate(leakCheckOn)}`}. Record it if you made one.`}
        </Notice>
      )}
      {ahead && nextServiceDate && ahead < nextServiceDate && (
        <Notice
          tone="warning"
          title="The leak check falls before the service"
          action={{
            label: 'Do both on one visit',
            onPress: () => onChange({ nextServiceDate: ahead, serviceMonths: null }),
          }}
        >
          {`${need.unknown ? 'The law may ask' : 'The law asks'} for it by ${formatDate(ahead)}. You will be reminded of both.`}
        </Notice>
      )}
    </>
  );
}

/** The editor's choice of next service, beside the legal dates that the unit will have once this visit is issued. */
export function NextServiceFields(props: Props): ReactElement {
  const { certificate, onChange, error } = props;
  const { visitDate, nextServiceDate, serviceMonths } = certificate;
  const outlook = useOutlook(certificate);
  const [picking, setPicking] = useState(false);

  if (certificate.decommissioned) {
    return <Notice>The unit is decommissioned, so its reminders stop when this certificate is issued.</Notice>;
  }

  // A call-out between services should not have to push the regular one back.
  const standing = outlook?.before && (outlook.before.snoozedFrom ?? outlook.before.serviceOn);
  const kept = standing && visitDate && standing > visitDate && !certificate.corrects ? standing : null;
  const intervals = [...new Set([...QUICK_MONTHS, serviceMonths ?? 12])].sort((a, b) => a - b);
  const options: Option<number | 'keep' | 'date' | 'none'>[] = [
    ...intervals.map((months) => ({ value: months, label: months === 1 ? '1 month' : `${months} months` })),
    ...(kept ? [{ value: 'keep' as const, label: `Keep ${formatDate(kept)}` }] : []),
    { value: 'date', label: 'A date' },
    { value: 'none', label: 'None' },
  ];
  const dated = nextServiceDate === kept ? 'keep' : 'date';
  const chosen = serviceMonths ?? (picking ? 'date' : nextServiceDate ? dated : 'none');
  const setDate = (date: IsoDate | null): void => onChange({ nextServiceDate: date, serviceMonths: null });

  function choose(value: typeof chosen): void {
    setPicking(value === 'date');
    if (typeof value !== 'number') return setDate({ keep: kept, date: nextServiceDate, none: null }[value]);
    onChange({ serviceMonths: value, nextServiceDate: visitDate && monthsAfter(visitDate, value) });
  }

  const { leakCheckOn, repairOn, recheckOn } = outlook?.after ?? {};
  return (
    <Stack>
      <Chips bare label="Next service" options={options} value={chosen} onChange={choose} />
      {chosen !== 'date' && <FieldMessage error={error} />}
      {chosen === 'date' && (
        <DateField
          label="Next service date"
          value={nextServiceDate}
          error={error}
          onChange={(date) => {
            setPicking(true);
            setDate(date);
          }}
        />
      )}
      <Inset>
        <Facts
          facts={[
            ['Service due', nextServiceDate ? formatDate(nextServiceDate) : 'No reminder'],
            ['Statutory leak check', outlook && (leakCheckOn ? formatDate(leakCheckOn) : needText(outlook.need))],
            ['Interval', outlook?.need.unknown && needText(outlook.need)],
            ['Leak repair', repairOn && 'Due now'],
            ['Repair recheck', recheckOn && formatDate(recheckOn)],
          ]}
        />
      </Inset>
      {outlook && <Advice {...props} outlook={outlook} />}
    </Stack>
  );
}
