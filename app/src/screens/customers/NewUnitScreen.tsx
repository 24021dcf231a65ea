import { blankEquipment } from '@hvac/core/certificates/blank';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { useParams } from '../../navigation/useNav';
import { addUnit } from '../../store/customers/records';
import { UnitFields } from './UnitFields';
import { equipmentFrom, valuesOf } from './unitValues';

export default function NewUnitScreen(): ReactElement {
  const { siteId } = useParams('NewUnit');
  return (
    <FormScreen
      title="Add unit"
      values={valuesOf(blankEquipment())}
      onSave={(_, all) => addUnit(siteId, equipmentFrom(all))}
    >
      <UnitFields />
    </FormScreen>
  );
}
