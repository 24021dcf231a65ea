const PART_BYTES = 60;
const utf8 = new TextEncoder();

function tidy(text: string): string {
  const plain = text
    .normalize('NFC')
    .replace(/[/\\:*?"<>|%#\p{Cc}\p{Cf}\p{Cs}\s]+/gu, ' ')
    .replace(/^[. ]+/, '');
  // File systems limit a name's bytes, not its letters.
  const letters = [...plain].slice(0, PART_BYTES);
  while (utf8.encode(letters.join('')).length > PART_BYTES) letters.pop();
  return letters.join('').replace(/[. ]+$/, '');
}

/** Up to three parts and a number, as a name without its extension that every file system and mail app takes. */
export function fileStem(...parts: string[]): string {
  return parts.map(tidy).filter(Boolean).join(' - ');
}

/** Numbers each name that an earlier one has taken, in any letter case. */
export function distinctNames(): (wanted: string) => string {
  const taken = new Set<string>();
  const repeats = new Map<string, number>();
  return (wanted) => {
    let name = wanted;
    while (taken.has(name.toLowerCase())) {
      const count = (repeats.get(wanted) ?? 1) + 1;
      repeats.set(wanted, count);
      name = wanted.replace(/(\.\w+)?$/, ` (${count})$1`);
    }
    taken.add(name.toLowerCase());
    return name;
  };
}
