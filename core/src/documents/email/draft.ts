import { isEmailAddress } from '../../text/email';

export interface Attachment {
  name: string;
  mime: string;
  bytes: Uint8Array;
}

/** A plain-text email for the user to read and send. */
export interface MailDraft {
  to: readonly string[];
  cc?: readonly string[];
  subject: string;
  body: string;
  attachments?: readonly Attachment[];
}

export const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** Reads one address or several, as people type and paste them: "Jo <jo@example.com>; office@example.com". */
export function parseAddresses(text: string): { addresses: string[] } | { error: string } {
  const addresses = text
    .replace(/"[^"]*"/g, '')
    .split(/[,;\n]/)
    .flatMap((entry) => (/<([^<>]*)>\s*$/.exec(entry)?.[1] ?? entry).split(/[\s\p{Cc}]+/u))
    .map((address) => address.replace(/^mailto:/i, ''))
    .filter(Boolean);
  const wrong = addresses.find((address) => !isEmailAddress(address));
  if (wrong) return { error: `“${wrong.slice(0, 60)}” is not an email address` };
  return addresses.length > 0 ? { addresses: [...new Set(addresses)] } : { error: 'Enter an email address' };
}

/** The draft with nothing in its headers that could start another header. */
export function safeDraft(draft: MailDraft): Required<MailDraft> {
  const checked = (entries: readonly string[] = []): string[] =>
    entries
      .filter((entry) => entry.trim() !== '')
      .flatMap((entry) => {
        const parsed = parseAddresses(entry);
        if ('error' in parsed) throw new Error(`${parsed.error}.`);
        return parsed.addresses;
      });
  const { to, cc, subject, body, attachments = [] } = draft;
  return { to: checked(to), cc: checked(cc), subject: oneLine(subject), body, attachments };
}
