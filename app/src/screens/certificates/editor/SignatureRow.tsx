import { owesPassReason } from '@hvac/core/certificates/concerns';
import { declaration, type SignatureKey } from '@hvac/core/certificates/declarations';
import { personOf } from '@hvac/core/certificates/people';
import { UNKNOWN_MEMBER } from '@hvac/core/team/records';
import type { ReactElement } from 'react';
import { Field } from '../../../components/Field';
import { SignatureField } from '../../../components/SignatureField';
import { Text } from '../../../components/Text';
import { getClient } from '../../../store/client';
import { useRecord } from '../../../store/live';
import { useDraft, useEditor } from './context';
import type { Entry } from './entries';

/** The engineer's box is signed by whoever is signed in, whoever started the draft. */
export function SignatureRow({ field, error }: Entry): ReactElement {
  const draft = useDraft();
  const { change } = useEditor();
  const key = field.path as SignatureKey;
  const { memberId } = getClient();
  const profile = useRecord('member', memberId).data?.body ?? UNKNOWN_MEMBER;
  const signer = key === 'engineerSignature' ? personOf(memberId, profile) : undefined;
  if (!draft[key] && owesPassReason(draft)) {
    return (
      <Field label={field.label}>
        <Text variant="muted">Give the reason above first, or change the overall result.</Text>
      </Field>
    );
  }
  return (
    <SignatureField
      label={field.label}
      error={error}
      value={draft[key]}
      signerName={signer?.displayName}
      statement={declaration(key, draft)}
      onChange={(signature) =>
        void change((latest) => ({ ...latest, [key]: { ...signature, ...(signer && { signer }) } }))
      }
    />
  );
}
