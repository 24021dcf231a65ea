/** The parts that are not blank, as in "Roof · E012345 · R32". */
export const dotted = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');
