import type { ReactElement } from 'react';
import { SignatureField } from '../../components/SignatureField';
import { useDraft, useEditor } from './context';
import type { Entry } from './entries';

const STATEMENTS = {
  engineerSignature: 'I carried out the work on this certificate, and its readings are true.',
  customerSignature: 'The work on this certificate has been carried out and explained to me.',
};

export function SignatureRow({ field, error }: Entry): ReactElement {
  const draft = useDraft();
  const { change, engineerName } = useEditor();
  const key = field.path as keyof typeof STATEMENTS;
  return (
    <SignatureField
      label={field.label}
      error={error}
      value={draft[key]}
      name={key === 'engineerSignature' ? engineerName : draft.customer.name}
      statement={STATEMENTS[key]}
      onChange={(signature) => void change((latest) => ({ ...latest, [key]: signature }))}
    />
  );
}
