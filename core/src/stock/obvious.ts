import type { Certificate, GasLine } from '../certificates/records';
import type { Grams, Id, Instant } from '../records/common';
import { mismatch } from './gasLines';
import { startOf } from './lineTimes';
import type { Cylinder } from './records';

type Held = Cylinder & { id: Id; grams: Grams; returnedAt: Instant | null };

/** Whether the line could name it: it takes that gas, and had not been returned before the visit. */
export function suits(cylinder: Held, line: GasLine, { equipment, visitDate }: Certificate): boolean {
  const { returnedAt } = cylinder;
  const there = returnedAt === null || (visitDate !== null && returnedAt >= startOf(visitDate));
  return there && !mismatch({ kind: line.direction, gas: equipment.refrigerant }, cylinder);
}

/** Starts those lines on the van's one suitable cylinder, so that their gas is not left undrawn by oversight. */
export function withObviousCylinders(draft: Certificate, lineIds: readonly Id[], van: Held[]): Certificate {
  if (!draft.equipment.refrigerant.trim()) return draft;
  function started(line: GasLine): GasLine {
    if (!lineIds.includes(line.id) || line.cylinderId !== null || line.cylinderNo !== '') return line;
    const [only, other] = van.filter(
      (each) =>
        each.returnedAt === null &&
        suits(each, line, draft) &&
        (line.direction === 'recovered' || (each.use === 'supply' && each.grams > 0)),
    );
    return only && !other ? { ...line, cylinderId: only.id, cylinderNo: only.cylinderNo } : line;
  }
  const gasLines = draft.gasLines.map(started);
  return gasLines.some((line, index) => line !== draft.gasLines[index]) ? { ...draft, gasLines } : draft;
}
