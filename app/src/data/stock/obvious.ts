import type { Certificate, GasLine } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import { mismatch } from '@hvac/core/stock/gasLines';
import { startOf } from '@hvac/core/stock/lineTimes';
import type { CylinderRow } from './ledger';

/** Whether the line could name it: it takes that gas, and had not been returned before the visit. */
export function suits(cylinder: CylinderRow, line: GasLine, { equipment, visitDate }: Certificate): boolean {
  const { returnedAt } = cylinder;
  const there = returnedAt === null || (visitDate !== null && returnedAt >= startOf(visitDate));
  return there && !mismatch({ kind: line.direction, gas: equipment.refrigerant }, cylinder);
}

/** Starts those lines on the van's one suitable cylinder, so that their gas is not left undrawn by oversight. */
export function withObviousCylinders(draft: Certificate, lineIds: readonly Id[], van: CylinderRow[]): Certificate {
  if (!draft.equipment.refrigerant.trim()) return draft;
  function started(line: GasLine): GasLine {
    if (!lineIds.includes(line.id) || line.cylinderId !== null || line.cylinderNo !== '') return line;
    const [only, other] = van.filter(
      (each) =>
        !each.returned &&
        suits(each, line, draft) &&
        (line.direction === 'recovered' || (each.use === 'supply' && each.grams > 0)),
    );
    return only && !other ? { ...line, cylinderId: only.id, cylinderNo: only.cylinderNo } : line;
  }
  const gasLines = draft.gasLines.map(started);
  return gasLines.some((line, index) => line !== draft.gasLines[index]) ? { ...draft, gasLines } : draft;
}
