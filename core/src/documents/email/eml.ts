import { base64 } from '@scure/base';
import { createMimeMessage } from 'mimetext/browser';
import { safeDraft, type MailDraft } from './draft';

const utf8 = new TextEncoder();

// mimetext lays out the message, and leaves encoding and line lengths to its caller.
const encodedLines = (bytes: Uint8Array): string => base64.encode(bytes).replace(/.{76}(?!$)/g, '$&\r\n');

function encodedWords(text: string): string {
  if (/^[\w ().,&'+-]{0,200}$/.test(text)) return text;
  const words = text.match(/.{1,11}/gsu) ?? [];
  return words.map((word) => `=?utf-8?B?${base64.encode(utf8.encode(word))}?=`).join('\r\n ');
}

/** An unsent message. It names no sender, so the mail app that opens it uses the user's own account. */
export function toEml(draft: MailDraft): Uint8Array {
  const { to, cc, subject, body, attachments } = safeDraft(draft);
  const message = createMimeMessage();
  for (const field of message.headers.fields) {
    if (field.name === 'From' || field.name === 'Message-ID') field.disabled = true;
    if (field.name === 'Subject') field.dump = () => encodedWords(subject);
  }
  if (to.length > 0) message.setTo([...to]);
  if (cc.length > 0) message.setCc([...cc]);
  message.setSubject(subject);
  message.setHeader('X-Unsent', '1');
  const text = utf8.encode(body.replace(/\r?\n/g, '\r\n'));
  message.addMessage({ contentType: 'text/plain', encoding: 'base64', data: encodedLines(text) });
  for (const { name, mime, bytes } of attachments) {
    message.addAttachment({ filename: encodedWords(name), contentType: mime, data: encodedLines(bytes) });
  }
  return utf8.encode(`${message.asRaw()}\r\n`);
}
