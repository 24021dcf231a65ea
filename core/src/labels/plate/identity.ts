import { distance } from 'fastest-levenshtein';
import { countDigits, isGarbled, skeleton } from './lookalikes';
import { familyOf, makersNamed, mendModel } from './makers';
import type { Pair } from './pairs';
import { isServiceReference, modelLikeness, serialLikeness } from './shapes';
import type { Role } from './labels';
import type { Label, Token, Value } from './tokens';

/** Words beside a model name that are not part of it. */
const DESCRIPTION =
  /^(?:air|heat|pump|unit|split|wall|room|multi|inverter|conditioner|chiller|mounted|cassette|ducted|series|and|for|of|or|the|to|with|in|is|see|ce|ukca|eac|ac|dc|rohs|made|only|name|de|du|di|del)$/i;

/** Heat pumps and chillers whose names are a word and then a size. */
const SPACED_RANGES = /^(?:VW[LF]|WP[LF]|C[GX]A[A-Z]|RT[AW][A-Z]|WSA[NT]-[A-Z]+) \d/;

interface Candidate {
  text: string;
  role: Role | null;
  /** Whether its own label gave the role, as against a heading above it. */
  tagged: boolean;
  rank: number;
}

const isPlain = (token: Token): boolean => token.kind === 'word' || token.kind === 'code' || token.kind === 'number';
const isNear = (token: Token): boolean => /^(?: | ?- ?)$/.test(token.gap);
const written = (parts: readonly Token[]): string =>
  parts.map(({ text, gap }, index) => (index === 0 ? '' : gap.includes('-') ? '-' : ' ') + text).join('');

/** A model name with the words and short codes that belong to it: "HM091MR U44", "VWL 75/6 A 230V". */
function wholeModel(tokens: readonly Token[], value: Value): string {
  const at = tokens.indexOf(value);
  const parts: Token[] = [value];
  const complete = familyOf(value.text) !== null;
  for (let index = at - 1; !complete && parts.length < 8; index--) {
    const [token, after] = [tokens[index], tokens[index + 1]];
    if (
      token?.kind !== 'word' ||
      !after ||
      token.line !== value.line ||
      !isNear(after) ||
      (DESCRIPTION.test(token.text) && token.gap !== '-')
    )
      break;
    parts.unshift(token);
  }
  for (const token of tokens.slice(at + 1, at + 5)) {
    const sofar = written(parts);
    const describes = DESCRIPTION.test(token.text) && !(token.text === 'AC' && SPACED_RANGES.test(sofar));
    if (token.line !== value.line || !isNear(token) || describes) break;
    const family = familyOf(sofar);
    const open = !family && (sofar.length < 7 || sofar.includes(' '));
    const belongs = family
      ? token.gap.includes('-') ||
        (family.maker === 'LG' && /^[UN][A-Z\d]{2}$/.test(token.text)) ||
        (/\d$/.test(sofar) && /^[A-Z][A-Z\d]{1,4}$/.test(token.text))
      : isPlain(token)
        ? (open || (token.text.length <= 4 && !/[a-z]/.test(token.text))) &&
          !/^(?:00|19|20)\d\d$/.test(token.text) &&
          token.text.length < 12
        : open && token.kind === 'rating' && /^\d+(?:[.,]\d)? ?(?:A|V|kW)$/.test(token.text);
    if (!belongs) break;
    parts.push(token);
  }
  return written(parts);
}

/** A serial as it was read, with its groups where it is printed in groups. Null when any of it is unreadable. */
function wholeSerial(tokens: readonly Token[], value: Value): string | null {
  const at = tokens.indexOf(value);
  const before = tokens[at - 1];
  const prefixed =
    before && isPlain(before) && before.line === value.line && isNear(value) && /^[A-Z\d]{1,3}$/.test(before.text);
  const parts: Token[] = prefixed && !DESCRIPTION.test(before.text) ? [before, value] : [value];
  for (const token of tokens.slice(at + 1, at + 8)) {
    if (token.line !== value.line || !isNear(token) || token.kind === 'label') break;
    const isSuffix = /^[A-Z]$/.test(token.text) && tokens[tokens.indexOf(token) + 1]?.line !== token.line;
    if (parts.some(({ text }) => text.length > 5) && !token.gap.includes('-') && !isSuffix) break;
    if (token.kind === 'smudge') return null;
    if (!isPlain(token) || (token.kind === 'word' && token.text.length > 2)) break;
    parts.push(token);
  }
  const text = written(parts);
  return value.kind !== 'smudge' && /^[a-z\d ./-]{5,40}$/i.test(text) && countDigits(text) >= 2 ? text : null;
}

function headings(tokens: readonly Token[], pairs: readonly Pair[]): Label[] {
  const paired = new Set(pairs.map(({ label }) => label));
  return tokens.filter(
    (token): token is Label =>
      token.kind === 'label' &&
      token.role !== null &&
      token.role !== 'partner' &&
      token.term === token.role &&
      !paired.has(token),
  );
}

/** The candidate that is about this plate's own unit, and not about the one that it is paired with. */
function own(candidates: readonly Candidate[], plate: Role | null): Candidate | null {
  function merit({ role, tagged, rank }: Candidate): number {
    if (role === 'partner' || (plate && role && role !== plate)) return tagged || role === 'partner' ? -9 : rank - 4;
    if (plate) return rank + (role === plate ? 1 : 0) + (tagged ? 0.5 : 0);
    return rank + (tagged ? 0 : 1) + (role === 'outdoor' ? 0.5 : role === 'indoor' ? -0.25 : 0);
  }
  const [best] = [...candidates].sort((a, b) => merit(b) - merit(a));
  return best && merit(best) > -9 ? best : null;
}

/** Lower is cleaner: a known range, with nothing to mend and no lookalike letter run into its size. */
function blemishes(text: string): number {
  const signs = [!familyOf(text), isGarbled(text), mendModel(text) !== text, /^\d?[A-Z-]+\d[SOIZ][A-Z]/.test(text)];
  return signs.filter(Boolean).length;
}

/** A plate often prints its model twice. A damaged copy gives way to a clean one, and a garbled line to a known range. */
function legible(candidates: readonly Candidate[]): Candidate[] {
  const isCopy = (a: Candidate, b: Candidate): boolean => {
    const slips = familyOf(a.text) && !isGarbled(a.text) ? 0 : Math.floor(b.text.length / 3);
    return distance(skeleton(a.text), skeleton(b.text)) <= slips;
  };
  return candidates.map((candidate) => {
    const { text, rank } = candidate;
    const [cleanest] = candidates
      .filter((other) => isCopy(candidate, other) && blemishes(other.text) < blemishes(text))
      .sort((a, b) => blemishes(a.text) - blemishes(b.text));
    if (cleanest) return { ...candidate, text: cleanest.text, role: candidate.role ?? cleanest.role };
    return familyOf(text) ? candidate : { ...candidate, rank: rank - (isGarbled(text) ? 1.9 : 0.1) };
  });
}

export interface Identity {
  model: string | null;
  serial: string | null;
  indoor: boolean;
}

/** `isPlate` says that other signs of a data plate were found, without which an unlabelled code means nothing. */
export function identify(tokens: readonly Token[], pairs: readonly Pair[], isPlate: boolean): Identity {
  const titles = headings(tokens, pairs);
  const roles = new Set(titles.map(({ role }) => role));
  const plate = roles.size === 1 ? (titles[0]?.role ?? null) : null;
  const roleOf = (label: Label): Role | null =>
    label.role ?? titles.findLast(({ line }) => line <= label.line)?.role ?? null;
  const paired = new Set<Token>(pairs.map(({ value }) => value));
  const loose = tokens.filter((token): token is Value => token.kind !== 'label' && !paired.has(token));

  const models = pairs.flatMap(({ label, value }): Candidate[] => {
    if (!(label.term === 'model' || label.term === 'type' || label.term === label.role) || value.kind === 'smudge')
      return [];
    const text = wholeModel(tokens, value);
    if (text.length < 4 || !/[a-z]/i.test(text) || !/\d/.test(text)) return [];
    const family = familyOf(text);
    if (label.term !== 'model' && !family && !isPlate) return [];
    const role = label.role === 'partner' && !family ? label.role : (family?.role ?? roleOf(label));
    return [{ text, role, tagged: label.role !== null, rank: label.term === 'type' && !family ? -2 : 0 }];
  });
  const known = loose.flatMap((value): Candidate[] => {
    const family = value.kind === 'code' && !isServiceReference(value.text) && familyOf(value.text);
    return family ? [{ text: wholeModel(tokens, value), role: family.role, tagged: false, rank: -1.25 }] : [];
  });
  const model = own(legible([...models, ...known]), plate) ?? (isPlate ? unlabelledModel(tokens, loose, pairs) : null);
  const role = plate ?? model?.role ?? null;

  const serials = pairs.flatMap(({ label, value }): Candidate[] => {
    const text = label.term === 'serial' || (label.term === 'number' && model) ? wholeSerial(tokens, value) : null;
    if (!text || text === model?.text) return [];
    return [{ text, role: roleOf(label), tagged: label.role !== null, rank: label.term === 'serial' ? 0 : -2 }];
  });
  const hasSerialBox = tokens.some((token) => token.kind === 'label' && token.term === 'serial');
  const serial =
    own(serials, role)?.text ?? (model && !hasSerialBox ? unlabelledSerial(tokens, loose, model.text) : null);
  return { model: model?.text ?? null, serial, indoor: role === 'indoor' };
}

function standsAlone(tokens: readonly Token[], value: Value): boolean {
  const at = tokens.indexOf(value);
  const before = tokens[at - 1];
  const after = tokens[at + 1];
  return (
    (before?.line !== value.line || value.gap.includes('  ')) &&
    (after?.line !== value.line || after.gap.includes('  '))
  );
}

/** With its label out of the picture, a model is the only code of its shape, or the one on the line under the label. */
function unlabelledModel(tokens: readonly Token[], loose: readonly Value[], pairs: readonly Pair[]): Candidate | null {
  if (pairs.some(({ label }) => label.term === 'model')) return null;
  const label = tokens.findLast((token) => token.kind === 'label' && (token.term === 'model' || token.term === 'type'));
  const [spaced] = loose.flatMap((value) => {
    const text = value.kind === 'code' || value.kind === 'number' ? wholeModel(tokens, value) : '';
    const isUnder = label && value.line === label.line + 1;
    return SPACED_RANGES.test(text) || (isUnder && /^[a-z].* .*\d/i.test(text)) ? [text] : [];
  });
  if (spaced) return { text: spaced, role: null, tagged: false, rank: 0 };
  const shaped = loose.filter((value) => {
    const before = tokens[tokens.indexOf(value) - 1];
    // After the maker's name or "Unit", or alone on the line under that name.
    const isIntroduced =
      before?.kind === 'word' &&
      (before.line === value.line || standsAlone(tokens, value)) &&
      (/^unit$/i.test(before.text) || makersNamed([before.text], null).length > 0);
    return (
      value.text.length >= 6 &&
      (isIntroduced ? modelLikeness(value) >= 0.4 : modelLikeness(value) >= 0.8 && standsAlone(tokens, value))
    );
  });
  return !label && shaped.length === 1 && shaped[0]
    ? { text: shaped[0].text, role: null, tagged: false, rank: 0 }
    : null;
}

function unlabelledSerial(tokens: readonly Token[], loose: readonly Value[], model: string): string | null {
  const shaped = loose.filter(
    (value) =>
      serialLikeness(value) === 1 &&
      value.text.length >= 7 &&
      !model.includes(value.text) &&
      !/^20[0-4]\d[01]\d[0-3]\d$/.test(value.text) &&
      standsAlone(tokens, value),
  );
  const texts = new Set(shaped.map(({ text }) => text));
  return texts.size === 1 ? (shaped[0]?.text ?? null) : null;
}
