import { MAX_NUMBER } from '@hvac/core/protocol/terms';
import { readCounter } from '@hvac/core/team/numbering';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormText } from '../../../components/FormText';
import { Card } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { Founding } from '../../../sync/backup/revive';

interface Props {
  founding: Founding;
  /** Where it comes from. */
  about: string;
  onConfirm: (lastNumber: number) => Promise<void>;
}

/** The last step of setting a company up again, from a saved copy or from this device. */
export function BringBack({ founding: { lastNumber, company }, about, onConfirm }: Props): ReactElement {
  const { control, handleSubmit } = useForm({ defaultValues: { last: String(lastNumber) } });
  const isLater = (count: number | null): boolean => count !== null && count >= lastNumber && count < MAX_NUMBER;
  return (
    <>
      <Card gap="xs">
        <Text variant="heading">{company.name}</Text>
        <Text variant="muted">{`${about} You keep the same recovery code. Colleagues will need new invites.`}</Text>
      </Card>
      <FormText
        control={control}
        name="last"
        label="Last certificate number"
        entry="whole"
        hint="The digits at the end. If you or a colleague issued a later one, raise it, so that no number is used twice."
        rules={{ validate: (text) => isLater(readCounter(text)) || `Enter ${lastNumber} or a later number.` }}
      />
      <Button
        variant="accent"
        label="Bring the company back"
        onPress={handleSubmit(({ last }) => onConfirm(readCounter(last) ?? lastNumber))}
      />
    </>
  );
}
