import { dateParts, localDate } from '@hvac/core/dates/dates';
import type { IsoDate } from '@hvac/core/records/common';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Choice';
import { DateField } from '../../components/DateField';
import { Card } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import type { Period } from '../../data/documents/period';
import { useParams } from '../../navigation/useNav';
import { getClient } from '../../store/client';
import { documentEngine, issuedIds, useIssuedCount } from '../../store/documents/documents';
import { useStoppableWork } from '../../components/useStoppableWork';

function usualPeriods(today: IsoDate): { label: string; value: Period }[] {
  const [year] = dateParts(today);
  return [
    { label: 'This month', value: { from: `${today.slice(0, 7)}-01`, to: today } },
    { label: 'This year', value: { from: `${year}-01-01`, to: today } },
    { label: 'Last year', value: { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` } },
    { label: 'All', value: { from: null, to: null } },
  ];
}

function Contents({ count }: { count: number }): ReactElement {
  return (
    <Card gap="xs">
      <Text variant="heading">{count === 1 ? '1 certificate' : `${count.toLocaleString('en-GB')} certificates`}</Text>
      <Text variant="muted">
        {count === 0
          ? 'No issued certificate has a visit in this period. Choose other dates.'
          : 'One ZIP file, with a PDF of each and an index that opens in a spreadsheet. Keep the app open until it finishes.'}
      </Text>
    </Card>
  );
}

export default function ExportScreen(): ReactElement {
  const chosen = useParams('ExportCertificates')?.ids;
  const [today] = useState(() => localDate(getClient().clock.now()));
  const [period, setPeriod] = useState<Period>({ from: null, to: null });
  const { from, to } = period;
  const found = useIssuedCount(period);
  const { run, busy, progress } = useStoppableWork('Making the PDFs');
  const count = chosen?.length ?? found.data ?? 0;
  const periods = usualPeriods(today);
  const name = from ? `Certificates ${from} to ${to ?? today}` : to ? `Certificates to ${to}` : `Certificates ${today}`;

  const footer = (
    <>
      {progress}
      <Button
        variant="accent"
        icon="folder-zip"
        label="Export ZIP"
        disabled={busy || count === 0}
        onPress={() =>
          run(async (onProgress) =>
            (await documentEngine()).exportCertificates(chosen ?? (await issuedIds(period)), name, onProgress),
          )
        }
      />
    </>
  );
  return (
    <Screen title="Export certificates" footer={footer}>
      {chosen ? (
        <Contents count={count} />
      ) : (
        <>
          <Chips
            label="Visits in"
            options={periods}
            value={periods.find(({ value }) => value.from === from && value.to === to)?.value ?? null}
            onChange={setPeriod}
          />
          <DateField clearable label="From" value={from} onChange={(date) => setPeriod({ from: date, to })} />
          <DateField
            clearable
            label="To"
            value={to}
            error={from && to && to < from ? 'This is before the first date.' : undefined}
            onChange={(date) => setPeriod({ from, to: date })}
          />
          <Loaded live={found}>{() => <Contents count={count} />}</Loaded>
        </>
      )}
    </Screen>
  );
}
