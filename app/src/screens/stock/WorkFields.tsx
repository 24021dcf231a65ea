import { GAS_ORIGINS, reasonsFor } from '@hvac/core/certificates/sections/refrigerant';
import { optionsOf } from '@hvac/core/certificates/fields';
import type { GasLine } from '@hvac/core/certificates/records';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Chips } from '../../components/Choice';
import { FormChoice } from '../../components/FormChoice';
import { FormText } from '../../components/FormText';
import { Stack } from '../../components/Layout';
import { TextField } from '../../components/TextField';
import { useSystems } from '../../store/stock/stock';

function UnitField(): ReactElement {
  const [search, setSearch] = useState('');
  const found = useSystems(search);
  const { field, fieldState } = useController({
    name: 'unitId',
    rules: { validate: (id) => id !== null || search.trim() === '' || 'Choose a unit, or clear the search.' },
  });
  const missing = search.trim() !== '' && found.length === 0;
  return (
    <Stack gap="sm">
      <TextField
        label="Unit"
        placeholder="Customer, serial or asset reference"
        hint={missing ? 'No unit matches.' : 'The gas then shows in its F-Gas log.'}
        error={fieldState.error?.message}
        autoCorrect={false}
        maxLength={200}
        value={search}
        onChangeText={(text) => {
          setSearch(text);
          field.onChange(null);
        }}
      />
      {found.length > 0 && (
        <Chips bare label="Units found" options={found} value={field.value} onChange={field.onChange} />
      )}
    </Stack>
  );
}

/** What a unit's log needs to know of gas that is on no certificate. */
export function WorkFields({ direction }: Pick<GasLine, 'direction'>): ReactElement {
  const [unitId, origin] = useWatch({ name: ['unitId', 'origin'] });
  return (
    <>
      <UnitField />
      {unitId !== null && (
        <FormChoice name="reason" label="Reason" options={optionsOf<string>(reasonsFor(direction))} />
      )}
      {unitId !== null && direction === 'added' && (
        <FormChoice name="origin" label="Origin" options={optionsOf(GAS_ORIGINS)} />
      )}
      {unitId !== null && origin !== null && origin !== 'virgin' && (
        <>
          <FormText name="facility.name" label="Facility" entry="name" maxLength={120} />
          <FormText name="facility.address" label="Facility address" maxLength={300} />
          <FormText name="facility.certNo" label="Facility certificate number" entry="code" maxLength={60} />
        </>
      )}
    </>
  );
}
