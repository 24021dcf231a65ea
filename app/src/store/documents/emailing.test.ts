import { signPressureTest } from '@hvac/core/certificates/stages/signing';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { actor, company, splitCertificate, withSigner } from '../../../../core/test/certificates';
import { mediaStore } from '../../../../core/test/documents';
import { putDraft } from '../../../test/support/certificates';
import { signedIn } from '../../../test/support/company';
import { submitCertificate } from '../../data/certificates/commands';
import { listCertificates } from '../../data/certificates/list';
import { planEmails } from '../../data/documents/emails';
import { composeMail } from '../../platform/mail';
import { useOpenClient } from '../client';
import { confirm } from '../feedback';
import { sendEmail } from './emailing';

vi.mock('../../platform/mail', () => ({ composeMail: vi.fn() }));
vi.mock('../../platform/share', () => ({}));
vi.mock('../feedback', () => ({ confirm: vi.fn() }));
vi.mock('./pdfMaker', () => ({
  newPdfMaker: () => ({ readMedia: async () => null, print: () => new Uint8Array([1]) }),
}));

let me;
beforeAll(async () => {
  me = await signedIn();
  useOpenClient.setState({ client: me.client });
});
afterAll(() => me.close());

test('a missing photo is asked about first, and only a draft that was handed over is recorded', async () => {
  const { client } = me;
  const photo = mediaStore().photo();
  const id = await putDraft(client, {
    ...splitCertificate(),
    photos: [{ ...photo, image: { ...photo.image, id: client.newId() } }],
  });
  await submitCertificate(client, id);
  await client.sync.run();
  const [email] = (await planEmails(client, [id])).emails;
  const send = () => sendEmail(email, { ...email, to: [email.to] }, false, () => {});
  const events = async () => (await client.records.list('certificateEvent', { parentId: id })).map(({ body }) => body);

  confirm.mockResolvedValueOnce(false);
  expect(await send()).toBe('cancelled');
  expect(confirm.mock.lastCall[0].message).toContain('missing: Photo 1.');
  expect(composeMail).not.toHaveBeenCalled();

  confirm.mockResolvedValue(true);
  composeMail.mockResolvedValueOnce('cancelled').mockResolvedValueOnce('openedInMail');
  expect(await send()).toBe('cancelled');
  expect(await events()).toEqual([]);
  await send();
  expect(await events()).toMatchObject([
    { action: 'openedInMail', detail: 'Addressed to priya@harbour-dental.example' },
  ]);
});

async function issued(changes) {
  const id = await putDraft(me.client, { ...splitCertificate(), ...changes });
  const { customerId } = await submitCertificate(me.client, id);
  await me.client.sync.run();
  return { id, customerId };
}

test('a typed address is kept only once the email has been handed over', async () => {
  const { records } = me.client;
  const { id, customerId } = await issued({});
  await records.patch('customer', customerId, { email: '' });
  const [email] = (await planEmails(me.client, [id])).emails;
  const kept = async (outcome) => {
    composeMail.mockResolvedValueOnce(outcome);
    await sendEmail(email, { ...email, to: ['typed@x.example'] }, false, () => {});
    return (await records.get('customer', customerId)).body.email;
  };
  expect([await kept('cancelled'), await kept('mailSent')]).toEqual(['', 'typed@x.example']);
});

test('an email of annexes alone is recorded, and leaves the certificate still to be emailed', async () => {
  const { records, newId } = me.client;
  const photo = mediaStore().photo();
  const photos = Array.from({ length: 61 }, () => ({ ...photo, image: { ...photo.image, id: newId() } }));
  const { id } = await issued({ photos });
  const [email] = (await planEmails(me.client, [id])).emails;
  confirm.mockResolvedValue(true);
  composeMail.mockResolvedValueOnce('mailSent');
  await sendEmail({ ...email, files: email.files.slice(1) }, { ...email, to: ['a@x.example'] }, false, () => {});
  expect(await records.list('certificateEvent', { parentId: id })).toMatchObject([
    { body: { action: 'mailSent', detail: 'Photo annex 1 only. Addressed to a@x.example' } },
  ]);
  expect(await listCertificates(records, { ids: [id] })).toMatchObject([{ toEmail: 1 }]);
});

test('sending a signed pressure test is recorded, and leaves the certificate still to be emailed', async () => {
  const { records, newId } = me.client;
  const { visitDate, engineerSignature } = withSigner({ ...splitCertificate(), engineerId: me.client.memberId });
  const signing = { id: newId(), actor, company, doneOn: visitDate, engineer: engineerSignature, witness: null };
  const id = await putDraft(me.client, signPressureTest(splitCertificate(), signing));
  const [email] = (await planEmails(me.client, [id], signing.id)).emails;
  composeMail.mockResolvedValueOnce('mailSent');
  await sendEmail(email, { ...email, to: ['a@x.example'] }, false, () => {});
  await submitCertificate(me.client, id);
  await me.client.sync.run();
  const [event, ...others] = await records.list('certificateEvent', { parentId: id });
  expect(event.body.detail).toMatch(/^Pressure test record [\w-]{14} only. Addressed to a@x.example$/);
  expect(others).toEqual([]);
  expect(await listCertificates(records, { ids: [id] })).toMatchObject([{ toEmail: 1 }]);
});
