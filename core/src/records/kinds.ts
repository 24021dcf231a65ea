import { accountKinds } from '../account/kinds';
import { certificateKinds } from '../certificates/kinds';
import { customerKinds } from '../customers/kinds';
import { jobKinds } from '../jobs/kinds';
import { messageKinds } from '../messages/kinds';
import { stockKinds } from '../stock/kinds';
import { teamKinds } from '../team/kinds';
import type { Id, Instant } from './common';
import type { Definition, Trait } from './definition';

const DEFINITIONS = [
  ...teamKinds,
  ...accountKinds,
  ...customerKinds,
  ...jobKinds,
  ...certificateKinds,
  ...stockKinds,
  ...messageKinds,
];

/** What each kind of record holds once it is decrypted and read. */
export type Bodies = { [Each in (typeof DEFINITIONS)[number] as Each['kind']]: ReturnType<Each['schema']['parse']> };

export type Kind = keyof Bodies;

export const KINDS: readonly Kind[] = DEFINITIONS.map(({ kind }) => kind);

const BY_KIND = new Map<string, unknown>(DEFINITIONS.map((each) => [each.kind, each]));

/** Undefined for a kind from a later release, which the server and backups can hand to this one. */
export function definitionOf<K extends Kind>(kind: K): Definition<Bodies[K], K> | undefined {
  return BY_KIND.get(kind) as Definition<Bodies[K], K> | undefined;
}

export const hasTrait = (kind: Kind, trait: Trait): boolean => definitionOf(kind)?.traits.includes(trait) ?? false;

export const kindsWith = (trait: Trait): Kind[] => KINDS.filter((kind) => hasTrait(kind, trait));

/** What the server adds when it issues a certificate. */
export interface Issue {
  number: string;
  issuedAt: Instant;
  receipt: string;
}

/** A record as a device holds it. */
export interface Stored<K extends Kind = Kind> {
  kind: K;
  id: Id;
  body: Bodies[K];
  /** The member who wrote this version. */
  author: Id;
  /** The id of the write that made this version. */
  op: Id;
  /** The server's order, or null until it has accepted the record. */
  seq: number | null;
  /** This device has an edit that the server has not accepted yet. */
  unsent: boolean;
  issue: Issue | null;
}
