import { personOf, signerId } from '@hvac/core/certificates/people';
import type { Certificate } from '@hvac/core/certificates/records';
import { chargingOf } from '@hvac/core/certificates/stages/stages';
import { serialText } from '@hvac/core/customers/naming';
import type { Id } from '@hvac/core/records/common';
import { startOf } from '@hvac/core/stock/lineTimes';
import type { Movement } from '@hvac/core/stock/movements';
import type { GasWork } from '@hvac/core/stock/records';
import type { Why } from '@hvac/core/stock/recordSheet';
import { peopleFor } from '../certificates/people';
import type { Reader } from '../types';
import { ledgerOf } from './ledger';

const NO_PAPERS = { consignmentNote: '', supplier: '', deliveryNote: '', note: '', voided: null };

const byId = <T extends { id: Id }>(records: T[]): Map<Id, T> => new Map(records.map((record) => [record.id, record]));

export function systemOf(certificate: Certificate): Omit<GasWork, keyof Why> {
  const { unitId, customer, site, equipment } = certificate;
  const engineerId = signerId(certificate);
  return { unitId, engineerId, customer: customer.name, site: site.address, serial: serialText(equipment) };
}

/** The latest `limit` changes to a cylinder or a stock item, oldest first, each with the record that holds it. */
export async function movementsOf(reader: Reader, targetId: Id, limit: number = Infinity): Promise<Movement[]> {
  const lines = (await ledgerOf(reader, targetId)).slice(-limit);
  const ids = [...new Set(lines.map((line) => line.holderId))];
  const certificates = byId(await reader.getMany('certificate', ids));
  const others = ids.filter((id) => !certificates.has(id));
  const gasMovements = byId(await reader.getMany('gasMovement', others));
  const stockMovements = byId(await reader.getMany('stockMovement', others));
  const members = byId(await reader.list('member'));
  const cylinder = (await reader.get('cylinder', targetId))?.body;

  const movements: Movement[] = [];
  for (const { lineId, holderId, kind, at, amount, change, balance, opening } of lines) {
    const certificate = certificates.get(holderId) ?? null;
    const gasLine = certificate?.body.gasLines.find((line) => line.id === lineId);
    const standalone = gasMovements.get(holderId) ?? stockMovements.get(holderId);
    const gas = gasMovements.get(holderId)?.body;
    // The ledger's own weigh-in, for a return that differed from the books.
    const implied = gas !== undefined && gas.kind !== kind;
    const first = opening && cylinder;
    const member = members.get(certificate?.body.engineerId ?? gas?.work?.engineerId ?? standalone?.author ?? '');
    const people = certificate && (await peopleFor(reader, certificate.body));
    const charging = certificate && gasLine && chargingOf(certificate.body, gasLine);
    movements.push({
      ...NO_PAPERS,
      ...(implied ? { note: 'At return' } : standalone?.body),
      ...(gasLine && { consignmentNote: gasLine.consignmentNote }),
      ...(first && { supplier: first.supplier, deliveryNote: first.deliveryNote }),
      ...{ kind, amount, change, balance, certificate },
      id: implied ? `${lineId} weighed` : lineId,
      at: first?.receivedOn ? startOf(first.receivedOn) : at,
      voidableId: gas && !gas.voided && !implied ? holderId : null,
      work: certificate && gasLine ? { ...gasLine, ...systemOf(certificate.body) } : (gas?.work ?? null),
      workedBy: charging?.engineer ?? people?.workedBy ?? (member ? personOf(member.id, member.body) : null),
      correctedBy: people?.correctedBy ?? null,
    });
  }
  return movements;
}
