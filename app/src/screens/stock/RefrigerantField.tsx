import { COMMON_GASES, findRefrigerant, refrigerantName } from '@hvac/core/certificates/fgas/refrigerants';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Chips } from '../../components/Choice';
import { FormText } from '../../components/FormText';
import { Stack } from '../../components/Layout';
import { required } from '../../components/fieldRules';

const COMMON = COMMON_GASES.map((gas) => ({ value: gas, label: gas }));

/** Any gas, typed in any spelling, with the commonest one tap away. */
export function RefrigerantField({ name, optional }: { name: string; optional?: boolean }): ReactElement {
  const { setValue } = useFormContext();
  const typed: string = useWatch({ name });
  const unlisted = typed.trim().length > 2 && !findRefrigerant(typed);
  return (
    <Stack gap="sm">
      <FormText
        name={name}
        label="Refrigerant"
        entry="code"
        maxLength={40}
        hint={unlisted ? 'This gas is not in the list. Check the spelling.' : undefined}
        rules={optional ? undefined : required('Enter the gas, such as R32.')}
      />
      <Chips
        bare
        label="Common gases"
        options={COMMON}
        value={refrigerantName(typed)}
        onChange={(gas) => setValue(name, gas, { shouldDirty: true, shouldValidate: true })}
      />
    </Stack>
  );
}
