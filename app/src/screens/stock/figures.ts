import type { Quantity } from '@hvac/core/certificates/quantities';
import { parseReading } from '@hvac/core/certificates/reading';
import type { Grams } from '@hvac/core/records/common';

interface Rule {
  validate(text: string): true | string;
}

/** A `FormText` rule for a typed figure. `problemWith` adds a check of the figure itself. */
export function figure(quantity: Quantity, problemWith?: (value: number) => string | null): Rule {
  return {
    validate(text) {
      const { value, error } = parseReading(text, quantity);
      return (value === undefined ? error : problemWith?.(value)) ?? true;
    },
  };
}

export function optionalFigure(quantity: Quantity): Rule {
  return { validate: (text) => text.trim() === '' || figure(quantity).validate(text) };
}

/** For text that has passed its rule. Null when it is blank. */
export const figureOf = (text: string, quantity: Quantity): number | null => parseReading(text, quantity).value ?? null;

export const toGrams = (kg: number): Grams => Math.round(kg * 1000);

export function gramsOf(text: string): Grams | null {
  const kg = figureOf(text, 'kg');
  return kg === null ? null : toGrams(kg);
}
