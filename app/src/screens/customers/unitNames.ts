import type { Equipment } from '@hvac/core/records/customer';

type Named = Pick<Equipment, 'manufacturer' | 'model' | 'serial'>;

export function unitName({ manufacturer, model, serial }: Named): string {
  return `${manufacturer} ${model}`.trim() || serial || 'Unit';
}

export const dotted = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');
