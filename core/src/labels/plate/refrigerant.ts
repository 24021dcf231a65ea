import { findRefrigerant } from '../../certificates/fgas/refrigerants';
import type { Pair } from './pairs';
import { readNumber } from './quantities';
import type { Token } from './tokens';

const WARNS = /\b(?:not|never|instead|replaces?|other than)\b/i;

/** The one gas that the plate is for. Stickers list several, and warnings name the ones to avoid. */
export function findGas(lines: readonly string[], tokens: readonly Token[], pairs: readonly Pair[]): string | null {
  const labelled = new Set(pairs.filter(({ label }) => label.term === 'gas').map(({ value }) => value));
  const gwps = pairs.filter(({ label }) => label.term === 'gwp').map(({ value }) => readNumber(value.text));
  const scores = new Map<string, number>();
  for (const [index, token] of tokens.entries()) {
    if (token.kind !== 'gas') continue;
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    const line = lines[token.line] ?? '';
    const isComponent = token.text === 'R32' && /R?-?125\b/.test(line);
    const isWarnedOf = WARNS.test(line.slice(0, Math.max(0, line.indexOf(token.text.slice(1, 3)))));
    if (isComponent || (isWarnedOf && before?.kind !== 'label')) continue;
    const inList = before?.kind === 'gas' || after?.kind === 'gas';
    const gwp = findRefrigerant(token.text)?.gwp.GB ?? NaN;
    const score =
      1 +
      (labelled.has(token) && !inList ? 2 : 0) +
      (after?.kind === 'mass' && !inList ? 1 : 0) +
      (gwps.length === 1 && Math.abs((gwps[0] ?? 0) - gwp) < 1 ? 2 : 0);
    scores.set(token.text, Math.max(score, scores.get(token.text) ?? 0));
  }
  const [best, second] = [...scores].sort((a, b) => b[1] - a[1]);
  if (second && lines.some((line) => /retrofit|converted/i.test(line))) return null;
  return best && best[1] !== second?.[1] ? best[0] : null;
}
