import type { Id } from '@hvac/core/records/common';
import type { Movement } from '@hvac/core/stock/movements';
import type { Reader } from '../types';
import { ledgerOf } from './ledger';

/** The latest `limit` changes to a cylinder or a stock item, oldest first, each with the record that holds it. */
export async function movementsOf(reader: Reader, targetId: Id, limit: number = Infinity): Promise<Movement[]> {
  const lines = (await ledgerOf(reader, targetId)).slice(-limit);
  const ids = [...new Set(lines.map((line) => line.holderId))];
  const byId = <T extends { id: Id }>(records: T[]): Map<Id, T> =>
    new Map(records.map((record) => [record.id, record]));
  const certificates = byId(await reader.getMany('certificate', ids));
  const others = ids.filter((id) => !certificates.has(id));
  const gasMovements = byId(await reader.getMany('gasMovement', others));
  const stockMovements = byId(await reader.getMany('stockMovement', others));
  const members = byId(await reader.list('member'));

  return lines.map(({ lineId, holderId, kind, at, change, balance }) => {
    const certificate = certificates.get(holderId) ?? null;
    const gasMovement = gasMovements.get(holderId);
    const standalone = gasMovement ?? stockMovements.get(holderId);
    const gasLine = certificate?.body.gasLines.find((line) => line.id === lineId) ?? null;
    const member = members.get(certificate?.body.engineerId ?? standalone?.author ?? '')?.body;
    return {
      id: lineId,
      kind,
      at,
      change,
      balance,
      certificate,
      gasLine,
      engineer: certificate?.body.snapshot?.engineer ?? member ?? null,
      consignmentNote: (gasLine ?? gasMovement?.body)?.consignmentNote ?? '',
      note: standalone?.body.note ?? '',
    };
  });
}
