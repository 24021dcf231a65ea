import { offerOf } from '../offering';
import type { Offer } from '../offers';
import { valueAt, withValue, type Path } from '../paths';
import type { Certificate, GasLine } from '../records';
import { withHeldTest } from '../stages/held';
import { checklistFor } from '../tasks';
import { mergeTree, type Terms, type Versions } from './tree';
import { Figure, unfolded, type Branch } from './values';

type Drafts = Versions<Certificate>;

/** Each id, and the details that were copied in with it. */
export const LINKS = [
  ['customerId', 'customer'],
  ['siteId', 'site'],
  ['unitId', 'equipment'],
] as const;

const TOGETHER = [
  ['cylinderNo', 'cylinderId'],
  ['description', 'stockItemId'],
  ['insulationMOhm', 'insulationAbove'],
  ['nextServiceDate', 'serviceMonths'],
  ['doneOn', 'engineer'],
  ['entered'],
  ['timer'],
  ['withdrawn'],
];

const QUIET = ['at', 'takenAt', 'label', 'rejectReason', 'conflictOf', 'engineerId', 'erasedAt', 'entered', 'timer'];

/** These have rules of their own. */
const APART = {
  status: 'draft',
  approvedBy: null,
  snapshot: null,
  updatedAt: '',
  audit: [],
  offers: [],
  typed: {},
  copiedIn: null,
  engineerSignature: null,
  customerSignature: null,
} satisfies Partial<Certificate>;

function each<T>({ first, second, ancestor }: Drafts, change: (draft: Certificate) => T): Versions<T> {
  return { first: change(first), second: change(second), ancestor: ancestor && change(ancestor) };
}

function folded(draft: Certificate, gaugesDiffer: boolean): Branch {
  const withFigures = Object.entries(draft.typed).reduce((next, [path, text]) => {
    const value: unknown = valueAt(draft, path as Path);
    // Text that was read in one gauge's unit would mislead under another's.
    const isSpent = value === null ? text === '' : gaugesDiffer && path.startsWith('vacuum.');
    return isSpent ? next : withValue(next, path as Path, new Figure(value, text) as never);
  }, draft);
  return { ...withFigures, ...APART };
}

/** Typing the additional charge makes its gas line. When both did, that is one line, and not twice the gas. */
function withOneChargeLine(drafts: Drafts): Drafts {
  const { first, second, ancestor } = drafts;
  const added = (draft: Certificate, other: Certificate): GasLine[] => {
    const known = [...other.gasLines, ...(ancestor?.gasLines ?? [])].map(({ id }) => id);
    return draft.gasLines.filter(({ id, reason }) => reason === 'installation' && !known.includes(id));
  };
  const [[one, ...more], [other, ...others]] = [added(first, second), added(second, first)];
  const isBare = (line: GasLine): boolean => line.origin === null && line.cylinderId === null && line.cylinderNo === '';
  if (!one || !other || more.length + others.length > 0 || !(isBare(one) || isBare(other))) return drafts;
  const [kept, dropped] = isBare(other) ? [one.id, other.id] : [other.id, one.id];
  return each(drafts, (draft) => ({
    ...draft,
    gasLines: draft.gasLines.map((line) => (line.id === dropped ? { ...line, id: kept } : line)),
    typed: Object.fromEntries(Object.entries(draft.typed).map(([path, text]) => [path.replace(dropped, kept), text])),
  }));
}

/** Every version gets the tasks of the type that stays, and keeps any others that it has answered. */
function withTasksOf({ type }: Certificate, drafts: Drafts): Drafts {
  return each(drafts, (draft) => {
    const tasks = checklistFor(type, draft.checklist);
    const answered = draft.checklist.filter((item) => !tasks.includes(item) && (item.answer !== null || item.note));
    return draft.type === type ? draft : { ...draft, checklist: [...tasks, ...answered] };
  });
}

/** What two drafts say, merged, with an offer for each value that lost. The rest of the result is blank. */
export function mergeContent(given: Drafts, rank: Terms['first']): { content: Certificate; offers: Offer[] } {
  const { first, second, ancestor } = given;
  // Submitting links a draft to its records, which is no reason to offer all of an editor's details.
  const relinked = LINKS.filter(
    ([id]) => first[id] !== second[id] && (rank !== 'locked' || second[id] !== (ancestor?.[id] ?? null)),
  );
  const subject = relinked.flatMap(([id, details]) => [details, id]);
  const terms = { first: rank, quiet: QUIET, together: subject.length > 0 ? [subject, ...TOGETHER] : TOGETHER };
  const gaugesDiffer = first.vacuum.unit !== second.vacuum.unit;

  function merge(drafts: Drafts): ReturnType<typeof mergeContent> {
    const trees = each(drafts, (draft) => folded(draft, gaugesDiffer));
    const { merged, losses } = mergeTree(trees, terms);
    const typed: Record<string, string> = {};
    const plain = unfolded(merged, '', (path, { text }) => (typed[path] = text)) as Certificate;
    const content = { ...plain, typed };
    return { content, offers: losses.map((loss) => offerOf(loss, content)) };
  }

  const drafts = withOneChargeLine(given);
  const result = merge(drafts);
  const { content, offers } = first.type === second.type ? result : merge(withTasksOf(result.content, drafts));
  const held = rank === 'locked' ? content : withHeldTest(content);
  if (held === content) return { content, offers };
  // A signed pressure test beats an edit to it, as a submission does.
  const overtaken = mergeContent({ first: held, second: content, ancestor: held }, 'locked').offers;
  return { content: held, offers: [...offers, ...overtaken] };
}
