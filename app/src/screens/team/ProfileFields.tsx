import type { EngineerCategory, Member } from '@hvac/core/team/records';
import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { Chips, type Option } from '../../components/Choice';
import { FormText } from '../../components/FormText';
import { required } from '../../components/fieldRules';

export type ProfileValues = Pick<Member, 'displayName' | 'fgasOperativeNo' | 'category'>;

const CATEGORIES: Option<EngineerCategory>[] = (['I', 'II', 'III', 'IV'] as const).map((value) => ({
  value,
  label: value,
}));

/** For a `FormProvider` whose values include `ProfileValues`. */
export function ProfileFields(): ReactElement {
  const { control } = useFormContext<ProfileValues>();
  return (
    <>
      <FormText
        control={control}
        name="displayName"
        label="Engineer's name"
        entry="name"
        maxLength={100}
        rules={required('Enter your name as it should print on certificates.')}
      />
      <FormText control={control} name="fgasOperativeNo" label="F-Gas operative number" entry="code" maxLength={40} />
      <Controller
        control={control}
        name="category"
        render={({ field: { value, onChange } }) => (
          <Chips
            label="F-Gas category"
            options={CATEGORIES}
            value={value}
            onChange={(chosen) => onChange(chosen === value ? null : chosen)}
          />
        )}
      />
    </>
  );
}
