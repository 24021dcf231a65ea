import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Chips, type Option } from './Choice';
import { Select } from './Select';

const MOST_CHIPS = 4;

interface Props {
  name: string;
  label: string;
  hint?: string;
  options: readonly Option<string>[];
}

/** One choice, bound to a value of the surrounding form: chips for a few options and a list for more. */
export function FormChoice({ name, ...props }: Props): ReactElement {
  const { value, onChange } = useController({ name }).field;
  const Control = props.options.length > MOST_CHIPS ? Select : Chips<string>;
  return <Control {...props} value={value} onChange={(chosen: string | null) => chosen && onChange(chosen)} />;
}
