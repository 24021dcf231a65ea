import type { Id, ImageRef } from '@hvac/core/records/common';
import { issued, splitCertificate } from '../../../core/test/certificates';
import type { Client } from '../../src/sync/types';

/** Saves one record of every kind that a master types, with `text` in each and in a photo, which it returns. */
export async function fillEveryKind(client: Client, colleagueId: Id, text: string): Promise<ImageRef> {
  const { records, companyId, memberId, newId } = client;
  const at = client.clock.now().toISOString();
  const image = { ...(await client.media.add(new TextEncoder().encode(text), 'image/jpeg')), width: 1, height: 1 };
  const photo = { image, caption: text, takenAt: at };
  const [customerId, siteId, unitId, jobId] = [newId(), newId(), newId(), newId()];
  const [certificateId, stockItemId, cylinderId, conversationId] = [newId(), newId(), newId(), newId()];
  const draft = {
    ...splitCertificate(),
    engineerId: memberId,
    customerId,
    siteId,
    unitId,
    defects: text,
    photos: [photo],
  };
  const schedule = { serviceMonths: 12, importedDue: null, booking: null, snooze: null, retired: null };

  await records.patch('company', companyId, { footerText: text, logo: image });
  await records.patch('member', memberId, { fgasOperativeNo: text });
  await records.put('customer', customerId, { name: text, email: '', phone: '', notes: '' });
  await records.put('site', siteId, { customerId, address: text, region: 'GB' });
  await records.put('unit', unitId, {
    ...draft.equipment,
    ...schedule,
    siteId,
    location: text,
    qrToken: text.slice(0, 16),
  });
  await records.put('job', jobId, { customerId, title: text, notes: '', scheduledAt: null });
  await records.put('jobItem', newId(), { jobId, addedAt: at, type: 'photo', photo });
  await records.put('certificate', certificateId, issued(draft));
  await records.put('certificateEvent', newId(), { certificateId, action: 'shared', memberName: text, at, detail: '' });
  await records.put('stockItem', stockItemId, { memberId, name: text, sku: '', minQty: 1 });
  await records.put('stockMovement', newId(), { stockItemId, change: 3, note: text, at });
  await records.put('cylinder', cylinderId, { memberId, gas: 'R32', cylinderNo: text, use: 'supply' });
  await records.put('gasMovement', newId(), {
    cylinderId,
    kind: 'received',
    grams: 9_000,
    consignmentNote: '',
    note: text,
    at,
  });
  await records.put('conversation', conversationId, { memberIds: [memberId, colleagueId], title: text, isGroup: true });
  await records.put('message', newId(), { conversationId, sentAt: at, type: 'text', text });
  await records.put('readMarker', newId(), { conversationId, readToSeq: 1 });
  return image;
}
