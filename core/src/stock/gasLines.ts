import type { Certificate, GasLine } from '../certificates/records';
import { formatKg } from '../certificates/fgas/format';
import { refrigerantName, sameGas } from '../certificates/fgas/refrigerants';
import type { Grams, Id } from '../records/common';
import type { Cylinder } from './records';

/** A cylinder as it would stand without the certificate that is being checked. */
export interface CylinderState extends Pick<Cylinder, 'gas' | 'cylinderNo' | 'use'> {
  grams: Grams;
  /** The certificate's lines that came before the cylinder's last weigh-in, and so are in `grams` already. */
  weighedLines: ReadonlySet<Id>;
}

function mismatch(line: GasLine, cylinder: CylinderState, refrigerant: string): string | null {
  if (refrigerant.trim() && !sameGas(cylinder.gas, refrigerant)) {
    return `Cylinder ${cylinder.cylinderNo} holds ${cylinder.gas}, but this system uses ${refrigerantName(refrigerant)}`;
  }
  if (line.direction === 'recovered' && cylinder.use === 'supply') {
    return `Cylinder ${cylinder.cylinderNo} is a supply cylinder. Choose a recovery cylinder`;
  }
  return null;
}

/** What stops each gas line, by line id. Gas recovered on this visit can be put back, wherever its line stands. */
export function gasLineFit(
  { gasLines, equipment }: Pick<Certificate, 'gasLines' | 'equipment'>,
  cylinders: ReadonlyMap<Id, CylinderState>,
): Record<Id, string> {
  const problems: Record<Id, string> = {};
  const remaining = new Map<Id, Grams>();
  const inOrder = ['recovered', 'added'].flatMap((way) => gasLines.filter((line) => line.direction === way));
  for (const line of inOrder) {
    if (line.cylinderId === null) continue;
    const cylinder = cylinders.get(line.cylinderId);
    const problem = cylinder
      ? mismatch(line, cylinder, equipment.refrigerant)
      : 'That cylinder is no longer in stock. Choose another';
    if (problem) problems[line.id] = problem;
    if (!cylinder || problem || !line.grams || cylinder.weighedLines.has(line.id)) continue;

    const held = remaining.get(line.cylinderId) ?? cylinder.grams;
    if (line.direction === 'added' && line.grams > held) problems[line.id] = overdrawMessage(held, cylinder.cylinderNo);
    else remaining.set(line.cylinderId, held + (line.direction === 'added' ? -line.grams : line.grams));
  }
  return problems;
}

export function overdrawMessage(held: Grams, cylinderNo: string): string {
  return held > 0 ? `Only ${formatKg(held)} remains in cylinder ${cylinderNo}` : `Cylinder ${cylinderNo} is empty`;
}
