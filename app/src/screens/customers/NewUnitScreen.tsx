import { blankEquipment } from '@hvac/core/certificates/blank';
import { titleOf } from '@hvac/core/customers/details';
import type { Id } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Notice } from '../../components/Notice';
import { useParams } from '../../navigation/useNav';
import { addUnit, useUnit } from '../../store/customers/records';
import { replaceUnit } from '../../store/customers/repairs';
import { UnitFields } from './UnitFields';
import { equipmentFrom, valuesOf } from './unitValues';

function Replacement({ id }: { id: Id }): ReactElement {
  return (
    <LoadedScreen title="Replace unit" live={useUnit(id)} what="unit">
      {({ unit }) => (
        <FormScreen
          title="Replace unit"
          values={valuesOf({ ...blankEquipment(), assetRef: unit.assetRef, location: unit.location })}
          onSave={(_, all) => replaceUnit(id, equipmentFrom(all))}
        >
          <Notice title="Enter the new unit">
            {`It takes over the service date of ${titleOf('unit', unit)}, which keeps its own history and label.`}
          </Notice>
          <UnitFields />
        </FormScreen>
      )}
    </LoadedScreen>
  );
}

export default function NewUnitScreen(): ReactElement {
  const params = useParams('NewUnit');
  if ('replaces' in params) return <Replacement id={params.replaces} />;
  return (
    <FormScreen
      title="Add unit"
      values={valuesOf(blankEquipment())}
      onSave={(_, all) => addUnit(params.siteId, equipmentFrom(all))}
    >
      <UnitFields />
    </FormScreen>
  );
}
