import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { splitCertificate } from '../../../../core/test/certificates';
import { mediaStore } from '../../../../core/test/documents';
import { putDraft } from '../../../test/support/certificates';
import { signedIn } from '../../../test/support/company';
import { submitCertificate } from '../../data/certificates/commands';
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
