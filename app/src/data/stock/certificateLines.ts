import type { Certificate, GasLine } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import { gasLineTime, weighedSince, withBalances, type Entry } from '@hvac/core/stock/entries';
import { gasLineFit, type CylinderState } from '@hvac/core/stock/gasLines';
import { levelWarning } from '@hvac/core/stock/levels';
import type { Reader, Writer } from '../types';
import { countedEntries, linesHeldElsewhere, listItems } from './ledger';

const distinct = (ids: (Id | null)[]): Id[] => [...new Set(ids.filter((id) => id !== null))];
const balanceOf = (entries: Entry[]): number => withBalances(entries).at(-1)?.balance ?? 0;

/** The ledger without this certificate's own draws, or those of the certificate that it will replace. */
async function otherEntries(
  reader: Reader,
  id: Id,
  certificate: Certificate,
  targetIds: Id[],
): Promise<Map<Id, Entry[]>> {
  const own = new Set([...certificate.gasLines, ...certificate.parts].map((line) => line.id));
  const isOther = ({ lineId, holderId }: Entry): boolean =>
    !own.has(lineId) && holderId !== id && holderId !== certificate.corrects?.id;
  const entries = await countedEntries(reader, targetIds);
  return new Map([...entries].map(([targetId, list]) => [targetId, list.filter(isOther)]));
}

/** What stops each gas line, by line id. The certificate need not have been saved. */
export async function gasLineProblems(reader: Reader, id: Id, certificate: Certificate): Promise<Record<Id, string>> {
  const ids = distinct(certificate.gasLines.map((line) => line.cylinderId));
  if (ids.length === 0) return {};
  const ledgers = await otherEntries(reader, id, certificate, ids);
  const states = (await reader.getMany('cylinder', ids)).map((cylinder): [Id, CylinderState] => {
    const entries = ledgers.get(cylinder.id) ?? [];
    const weighedAt = entries.findLast((entry) => entry.kind === 'weighed')?.at ?? null;
    const weighed = certificate.gasLines.filter((line) => weighedSince(line, certificate, weighedAt));
    const weighedLines = new Set(weighed.map((line) => line.id));
    return [cylinder.id, { ...cylinder.body, grams: balanceOf(entries), weighedLines }];
  });
  return gasLineFit(certificate, new Map(states));
}

/** For each part line that leaves its stock item below the minimum, what to tell the engineer. It never blocks. */
export async function partWarnings(reader: Reader, id: Id, certificate: Certificate): Promise<Record<Id, string>> {
  const ids = distinct(certificate.parts.map((line) => line.stockItemId));
  if (ids.length === 0) return {};
  const ledgers = await otherEntries(reader, id, certificate, ids);
  const warnings: Record<Id, string> = {};
  for (const item of await listItems(reader, { ids })) {
    const lines = certificate.parts.filter((line) => line.stockItemId === item.id);
    const used = lines.reduce((sum, line) => sum + (line.qty ?? 0), 0);
    const warning = levelWarning({ ...item, qty: balanceOf(ledgers.get(item.id) ?? []) - used });
    if (warning) for (const line of lines) warnings[line.id] = warning;
  }
  return warnings;
}

/** The gas lines that would leave the ledger with this draft, because nothing else holds them. */
export async function gasOnlyOn(reader: Reader, id: Id, certificate: Certificate): Promise<GasLine[]> {
  const lines = certificate.gasLines.filter((line) => line.cylinderId !== null && Boolean(line.grams));
  const elsewhere = await linesHeldElsewhere(
    reader,
    id,
    lines.map((line) => line.id),
  );
  return lines.filter((line) => !elsewhere.has(line.id));
}

/** Turns a draft's gas into standalone movements. Call it in the transaction that removes the draft. */
export async function keepUsedGas(writer: Writer, id: Id, certificate: Certificate, newId: () => Id): Promise<void> {
  const { serial } = certificate.equipment;
  const note = serial ? `From a discarded draft for serial ${serial}` : 'From a discarded draft';
  for (const line of await gasOnlyOn(writer, id, certificate)) {
    const { id: lineId, cylinderId, direction: kind, grams, consignmentNote } = line;
    if (cylinderId === null || grams === null) continue;
    const at = gasLineTime(line, certificate);
    await writer.put('gasMovement', newId(), { cylinderId, kind, grams, consignmentNote, note, at, lineId });
  }
}
