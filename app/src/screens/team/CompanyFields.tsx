import type { Company } from '@hvac/core/team/records';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormText } from '../../components/FormText';
import { optionalEmail, required } from '../../components/fieldRules';

export type CompanyValues = Pick<Company, 'name' | 'address' | 'phone' | 'email' | 'fgasCertNo'>;

/** For a `FormProvider` whose values include `CompanyValues`. */
export function CompanyFields(): ReactElement {
  const { control } = useFormContext<CompanyValues>();
  return (
    <>
      <FormText
        control={control}
        name="name"
        label="Company name"
        entry="name"
        maxLength={120}
        rules={required("Enter the company's name.")}
      />
      <FormText control={control} name="address" label="Company address" entry="name" multiline maxLength={400} />
      <FormText control={control} name="phone" label="Company phone" entry="phone" maxLength={40} />
      <FormText
        control={control}
        name="email"
        label="Company email"
        entry="email"
        maxLength={254}
        rules={optionalEmail}
      />
      <FormText
        control={control}
        name="fgasCertNo"
        label="F-Gas company certificate number"
        entry="code"
        maxLength={40}
      />
    </>
  );
}
