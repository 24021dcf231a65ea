import { asCorrection } from '@hvac/core/certificates/copies';
import { CertificateRefusal, requireStatus } from '@hvac/core/certificates/transitions';
import type { Certificate } from '@hvac/core/certificates/records';
import { LINK, saidOf } from '@hvac/core/certificates/subject';
import { PARTS, titleOf } from '@hvac/core/customers/details';
import type { Id } from '@hvac/core/records/common';
import type { Client } from '../../sync/types';
import { RecordGone } from '../errors';
import type { Reader } from '../types';
import { actorOf } from './actor';
import { lessErased } from './erasure';
import type { CertificateRow } from './projection';

/* A certificate and the copies that conflicts have made of it, or two corrections of one, record one visit, which is issued once. */

export type Rival = Pick<CertificateRow, 'id' | 'state' | 'number'>;

/** Another version of this visit that has been submitted and still stands. One that is issued comes first. */
export async function rivalOf(reader: Reader, id: Id): Promise<Rival | null> {
  const [rival] = await reader.query<Rival>(
    `WITH RECURSIVE
       copies AS MATERIALIZED (SELECT id, conflictOf FROM certificates WHERE conflictOf IS NOT NULL),
       visit(id) AS (
         SELECT ?1
         UNION SELECT id FROM certificates WHERE correctsId = (SELECT correctsId FROM certificates WHERE id = ?1)
         UNION SELECT iif(copies.id = visit.id, conflictOf, copies.id) FROM copies, visit WHERE visit.id IN (copies.id, conflictOf)
       )
     SELECT id, state, number FROM certificates
     WHERE id IN visit AND id <> ?1 AND state NOT IN ('draft', 'rejected') ORDER BY state = 'pending', number IS NULL`,
    [id],
  );
  return rival ?? null;
}

export function rivalText({ state, number }: Rival): string {
  if (number) return `This visit has been issued as ${number}, so this version can only correct that one.`;
  return `Another version of this visit is ${state === 'pending' ? 'waiting for approval' : 'being issued'}, so this one cannot be issued as well.`;
}

/** A master may choose between two that are both pending. */
export async function requireSoleVersion(reader: Reader, id: Id, { unlessPending = false } = {}): Promise<void> {
  const rival = await rivalOf(reader, id);
  if (rival && !(unlessPending && rival.state === 'pending')) throw new CertificateRefusal(rivalText(rival));
}

/** The certificate that stands for an issued one today: itself, or the last of its corrections. */
export async function standingFor(reader: Reader, issued: { id: Id; number: string }): Promise<typeof issued> {
  const [later] = await reader.query<typeof issued>(
    'SELECT id, number FROM certificates WHERE number = (SELECT supersededBy FROM certificates WHERE id = ?1) AND correctsId IS NOT NULL',
    [issued.id],
  );
  return later ? standingFor(reader, later) : issued;
}

/** Two people who submit one visit each add its customer, site and unit. Where they agree, the issued one's stand. */
function filedWith(draft: Certificate, issued: Certificate): Certificate {
  const filed = { ...draft };
  for (const part of PARTS) {
    const [own, other] = [draft, issued].map((each) => titleOf(part, saidOf(each, part)));
    if (own !== other || !draft[LINK[part]] || !issued[LINK[part]]) break;
    filed[LINK[part]] = issued[LINK[part]];
  }
  return draft.unitId === filed.unitId ? draft : filed;
}

export function turnIntoCorrection(client: Client, id: Id): Promise<void> {
  return client.records.transaction(async (writer) => {
    const draft = (await writer.get('certificate', id))?.body;
    if (!draft) throw new RecordGone();
    requireStatus(draft, 'draft', 'made a correction');
    const rival = await rivalOf(writer, id);
    if (!rival?.number) throw new CertificateRefusal('A certificate can be corrected once it has its number.');
    const original = await standingFor(writer, { id: rival.id, number: rival.number });
    const issued = (await writer.get('certificate', original.id))?.body;
    const turned = asCorrection(issued ? filedWith(draft, issued) : draft, original, await actorOf(client, writer));
    await writer.put('certificate', id, await lessErased(writer, turned));
  });
}
