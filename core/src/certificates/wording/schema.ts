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

const block = z.discriminatedUnion('type', [
  group({ type: z.literal('rows'), title: z.optional(text), rows: z.array(fact) }),
  /** A blank cell is ''. The title is for when the table has to stand apart from its section. */
  group({ type: z.literal('table'), title: z.optional(text), columns: lines, rows: z.array(lines) }),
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
  /** What nobody should have to turn the page for. */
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
export type WordedSection = z.infer<typeof section>;
export type Signatory = z.infer<typeof signatory>;
