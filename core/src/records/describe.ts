import { definitionOf, KINDS, type Bodies, type Kind } from './kinds';

export const KIND_LABELS: Record<string, string | undefined> = Object.fromEntries(
  KINDS.map((kind) => [kind, definitionOf(kind)?.label]),
);

/** What someone would know the record by. Blank when it has nothing of the sort. */
export function nameOfRecord<K extends Kind>(kind: K, body: Bodies[K]): string {
  return (definitionOf(kind)?.name(body) ?? []).filter(Boolean).join(' · ');
}

const FIELD_LABELS: Record<string, string> = {
  orderNo: 'Order number',
  fgasCertNo: 'F-Gas certificate number',
  fgasOperativeNo: 'F-Gas operative number',
  typedGwp: 'GWP',
  factoryChargeGrams: 'Factory charge (g)',
  additionalChargeGrams: 'Additional charge (g)',
  cylinderNo: 'Cylinder number',
  minQty: 'Minimum quantity',
  sku: 'SKU',
  memberId: 'Van',
};

/** `indoorUnits` is "Indoor units", and `siteId` is "Site". */
export function fieldLabel(field: string): string {
  const words = field.replace(/Id$/, '').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return FIELD_LABELS[field] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

/** Any field's value as a line of text. */
export function valueText(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  if ('mime' in value) return 'A picture';
  const parts = Object.entries(value).flatMap(([name, part]) => (name === 'id' ? [] : valueText(part) || []));
  return parts.join(Array.isArray(value) ? '; ' : ', ');
}
