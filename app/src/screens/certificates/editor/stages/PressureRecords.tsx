import { standingRecords } from '@hvac/core/certificates/stages/held';
import { hasOutcome, runsOf } from '@hvac/core/certificates/stages/runs';
import { signingProblem } from '@hvac/core/certificates/stages/signing';
import type { Id } from '@hvac/core/records/common';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button';
import { required } from '../../../../components/fieldRules';
import { FormSheet } from '../../../../components/FormSheet';
import { FormText } from '../../../../components/FormText';
import { Notice } from '../../../../components/Notice';
import { Text } from '../../../../components/Text';
import { usePeople, withdrawTest } from '../../../../store/certificates/stages';
import { getClient } from '../../../../store/client';
import { PressureRecordCard } from '../../../documents/PressureRecordCard';
import { useDraft, useEditor } from '../context';
import { SignTestSheet } from './SignTestSheet';
import { TestFigures } from './TestFigures';

function WithdrawSheet({ id, onClose }: { id: Id; onClose(): void }): ReactElement {
  const editor = useEditor();
  return (
    <FormSheet
      title="Withdraw the signed test"
      saveLabel="Withdraw"
      values={{ reason: '' }}
      onClose={onClose}
      onSave={(_, { reason }) => withdrawTest(editor, id, reason)}
    >
      <Text variant="muted">
        Its figures open again. The reason goes in the audit trail and on the certificate. Tell anyone who was sent the
        record.
      </Text>
      <FormText name="reason" label="Reason" multiline maxLength={500} rules={required('Give a reason.')} />
    </FormSheet>
  );
}

function SignButton(): ReactElement | null {
  const { get, saved } = useEditor();
  const signer = usePeople().data?.find(({ id }) => id === getClient().memberId);
  const [signing, setSigning] = useState(false);
  async function open(): Promise<void> {
    await saved();
    const problem = signingProblem(get());
    if (problem) throw new Error(problem);
    setSigning(true);
  }
  if (!signer) return null;
  return (
    <>
      <Button variant="link" icon="draw" label="Sign and send this test now" onPress={open} style={styles.link} />
      {signing && <SignTestSheet signer={signer} onClose={() => setSigning(false)} />}
    </>
  );
}

/** The draft's signed pressure tests, or the way to sign one once it has a result. */
export function PressureRecords(): ReactElement {
  const { id } = useEditor();
  const draft = useDraft();
  const { type, pressure, pressureRecords } = draft;
  const [withdrawing, setWithdrawing] = useState<Id | null>(null);
  const standing = standingRecords(draft);
  const isSignable =
    type === 'commissioning' && pressure.performed && runsOf(pressure).some(({ run }) => hasOutcome(run));
  return (
    <>
      {standing.length > 1 && (
        <Notice tone="danger">This test was signed on two devices. Withdraw the record that should not stand.</Notice>
      )}
      {standing.map((record) => (
        <PressureRecordCard key={record.id} certificateId={id} record={record}>
          <TestFigures sections={record.wording.sections} />
          <Button
            variant="link"
            icon="lock-open"
            label="Withdraw to change it"
            onPress={() => setWithdrawing(record.id)}
            style={styles.link}
          />
        </PressureRecordCard>
      ))}
      {standing.length === 0 && isSignable && <SignButton />}
      {pressureRecords.map(
        (record) => record.withdrawn && <PressureRecordCard key={record.id} certificateId={id} record={record} />,
      )}
      {withdrawing && <WithdrawSheet id={withdrawing} onClose={() => setWithdrawing(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
