import { chargingOf } from '@hvac/core/certificates/stages/stages';
import type { Certificate, GasLine } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import { balanceOf, inOrder, withBalances } from '@hvac/core/stock/balances';
import { certificateEntries, gasLineTime, type Entry } from '@hvac/core/stock/entries';
import { cylinderLedger, mismatch, type Refusal } from '@hvac/core/stock/gasLines';
import { levelWarning } from '@hvac/core/stock/levels';
import { gasMovement } from '@hvac/core/stock/records';
import type { Reader, Writer } from '../types';
import { systemOf } from './history';
import { countedEntries, linesHeldElsewhere, listItems } from './ledger';

const distinct = (ids: (Id | null)[]): Id[] => [...new Set(ids.filter((id) => id !== null))];

/** The ledgers as they would be with this certificate's lines in place of any other version of them. */
async function entriesWith(reader: Reader, id: Id, body: Certificate, targetIds: Id[]): Promise<Map<Id, Entry[]>> {
  const original = body.corrects && (await reader.get('certificate', body.corrects.id));
  const issued = original ? certificateEntries(original) : [];
  // What a correction leaves alone has been checked already, and a later shortfall is no reason to stop it.
  const isIssued = (entry: Entry): boolean =>
    issued.some((was) => (['lineId', 'targetId', 'amount', 'at'] as const).every((key) => was[key] === entry[key]));
  const own = certificateEntries({ id, body, issue: null }).map((entry): Entry =>
    isIssued(entry) ? { ...entry, standing: 'firm' } : entry,
  );
  const isOther = ({ lineId, holderId }: Entry): boolean =>
    holderId !== id && holderId !== original?.id && !own.some((entry) => entry.lineId === lineId);
  const entries = [...(await countedEntries(reader, targetIds))];
  return new Map(
    entries.map(([target, list]) => [
      target,
      [...list.filter(isOther), ...own.filter(({ targetId }) => targetId === target)],
    ]),
  );
}

export async function refusalText(reader: Reader, { message, drafts = [] }: Refusal): Promise<string> {
  const names = [];
  for (const { body } of await reader.getMany('certificate', drafts)) {
    const engineer = await reader.get('member', body.engineerId);
    const about = [body.customer.name, body.equipment.serial].filter(Boolean).join(', ');
    names.push(`${engineer ? `${engineer.body.displayName}’s` : 'a'} draft${about && ` for ${about}`}`);
  }
  return names.length === 0 ? message : `${message}, counting ${names.join(' and ')}`;
}

/** What stops each gas line, by line id. The certificate need not have been saved. */
export async function gasLineProblems(reader: Reader, id: Id, certificate: Certificate): Promise<Record<Id, string>> {
  const ids = distinct(certificate.gasLines.map((line) => line.cylinderId));
  if (ids.length === 0) return {};
  const entries = await entriesWith(reader, id, certificate, ids);
  const cylinders = (await reader.getMany('cylinder', ids)).map((cylinder) => ({
    ...cylinder,
    ...cylinderLedger(cylinder.body, entries.get(cylinder.id) ?? []),
  }));
  const problems: Record<Id, string> = {};
  for (const line of certificate.gasLines) {
    if (line.cylinderId === null) continue;
    const cylinder = cylinders.find((each) => each.id === line.cylinderId);
    const refusal = cylinder?.refused.get(line.id);
    const problem = cylinder
      ? (mismatch({ kind: line.direction, gas: certificate.equipment.refrigerant }, cylinder.body) ??
        (refusal && (await refusalText(reader, refusal))))
      : 'That cylinder is no longer in stock. Choose another';
    if (problem) problems[line.id] = problem;
  }
  return problems;
}

/** For each part line that leaves its stock item below the minimum, what to tell the engineer. It never blocks. */
export async function partWarnings(reader: Reader, id: Id, certificate: Certificate): Promise<Record<Id, string>> {
  const ids = distinct(certificate.parts.map((line) => line.stockItemId));
  if (ids.length === 0) return {};
  const entries = await entriesWith(reader, id, certificate, ids);
  const warnings: Record<Id, string> = {};
  for (const item of await listItems(reader, { ids })) {
    const warning = levelWarning({ ...item, qty: balanceOf(withBalances(inOrder(entries.get(item.id) ?? []))) });
    for (const line of certificate.parts) if (warning && line.stockItemId === item.id) warnings[line.id] = warning;
  }
  return warnings;
}

/** The gas lines that would be lost with this draft: those that nothing else holds, and that name a possible cylinder. */
export async function gasOnlyOn(reader: Reader, id: Id, { gasLines, equipment }: Certificate): Promise<GasLine[]> {
  const cylinders = await reader.getMany('cylinder', distinct(gasLines.map((line) => line.cylinderId)));
  const lines = gasLines.filter(({ cylinderId, grams, direction: kind }) =>
    cylinders.some(
      (each) => each.id === cylinderId && grams && !mismatch({ kind, gas: equipment.refrigerant }, each.body),
    ),
  );
  const elsewhere = await linesHeldElsewhere(
    reader,
    id,
    lines.map((line) => line.id),
  );
  return lines.filter((line) => !elsewhere.has(line.id));
}

/** Turns a draft's gas into standalone movements. Call it in the transaction that removes the draft. */
export async function keepUsedGas(writer: Writer, id: Id, certificate: Certificate, newId: () => Id): Promise<void> {
  for (const line of await gasOnlyOn(writer, id, certificate)) {
    const { id: lineId, cylinderId, direction: kind, grams, consignmentNote, reason, origin, facility } = line;
    const charger = chargingOf(certificate, line)?.engineer;
    const movement = gasMovement.parse({
      ...{ cylinderId, kind, grams, consignmentNote, lineId },
      note: 'From a discarded draft',
      work: { ...systemOf(certificate), reason, origin, facility, ...(charger && { engineerId: charger.id }) },
      at: line.at ?? certificate.updatedAt,
      happenedAt: gasLineTime(line, certificate),
    });
    await writer.put('gasMovement', newId(), movement);
  }
}
