import { findCharge } from './charge';
import { identify } from './identity';
import { plainLines } from './lookalikes';
import { familyOf, isTradeSticker, makersNamed, mendModel } from './makers';
import { pairUp } from './pairs';
import { findGas } from './refrigerant';
import { tokenise } from './tokens';

export interface Plate {
  manufacturer: string | null;
  model: string | null;
  serial: string | null;
  refrigerant: string | null;
  /** The factory charge. */
  chargeKg: number | null;
}

/** The wordiest plates hold about 2,000 characters. Anything past this is a page of something else, and reads as blank. */
export const MAX_PLATE_TEXT = 10_000;

/** Reads a data plate from OCR text. A field that is missing or in doubt is null, because a wrong value is worse. */
export function parsePlate(text: string): Plate {
  const lines = text.length > MAX_PLATE_TEXT ? [] : plainLines(text);
  const tokens = tokenise(lines);
  const pairs = pairUp(tokens);
  const refrigerant = findGas(lines, tokens, pairs);
  const hasRatings = tokens.some(({ kind, text: rating }) => kind === 'rating' && /Hz|^IP/i.test(rating));
  const unit = identify(tokens, pairs, refrigerant !== null || hasRatings);
  const { model, serial } = unit;

  // Several names are a brand and its factory or parent company. The model's range settles it, or else the first does.
  const named = makersNamed(lines, model);
  const maker = named.find((name) => name === familyOf(model ?? '')?.maker) ?? named[0] ?? null;
  const isTheirs = model !== null || serial !== null || (named.length === 1 && !isTradeSticker(lines));
  return {
    manufacturer: isTheirs ? maker : null,
    model: model && mendModel(model),
    serial,
    refrigerant,
    chargeKg: findCharge(lines, tokens, pairs, refrigerant, unit),
  };
}
