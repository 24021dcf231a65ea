import { equipmentOf } from '@hvac/core/certificates/subject';
import type { Unit } from '@hvac/core/customers/records';
import type { Id } from '@hvac/core/records/common';
import { useState, type ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { LoadedScreen } from '../../components/LoadedScreen';
import { useParams } from '../../navigation/useNav';
import { editRecord, useUnit } from '../../store/customers/records';
import { UnitFields } from './UnitFields';
import { equipmentFrom, valuesOf, type UnitValues } from './unitValues';

function UnitForm({ id, unit }: { id: Id; unit: Unit }): ReactElement {
  const [opened] = useState(unit);

  function save(changed: Partial<UnitValues>, all: UnitValues): Promise<void> {
    const fields = Object.entries(equipmentFrom(all)).filter(([name]) => name in changed);
    return editRecord('unit', id, Object.fromEntries(fields), opened);
  }

  return (
    <FormScreen title="Edit unit" values={valuesOf(equipmentOf(opened))} onSave={save}>
      <UnitFields unitId={id} unnumbered={unit.serial === '' && !unit.plateUnreadable} />
    </FormScreen>
  );
}

export default function EditUnitScreen(): ReactElement {
  const { id } = useParams('EditUnit');
  return (
    <LoadedScreen title="Edit unit" live={useUnit(id)} what="unit">
      {({ unit }) => <UnitForm id={id} unit={unit} />}
    </LoadedScreen>
  );
}
