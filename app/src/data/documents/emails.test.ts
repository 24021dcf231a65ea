import { markingOf } from '@hvac/core/documents/certificate/source';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { multiCertificate, signed, splitCertificate } from '../../../../core/test/certificates';
import { putDraft } from '../../../test/support/certificates';
import { signedIn } from '../../../test/support/company';
import { correctCertificate, editDraft, submitCertificate } from '../certificates/commands';
import { listCertificates } from '../certificates/list';
import { planEmails, recordEvents } from './emails';
import { certificateSource } from './source';

let me;
let client;
beforeAll(async () => {
  me = await signedIn();
  client = me.client;
});
afterAll(() => me.close());

async function issue(id) {
  await submitCertificate(client, id);
  await client.sync.run();
  return id;
}

test('an issued certificate keeps its branding, a draft follows the company’s, and a correction supersedes', async () => {
  const [issued, draft] = [await issue(await putDraft(client)), await putDraft(client)];
  await client.records.patch('company', client.companyId, { footerText: 'New footer' });
  const footerOf = async (id) => (await certificateSource(client, id)).certificate.snapshot.company.footerText;
  expect([await footerOf(issued), await footerOf(draft)]).toEqual(['', 'New footer']);

  const correction = await correctCertificate(client, issued);
  expect(markingOf(await certificateSource(client, issued))).toBeUndefined();
  await editDraft(client, correction, (body) => signed(body));
  const { number } = (await certificateSource(client, await issue(correction))).issue;
  expect(markingOf(await certificateSource(client, issued))).toBe(`SUPERSEDED – replaced by ${number}`);

  const plan = await planEmails(client, [issued, draft]);
  expect(plan).toMatchObject({
    unnumbered: 1,
    emails: [{ body: expect.stringContaining(`(superseded by ${number})`) }],
  });
});

test('emails go to the customer’s present address, and ask for one that is missing', async () => {
  const id = await issue(await putDraft(client, multiCertificate()));
  const { customerId } = (await client.records.get('certificate', id)).body;
  await client.records.patch('customer', customerId, { email: 'moved@llyr.example' });
  expect((await planEmails(client, [id, id])).emails).toMatchObject([
    { to: 'moved@llyr.example', askingFor: null, files: [{ part: 0 }] },
  ]);
  await client.records.patch('customer', customerId, { email: '' });
  expect((await planEmails(client, [id])).emails).toMatchObject([
    { to: 'sian@llyr.example', askingFor: { id: customerId } },
  ]);

  const waiting = async () => (await listCertificates(client.records, { status: 'toEmail', ids: [id] })).length;
  expect(await waiting()).toBe(1);
  await recordEvents(client, [id], 'openedInMail', '');
  expect(await waiting()).toBe(0);
});

test('photo annexes that one email cannot carry follow in more', async () => {
  const photo = () => ({
    image: { id: client.newId(), mime: 'image/jpeg', bytes: 400_000, width: 1600, height: 1200 },
    caption: '',
    takenAt: '2027-01-06T10:00:00.000Z',
  });
  const id = await issue(await putDraft(client, { ...splitCertificate(), photos: Array.from({ length: 130 }, photo) }));
  const { emails } = await planEmails(client, [id]);
  expect(emails.map(({ files }) => files.map(({ part }) => part))).toEqual([[0], [1, 2]]);
  expect(emails[1].subject).toBe(`${emails[0].subject} (more photos)`);
});

test('a draft is previewed as it would be issued', async () => {
  const split = splitCertificate();
  const id = await putDraft(client, { ...split, equipment: { ...split.equipment, refrigerant: 'r-32' } });
  expect((await certificateSource(client, id)).certificate.equipment.refrigerant).toBe('R32');
});
