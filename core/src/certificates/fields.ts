import type { Id, Instant, IsoDate } from '../records/common';
import { valueAt, withoutTyped, withStored, withValue, type Path, type PathTo, type ValueAt } from './paths';
import type { Quantity } from './quantities';
import type { Certificate, Signature, VacuumTest } from './records';

/** Text that applies only sometimes, written as `condition && 'text'`. */
type Sometimes = string | false | null;

interface Common<Value> {
  path: PathTo<Value>;
  label: string;
  hint?: Sometimes;
  required?: boolean;
  /** Folded away until it is asked for or holds a value. */
  more?: boolean;
  /** Blocks submit. Range and presence are checked without it. */
  problem?: Sometimes;
  /** Odd but possible, so it only asks. */
  ask?: Sometimes;
  /** Printed in place of the value; blank leaves the field off the certificate. */
  printed?: string;
}

export interface FigureField extends Common<number> {
  kind: 'figure';
  /** Kilograms are stored as whole grams. */
  quantity: Quantity;
  /** A figure outside this only asks. */
  usual?: readonly [low: number, high: number];
  /** The gauge's unit, when figures are typed in another than the quantity's own. */
  typedIn?: VacuumTest['unit'];
  /** The flag that a leading ">" sets. */
  overRangePath?: PathTo<boolean>;
  /** A worked-out figure, as it would be stored, that one tap enters. */
  suggested?: number;
}

export interface TextField extends Common<string> {
  kind: 'text';
  entry: 'text' | 'name' | 'code' | 'email' | 'phone' | 'long';
}

export type ChoiceValue = string | number | boolean;

export interface Option<Value extends ChoiceValue = ChoiceValue> {
  value: Value;
  label: string;
  /** An answer that a reader must not miss. */
  failure?: boolean;
}

export interface ChoiceField extends Common<ChoiceValue> {
  kind: 'choice';
  options: readonly Option[];
  /** It may be left, or put back to, blank. */
  clearable: boolean;
  /** Its section's title is label enough. */
  bare?: boolean;
  /** Shown as chosen until something is. */
  assumed?: ChoiceValue;
}

/** What each of the fields that need no settings holds. */
interface PlainValues {
  flag: boolean;
  date: IsoDate;
  instant: Instant;
  signature: Signature;
}

type PlainKind = keyof PlainValues;

export type PlainField<Kind extends PlainKind = PlainKind> = {
  [K in Kind]: Common<PlainValues[K]> & { kind: K };
}[Kind];

export type Field = FigureField | TextField | ChoiceField | PlainField;

/** A figure that the app works out, with its arithmetic. */
export interface Worked {
  label: string;
  value: string;
  working?: string[];
  /** Something that a reader must not miss. */
  alert?: boolean;
}

export interface Change {
  label: string;
  apply(certificate: Certificate, newId: () => Id): Certificate;
}

export interface Group {
  key: string;
  title?: string;
  fields: Field[];
  /** What the button that unfolds the `more` fields says. */
  moreLabel?: string;
  worked?: Worked[];
  /** Neighbouring groups with the same heading print as the rows of one table, whose first column it heads. */
  row?: { heading: string; name: string };
  remove?: Change;
  /** Offered after the group. */
  adds?: Change[];
}

export interface Section {
  title: string;
  groups: Group[];
  /** Shown to the engineer, never printed, and never blocking. */
  warnings?: string[];
  notPerformed?: { reason: string };
  failed?: boolean;
}

type Extras<F extends Field> = Partial<Omit<F, 'kind' | 'path' | 'label'>>;

export function figure(
  path: PathTo<number>,
  label: string,
  quantity: Quantity,
  extras?: Extras<FigureField>,
): FigureField {
  return { kind: 'figure', path, label, quantity, ...extras };
}

export function text(
  path: PathTo<string>,
  label: string,
  entry: TextField['entry'],
  extras?: Extras<TextField>,
): TextField {
  return { kind: 'text', path, label, entry, ...extras };
}

/** An option for each label. `failure` names the one that is a failure. */
export function optionsOf<Value extends string>(
  labels: Record<Value, string>,
  failure?: NoInfer<Value>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({
    value,
    label: labels[value],
    ...(value === failure && { failure: true }),
  }));
}

export function choice<At extends PathTo<ChoiceValue>>(
  path: At,
  label: string,
  options: readonly Option<ValueAt<At> & ChoiceValue>[] | Partial<Record<ValueAt<At> & string, string>>,
  extras?: Extras<ChoiceField>,
): ChoiceField {
  const list = Array.isArray(options) ? options : optionsOf(options as Record<string, string>);
  return { kind: 'choice', path, label, options: list, clearable: true, ...extras };
}

export function plain<Kind extends PlainKind>(
  kind: Kind,
  path: PathTo<PlainValues[Kind]>,
  label: string,
  extras?: Extras<PlainField>,
): PlainField<Kind> {
  return { kind, path, label, ...extras };
}

/** The items, only when the condition holds. */
export const when = <T>(condition: unknown, ...items: T[]): T[] => (condition ? items : []);

/** "No" is an entry, and a box left unticked is not. */
export const isEntry = ({ kind }: Field, value: unknown): boolean =>
  kind === 'flag' ? value === true : value !== null && value !== '';

/** The fields when the condition holds, and otherwise those that hold something, so that no value is ever out of sight. */
export function whenOrHeld(certificate: Certificate, condition: unknown, ...fields: Field[]): Field[] {
  const held = (field: Field): boolean =>
    Boolean(certificate.typed[field.path]) || isEntry(field, valueAt(certificate, field.path));
  return condition ? fields : fields.filter(held);
}

export function setting<At extends Path>(label: string, path: At, value: ValueAt<At>): Change {
  return { label, apply: (certificate) => withStored(certificate, path, value) };
}

type ListPath = PathTo<readonly unknown[]>;
type ItemOf<List> = List extends readonly (infer Item)[] ? Item : never;

export function adding<At extends ListPath>(
  label: string,
  list: At,
  item: (id: Id, certificate: Certificate) => ItemOf<ValueAt<At>>,
): Change {
  return {
    label,
    apply: (certificate, newId) =>
      withValue(certificate, list, [
        ...(valueAt(certificate, list) as unknown[]),
        item(newId(), certificate),
      ] as ValueAt<At>),
  };
}

/** `item` is an id, or an index in a list whose items have none. */
export function removing<At extends ListPath>(label: string, list: At, item: Id | number): Change {
  return {
    label,
    apply(certificate) {
      const kept = (valueAt(certificate, list) as { id?: Id }[]).filter(({ id }, index) => (id ?? index) !== item);
      return withoutTyped(withValue(certificate, list, kept as ValueAt<At>), list, item);
    },
  };
}
