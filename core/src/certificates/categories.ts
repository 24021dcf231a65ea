import type { EngineerCategory } from '../team/records';
import { findRefrigerant } from './fgas/refrigerants';
import { totalChargeGrams } from './fgas/status';
import type { Certificate } from './records';

type Work = 'circuit' | 'recovery' | 'leakCheck';

const WORK: Record<Work, string> = {
  circuit: 'installing, charging or repairing',
  recovery: 'recovering gas',
  leakCheck: 'leak checks',
};

/** What each category covers, and on systems of what size. */
const COVERS: Record<EngineerCategory, Partial<Record<Work, 'any' | 'small'>>> = {
  I: { circuit: 'any', recovery: 'any', leakCheck: 'any' },
  II: { circuit: 'small', recovery: 'small', leakCheck: 'any' },
  III: { recovery: 'small' },
  IV: { leakCheck: 'any' },
};

const SMALL_BELOW_KG = { open: 3, hermetic: 6 };

function workOn({ type, gasLines, leakCheck, pressure, vacuum, decommissioned }: Certificate): Work[] {
  const moved = (direction: string): boolean => gasLines.some((line) => line.direction === direction && line.grams);
  const tested = type !== 'serviceQuick' && (pressure.performed || vacuum.performed);
  const repaired = leakCheck.result === 'leakFound' && leakCheck.repaired;
  const done: Record<Work, unknown> = {
    circuit: type === 'commissioning' || moved('added') || tested || repaired,
    recovery: moved('recovered') || decommissioned,
    leakCheck: leakCheck.result,
  };
  return (Object.keys(done) as Work[]).filter((work) => done[work]);
}

/** What to ask when the signer's category does not cover the work. Correcting a record needs no category. */
export function categoryQuestion(certificate: Certificate): string | null {
  const { engineerSignature, equipment, corrects } = certificate;
  const { category, displayName } = engineerSignature?.signer ?? {};
  if (!category || corrects || findRefrigerant(equipment.refrigerant)?.family === 'natural') return null;
  const limit = equipment.hermetic ? SMALL_BELOW_KG.hermetic : SMALL_BELOW_KG.open;
  const grams = totalChargeGrams(equipment);
  for (const work of workOn(certificate)) {
    const size = COVERS[category][work];
    if (size === 'any' || (size && grams !== null && grams < limit * 1000)) continue;
    const unknown = grams === null ? ', and this one’s charge is not recorded' : '';
    const cover = size
      ? `covers ${WORK[work]} only on systems under ${limit} kg${unknown}`
      : `does not cover ${WORK[work]}`;
    return `${displayName} holds Category ${category}, which ${cover}. Should someone else sign?`;
  }
  return null;
}
