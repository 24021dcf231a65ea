import { DECLARATIONS } from '@hvac/core/certificates/declarations';
import type { ReactElement } from 'react';
import { SignatureField } from '../../../components/SignatureField';
import { useDraft, useEditor } from './context';
import type { Entry } from './entries';

export function SignatureRow({ field, error }: Entry): ReactElement {
  const draft = useDraft();
  const { change, engineerName } = useEditor();
  const key = field.path as keyof typeof DECLARATIONS;
  return (
    <SignatureField
      label={field.label}
      error={error}
      value={draft[key]}
      name={key === 'engineerSignature' ? engineerName : draft.customer.name}
      statement={DECLARATIONS[key]}
      onChange={(signature) => void change((latest) => ({ ...latest, [key]: signature }))}
    />
  );
}
