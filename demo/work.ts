import { localDate, monthsAfter } from '@hvac/core/dates/dates';
import type { Certificate } from '@hvac/core/certificates/records';
import type { Id, Photo } from '@hvac/core/records/common';
import { duplicateCertificate, editDraft, startCertificate } from '../app/src/data/certificates/commands';
import type { Client } from '../app/src/sync/types';
import { multiCertificate, signatureOf, splitCertificate, vrfCertificate } from '../core/test/certificates';
import { photoOf } from '../core/test/photos';

const TRADES = ['Dental', 'Bakery', 'Veterinary', 'Opticians', 'Gym', 'Library', 'Café', 'Pharmacy'];
const PLACES = ['Harbour', 'Northgate', 'Mill Lane', 'Riverside', 'Oak Street'];
/** Light enough to print as it is, so it needs no print copy. */
const PHOTO_SIZE = { width: 560, height: 420 };
let picture: Uint8Array | undefined;

async function unitPhoto({ media, clock }: Client): Promise<Photo> {
  picture ??= photoOf(0, PHOTO_SIZE.width, PHOTO_SIZE.height);
  const image = { ...(await media.add(picture, 'image/jpeg')), ...PHOTO_SIZE };
  return { image, caption: 'Outdoor unit (drawn, not photographed)', takenAt: clock.now().toISOString() };
}

function signedNow(client: Client, draft: Certificate, engineerName: string): Certificate {
  const signedAt = client.clock.now().toISOString();
  return {
    ...draft,
    engineerSignature: signatureOf(engineerName, signedAt),
    customerSignature: signatureOf('Sample Customer', signedAt),
  };
}

/** A signed commissioning draft for the `nth` made-up customer, dated today by the client's clock. */
export async function draftInstallation(client: Client, engineerName: string, nth: number): Promise<Id> {
  const job = nth % 9 === 4 ? vrfCertificate() : nth % 4 === 2 ? multiCertificate() : splitCertificate();
  const place = PLACES[nth % PLACES.length];
  const id = await startCertificate(client, 'commissioning');
  const photos = nth % 3 === 1 ? [await unitPhoto(client)] : [];
  const serviceMonths = nth % 3 === 0 ? 6 : 12;
  await editDraft(client, id, ({ audit, engineerId }) => {
    const visitDate = localDate(client.clock.now());
    const draft: Certificate = {
      ...job,
      audit,
      engineerId,
      visitDate,
      serviceMonths,
      nextServiceDate: monthsAfter(visitDate, serviceMonths),
      customer: {
        name: `${place} ${TRADES[nth % TRADES.length]}`,
        email: `customer${nth}@sample.example`,
        phone: `0113 496 0${100 + nth}`,
      },
      site: { address: `${nth + 1} Sample Street\nLeeds LS${(nth % 12) + 1} 0ZZ`, region: 'GB' },
      equipment: { ...job.equipment, serial: `J0${48_200 + nth * 37}` },
      pressure: { ...job.pressure, tightness: { ...job.pressure.tightness, startedAt: null, endedAt: null } },
      gasLines: job.gasLines.map((line) => ({ ...line, id: client.newId() })),
      instruments: [],
      photos,
    };
    return signedNow(client, draft, engineerName);
  });
  return id;
}

/** A signed quick service of the unit on an earlier certificate, with nothing wrong. */
export async function draftService(client: Client, engineerName: string, earlier: Id): Promise<Id> {
  const id = await duplicateCertificate(client, earlier, 'serviceQuick');
  await editDraft(client, id, (draft) => {
    const checklist = draft.checklist.map((item) => ({ ...item, answer: 'done' as const }));
    const leakCheck = { ...draft.leakCheck, result: 'noLeak', method: 'electronic' } as const;
    return signedNow(client, { ...draft, checklist, leakCheck, result: 'pass' }, engineerName);
  });
  return id;
}
