import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Result> = Omit<TextFieldProps, 'defaultValue'> &
  Pick<UseControllerProps<Values, FieldPath<Values>, Result>, 'control' | 'name' | 'rules'>;

/** A text field bound to a react-hook-form value. A failed submit focuses the first one in error. */
export function FormText<Values extends FieldValues, Result = Values>({
  control,
  name,
  rules,
  ...rest
}: Props<Values, Result>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <TextField ref={ref} value={value ?? ''} onChangeText={onChange} onBlur={onBlur} error={error?.message} {...rest} />
  );
}
