import { formatDate, formatInstant, localDate } from '@hvac/core/dates/dates';
import type { Certificate, GasLine } from '@hvac/core/certificates/records';
import { formatKg } from '@hvac/core/certificates/fgas/format';
import { refrigerantName } from '@hvac/core/certificates/fgas/refrigerants';
import { lineTime } from '@hvac/core/stock/lineTimes';
import { suits } from '@hvac/core/stock/obvious';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Choice';
import { Stack } from '../../components/Layout';
import type { CylinderRow } from '../../data/stock/ledger';
import { getClient } from '../../store/client';
import { useCylinders } from '../../store/stock/stock';
import { NewCylinderForm } from './CylinderForm';
import { LineTime } from './LineTime';

const NO_CYLINDER = 'none';

interface Props {
  certificate: Certificate;
  line: GasLine;
  /** Fields to merge into the line. */
  onChange(fields: Partial<GasLine>): unknown;
}

function labelOf({ cylinderNo, use, grams, returnedAt }: CylinderRow): string {
  if (returnedAt) return `${cylinderNo}, returned ${formatDate(localDate(new Date(returnedAt)))}`;
  if (grams < 0) return `${cylinderNo}, ${formatKg(-grams)} short`;
  return use === 'recovery'
    ? `${cylinderNo} (recovery), holds ${formatKg(grams)}`
    : `${cylinderNo}, ${formatKg(grams)} left`;
}

/** The cylinders in this member's van that suit the line, with what each holds once the line is counted. */
export function CylinderPicker({ certificate, line, onChange }: Props): ReactElement {
  const { refrigerant } = certificate.equipment;
  const { memberId } = getClient();
  const [adding, setAdding] = useState(false);
  const recovering = line.direction === 'recovered';
  const van = useCylinders(memberId, line.cylinderId).data ?? [];
  const cylinders = van.filter((cylinder) => cylinder.id === line.cylinderId || suits(cylinder, line, certificate));
  const chosen = cylinders.find(({ id }) => id === line.cylinderId);
  const choose = (cylinder?: Pick<CylinderRow, 'id' | 'cylinderNo'>): unknown =>
    onChange({ cylinderId: cylinder?.id ?? null, cylinderNo: cylinder?.cylinderNo ?? '' });

  const weighed = chosen?.events.findLast(({ kind }) => kind === 'weighed');
  const included = line.at && weighed && lineTime(line, certificate) <= weighed.at;
  const hint = included
    ? `The weigh-in of ${formatInstant(weighed.at)} came after this, so the balance includes it already.`
    : !chosen && cylinders.length > 0
      ? 'Your stock changes only if you choose a cylinder.'
      : undefined;

  return (
    <Stack gap="xs">
      <Chips
        label={recovering ? 'Into cylinder' : 'From cylinder'}
        options={[
          ...cylinders.map((cylinder) => ({ value: cylinder.id, label: labelOf(cylinder) })),
          { value: NO_CYLINDER, label: 'Not in my stock' },
        ]}
        value={line.cylinderId ?? NO_CYLINDER}
        onChange={(id) => choose(cylinders.find((cylinder) => cylinder.id === id))}
        hint={hint}
      />
      {chosen && <LineTime {...{ certificate, line }} cylinder={chosen} onChange={(at) => onChange({ at })} />}
      <Button
        variant="link"
        icon="add"
        label="Add cylinder"
        onPress={() => setAdding(true)}
        style={{ alignSelf: 'flex-start' }}
      />
      {adding && (
        <NewCylinderForm
          start={{ memberId, gas: refrigerantName(refrigerant), use: recovering ? 'recovery' : 'supply' }}
          onAdded={choose}
          onClose={() => setAdding(false)}
        />
      )}
    </Stack>
  );
}
