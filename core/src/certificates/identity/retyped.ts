import { BLANK, changeLines, detailsOf, differing, pick, placeText, titleOf } from '../../customers/details';
import { PARTS, type Details, type Known, type Part, type Place } from '../../customers/details';
import { addressKey, isStandIn, nameKey } from '../../customers/likeness';
import { counted } from '../../reminders/wording';
import { searchKey } from '../../text/keys';
import type { Certificate } from '../records';
import { adopt, answersOf, baseOf, editedFields, isNot, LINK, saidOf, seen, typedOf, withPart } from '../subject';
import { replaces, type Found } from './found';

/* Questions about what was typed: it resembles a record, or gives a linked one another name, address or plate. */

export interface Answer {
  label: string;
  detail?: string;
  apply(draft: Certificate): Certificate;
}

export interface Question {
  part: Part;
  topic: 'alike' | 'retyped' | 'misplaced' | 'replaced' | 'overtaken' | 'changed' | 'putBack';
  title: string;
  message: string;
  answers: Answer[];
}

export function saying(part: Part, label: string, ...answers: string[]): Answer {
  return { label, apply: (draft) => withPart(draft, part, { answers }) };
}

/** The certificate says it, and the record is left alone. */
export function onlyHere(part: Part, label: string, fields: string[], record: Known<object>): Answer {
  const answers = [seen(part, record.body)];
  return { label, apply: (draft) => withPart(draft, part, { base: pick(saidOf(draft, part), fields), answers }) };
}

/** A unit brings its site and customer where the draft has none. Otherwise where it belongs is asked next. */
function choosing(part: Part, place: Place): Answer {
  const others = PARTS.filter((each) => each !== part);
  return {
    label: `Use ${placeText(place, [part])}`,
    detail: placeText(place, others),
    apply(draft) {
      const unnamed = !draft.customerId && draft.customer.name.trim() === '' && draft.site.address.trim() === '';
      return adopt(draft, part === 'unit' && !unnamed ? { unit: place.unit } : place);
    },
  };
}

function unrefused(draft: Certificate, { alike }: Found, part: Part): Place[] {
  return alike[part].filter((place) => !answersOf(draft, part).includes(isNot(place[part]?.id ?? '')));
}

const refusals = (part: Part, places: Place[]): string[] => places.map((place) => isNot(place[part]?.id ?? ''));

const MOST_OFFERED = 4;

export function alikeQuestion(draft: Certificate, found: Found, part: Part): Question | null {
  const places = unrefused(draft, found, part).slice(0, MOST_OFFERED);
  if (places.length === 0) return null;
  const none = saying(part, `No, it is a new ${part}`, ...refusals(part, found.alike[part]));
  return {
    part,
    topic: 'alike',
    title: `Is this ${part} already on record?`,
    message: `What you entered looks like ${places.length > 1 ? 'these' : `a known ${part}`}.`,
    answers: [...places.map((place) => choosing(part, place)), none],
  };
}

/** What says which one it is, each with the key that a mere respelling leaves alone. */
const NAMING: Record<Part, Record<string, (text: string) => string>> = {
  customer: { name: nameKey },
  site: { address: addressKey },
  unit: { serial: searchKey, model: searchKey, manufacturer: searchKey },
};

function retypedFields(draft: Certificate, part: Part, held: Details): string[] {
  const [said, base] = [saidOf(draft, part), baseOf(draft, part)];
  return Object.entries(NAMING[part]).flatMap(([field, keyOf]) => {
    const [now, was, stored] = [said, base, held].map((side) => side[field]) as [string, string, string];
    if (keyOf(now) === keyOf(was) || keyOf(now) === keyOf(stored)) return [];
    // Filling in a plate contradicts nothing, and nor does a box that is only blank so far.
    const fillsIn = part === 'unit' && (field === 'serial' ? isStandIn(stored) : stored === '');
    const emptied = now === '' && part !== 'site' && !(field === 'serial' && said.plateUnreadable);
    return fillsIn || emptied ? [] : field;
  });
}

/** What a new record must not inherit from the one that was linked, unless it was typed for this visit. */
function inherited(draft: Certificate, part: Part, inItsPlace: boolean): Details {
  if (part === 'customer')
    return pick(
      BLANK.customer,
      ['email', 'phone'].filter((field) => !editedFields(draft, part).includes(field)),
    );
  if (part === 'site') return {};
  const typed = typedOf(draft, part);
  const shared = [
    ...['manufacturer', 'model', 'refrigerant', 'typedGwp'],
    ...('model' in typed ? [] : ['factoryChargeGrams', 'hermetic']),
    ...(inItsPlace ? ['location', 'assetRef'] : []),
  ];
  const own = Object.keys(BLANK.unit).filter((field) => !shared.includes(field));
  const left = pick({ ...BLANK.unit, ...typed }, own);
  // An empty row that is swapped for another would clear the signatures for nothing.
  return pick(
    left,
    differing(saidOf(draft, part), detailsOf(part, left)).filter((field) => field in left),
  );
}

function parting(part: Part, label: string, answers: string[], inItsPlace: boolean = false): Answer {
  return {
    label,
    apply: (draft) => withPart(draft, part, { id: null, said: inherited(draft, part, inItsPlace), answers }),
  };
}

export function retypedQuestion(draft: Certificate, found: Found, part: Part, record: Known<object>): Question | null {
  const [held, said] = [detailsOf(part, record.body), saidOf(draft, part)];
  const fields = retypedFields(draft, part, held);
  const twins = unrefused(draft, found, part);
  const same = `same ${Object.entries(NAMING[part]).map(([field, keyOf]) => keyOf(said[field] as string))}`;
  if (fields.length + twins.length === 0 || answersOf(draft, part).includes(same)) return null;

  // Keeping the record's plate means keeping the gas and charge that were scanned with another.
  const plate = editedFields(draft, part).filter((field) => ['refrigerant', 'factoryChargeGrams'].includes(field));
  const retyped = [...editedFields(draft, part).filter((field) => field in NAMING[part]), ...plate];
  const back = pick(baseOf(draft, part), retyped);
  const undo: Answer = { label: 'Undo what I entered', apply: (each) => withPart(each, part, { said: back }) };
  const lines = changeLines(held, pick(said, differing(held, pick(said, retyped))));
  const apart = [isNot(record.id)];
  const choices: Record<Part, Pick<Question, 'title' | 'answers'>> = {
    customer: {
      title: 'Another customer, or a new name?',
      answers: [
        parting(part, 'Another customer', apart),
        saying(part, `Rename ${titleOf(part, held)}`, same),
        onlyHere(part, 'Only on this certificate', retyped, record),
      ],
    },
    site: {
      title: 'Another site, or a corrected address?',
      answers: [
        parting(part, 'Another site', apart),
        {
          ...saying(part, 'Correct this site’s address', same),
          detail: `For its ${counted(found.unitsAtSite, 'unit')}`,
        },
        onlyHere(part, 'Only on this certificate', retyped, record),
      ],
    },
    unit: {
      title: 'Same unit, replaced, or a different one?',
      answers: [
        saying(part, 'Same unit: correct its record', same),
        parting(part, 'Replaced by this new unit', [...apart, replaces(record.id)], true),
        parting(part, 'A different unit', apart),
      ],
    },
  };
  const { title, answers } = choices[part];
  const known = twins.slice(0, MOST_OFFERED).map((place) => choosing(part, place));
  return { part, topic: 'retyped', title, message: lines.join('\n'), answers: [...known, ...answers, undo] };
}

/** Unlinked, or linked and given another name, address or serial: worth looking for among the records. */
export function isSought(draft: Certificate, part: Part): boolean {
  const [field = ''] = Object.keys(NAMING[part]);
  return !draft[LINK[part]] || editedFields(draft, part).includes(field);
}
