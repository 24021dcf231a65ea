import { withStored } from '@hvac/core/certificates/paths';
import { withUnit } from '@hvac/core/certificates/subject';
import type { Certificate } from '@hvac/core/certificates/records';
import { COMMON_GASES, refrigerantName } from '@hvac/core/certificates/fgas/refrigerants';
import { serialText } from '@hvac/core/customers/naming';
import type { Equipment } from '@hvac/core/customers/records';
import type { ReactElement } from 'react';
import { Chips } from '../../../components/Choice';
import { Select } from '../../../components/Select';
import type { UnitRow } from '../../../data/customers/queries';
import { subjectEdit } from '../../../store/certificates/subject';
import { useUnits } from '../../../store/customers/queries';
import { PlateScanButton } from '../../labels/PlateScanButton';
import { useDraft, useEditor } from './context';
import { PartQuestion, useRelink } from './Identity';

const NEW = 'new';
const MOST_CHIPS = 4;

const listed = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(', ');

const describe = (unit: UnitRow): string =>
  listed(unit.assetRef, unit.location, unit.model, serialText(unit)) || 'Unit with no details';

/** Takes the details that are known, and leaves the rest as they were typed. */
function withDetails(draft: Certificate, details: { [K in keyof Equipment]?: Equipment[K] | null }): Certificate {
  return Object.entries(details).reduce((next, [key, value]) => {
    return value === null || value === '' ? next : withStored(next, `equipment.${key as keyof Equipment}`, value);
  }, draft);
}

export function UnitChoice(): ReactElement | null {
  const { siteId, unitId } = useDraft();
  const relink = useRelink();
  const units = (useUnits(siteId).data ?? []).filter(({ id, retired }) => id === unitId || !retired);
  if (units.length === 0) return null;
  const options = units.map((unit) => ({ value: unit.id, label: describe(unit) }));
  async function choose(id: string | null): Promise<void> {
    if (id && id !== NEW) await relink(await subjectEdit({ unitId: id }));
    else if (unitId) await relink((draft) => withUnit(draft, null));
  }
  const choice = { label: 'Unit at this site', onChange: choose };
  if (units.length > MOST_CHIPS) return <Select {...choice} placeholder="New unit" options={options} value={unitId} />;
  return <Chips {...choice} options={[...options, { value: NEW, label: 'New unit' }]} value={unitId ?? NEW} />;
}

export function ScanPlate(): ReactElement {
  const { change } = useEditor();
  return (
    <PlateScanButton
      onScanned={({ fields, photo }) =>
        change((draft) => ({ ...withDetails(draft, fields), photos: photo ? [...draft.photos, photo] : draft.photos }))
      }
    />
  );
}

export const UnitQuestion = (): ReactElement => <PartQuestion part="unit" />;

export function CommonGases(): ReactElement {
  const { refrigerant } = useDraft().equipment;
  const { change } = useEditor();
  return (
    <Chips
      bare
      label="Common gases"
      options={COMMON_GASES.map((gas) => ({ value: gas, label: gas }))}
      value={refrigerantName(refrigerant)}
      onChange={(gas) => change((draft) => withDetails(draft, { refrigerant: gas }))}
    />
  );
}
