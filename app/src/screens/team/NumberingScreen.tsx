import { PREFIX_RULE, readPrefix } from '@hvac/core/team/numbering';
import { certificateNumber } from '@hvac/core/protocol/terms';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormScreen } from '../../components/FormScreen';
import { FormText } from '../../components/FormText';
import { Text } from '../../components/Text';
import { useStanding } from '../../store/client';
import { setPrefix, useNextNumber } from '../../store/team/team';
import { MastersOnly } from './MastersOnly';

const TITLE = 'Certificate numbers';

function PrefixField(): ReactElement {
  const { prefix } = useStanding();
  const next = useNextNumber();
  const { control } = useFormContext<{ prefix: string }>();
  const typed = readPrefix(useWatch({ control, name: 'prefix' }));
  const example = next.data && certificateNumber(typed ?? prefix, new Date().getFullYear(), next.data);
  return (
    <FormText
      control={control}
      name="prefix"
      label="Certificate prefix"
      entry="code"
      maxLength={20}
      hint={example ? `The next certificate will be ${example}.` : next.error?.message}
      rules={{ validate: (text) => !!readPrefix(text) || PREFIX_RULE }}
    />
  );
}

export default function NumberingScreen(): ReactElement {
  const { prefix } = useStanding();
  return (
    <MastersOnly title={TITLE}>
      <FormScreen title={TITLE} values={{ prefix }} onSave={(_, all) => setPrefix(readPrefix(all.prefix) ?? prefix)}>
        <PrefixField />
        <Text variant="muted">Issued certificates keep their numbers. The count carries on from year to year.</Text>
      </FormScreen>
    </MastersOnly>
  );
}
