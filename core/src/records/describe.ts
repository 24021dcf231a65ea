import type { Bodies, Kind } from './kinds';

export const KIND_LABELS: Record<Kind, string> = {
  company: 'Company',
  member: 'Profile',
  keyRotation: 'Company key',
  customer: 'Customer',
  site: 'Site',
  unit: 'Unit',
  job: 'Job',
  jobItem: 'Job folder item',
  certificate: 'Certificate',
  certificateEvent: 'Audit entry',
  stockItem: 'Part',
  stockMovement: 'Stock movement',
  cylinder: 'Cylinder',
  gasMovement: 'Gas movement',
  conversation: 'Conversation',
  message: 'Message',
  readMarker: 'Read receipt',
};

const NAMES: { [K in Kind]?: (body: Bodies[K]) => string[] } = {
  company: ({ name }) => [name],
  member: ({ displayName }) => [displayName],
  customer: ({ name }) => [name],
  site: ({ address }) => [address],
  unit: ({ model, serial }) => [model, serial],
  job: ({ title }) => [title],
  jobItem: (item) => (item.type === 'document' ? [item.name] : []),
  certificate: ({ customer, equipment }) => [customer.name, equipment.serial],
  stockItem: ({ name }) => [name],
  cylinder: ({ gas, cylinderNo }) => [gas, cylinderNo],
  conversation: ({ title }) => [title],
  message: (message) => (message.type === 'text' ? [message.text] : []),
};

/** What someone would know the record by. Blank when it has nothing of the sort. */
export function nameOfRecord<K extends Kind>(kind: K, body: Bodies[K]): string {
  return (NAMES[kind]?.(body) ?? []).filter(Boolean).join(' · ');
}

const FIELD_LABELS: Record<string, string> = {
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
