import type { Term } from './vocabulary';

/** Which unit of a system a label is about. A partner is one that the plate's own unit may be used with. */
export type Role = 'indoor' | 'outdoor' | 'partner';

export function isRole(term: Term): term is Role {
  return term === 'indoor' || term === 'outdoor' || term === 'partner';
}

export function isAboutGas(term: Term): boolean {
  return term === 'gas' || term === 'charge' || term === 'factory';
}

/** Words that make a charge something other than the factory's. */
function qualifies(term: Term): boolean {
  return term === 'additional' || term === 'total' || term === 'circuit' || term === 'component';
}

function afterQualifier(first: Term, next: Term): Term | null {
  if (first === 'component') return next === 'other' ? next : isRole(next) ? null : first;
  if (next === 'component' || next === 'other' || (first === 'total' && (next === 'weight' || next === 'factory')))
    return next;
  return next === 'weight' || isAboutGas(next) ? first : null;
}

function afterGasWord(first: Term, next: Term): Term | null {
  const isAmount = next === 'weight' || isAboutGas(next);
  if (first === 'factory') return isAmount ? first : next === 'circuit' ? next : null;
  if (next === 'type') return first;
  if (next === 'factory' || qualifies(next)) return next;
  return isAmount ? 'charge' : null;
}

/** What two neighbouring words of a label mean together ("refrigerant" "weight"), or null when they are two labels. */
export function joinTerms(first: Term, next: Term): Term | null {
  if (first === next || next === 'number') return first;
  if (isRole(first)) return isRole(next) ? 'partner' : next;
  if (next === 'co2' || (first === 'co2' && next === 'other')) return first === 'gwp' ? null : 'co2';
  if (qualifies(first)) return afterQualifier(first, next);
  if (isAboutGas(first)) return afterGasWord(first, next);
  if (first === 'weight' && isAboutGas(next)) return 'charge';
  if (first === 'type' && (next === 'model' || next === 'gas' || next === 'component')) return next;
  if (first === 'model' && next === 'type') return first;
  return (first === 'model' || first === 'serial') && isRole(next) ? first : null;
}
