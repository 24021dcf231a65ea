import { formatUkTime } from '../dates/ukTime';
import type { Grams, Instant } from './common';

export const kgCell = (grams: Grams | null): number | null => (grams === null ? null : grams / 1000);
export const timeCell = (instant: Instant | null): string | null => instant && formatUkTime(instant);
