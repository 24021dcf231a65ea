import type * as z from 'zod/mini';
import type { CsvCell } from '../text/csv';
import type { Id, MediaRef } from './common';
import type { MergeRule } from './merging';

export type Trait =
  /** Carries a `conversationId`, and reaches only that conversation's members. */
  | 'chat'
  /** The server itself deletes it when its author deletes their account. */
  | 'erasable'
  /** Written once, and neither changed nor deleted. */
  | 'appendOnly'
  | 'neverDeleted'
  | 'masterOnly'
  /** Only the member who first wrote it may write it again. */
  | 'authorOnly'
  /** Can still be written on a device once the trial has ended. */
  | 'afterTrial'
  /** Keeps the company's keys safe, so the server takes it whether or not the company pays. */
  | 'holdsKeys'
  /** Its `edits` do not tell which version was made from which. */
  | 'untracked'
  /** Changes too often to keep `edits` at all. */
  | 'noHistory'
  /** Comes back if it is deleted while someone else is using it. */
  | 'referable'
  /** May be deleted though submitted certificates name it, as they do not depend on it. */
  | 'expendable'
  /** Deleting it deletes the records whose parent it is. */
  | 'takesChildren'
  /** A later version is not shown at all, because the part that this release understands would mislead. */
  | 'wholeOrNothing';

/** A body as it is stored, with its kind's version at the time. */
export interface Versioned {
  version: number;
  body: Record<string, unknown>;
}

/** As much of a definition as it takes to refer to one. */
export interface Shape<Body, Name extends string = string> {
  kind: Name;
  schema: z.ZodMiniType<Body>;
}

export type Row = Record<string, CsvCell | undefined>;

/** What an exported row may ask about other records. */
export interface Lookup {
  body<Body>(of: Shape<Body>, id: Id | null | undefined): Body | undefined;
  numberOf(certificateId: Id): string;
  /** Where the record's photo, document or voice note was written. */
  pathOf(recordId: Id): string | undefined;
}

interface Written<Body> {
  id: Id;
  author: Id;
  body: Body;
}

type IdField<Body> = { [Field in keyof Body]-?: Body[Field] extends Id | null ? Field : never }[keyof Body] & string;

export interface Attachment {
  file: MediaRef;
  /** Its folders and then its name, each given as a name to fall back on and the typed texts to make it from. */
  path: [fallback: string, ...typed: string[]][];
  /** When the file's type does not decide it. */
  extension?: string;
}

/** What a deletion keeps of a body, and what that does to one that comes back without having seen it. */
export interface Remains<Body> {
  of(body: Body): Partial<Body> | undefined;
  over(body: Body, remains: Partial<Body>): Body;
}

/** Everything that the app and the server know about one kind of record. docs/formats.md says how to change one. */
export interface Definition<Body, Name extends string = string> extends Shape<Body, Name> {
  /** Goes up with every change to `schema`. A release does not edit a later version than its own. */
  version: number;
  /** By the version that each starts from, for the changes that a default does not cover. Each returns a new object. */
  upgrades: Record<number, (body: Versioned['body']) => Versioned['body']>;
  parent: { field: IdField<Body>; of: Shape<unknown> } | null;
  /** Other records that must last as long as this one does. */
  refersTo?: IdField<Body>[];
  /** The same, for those that the items of a list name: by list, the field that holds the id. */
  itemsReferTo?: { [List in keyof Body]?: Body[List] extends readonly (infer Item)[] ? IdField<Item> : never };
  label: string;
  /** What someone would know one by. */
  name(body: Body): string[];
  merge: MergeRule<Body>;
  remains?: Remains<Body>;
  traits: Trait[];
  /** Whether it belongs in this member's own data: it is about them, or gives the context of a record that is. */
  concerns(record: Written<Body>, memberId: Id): boolean;
  /** Its spreadsheet in an export. */
  table: { name: string; row(record: Written<Body>, lookup: Lookup): Row } | null;
  /** The file that an export writes for it. */
  attachment?(body: Body, lookup: Lookup): Attachment | null;
  /** For a kind whose stored form has to outlast its upgrades. */
  preserve?: {
    read(upgraded: Body, stored: Versioned): Body;
    /** Without a version, it is stored under the present one. */
    write(body: Body): Pick<Versioned, 'body'> & Partial<Versioned>;
  };
}

export const itsAuthor = ({ author }: { author: Id }, memberId: Id): boolean => author === memberId;

export function defineKind<Body, const Name extends string>(
  definition: Shape<Body, Name> & Omit<Definition<NoInfer<Body>>, keyof Shape<Body>>,
): Definition<Body, Name> {
  return definition;
}
