import { rejectReasonProblem } from '@hvac/core/certificates/transitions';
import { wordedConcerns } from '@hvac/core/certificates/wording/concerns';
import type { Stored } from '@hvac/core/records/kinds';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FormText } from '../../components/FormText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colours } from '../../constants/theme';
import { usePlacement } from '../../navigation/placement';
import { useMissingCount } from '../../store/certificates/approvals';
import { approveCertificate, rejectCertificate } from '../../store/certificates/commands';
import { useStanding } from '../../store/client';
import { confirm, toast } from '../../store/feedback';
import { useReadOnly } from '../../store/team/readOnly';
import { askingFirst } from '../account/entrance/useWayBack';

type Pending = Stored<'certificate'>;

/** The certificate, if it is this member's to approve now. */
export function useAwaitsMe(certificate: Pending | undefined): Pending | null {
  const { role } = useStanding();
  const readOnly = useReadOnly();
  return certificate?.body.status === 'pending' && role === 'master' && !readOnly ? certificate : null;
}

function arrivalLine(photos: number, missing: number | null | undefined): string {
  if (missing === undefined) return 'Checking its photos…';
  if (missing === null) return "Can't check its photos with no signal";
  if (missing > 0) return `${photos - missing} of ${photos} photos have arrived`;
  if (photos === 0) return 'It has no photos';
  if (photos === 1) return 'Its photo has arrived';
  return `${photos === 2 ? 'Both' : `All ${photos}`} photos have arrived`;
}

function RejectSheet({ certificate, onClose }: { certificate: Pending; onClose: () => void }): ReactElement {
  const { control, handleSubmit, formState } = useForm({ defaultValues: { reason: '' } });
  const submit = handleSubmit(async ({ reason }) => {
    await rejectCertificate(certificate.id, reason, certificate.op);
    toast('Rejected and returned to the engineer');
    onClose();
  });
  return (
    <Sheet
      title="Reject this certificate"
      onClose={askingFirst(formState.isDirty, onClose)}
      footer={<Button variant="danger" label="Reject and return" onPress={submit} />}
    >
      <FormText
        control={control}
        name="reason"
        label="Reason"
        hint="The engineer sees this, and can edit and submit again."
        multiline
        autoFocus
        maxLength={1000}
        rules={{ validate: (text) => rejectReasonProblem(text) ?? true }}
      />
    </Sheet>
  );
}

export function ApprovalActions({ certificate }: { certificate: Pending }): ReactElement {
  const { id, op, body } = certificate;
  const [rejecting, setRejecting] = useState(false);
  const photoIds = body.photos.map(({ image }) => image.id);
  const missing = useMissingCount(photoIds);
  const complete = missing === 0;
  const line = arrivalLine(photoIds.length, missing);

  // Beside a list, the keyboard starts here instead of behind every other row and page.
  const start = useRef<View>(null);
  const besideList = Boolean(usePlacement().pane);
  useEffect(() => {
    if (besideList) start.current?.focus();
  }, [besideList]);

  async function approve(): Promise<void> {
    const caution = complete ? '' : 'Not all of its photos are known to have arrived, and its PDF needs them. ';
    const open = wordedConcerns(body).filter(({ state }) => state === 'open');
    const concerns = open.map(({ title }) => `${title}. `).join('');
    const message = `${concerns}${caution}The certificate for ${body.customer.name} gets the next number and can't be changed afterwards.`;
    if (!(await confirm({ title: 'Approve and issue?', message, label: 'Approve and issue' }))) return;
    await approveCertificate(id, op);
    toast('Approved');
  }

  return (
    <>
      <View ref={start} tabIndex={-1} aria-live="polite" style={{ outlineWidth: 0 }}>
        <Row>
          <Icon
            name={complete ? 'check-circle' : 'hourglass-top'}
            size={18}
            colour={complete ? colours.success : colours.accentText}
          />
          <Text variant="label">{line}</Text>
        </Row>
      </View>
      <Row>
        <Button grow variant="danger" icon="undo" label="Reject" onPress={() => setRejecting(true)} />
        <Button grow variant="accent" icon="verified" label="Approve" onPress={approve} />
      </Row>
      {rejecting && <RejectSheet certificate={certificate} onClose={() => setRejecting(false)} />}
    </>
  );
}
