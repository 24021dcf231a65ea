import { equipmentOf } from '@hvac/core/certificates/subject';
import type { Id } from '@hvac/core/records/common';
import { oneLine } from '@hvac/core/reminders/wording';
import type { ReactElement } from 'react';
import { FormChoice } from '../../components/FormChoice';
import { FormScreen } from '../../components/FormScreen';
import { LoadedScreen } from '../../components/LoadedScreen';
import { useParams } from '../../navigation/useNav';
import { editRecord, useUnit } from '../../store/customers/records';
import { useSites } from '../../store/customers/queries';
import { UnitFields } from './UnitFields';
import { equipmentFrom, valuesOf, type UnitValues } from './unitValues';

type Values = UnitValues & { siteId: Id };

function SiteField({ customerId }: { customerId: Id | null }): ReactElement | null {
  const options = useSites(customerId).data?.map(({ id, address }) => ({ value: id, label: oneLine(address) })) ?? [];
  return options.length > 1 ? <FormChoice name="siteId" label="Site" options={options} /> : null;
}

export default function EditUnitScreen(): ReactElement {
  const { id } = useParams('EditUnit');

  function save(changed: Partial<Values>, all: Values): Promise<void> {
    const fields = Object.entries(equipmentFrom(all)).filter(([name]) => name in changed);
    return editRecord('unit', id, Object.fromEntries(fields));
  }

  return (
    <LoadedScreen title="Edit unit" live={useUnit(id)} what="unit">
      {({ unit, customerId }) => (
        <FormScreen title="Edit unit" values={{ ...valuesOf(equipmentOf(unit)), siteId: unit.siteId }} onSave={save}>
          <SiteField customerId={customerId} />
          <UnitFields unitId={id} />
        </FormScreen>
      )}
    </LoadedScreen>
  );
}
