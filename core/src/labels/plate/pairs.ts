import { REFRIGERANTS } from '../../certificates/fgas/refrigerants';
import { readNumber, toKg } from './quantities';
import { modelLikeness, serialLikeness } from './shapes';
import type { Label, Token, Value } from './tokens';

export interface Pair {
  label: Label;
  value: Value;
  /** On one line, as against matched up across lines. */
  inline: boolean;
}

/** A value's mass, by its own unit or its label's. A bare figure under a charge label has none. */
export function massOf(label: Label, value: Value): Value['mass'] {
  const [unit] = label.units;
  if (value.kind === 'number' && unit) return { kg: toKg(value.text, unit), unit, figure: value.text };
  return value.mass;
}

/** From 0 to 1: how well a value suits a label. */
function fit(label: Label, value: Value): number {
  const kg = massOf(label, value)?.kg;
  const figure = value.kind === 'number' ? readNumber(value.text) : null;
  switch (label.term) {
    case 'model':
      return modelLikeness(value);
    case 'type':
      return 0.7 * modelLikeness(value);
    case 'indoor':
    case 'outdoor':
    case 'partner':
      return 0.6 * modelLikeness(value);
    case 'serial':
      return serialLikeness(value);
    case 'number':
      return 0.5 * serialLikeness(value);
    case 'otherCode':
      return value.kind === 'code' || (figure !== null && value.text.length > 4) ? 0.6 : 0;
    case 'component':
      return value.kind === 'code' || kg !== undefined ? 0.35 : 0;
    case 'date':
      return value.kind === 'date'
        ? 1
        : figure !== null && /^(?:19|20)\d\d(?:[01]\d(?:[0-3]\d)?)?$/.test(value.text)
          ? 0.9
          : 0;
    case 'gas':
      return value.kind === 'gas' ? 1 : kg !== undefined && kg < 25 ? 0.4 : 0;
    case 'factory':
    case 'charge':
      return kg === undefined ? 0 : kg < 25 ? 1 : 0.4;
    case 'additional':
    case 'total':
    case 'circuit':
      return kg === undefined ? 0 : 0.7;
    case 'weight':
      return kg === undefined ? (figure !== null && figure >= 6 ? 0.3 : 0) : kg >= 6 ? 1 : 0.2;
    case 'gwp':
      return figure === null ? 0 : REFRIGERANTS.some(({ gwp }) => Math.abs(gwp.GB - figure) < 1) ? 1 : 0.3;
    case 'co2':
      return value.kind === 'tonnes' ? 1 : figure === null ? 0 : /[.,]/.test(value.text) ? 0.8 : 0.2;
    case 'other':
      return value.kind === 'rating' ? 0.5 : figure !== null && value.text.length < 6 ? 0.45 : 0;
  }
}

/** Straight after its label, a model or serial may have any shape that has a digit in it. */
function fitsInline(label: Label, value: Value, first: boolean): boolean {
  const named =
    label.term === 'model' || label.term === 'serial' || label.term === 'type' || label.term === 'otherCode';
  if (named && first && (value.kind === 'code' || value.kind === 'number' || value.kind === 'smudge')) return true;
  return fit(label, value) > 0;
}

const isValue = (token: Token): token is Value => token.kind !== 'label' && token.kind !== 'word';
const isLabel = (token: Token): token is Label => token.kind === 'label';

function pairWithinLine(line: readonly Token[]): Pair[] {
  const significant = line.filter((token) => token.kind !== 'word');
  // "MODEL  SERIAL NO.  AOYG12  E074395" is a table whose rows ran together.
  const [first, second] = significant;
  const isTable =
    first && second && isLabel(first) && isLabel(second) && first.term === 'model' && second.term === 'serial';
  if (isTable && significant.filter(isValue).length > 1) return [];

  const last = significant.at(-1);
  const labelsFollow =
    first &&
    last &&
    isValue(first) &&
    isLabel(last) &&
    significant.filter(isValue).length <= significant.filter(isLabel).length + 1;
  const pairs: Pair[] = [];
  let label: Label | null = null;
  let next = false;
  for (const token of labelsFollow ? significant.reverse() : significant) {
    if (isLabel(token)) [label, next] = [token, true];
    else if (label) {
      if (fitsInline(label, token, next && !labelsFollow)) pairs.push({ label, value: token, inline: true });
      next = false;
    }
  }
  return pairs;
}

/** The order-keeping match of labels to values with the highest total score. */
function align(labels: Label[], values: Value[], score: (label: Label, value: Value) => number): Pair[] {
  const best = [new Float64Array(values.length + 1)];
  const at = (l: number, v: number): number => best[l]?.[v] ?? 0;
  for (const [l, label] of labels.entries()) {
    const row = new Float64Array(values.length + 1);
    best.push(row);
    for (const [v, value] of values.entries())
      row[v + 1] = Math.max(at(l, v + 1), at(l + 1, v), at(l, v) + score(label, value));
  }
  const pairs: Pair[] = [];
  for (let l = labels.length, v = values.length; l > 0 && v > 0;) {
    const [label, value] = [labels[l - 1], values[v - 1]];
    if (at(l, v) === at(l, v - 1)) v--;
    else if (at(l, v) === at(l - 1, v)) l--;
    else if (label && value) {
      pairs.unshift({ label, value, inline: false });
      l--;
      v--;
    }
  }
  return pairs;
}

/**
 * Gives values their labels: first along each line, and then by order for the rest, which covers values under or over
 * their labels, and a column of labels read before or after its column of values.
 */
export function pairUp(tokens: readonly Token[]): Pair[] {
  const lines: Token[][] = [];
  for (const token of tokens) (lines[token.line] ??= []).push(token);
  const inline = lines.flatMap(pairWithinLine);
  const used = new Set<Token>(inline.flatMap(({ label, value }) => [label, value]));
  const settled = new Set(inline.map(({ label }) => label.line));
  const isProse = (line: number): boolean => (lines[line]?.filter(({ kind }) => kind === 'word').length ?? 0) > 3;

  const labels = tokens.filter((token, index): token is Label => {
    if (!isLabel(token) || used.has(token) || isProse(token.line)) return false;
    // "MODEL" above both "INDOOR" and "OUTDOOR" is a heading, and so is "OUTDOOR UNIT" above "MODEL".
    const following = tokens.slice(index + 1, index + 3).filter((each) => isLabel(each) && each.term === each.role);
    if (token.term === 'model' && following.length === 2) return false;
    const next = tokens[index + 1];
    const before = tokens[index - 1];
    const inList = before && isLabel(before) && !used.has(before) && before.term === 'model';
    return inList || !(token.term === token.role && next && isLabel(next) && next.term !== next.role);
  });
  const values = tokens.filter((token): token is Value => isValue(token) && !used.has(token) && !isProse(token.line));
  const waiting = new Set(labels.map(({ line }) => line));
  const settledBefore = [0];
  for (let line = 0; line < lines.length; line++)
    settledBefore.push((settledBefore[line] ?? 0) + Number(settled.has(line)));

  function score(label: Label, value: Value): number {
    const [from, to] = [Math.min(label.line, value.line), Math.max(label.line, value.line)];
    const crossed = Math.max(0, (settledBefore[to] ?? 0) - (settledBefore[from + 1] ?? 0));
    const inColumn = waiting.has(label.line - 1) || waiting.has(label.line + 1);
    if (!inColumn && (crossed > 0 || to - from > 4)) return 0;
    // A weight on the gas's own line is about the gas, whatever other label is waiting.
    if (value.kind === 'mass' && label.term === 'component' && lines[value.line]?.some(({ kind }) => kind === 'gas'))
      return 0;
    // A figure written straight under "Additional charge" is that, even when the factory's box above is blank.
    const isOwnBox = label.term === 'additional' && value.kind === 'mass' && value.line === label.line + 1;
    const suits = isOwnBox ? 1 : fit(label, value);
    return suits < 0.25 ? 0 : suits - 0.002 * (to - from) - 0.1 * crossed - (value.line < label.line ? 0.01 : 0);
  }
  return [...inline, ...align(labels, values, score)];
}
