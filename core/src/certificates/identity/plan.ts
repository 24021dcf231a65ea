import { changeLines, detailsOf, differing, isList, pick, titleOf, withListChanges } from '../../customers/details';
import { PARTS, placeText, type Details, type Part } from '../../customers/details';
import type { Id } from '../../records/common';
import type { Certificate } from '../records';
import { answersOf, baseOf, editedFields, LINK, saidOf } from '../subject';
import { PARENT, type Found } from './found';
import { isMisplaced, moving, PUT_BACK, questionsOf, toPutBack, type Question } from './questions';

/** One thing that submitting does to one record. */
export interface Step {
  action: 'add' | 'change' | 'move' | 'replace';
  part: Part;
  /** Null for a record that is yet to be made. */
  id: Id | null;
  fields: Details;
  title: string;
  lines: string[];
}

export interface Plan {
  /** Nothing is submitted while any is open. */
  questions: Question[];
  steps: Step[];
  /** The records that the certificate will name, where they exist already. */
  ids: Record<Part, Id | null>;
}

/** An old visit does not undo the interval that a later one chose. */
function intervalOf({ serviceMonths }: Certificate, { visitedSince, original }: Found): Details {
  return serviceMonths === null || visitedSince || original?.serviceMonths === serviceMonths ? {} : { serviceMonths };
}

function change(part: Part, id: Id, body: object, wanted: Details, verb: string = 'Update'): Step[] {
  const held = { ...body, ...detailsOf(part, body) };
  const fields = pick(wanted, differing(held, wanted));
  const lines = changeLines(held, fields);
  return lines.length > 0
    ? [{ action: 'change', part, id, fields, title: `${verb} ${titleOf(part, body)}`, lines }]
    : [];
}

function stepsOf(draft: Certificate, found: Found, part: Part): Step[] {
  const [record, said, base] = [found.linked[part][part], saidOf(draft, part), baseOf(draft, part)];
  if (!record) {
    const fields = part === 'unit' ? { ...said, serviceMonths: draft.serviceMonths } : said;
    return [
      { action: 'add', part, id: draft[LINK[part]], fields, title: `Add a ${part}`, lines: [titleOf(part, said)] },
    ];
  }
  const held = detailsOf(part, record.body);
  const edits = editedFields(draft, part).map((field): [string, unknown] => [
    field,
    isList(field) ? withListChanges(field, held, base, said) : said[field],
  ]);
  const wanted = { ...Object.fromEntries(edits), ...(part === 'unit' && intervalOf(draft, found)) };
  const steps = change(part, record.id, record.body, wanted);
  if (
    part === 'customer' ||
    !isMisplaced(draft, found, part) ||
    !answersOf(draft, part).includes(moving(draft, part))
  ) {
    return steps;
  }
  const parent = PARENT[part];
  const line = `${placeText(found.linked[part], [parent]) || 'Nowhere'} → ${titleOf(parent, saidOf(draft, parent))}`;
  const title = `Move ${titleOf(part, record.body)}`;
  return [...steps, { action: 'move', part, id: record.id, fields: {}, title, lines: [line] }];
}

function otherUnits(draft: Certificate, found: Found): Step[] {
  const { replaced, left } = found;
  const steps: Step[] = [];
  if (replaced && !replaced.body.replacedBy) {
    const title = `Mark ${titleOf('unit', replaced.body)} as replaced`;
    const lines = ['It keeps its history, and its reminders stop'];
    steps.push({ action: 'replace', part: 'unit', id: replaced.id, fields: {}, title, lines });
  }
  if (left && answersOf(draft, 'unit').includes(PUT_BACK)) {
    steps.push(...change('unit', left.unit.id, left.unit.body, toPutBack(found), 'Put back'));
  }
  return steps;
}

/** What submitting will do to the records. The submit sheet lists it, and submitting carries it out. */
export function planOf(draft: Certificate, found: Found): Plan {
  const idOf = (part: Part): Id | null => found.linked[part][part]?.id ?? draft[LINK[part]];
  return {
    questions: questionsOf(draft, found),
    steps: [...PARTS.flatMap((part) => stepsOf(draft, found, part)), ...otherUnits(draft, found)],
    ids: { customer: idOf('customer'), site: idOf('site'), unit: idOf('unit') },
  };
}
