import type { Person, Signature } from '@hvac/core/certificates/records';
import { problemsOf } from '@hvac/core/certificates/problems';
import { reportOf } from '@hvac/core/certificates/report';
import { TEST_DECLARATIONS } from '@hvac/core/certificates/stages/recordWording';
import { proposalFor } from '@hvac/core/certificates/stages/stages';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormSheet } from '../../../../components/FormSheet';
import { Notice } from '../../../../components/Notice';
import { SignatureField } from '../../../../components/SignatureField';
import { Text } from '../../../../components/Text';
import { signTest } from '../../../../store/certificates/stages';
import { useEditor } from '../context';
import { TestFigures } from './TestFigures';
import { WorkDay } from './WorkDay';

function Signing({
  name,
  ...names
}: {
  name: 'engineer' | 'witness';
  signerName?: string;
  expectedName?: string;
}): ReactElement {
  const isEngineer = name === 'engineer';
  const { field, fieldState } = useController({ name, rules: { required: isEngineer && 'A signature is needed' } });
  return (
    <SignatureField
      label={isEngineer ? 'Engineer signature' : 'Witness signature'}
      hint={isEngineer ? undefined : 'Optional'}
      error={fieldState.error?.message}
      value={field.value}
      {...names}
      statement={TEST_DECLARATIONS[name]}
      onChange={field.onChange}
    />
  );
}

export function SignTestSheet({ signer, onClose }: { signer: Person; onClose(): void }): ReactElement {
  const editor = useEditor();
  const [seen] = useState(editor.get);
  const { doneOn, memberId } = proposalFor(seen, 'pressure', signer.id);
  const questions = problemsOf(seen).filter(({ path }) => path.startsWith('pressure.'));
  return (
    <FormSheet
      title="Sign the pressure test"
      saveLabel="Lock as signed"
      values={{ doneOn, engineer: null as Signature | null, witness: null as Signature | null }}
      onClose={onClose}
      onSave={(_, all) =>
        signTest(editor, seen.pressure, {
          doneOn: all.doneOn as string,
          engineer: { ...(all.engineer as Signature), signer },
          witness: all.witness,
        })
      }
    >
      <Text variant="muted">
        This makes a record that you can send today, and locks these figures. It is not the commissioning certificate.
      </Text>
      <TestFigures sections={reportOf(seen).filter(({ key }) => key === 'pressure')} />
      {questions.map(({ path, name, message }) => (
        <Notice key={path} tone="warning" title={name}>
          {message}
        </Notice>
      ))}
      {(memberId ?? signer.id) !== signer.id && (
        <Notice tone="warning">A colleague entered this test. Sign only if you carried it out.</Notice>
      )}
      <WorkDay label="Test date" />
      <Signing name="engineer" signerName={signer.displayName} />
      <Signing name="witness" expectedName={seen.pressure.witness} />
    </FormSheet>
  );
}
