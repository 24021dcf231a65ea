import { findRefrigerant } from '../../certificates/fgas/refrigerants';
import type { Identity } from './identity';
import { massOf, type Pair } from './pairs';
import { readNumber, type Mass } from './quantities';
import type { Token } from './tokens';
import type { Term } from './vocabulary';

/** More than any split, heat pump or VRF module holds. Only a chiller's plate goes beyond it. */
const LARGE_KG = 25;

const near = (a: number, b: number): boolean => Math.abs(a - b) <= 0.011 + 0.025 * b;

/** The same charge in two units counts once, as its metric figure. Two different charges are no answer. */
function single(masses: readonly Mass[]): Mass | null {
  const first = masses.find(({ unit }) => unit === 'kg' || unit === 'g') ?? masses[0];
  return first && masses.every(({ kg }) => near(kg, first.kg)) ? first : null;
}

/** The factory charge in kg, to the gram. */
export function findCharge(
  lines: readonly string[],
  tokens: readonly Token[],
  pairs: readonly Pair[],
  gas: string | null,
  unit: Identity,
): number | null {
  const under = (...terms: Term[]): Mass[] =>
    pairs.filter(({ label }) => terms.includes(label.term)).flatMap(({ label, value }) => massOf(label, value) ?? []);
  const has = (term: Term): boolean => tokens.some((token) => token.kind === 'label' && token.term === term);
  const paired = new Set<Token>(pairs.map(({ value }) => value));
  const loose = tokens.flatMap((token) =>
    token.kind === 'mass' && token.mass && !paired.has(token) ? [token.mass] : [],
  );
  const heaviest = Math.max(0, ...[...under('weight'), ...loose].map(({ kg }) => kg));

  const gwp = findRefrigerant(gas ?? '')?.gwp.GB ?? 0;
  const tonnes = [
    ...tokens.filter(({ kind }) => kind === 'tonnes'),
    ...pairs.filter(({ label }) => label.term === 'co2').map(({ value }) => value),
  ];
  const implied = gwp > 100 ? tonnes.map(({ text }) => (readNumber(text) * 1000) / gwp) : [];
  const agrees = (kg: number): boolean => implied.some((each) => near(each, kg));

  function unlabelled(): Mass | null {
    if (!gas) return null;
    const confirmed = loose.filter(({ kg }) => agrees(kg));
    // An F-gas label whose captions were lost: factory, added and their sum, to which its CO2e belongs.
    const [first, second, third] = loose;
    if (first && second && third && Math.abs(first.kg + second.kg - third.kg) < 0.011) return first;
    if (confirmed.length > 0) return single(confirmed);
    const besideGas = tokens.flatMap((token, index) =>
      token.kind === 'gas' ? [tokens[index + 1], tokens[index - 1]] : [],
    );
    const isAdjacent = (mass: Mass): boolean =>
      besideGas.some((token) => token?.kind === 'mass' && token.mass === mass);
    const light = loose.filter(
      (mass) =>
        mass.kg < LARGE_KG &&
        (mass.kg * 5 <= heaviest || (!unit.indoor && (mass.kg < 6 || (isAdjacent(mass) && /[.,]/.test(mass.figure))))),
    );
    return single(light) ?? single(light.filter(isAdjacent));
  }

  function labelled(): Mass | null | undefined {
    for (const masses of [under('factory'), under('charge'), under('gas').filter(({ kg }) => !unit.indoor || kg < 6)]) {
      if (masses.length > 0)
        return (
          single(masses) ??
          single(masses.filter(({ kg }) => agrees(kg))) ??
          single(masses.filter(({ kg }) => kg * 5 <= Math.max(...masses.map((each) => each.kg))))
        );
    }
    if (under('circuit').length > 0) return under('circuit').length === 1 ? single(under('circuit')) : null;
    return under('total').length > 0 && !has('additional') && !has('factory') ? single(under('total')) : undefined;
  }

  const found = labelled();
  const charge = found === undefined ? unlabelled() : found;
  if (!charge || charge.kg < 0.02 || (!gas && !unit.model && !has('gas') && !has('factory'))) return null;
  // "2 x 5.5 kg" and "12 + 14 kg" are several circuits, and a unit here is one.
  if (
    lines.some((line) =>
      line
        .split(charge.figure)
        .slice(0, -1)
        .some((before) => /(?:\b[2-9] ?[x×*]|\b\d+(?:[.,]\d+)? ?\+) ?$/.test(before)),
    )
  )
    return null;

  if (!agrees(charge.kg)) {
    const lostItsPoint =
      !/[.,·']/.test(charge.figure) &&
      charge.unit === 'kg' &&
      (/^0/.test(charge.figure) || agrees(charge.kg / 10) || agrees(charge.kg / 100));
    const weight = Math.max(0, ...under('weight').map(({ kg }) => kg));
    const fitsInside = weight >= charge.kg * 8;
    const isChiller = lines.some((line) => /chill|circuit (?:[AB12]\b)|R.?134|R.?1234|R.?513/i.test(line));
    if (lostItsPoint || (charge.kg >= LARGE_KG && !fitsInside && !isChiller) || (weight >= 6 && charge.kg * 4 > weight))
      return null;
  }
  return Math.round(charge.kg * 1000) / 1000;
}
