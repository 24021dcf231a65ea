import type { Move } from '@hvac/core/certificates/access';
import type { Certificate, CertificateType } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import * as commands from '../../data/certificates/commands';
import { placeOf } from '../../data/certificates/place';
import { keepOnceChanged } from '../../data/certificates/started';
import { getClient } from '../client';
import { askToDiscard } from '../stock/stock';

export const startCertificate = (
  type: CertificateType,
  about?: Parameters<typeof commands.startCertificate>[2],
): Promise<Id> => commands.startCertificate(getClient(), type, about, keepOnceChanged);

/** Gives the id that it now has, which differs for a conflict copy. */
export async function submitCertificate(id: Id): Promise<Id> {
  const place = await placeOf(getClient().records, id);
  await commands.submitCertificate(getClient(), id);
  return place;
}

/** `readOp` is the `op` of the version on screen. */
export const approveCertificate = (id: Id, readOp: Id): Promise<void> =>
  commands.approveCertificate(getClient(), id, readOp);

export const rejectCertificate = (id: Id, reason: string, readOp: Id): Promise<void> =>
  commands.rejectCertificate(getClient(), id, reason, readOp);

export const reopenCertificate = (id: Id): Promise<void> => commands.reopenCertificate(getClient(), id);

export const correctCertificate = (id: Id): Promise<Id> =>
  commands.correctCertificate(getClient(), id, keepOnceChanged);

export const duplicateCertificate = (id: Id, type: Exclude<CertificateType, 'commissioning'>): Promise<Id> =>
  commands.duplicateCertificate(getClient(), id, type, keepOnceChanged);

export const startAnotherSystem = (id: Id): Promise<Id> =>
  commands.startAnotherSystem(getClient(), id, keepOnceChanged);

/** Asks first. False when the draft was kept. */
export async function discardDraft(id: Id, draft: Certificate): Promise<boolean> {
  commands.requireDiscardable(getClient(), draft);
  const answer = await askToDiscard(id, draft);
  if (answer) await commands.discardDraft(getClient(), id, answer);
  return answer !== null;
}

export const mayMove = (certificate: Certificate, move: Move): boolean =>
  commands.mayMove(getClient(), certificate, move);
