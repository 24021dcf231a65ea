import type { Move } from '@hvac/core/certificates/access';
import type { Certificate, CertificateType } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import * as commands from '../../data/certificates/commands';
import { getClient } from '../client';
import { askToDiscard } from '../stock/stock';

export const startCertificate = (
  type: CertificateType,
  about?: Parameters<typeof commands.startCertificate>[2],
): Promise<Id> => commands.startCertificate(getClient(), type, about);

export const submitCertificate = (id: Id): Promise<Certificate> => commands.submitCertificate(getClient(), id);

/** `readOp` is the `op` of the version on screen. */
export const approveCertificate = (id: Id, readOp: Id): Promise<void> =>
  commands.approveCertificate(getClient(), id, readOp);

export const rejectCertificate = (id: Id, reason: string, readOp: Id): Promise<void> =>
  commands.rejectCertificate(getClient(), id, reason, readOp);

export const reopenCertificate = (id: Id): Promise<void> => commands.reopenCertificate(getClient(), id);

export const correctCertificate = (id: Id): Promise<Id> => commands.correctCertificate(getClient(), id);

export const duplicateCertificate = (id: Id, type: Exclude<CertificateType, 'commissioning'>): Promise<Id> =>
  commands.duplicateCertificate(getClient(), id, type);

export const startAnotherSystem = (id: Id): Promise<Id> => commands.startAnotherSystem(getClient(), id);

/** Asks first. False when the draft was kept. */
export async function discardDraft(id: Id, draft: Certificate): Promise<boolean> {
  commands.requireDiscardable(getClient(), draft);
  const answer = await askToDiscard(id, draft);
  if (answer) await commands.discardDraft(getClient(), id, answer);
  return answer !== null;
}

export const mayMove = (certificate: Certificate, move: Move): boolean =>
  commands.mayMove(getClient(), certificate, move);
