import type { CertificateEvent } from '@hvac/core/certificates/records';
import { safeDraft, type MailDraft } from '@hvac/core/documents/email/draft';
import { setStringAsync } from 'expo-clipboard';
import { MailComposerStatus, composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform, Share } from 'react-native';
import { scratchFile } from './scratch';
import { shareFile } from './share';

/** The most that is known of what became of a draft. */
export type MailOutcome = Exclude<CertificateEvent['action'], 'labelPrinted'> | 'cancelled';

export type MailRoute = 'composer' | 'shareSheet' | 'download';

/** What `composeMail` will do, so that a screen can say so first. */
export async function mailRoute(): Promise<MailRoute> {
  return (await isAvailableAsync()) ? 'composer' : 'shareSheet';
}

/** The share sheet takes one file at a time and no recipient, so the address waits on the clipboard. */
async function shareInstead({ to, subject, body, attachments }: Required<MailDraft>): Promise<MailOutcome> {
  if (to.length > 0) await setStringAsync(to.join(', '));
  for (const attachment of attachments) await shareFile(attachment);
  if (attachments.length > 0) return 'shared';
  const { action } = await Share.share({ title: subject, message: body }, { subject });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}

/** Opens the mail composer, or the share sheet when there is no mail account. A browser downloads an `.eml` draft. */
export async function composeMail(given: MailDraft): Promise<MailOutcome> {
  const draft = safeDraft(given);
  if ((await mailRoute()) === 'shareSheet') return shareInstead(draft);
  const { status } = await composeAsync({
    recipients: [...draft.to],
    ccRecipients: [...draft.cc],
    subject: draft.subject,
    body: draft.body,
    isHtml: false,
    attachments: draft.attachments.map(({ name, bytes }) => {
      const file = scratchFile(name);
      file.write(bytes);
      return file.uri;
    }),
  });
  // Android answers "sent" whatever the user did.
  if (Platform.OS !== 'ios') return 'openedInMail';
  if (status === MailComposerStatus.CANCELLED) return 'cancelled';
  return status === MailComposerStatus.SENT ? 'mailSent' : 'openedInMail';
}
