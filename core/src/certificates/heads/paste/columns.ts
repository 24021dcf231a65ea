import type { Equipment } from '../../../customers/records';
import type { Quantity } from '../../quantities';
import { markKey } from '../naming';

interface Meaning {
  label: string;
  /** Matches a whole heading, once it is in plain lower-case words. */
  heading: RegExp;
  quantity?: Quantity;
}

const whole = (...spellings: string[]): RegExp => new RegExp(`^(?:${spellings.join('|')})$`);

const OF = '(?:(?:indoor unit|indoor|unit|head|fcu|iu|idu) )?';
const NO = '(?: (?:no|nr|num|number|ref|reference|id|name))?';
const ON = '(?:air )?(?:on|in|inlet|return|entering)(?: air| coil)?(?: temp| temperature)?';
const OFF = '(?:air )?(?:off|out|outlet|supply|leaving)(?: air| coil)?(?: temp| temperature)?';

function air(label: string, mode: string, end: string): Meaning {
  const heading = mode ? whole(`${mode}(?: mode)? ${end}`, `${end} ${mode}(?: mode)?`) : whole(end);
  return { label, heading, quantity: 'celsius' };
}

export const COLUMNS = {
  tag: {
    label: 'Tag',
    heading: whole(`${OF}(?:tag|ref|reference|id)${NO}`, `(?:indoor unit|indoor|unit|head|fcu|iu|idu)${NO}`),
  },
  floor: { label: 'Floor', heading: whole('floor', 'storey', 'floor level') },
  location: { label: 'Room', heading: whole(`${OF}(?:room|location|area|area served|zone|serves)${NO}`) },
  model: { label: 'Model', heading: whole(`${OF}model(?: code)?${NO}`) },
  serial: { label: 'Serial number', heading: whole(`${OF}(?:serial|s n|sn|ser)${NO}`) },
  capacityKw: {
    label: 'Capacity',
    heading: whole('(?:(?:nominal|rated|total) )?(?:cooling )?(?:capacity|duty|kw)(?: kw)?'),
    quantity: 'kw',
  },
  address: { label: 'Address', heading: whole(`${OF}(?:(?:m net|group|network|airnet) )?(?:address|addr)${NO}`) },
  boxId: {
    label: 'Branch box',
    heading: whole(`(?:(?:branch|bs|bc|mcu) )?box${NO}`, 'bs', 'bc', 'bc controller', 'mcu'),
  },
  port: { label: 'Port', heading: whole(`(?:(?:box|bs|bc|branch) )?port${NO}`) },
  coolingOn: air('Cooling air on', 'cool(?:ing)?', ON),
  coolingOff: air('Cooling air off', 'cool(?:ing)?', OFF),
  heatingOn: air('Heating air on', 'heat(?:ing)?', ON),
  heatingOff: air('Heating air off', 'heat(?:ing)?', OFF),
  airOn: air('Air on', '', ON),
  airOff: air('Air off', '', OFF),
  airflowM3h: { label: 'Airflow', heading: whole('air ?flow(?: rate)?', 'air volume'), quantity: 'airflow' },
} satisfies Record<string, Meaning>;

export type Column = keyof typeof COLUMNS;

export const COLUMN_KEYS = Object.keys(COLUMNS) as Column[];

export const quantityOf = (column: Column): Quantity | undefined => (COLUMNS[column] as Meaning).quantity;

const UNIT = /(?<![a-z0-9])((?<!\bk )w|hp|k?btu(?:\/hr?)?|l\/s|m[3³]\/(?:h|min|s)|cfm|(?:°|º|deg ?)?[cf])(?![a-z0-9])/;

/** The unit that a heading gives its column's bare figures. */
export const unitIn = (heading: string): string => UNIT.exec(heading.toLowerCase())?.[1] ?? '';

export function columnHeaded(heading: string): Column | null {
  const words = heading
    .slice(0, 80)
    .toLowerCase()
    .replace(/\bk w\b/, 'kw')
    .replace(UNIT, ' ')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
  return COLUMN_KEYS.find((column) => COLUMNS[column].heading.test(words)) ?? null;
}

const FIGURE = /^[-−]?\d+(?:[.,]\d+)?\s*(?:°?c)?$/i;

/** What columns with no headings look like. It only proposes: the preview shows it, and a person can change it. */
export function guessColumns(
  columns: readonly string[][],
  { indoorUnits }: Equipment,
  readings: boolean,
): (Column | null)[] {
  const known = (key: 'tag' | 'location'): Set<string> => new Set(indoorUnits.map((head) => markKey(head[key])));
  const [tags, rooms] = [known('tag'), known('location')];
  const free = new Set(COLUMN_KEYS);
  const guesses = columns.map((all): Column | null => {
    const cells = all.filter(Boolean);
    const most = (test: (cell: string) => boolean): boolean => cells.filter(test).length > cells.length * 0.7;
    const like = (pattern: RegExp): boolean => most((cell) => cell.length <= 80 && pattern.test(cell));
    const unique = new Set(cells).size === cells.length;
    const candidates: [Column, boolean][] = [
      ['tag', most((cell) => tags.has(markKey(cell))) && !like(FIGURE)],
      ['location', most((cell) => rooms.has(markKey(cell)))],
      ...(['airOn', 'airOff', 'heatingOn', 'heatingOff'] as const).map((column): [Column, boolean] => [
        column,
        readings && like(FIGURE),
      ]),
      [
        'capacityKw',
        like(/^\d+(?:[.,]\d+)?\s*kw$/i) ||
          (!readings && like(/^\d\d?(?:[.,]\d)?$/) && cells.some((cell) => /[.,]/.test(cell))),
      ],
      ['floor', like(/^(?:g|gf|ground|first|second|third|basement|\d+(?:st|nd|rd|th))(?: floor)?$/i)],
      ['tag', unique && like(/^(?:[a-z]{1,3}[-. ]?\d{1,2}|[a-z]{2,4}[-. ]\d{1,3})(?:[-.]\d+)?$/i)],
      ['model', like(/^[A-Z]{2,}[A-Z-]*\d{1,3}[A-Z][A-Z\d/.-]*$/) || like(/^[A-Z]{3,}-?[A-Z]*\d{2,3}$/)],
      ['serial', unique && like(/^(?=(?:\D*\d){3})[a-z\d-]{4,}$/i)],
      ['location', like(/\p{Ll}{2}/u)],
    ];
    const column = candidates.find(([each, fits]) => fits && free.has(each))?.[0] ?? null;
    if (column) free.delete(column);
    return column;
  });
  const inCooling: Partial<Record<Column, Column>> = free.has('heatingOn')
    ? {}
    : { airOn: 'coolingOn', airOff: 'coolingOff' };
  return guesses.map((column) => column && (inCooling[column] ?? column));
}
