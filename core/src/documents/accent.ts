export const DEFAULT_ACCENT = '#FF6B00';

/** `#RRGGBB` from a hex colour however it is typed, blank for blank, and null for anything else. */
export function parseColour(text: string): string | null {
  const digits = text.trim().replace(/^#\s*/, '').toUpperCase();
  if (digits === '') return '';
  if (/^[0-9A-F]{3}$/.test(digits)) return `#${digits.replace(/./g, '$&$&')}`;
  return /^[0-9A-F]{6}$/.test(digits) ? `#${digits}` : null;
}

/** The accent is used for rules only, never for or behind text, so any colour reads and survives a grey printer. */
export const accentOf = (colour: string): string => parseColour(colour) || DEFAULT_ACCENT;
