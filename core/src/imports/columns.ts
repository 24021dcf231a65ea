export type Field = keyof typeof NAMES;
export type AddressPart = keyof typeof ADDRESS_PARTS;

export interface Columns {
  /** The columns that may hold each field, best first. */
  fields: Partial<Record<Field, number[]>>;
  /** Each address in the file, the likeliest site first, with its columns in the order that they are written. */
  addresses: { index: number; part: AddressPart }[][];
  /** How many columns were understood. */
  known: number;
}

const WHO = '(?:customer|client|cust|account|contact|site|main|primary|business|work|billing)?';
const UNIT = '(?:(?:outdoor|condenser|condensing|odu|ac)?(?:unit|equipment|asset|system)?)';
const NUMBER = '(?:no|nos|num|number|numbers)?';
const PHONE = `(?:phone|telephone|tel|landline)${NUMBER}`;
const DUE = '(?:due)?(?:date|on|by)?';
const CHARGE = '(?:refrigerant|gas)?charge(?:weight)?(?:kg|g)?';
const VISIT = '(?:annual|ac)?(?:service|svc|visit|maintenance|ppm|inspection)';
const LEAK_CHECK = '(?:statutory)?(?:(?:fgas)?leak(?:check|test|inspection)|fgas(?:check|test|inspection)?)';

/**
 * What Excel users, Outlook, Google Contacts, Xero and QuickBooks call each field, best first, against a heading with
 * only its letters and digits left. A firm comes before the person who answers its phone.
 */
const NAMES = {
  name: [
    '(?:customer|client|cust)s?(?:full|display|(?:or)?(?:company|business))?(?:name)?|customerjob|accountname|nameof(?:customer|client)',
    '(?:company|business|organi[sz]ation1?|trading|firm)(?:name)?',
    '(?:display)?name(?:as)?|contact(?:name|person)?|fullname|legalname',
  ],
  firstName: [`${WHO}(?:(?:first|given|christian)name|forename)`],
  lastName: [`${WHO}(?:(?:last|family|second)name|surname)`],
  email: [
    `${WHO}email1?(?:address|addresses|addr|value)?1?|emails`,
    '(?:home|other|alt|cc)?email[23]?(?:address|value)?[23]?',
  ],
  phone: [
    `(?:companymain|${WHO})${PHONE}1?(?:value)?|contact(?:no|number)`,
    `${WHO}(?:mobile|mob|cell)(?:phone|tel)?${NUMBER}`,
    `(?:home|other|alt|office|daytime|business)?${PHONE}[23]?(?:value)?|ddinumber`,
  ],
  /** A postal or billing address stands for the site when a file has no other. This one never does. */
  postalAddress: ['correspondenceaddress'],
  mergedInto: ['mergedinto'],
  siteName: ['(?:site|property|premises|building|branch)(?:name)?'],
  notes: ['(?:customer|client)?(?:notes?|comments?|remarks)'],
  manufacturer: [`${UNIT}(?:manufacturer|make|brand|mfr|mfg)`],
  model: [`${UNIT}model(?:name|${NUMBER})`, `makeandmodel|makemodel|equipment|unit|system`],
  serial: [`${UNIT}(?:serial${NUMBER}|sn|sno|serno)`, `indoor(?:unit)?serial${NUMBER}`],
  assetRef: ['asset(?:ref|reference|tag|id|no|number)'],
  location: [`${UNIT}(?:location|position)|room|area|areaserved`],
  refrigerant: ['(?:refrigerant|gas)(?:type|gas)?'],
  charge: [`(?:factory|system)?${CHARGE}|(?:refrigerant|gas)(?:kg|weight)`],
  addedCharge: [`(?:additional|added|extra|trim|field)${CHARGE}`],
  totalCharge: [`total${CHARGE}`],
  nextService: [
    `(?:dateof|date)?next${VISIT}${DUE}|${VISIT}(?:next)?due(?:date|on|by)?`,
    '(?:next|date)?due(?:date|on|by)?|nextdate|(?:renewal|reminder)(?:date)?',
  ],
  lastService: [`(?:dateof|date)?(?:last|previous)(?:${VISIT}d?)(?:date|on)?`],
  nextLeakCheck: [`(?:dateof|date)?next${LEAK_CHECK}${DUE}|${LEAK_CHECK}(?:next)?due(?:date|on|by)?`],
  interval: [`(?:${VISIT})?(?:interval|frequency)(?:months)?|servicemonths`],
};

const ADDRESS_PARTS = {
  whole: 'formatted|full',
  street: '(?:line|street(?:address|name)?(?:line)?|road|extendedaddress|house(?:no|number|name))?[1-5]?',
  town: 'city|town|towncity|citytown|posttown|locality',
  county: 'county|state|region|province|stateprovince|provincestate|stateregion|countystate',
  postcode: 'post(?:al)?code|zip(?:code)?|zippost(?:al)?code|post(?:al)?codezip',
  country: 'country(?:region)?',
};

/** Where the equipment most likely is comes first. Xero writes SA for the street address and PO for the postal one. */
const ADDRESS_KINDS: readonly string[] = [
  'site|install(?:ation)?|property|premises|service|job',
  'ship(?:ping|to)|delivery|sa',
  '|customer|client',
  'address1',
  'business|work|company',
  'bill(?:ing|to)|invoice(?:to)?|mailing|postal|po',
  'home',
  'other|address2',
];
const PLAIN_KIND = 2;

const whole = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`);

const FIELD_RULES = Object.entries(NAMES).flatMap(([field, patterns]) =>
  patterns.map((pattern) => ({ field: field as Field, rule: whole(pattern) })),
);

const PART_ORDER = Object.keys(ADDRESS_PARTS) as AddressPart[];
const ADDRESS_RULES = ADDRESS_KINDS.flatMap((kindPattern, kind) =>
  PART_ORDER.map((part) => ({
    kind,
    part,
    rule: whole(`(?:${kindPattern})(?:address|addr|add)?(?:${ADDRESS_PARTS[part]})`),
  })),
);
/** Without one of these, a bare "Home" or "Service" would pass for a street. */
const STREET_WORDS = /add|street|road|house|to\d?$/;

/** "Next Service (dd/mm/yyyy)" is "nextservice", and "*E-mail 1 - Value" is "email1value". */
function keyOf(heading: string): string {
  const plain = heading.slice(0, 80).toLowerCase();
  return plain.replace(/\(.*?\)|\[.*?\]/g, '').replace(/[^a-z0-9]/g, '');
}

function addressesIn(keys: readonly string[]): Columns['addresses'] {
  const found = keys.flatMap((key, index) => {
    const match = ADDRESS_RULES.find(
      ({ part, rule }) => rule.test(key) && (part !== 'street' || STREET_WORDS.test(key)),
    );
    return match ? [{ index, ...match }] : [];
  });
  // In "Site address, Town, Postcode" the bare headings finish the address before them.
  const bare = found.filter(({ kind }) => kind === PLAIN_KIND);
  if (!bare.some(({ part }) => part === 'street')) {
    const streets = found.filter(({ part }) => part === 'street');
    for (const column of bare) {
      column.kind = (streets.findLast(({ index }) => index < column.index) ?? streets[0] ?? column).kind;
    }
  } else if (!found.some(({ kind, part }) => kind === 0 && part === 'street')) {
    for (const column of found) if (column.kind === 0) column.kind = PLAIN_KIND;
  }
  found.sort((a, b) => PART_ORDER.indexOf(a.part) - PART_ORDER.indexOf(b.part));
  return ADDRESS_KINDS.map((_, kind) => found.filter((column) => column.kind === kind)).filter(
    (columns) => columns.length > 0,
  );
}

export function matchColumns(headings: readonly string[]): Columns {
  const keys = headings.map(keyOf);
  const fields: Columns['fields'] = {};
  const taken = new Set<number>();
  for (const { field, rule } of FIELD_RULES) {
    for (const [index, key] of keys.entries()) {
      if (!key || taken.has(index) || !rule.test(key)) continue;
      taken.add(index);
      (fields[field] ??= []).push(index);
    }
  }
  const addresses = addressesIn(keys.map((key, index) => (taken.has(index) ? '' : key)));
  // Beside "Surname", "Name" is the first name.
  if (fields.lastName && !fields.firstName && keys[fields.name?.at(-1) ?? -1] === 'name') {
    fields.firstName = fields.name?.splice(-1);
  }
  // In a sheet with no address, "Location" says where the site is and not where on it the unit stands.
  if (addresses.length === 0 && !fields.siteName && keys[fields.location?.[0] ?? -1] === 'location') {
    fields.siteName = fields.location?.splice(0, 1);
  }
  return { fields, addresses, known: taken.size + addresses.flat().length };
}
