import { workDayProblem } from '@hvac/core/certificates/stages/signing';
import type { IsoDate } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DateField } from '../../../../components/DateField';
import { getClient } from '../../../../store/client';

/** The day of a stage, as `doneOn` in the surrounding form. */
export function WorkDay({ label }: { label: string }): ReactElement {
  const validate = (day: IsoDate | null): string | true => workDayProblem(day, getClient().clock.now()) ?? true;
  const { field, fieldState } = useController({ name: 'doneOn', rules: { validate } });
  return <DateField label={label} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}
