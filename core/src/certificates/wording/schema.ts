import * as z from 'zod/mini';
import { group } from '../../records/fields';

// Stored wordings are read with this for good, so whatever is added to it must be optional. Nothing has a default, so
// that reading one never changes it. Keys and kinds are open strings: a new section or notice needs no change here.

const text = z.string();
const lines = z.array(text);

const fact = group({
  label: text,
  value: text,
  /** How the value was worked out. */
  working: z.optional(lines),
  /** Something that a reader must not miss. */
  alert: z.optional(z.boolean()),
  /** Free text that may run to many lines. */
  long: z.optional(z.boolean()),
});

/** A fact whose look depends on its kind, such as `pass` or `failed`. The kind is null when no answer was given. */
const verdict = group({ kind: z.nullable(text), label: text, value: text, note: z.optional(text) });

/** A line beneath a table's row. */
const remark = group({ text, alert: z.optional(z.boolean()) });

const table = group({
  type: z.literal('table'),
  /** For when the table has to stand apart from its section. */
  title: z.optional(text),
  columns: lines,
  /** A blank cell is ''. */
  rows: z.array(lines),
  /** It has many columns, and a cell may hold two things, on a line each. */
  dense: z.optional(z.boolean()),
  /** For each column, a heading that it shares with its neighbours, or ''. */
  bands: z.optional(lines),
  /** The positions of the columns that hold figures. */
  figures: z.optional(z.array(z.number())),
  /** One a row, about the columns from that position onwards. */
  remarks: z.optional(group({ from: z.number(), rows: z.array(remark) })),
});

const circuitPart = group({ name: text, lines });

/** What is joined to what. A branch is a `box`, a bare `pipe`, the `outdoor` unit itself, or `unknown`. */
const circuit = group({
  type: z.literal('circuit'),
  outdoor: z.array(circuitPart),
  branches: z.array(
    group({ kind: text, ...circuitPart.shape, heads: z.array(group({ ...circuitPart.shape, link: lines })) }),
  ),
  notes: lines,
});

/** See `concerns.ts`. */
const concern = group({ kind: text, state: text, title: text, note: text });

const block = z.discriminatedUnion('type', [
  group({ type: z.literal('rows'), title: z.optional(text), rows: z.array(fact) }),
  table,
  circuit,
  group({ type: z.literal('checks'), checks: z.array(verdict) }),
]);

const section = group({
  key: text,
  title: text,
  /** A failed test, check or result, or a leak left unrepaired. */
  failed: z.optional(z.boolean()),
  blocks: z.array(block),
});

const signatory = group({
  /** Which signature stands here. */
  key: text,
  role: text,
  statement: text,
  /** Printed in place of a signature. */
  unsigned: z.optional(text),
  name: text,
  lines,
});

export const wordingSchema = group({
  title: text,
  subtitle: text,
  /** What the app shows above the pages. */
  summary: group({ type: text, facts: z.array(fact) }),
  result: verdict,
  /** Beside the result. */
  glance: z.array(fact),
  /** Directly under the result. The reason for a pass that they contradict is one of them, of the kind `reason`. */
  concerns: z.optional(z.array(concern)),
  /** What else nobody should have to turn the page for. */
  notices: z.array(group({ key: text, text })),
  /** Each one's first line is its name. */
  parties: z.array(group({ label: text, lines })),
  sections: z.array(section),
  signOff: group({ title: text, signatories: z.array(signatory), notes: lines }),
  /** In the order of the certificate's photos. */
  photos: z.array(group({ name: text, added: text, caption: text })),
  /** Each is followed by what it names, or has it put between its braces. Most of that is known only after signing. */
  labels: group({
    number: text,
    fingerprint: text,
    registration: text,
    approved: text,
    issued: text,
    superseded: text,
  }),
});

/** Every word and figure that a certificate prints, with nothing about where on the page it goes. */
export type Wording = z.infer<typeof wordingSchema>;
export type Fact = z.infer<typeof fact>;
export type Verdict = z.infer<typeof verdict>;
export type WordedBlock = z.infer<typeof block>;
export type WordedTable = z.infer<typeof table>;
export type Remark = z.infer<typeof remark>;
export type Circuit = z.infer<typeof circuit>;
export type CircuitPart = z.infer<typeof circuitPart>;
export type WordedConcern = z.infer<typeof concern>;
export type WordedSection = z.infer<typeof section>;
export type Signatory = z.infer<typeof signatory>;
