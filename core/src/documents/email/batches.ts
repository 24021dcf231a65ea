/** Encoding adds a third, which keeps an email under the 20 MB that the stricter mail services allow. */
export const MAX_EMAIL_BYTES = 14_000_000;

/** Files in their order, in as few emails as will carry them. One email never holds two recipients' files. */
export function intoEmails<File extends { recipient: string; bytes: number }>(files: readonly File[]): File[][] {
  const emails: File[][] = [];
  const filling = new Map<string, { files: File[]; bytes: number }>();
  for (const file of files) {
    let email = filling.get(file.recipient);
    if (!email || email.bytes + file.bytes > MAX_EMAIL_BYTES) {
      email = { files: [], bytes: 0 };
      filling.set(file.recipient, email);
      emails.push(email.files);
    }
    email.files.push(file);
    email.bytes += file.bytes;
  }
  return emails;
}
