import { parseAddresses } from '@hvac/core/documents/email/draft';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormText } from '../../components/FormText';
import { Icon } from '../../components/Icon';
import { Inset, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { required } from '../../components/fieldRules';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { colours } from '../../constants/theme';
import type { EmailPlan, PlannedEmail } from '../../data/documents/emails';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import type { MailOutcome, MailRoute } from '../../platform/mail';
import { documentEngine } from '../../store/documents/documents';
import { toast } from '../../store/feedback';
import { useStoppableWork } from '../../components/useStoppableWork';

const SEND_LABELS: Record<MailRoute, string> = {
  composer: 'Open in mail app',
  shareSheet: 'Share the PDF',
  download: 'Download email draft',
};

const OUTCOMES: Record<Exclude<MailOutcome, 'cancelled'>, string> = {
  mailSent: 'Handed to your mail app to send',
  openedInMail: 'Opened in your mail app',
  shared: 'Opened in the share sheet',
  draftDownloaded: 'Draft downloaded. Open it in your mail app and send it.',
  downloadedToAttach: 'Downloaded. Attach it to your email.',
};

interface Props {
  plan: EmailPlan & { route: MailRoute };
  position: number;
  email: PlannedEmail;
  onDone(to: string): void;
}

function addressProblem(text: unknown): string | true {
  const parsed = parseAddresses(String(text));
  return 'error' in parsed ? `${parsed.error}.` : true;
}

function addressHint({ askingFor, general }: PlannedEmail): string | undefined {
  if (askingFor) return `This ${askingFor.kind} has no address yet. It will be saved for next time.`;
  return general ? 'The customer’s address for all their sites. Edit a site to give it its own.' : undefined;
}

export function EmailForm({ plan, position, email, onDone }: Props): ReactElement {
  const { route, officeAddress, unnumbered, emails } = plan;
  const defaultValues = { to: email.to, subject: email.subject, body: email.body, copy: plan.copyToOffice };
  const { control, handleSubmit, formState } = useForm({ defaultValues });
  const markSaved = useLeaveGuard(formState.isDirty);
  const { run, busy, progress } = useStoppableWork('Making the PDF');

  const send = (pdfOnly: boolean): (() => Promise<unknown>) =>
    handleSubmit(async ({ to, subject, body, copy }) => {
      const draft = { to: [to], cc: copy ? [officeAddress] : [], subject, body };
      const outcome = await run(async (onProgress) =>
        (await documentEngine()).sendEmail(email, draft, pdfOnly, onProgress),
      );
      if (!outcome || outcome === 'cancelled') return;
      markSaved();
      toast(OUTCOMES[outcome]);
      onDone(to);
    });

  const footer = (
    <>
      {progress}
      <Button variant="accent" icon="mail" label={SEND_LABELS[route]} disabled={busy} onPress={send(false)} />
    </>
  );
  return (
    <Screen
      title="Email PDF"
      subtitle={emails.length > 1 ? `Email ${position + 1} of ${emails.length}` : undefined}
      footer={footer}
    >
      {unnumbered > 0 && position === 0 && (
        <Notice tone="warning">{`${unnumbered} of those chosen ${unnumbered === 1 ? 'has no number yet and is' : 'have no number yet and are'} left out.`}</Notice>
      )}
      {route === 'shareSheet' && (
        <Notice title="This phone has no mail account">
          Choose an app in the share sheet. The address is copied for you to paste.
        </Notice>
      )}
      <FormText
        control={control}
        name="to"
        label="To"
        entry="email"
        maxLength={1000}
        hint={addressHint(email)}
        rules={{ validate: addressProblem }}
      />
      <Inset gap="sm">
        {email.files.map(({ name }) => (
          <Row key={name}>
            <Icon name="picture-as-pdf" size={20} colour={colours.accentText} />
            <Text variant="label">{name}</Text>
          </Row>
        ))}
      </Inset>
      {route !== 'shareSheet' && (
        <>
          <FormText
            control={control}
            name="subject"
            label="Subject"
            maxLength={500}
            rules={required('Enter a subject.')}
          />
          <FormText control={control} name="body" label="Message" multiline style={{ minHeight: 260 }} />
          {officeAddress ? (
            <Controller
              control={control}
              name="copy"
              render={({ field }) => (
                <Toggle label="Copy to the office" hint={officeAddress} value={field.value} onChange={field.onChange} />
              )}
            />
          ) : null}
        </>
      )}
      {route === 'download' && (
        <>
          <Text variant="muted">
            The draft opens in a mail app such as Outlook. For webmail, download the PDF and attach it.
          </Text>
          <Button variant="outline" icon="download" label="Download PDF only" disabled={busy} onPress={send(true)} />
        </>
      )}
      {position < emails.length - 1 && (
        <Button variant="link" label="Skip this email" disabled={busy} onPress={() => onDone(email.to)} />
      )}
    </Screen>
  );
}
