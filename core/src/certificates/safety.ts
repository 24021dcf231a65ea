import { findRefrigerant } from './fgas/refrigerants';
import { roomAdvice, type RoomAdvice } from './fgas/roomSize';
import { totalChargeGrams } from './fgas/status';
import type { Path } from './paths';
import type { Certificate, Safety } from './records';

export const MEASURES = {
  opening: 'Opening to a larger space',
  ventilation: 'Mechanical ventilation',
  detector: 'Leak detector and alarm',
  shutOffValves: 'Shut-off valves',
} satisfies Partial<Record<keyof Safety, string>>;

export type Measure = keyof typeof MEASURES;

export interface SafetyNotice {
  kind: 'roomTooSmall' | 'flammable' | 'enclosed';
  title: string;
  detail: string;
  /** What was done about it. */
  measures: string[];
  /** It is a hazard with nothing recorded against it. */
  contradictsPass: boolean;
  /** The field that answers it. */
  path: Path;
}

export const roomOf = ({ equipment, pipework }: Certificate): RoomAdvice | null =>
  roomAdvice(equipment.refrigerant, totalChargeGrams(equipment), pipework);

/** By what follows the toxicity letter in the gas's ISO 817 class. */
const FLAMMABILITY: Record<string, string> = { '2L': 'mildly flammable', '2': 'flammable', '3': 'highly flammable' };

const ROUTINE = { kind: 'flammable', contradictsPass: false, path: 'equipment.refrigerant' } as const;

/** Silence would read as "not flammable". */
const unlistedNotice = (name: string): SafetyNotice => ({
  ...ROUTINE,
  title: `The safety class of ${name} is not recorded`,
  detail: 'It may be flammable. Read the unit’s label before any work on it.',
  measures: [],
});

export function flammableNotice({ equipment }: Certificate): SafetyNotice | null {
  const gas = findRefrigerant(equipment.refrigerant);
  if (!gas && equipment.refrigerant.trim()) return unlistedNotice(equipment.refrigerant.trim());
  const how = gas && FLAMMABILITY[gas.safetyClass.slice(1)];
  if (!gas || !how) return null;
  return {
    ...ROUTINE,
    title: `${gas.name} is ${how} (${gas.safetyClass})`,
    detail: 'Keep sources of ignition away, and keep to the maker’s limits on charge and room size.',
    measures: [],
  };
}

/** The gravest first. Only a commissioning records the room and the outdoor unit's place. */
export function safetyNotices(certificate: Certificate): SafetyNotice[] {
  const { type, safety } = certificate;
  const flammable = flammableNotice(certificate);
  const notices: SafetyNotice[] = [];
  const ticked = (Object.keys(MEASURES) as Measure[]).filter((measure) => safety[measure]);
  const measures = [...ticked.map((measure) => MEASURES[measure]), safety.note.trim()].filter(Boolean);
  const answered = { measures, contradictsPass: measures.length === 0, path: 'safety.opening' } as const;
  const room = roomOf(certificate);
  if (type === 'commissioning' && room?.fits === false) {
    notices.push({ kind: 'roomTooSmall', title: 'Room too small', detail: room.message, ...answered });
  }
  if (type === 'commissioning' && safety.enclosed) {
    const detail = 'Gas from a leak could collect there.';
    notices.push({ kind: 'enclosed', title: 'Outdoor unit in an enclosed space', detail, ...answered });
  }
  return flammable ? [...notices, flammable] : notices;
}
