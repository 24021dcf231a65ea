import { formatInstant } from '@hvac/core/dates/dates';
import type { Certificate, GasLine } from '@hvac/core/certificates/records';
import { formatKg } from '@hvac/core/certificates/fgas/format';
import { refrigerantName, sameGas } from '@hvac/core/certificates/fgas/refrigerants';
import { weighedSince } from '@hvac/core/stock/entries';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Choice';
import { Stack } from '../../components/Layout';
import type { CylinderRow } from '../../data/stock/ledger';
import { getClient } from '../../store/client';
import { useCylinders } from '../../store/stock/stock';
import { NewCylinderForm } from './CylinderForm';

const NO_CYLINDER = 'none';

interface Props {
  certificate: Certificate;
  line: GasLine;
  /** Fields to merge into the line. */
  onChange(fields: Pick<GasLine, 'cylinderId' | 'cylinderNo'>): unknown;
}

function labelOf({ cylinderNo, use, grams }: CylinderRow): string {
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
  const suits = ({ gas, use, returned }: CylinderRow): boolean =>
    !returned && (!refrigerant.trim() || sameGas(gas, refrigerant)) && (!recovering || use === 'recovery');
  const van = useCylinders(memberId, line.cylinderId).data;
  const cylinders = (van ?? []).filter((cylinder) => cylinder.id === line.cylinderId || suits(cylinder));
  const choose = (cylinder?: Pick<CylinderRow, 'id' | 'cylinderNo'>): unknown =>
    onChange({ cylinderId: cylinder?.id ?? null, cylinderNo: cylinder?.cylinderNo ?? '' });

  // A new line starts on the van's one obvious cylinder, so that its gas is not left undrawn by oversight.
  const [isNew] = useState(line.grams === null && line.cylinderNo === '');
  const chooseObvious = useEffectEvent(() => {
    const obvious = cylinders.filter(({ use, grams }) => recovering || (use === 'supply' && grams > 0));
    if (isNew && line.cylinderId === null && refrigerant.trim() && obvious.length === 1) choose(obvious[0]);
  });
  const loaded = van !== undefined;
  useEffect(() => {
    if (loaded) chooseObvious();
  }, [loaded]);

  const weighedAt = cylinders.find(({ id }) => id === line.cylinderId)?.weighedAt;
  const hint =
    weighedAt && weighedSince(line, certificate, weighedAt)
      ? `The weigh-in of ${formatInstant(weighedAt)} came after this, so the balance includes it already.`
      : undefined;

  return (
    <Stack gap="none">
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
