import { equipmentOf } from '@hvac/core/certificates/subject';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { LoadedScreen } from '../../components/LoadedScreen';
import { useParams } from '../../navigation/useNav';
import { editRecord, useUnit } from '../../store/customers/records';
import { UnitFields } from './UnitFields';
import { equipmentFrom, valuesOf, type UnitValues } from './unitValues';

export default function EditUnitScreen(): ReactElement {
  const { id } = useParams('EditUnit');

  function save(changed: Partial<UnitValues>, all: UnitValues): Promise<void> {
    const fields = Object.entries(equipmentFrom(all)).filter(([name]) => name in changed);
    return editRecord('unit', id, Object.fromEntries(fields));
  }

  return (
    <LoadedScreen title="Edit unit" live={useUnit(id)} what="unit">
      {({ unit }) => (
        <FormScreen title="Edit unit" values={valuesOf(equipmentOf(unit))} onSave={save}>
          <UnitFields unitId={id} unnumbered={unit.serial === '' && !unit.plateUnreadable} />
        </FormScreen>
      )}
    </LoadedScreen>
  );
}
