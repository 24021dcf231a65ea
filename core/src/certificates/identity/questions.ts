import { changeLines, detailsOf, differing, isList, isUnset, PARTS, pick, placeText } from '../../customers/details';
import { titleOf, type Details, type Known, type Part } from '../../customers/details';
import { same } from '../../records/merging';
import type { Certificate } from '../records';
import { adopt, answersOf, atPlace, baseOf, editedFields, isNot, LINK, PRINTED, saidOf } from '../subject';
import { seen, withPart } from '../subject';
import { PARENT, type Found } from './found';
import { alikeQuestion, onlyHere, retypedQuestion, saying, type Answer, type Question } from './retyped';

/* Questions about what has happened to the records since the draft copied them in. */

export type { Answer, Question };

type Child = keyof typeof PARENT;

export const moving = (draft: Certificate, part: Child): string => `move ${draft[LINK[PARENT[part]]]}`;
export const PUT_BACK = 'put back';
const LEAVE = 'leave';

/** It stands under another record than the draft says. A correction may still say where it stood at the time. */
export function isMisplaced(draft: Certificate, { linked, original }: Found, part: Child): boolean {
  const parent = PARENT[part];
  const [record, link] = [linked[part][part], LINK[parent]];
  if (!record || (original && [link, LINK[part]].every((id) => original[id] === draft[id]))) return false;
  const stored = linked[part][parent]?.id ?? (record.body as Details)[link];
  return stored !== (linked[parent][parent]?.id ?? draft[link]);
}

function misplaced(draft: Certificate, found: Found, part: Child, record: Known<object>): Question | null {
  const [parent, place] = [PARENT[part], found.linked[part]];
  const [move, stay] = [moving(draft, part), `stay ${place[parent]?.id}`];
  if (!isMisplaced(draft, found, part) || answersOf(draft, part).some((each) => [move, stay].includes(each)))
    return null;
  const home = placeText(place, part === 'site' ? ['customer'] : ['customer', 'site']);
  const here = titleOf(parent, saidOf(draft, parent));
  const follow: Answer = {
    label: `Use ${home}`,
    apply: (each) => atPlace(each, { ...place, [part]: undefined }),
  };
  return {
    part,
    topic: 'misplaced',
    title: part === 'site' ? 'Whose site is this?' : 'Where is this unit?',
    message: `${titleOf(part, record.body)} is on record ${home ? `under ${home}` : `with no ${parent}`}.`,
    answers: [
      ...(home ? [follow] : []),
      {
        ...saying(part, `Move it to ${here}`, move),
        detail: part === 'site' ? 'With all its units' : 'With its history and label',
      },
      ...(home ? [saying(part, 'It has moved since this visit', stay)] : []),
      {
        label: `This is a different ${part}`,
        apply: (each) => withPart(each, part, { id: null, answers: [isNot(record.id)] }),
      },
    ],
  };
}

function replaced(draft: Certificate, { successor }: Found): Question | null {
  const old = `before ${successor.unit?.id}`;
  if (!successor.unit || draft.corrects || draft.decommissioned || answersOf(draft, 'unit').includes(old)) return null;
  return {
    part: 'unit',
    topic: 'replaced',
    title: 'Which unit was this visit to?',
    message: `This unit has been replaced by ${placeText(successor, ['unit'])}.`,
    answers: [
      { label: 'The new unit', apply: (each) => adopt(each, { unit: successor.unit }) },
      saying('unit', 'The old unit', old),
    ],
  };
}

/** Both the draft and the record have changed the same detail. */
function overtaken(draft: Certificate, part: Part, record: Known<object>): Question | null {
  const [held, said, base] = [detailsOf(part, record.body), saidOf(draft, part), baseOf(draft, part)];
  const fields = editedFields(draft, part).filter(
    (field) => !isList(field) && !same(held[field], base[field]) && !same(held[field], said[field]),
  );
  if (fields.length === 0) return null;
  return {
    part,
    topic: 'overtaken',
    title: `Replace a later change to this ${part}?`,
    message: ['Its record was edited after these details were copied.', ...changeLines(held, pick(said, fields))].join(
      '\n',
    ),
    answers: [
      onlyHere(part, 'Leave the record as it is', fields, record),
      { label: 'Change the record too', apply: (each) => withPart(each, part, { base: pick(held, fields) }) },
    ],
  };
}

/** The record has been edited or merged, and the draft still says what it used to. */
function changed(draft: Certificate, part: Part, record: Known<object>): Question | null {
  const [held, said, edited] = [detailsOf(part, record.body), saidOf(draft, part), editedFields(draft, part)];
  // At commissioning that is gas which this visit added.
  const own = draft.type === 'commissioning' ? [...edited, 'additionalChargeGrams'] : edited;
  const fields = differing(said, pick(held, PRINTED[part])).filter(
    (each) => !own.includes(each) && !isUnset(held[each]),
  );
  const key = seen(part, record.body);
  if (draft.corrects || fields.length === 0 || answersOf(draft, part).includes(key)) return null;
  const latest = pick(held, fields);
  return {
    part,
    topic: 'changed',
    title: `This ${part} has been ${record.id === draft[LINK[part]] ? 'changed' : 'merged with another'}`,
    message: changeLines(said, latest).join('\n'),
    answers: [
      { label: 'Use the latest details', apply: (each) => withPart(each, part, { said: latest, base: latest }) },
      saying(part, 'Keep what this certificate says', key),
    ],
  };
}

/** What the corrected certificate wrote over its first unit, and nobody has changed since. */
export function toPutBack({ left, original }: Found): Details {
  if (!left || !original) return {};
  const [held, earlier] = [detailsOf('unit', left.unit.body), detailsOf('unit', left.equipment)];
  const since = differing(held, saidOf(original, 'unit'));
  return pick(
    earlier,
    differing(held, earlier).filter((field) => !since.includes(field)),
  );
}

function putBack(draft: Certificate, found: Found): Question | null {
  const { left } = found;
  const lines = left ? changeLines(detailsOf('unit', left.unit.body), toPutBack(found)) : [];
  if (!left || lines.length === 0 || answersOf(draft, 'unit').some((each) => [PUT_BACK, LEAVE].includes(each)))
    return null;
  return {
    part: 'unit',
    topic: 'putBack',
    title: 'Put the first unit’s details back?',
    message: ['The visit leaves that unit, whose details it overwrote.', ...lines].join('\n'),
    answers: [
      saying('unit', left.number ? `Put back as on ${left.number}` : 'Take the added gas off it', PUT_BACK),
      saying('unit', 'Leave them', LEAVE),
    ],
  };
}

function questionOf(draft: Certificate, found: Found, part: Part, parentSettled: boolean): Question | null {
  const record = found.linked[part][part];
  const last = part === 'unit' ? putBack(draft, found) : null;
  if (!record) return alikeQuestion(draft, found, part) ?? last;
  return (
    retypedQuestion(draft, found, part, record) ??
    (part !== 'customer' && parentSettled ? misplaced(draft, found, part, record) : null) ??
    (part === 'unit' ? replaced(draft, found) : null) ??
    overtaken(draft, part, record) ??
    changed(draft, part, record) ??
    last
  );
}

/** Wherever submitting would have to guess. At most one a part, since each answer can settle or raise the next. */
export function questionsOf(draft: Certificate, found: Found): Question[] {
  const open: Question[] = [];
  for (const part of PARTS) {
    const question = questionOf(draft, found, part, open.length === 0);
    if (question) open.push(question);
  }
  return open;
}
