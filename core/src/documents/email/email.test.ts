import fc from 'fast-check';
import PostalMime from 'postal-mime';
import { expect, test } from 'vitest';
import { company, multiCertificate, splitCertificate } from '../../../test/certificates';
import { MAX_EMAIL_BYTES, intoEmails } from './batches';
import { oneLine, parseAddresses } from './draft';
import { toEml } from './eml';
import { fillTemplate, templateValues } from './template';
import { templateProblem } from './wording';

const split = { certificate: splitCertificate(), title: 'Commissioning certificate', number: 'PA-2027-00001' };
const fill = (enclosed, template = {}) =>
  fillTemplate({ ...company, ...template }, templateValues(enclosed, company, 'Sam'));

test('the standard wording is filled in', () => {
  const { subject, body } = fill([split]);
  expect(subject).toBe('Commissioning certificate PA-2027-00001 from Pennine Air Ltd');
  expect(body).toContain('Dear Harbour Dental,');
  expect(body).toContain(
    '- Commissioning certificate PA-2027-00001, Consulting room, Daikin RXM35R5V1B, 6 Jan 2027\n\nNext service due: 6 Jan 2028',
  );
  expect(fill([split, { ...split, certificate: multiCertificate(), number: 'PA-2027-00002' }]).subject).toBe(
    '2 certificates from Pennine Air Ltd',
  );
});

test('a template takes any spelling of a field, drops blank lines and fills once', () => {
  const certificate = {
    ...split.certificate,
    nextServiceDate: null,
    customer: { name: '{phone}\r\nBcc: x@y.example $&' },
  };
  const template = {
    emailSubject: '{ Number }: {CUSTOMER}',
    emailBody: '{visit_date} at {site}\nDue {next service}\n{constructor}',
  };
  expect(fill([{ ...split, certificate }], template)).toEqual({
    subject: 'PA-2027-00001: {phone} Bcc: x@y.example $&',
    body: '6 Jan 2027 at 12 Wharf Street, Leeds LS2 7EQ\n{constructor}',
  });
  expect(templateProblem('{Next-Service} {customer}')).toBeNull();
  expect(templateProblem('Dear {custmer}')).toContain('{custmer} is not');
});

test('addresses are read as people paste them', () => {
  expect(parseAddresses(' "Shah, Priya" <p@a.example>; mailto:o\'neil@b.example c@c.example,\np@a.example')).toEqual({
    addresses: ['p@a.example', "o'neil@b.example", 'c@c.example'],
  });
  expect(parseAddresses(' ')).toEqual({ error: 'Enter an email address' });
  expect(parseAddresses('priya@harbour')).toEqual({ error: '“priya@harbour” is not an email address' });
  expect(() => toEml({ to: ['a@b.example\r\nBcc: x@y.example'], subject: 'S', body: '' })).toThrow(
    '“Bcc:” is not an email address',
  );
});

test('an independent parser reads back any draft, and finds no header that we did not write', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }),
    fc.constantFrom('Hi\r\nBcc: x@y.example', '=?utf-8?B?QQ==?=', '<script>\n.\n--'),
  );
  await fc.assert(
    fc.asyncProperty(
      text,
      text,
      fc.uint8Array({ minLength: 1, maxLength: 3000, size: 'max' }),
      async (subject, body, bytes) => {
        const attachments = ['A-1 - Harbour Dental.pdf', 'A-2 - Siân Llŷr; Tŷ Gwyn - Daikin RXM35R5V1B.pdf'].map(
          (name) => ({ name, mime: 'application/pdf', bytes }),
        );
        const eml = toEml({
          to: ['a@b.example; c@d.example'],
          cc: ['office@e.example'],
          subject: `S ${subject}`,
          body: `B ${body}`,
          attachments,
        });
        const read = await PostalMime.parse(eml);
        expect(read.headers.map(({ key }) => key).sort()).toEqual([
          'cc',
          'content-type',
          'date',
          'mime-version',
          'subject',
          'to',
          'x-unsent',
        ]);
        expect([...read.to, ...read.cc].map(({ address }) => address)).toEqual([
          'a@b.example',
          'c@d.example',
          'office@e.example',
        ]);
        expect(read.subject).toBe(oneLine(`S ${subject}`));
        expect(read.text.replaceAll('\r', '').trimEnd()).toBe(`B ${body}`.replaceAll('\r', '').trimEnd());
        expect(
          read.attachments.map(({ filename, mimeType, content }) => ({
            name: filename,
            mime: mimeType,
            bytes: new Uint8Array(content),
          })),
        ).toEqual(attachments);
        expect(new TextDecoder().decode(eml)).toMatch(/^([ -~]{0,998}\r\n)+$/);
      },
    ),
    { numRuns: 25 },
  );
});

test('an email holds one recipient’s files, in order, and no more than a mailbox takes', () => {
  const file = fc.record({ recipient: fc.constantFrom('a', 'b', 'c'), bytes: fc.integer({ min: 1, max: 10_000_000 }) });
  fc.assert(
    fc.property(fc.array(file), (files) => {
      const emails = intoEmails(files);
      for (const email of emails) {
        expect(new Set(email.map(({ recipient }) => recipient)).size).toBe(1);
        expect(email.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThanOrEqual(MAX_EMAIL_BYTES);
      }
      for (const name of 'abc') {
        const own = ({ recipient }) => recipient === name;
        expect(emails.flat().filter(own)).toEqual(files.filter(own));
      }
    }),
  );
  expect(intoEmails(['a', 'b', 'a'].map((recipient) => ({ recipient, bytes: 50_000 })))).toHaveLength(2);
});
