import * as z from 'zod/mini';

/*
 * What stored bodies are made of. They check shape and never range, because what a release once stored must always
 * open. A field with a default can be missing from a stored body.
 */

type Shape = z.core.$ZodShape;
type Field<Value> = z.core.$ZodType<Value>;

/** Keeps the fields that it does not name, though its type leaves them out. */
export function group<Fields extends Shape>(fields: Fields): z.ZodMiniObject<Fields> {
  return z.looseObject(fields) as z.ZodMiniObject<Fields>;
}

/** A group whose fields all have defaults, so that it can be missing too. */
export function section<Value>(fields: Field<Value>): Field<Value> {
  return z.prefault(fields, () => ({}));
}

export function withDefault<Value>(field: Field<Value>, value: NoInfer<Value>): Field<Value> {
  return z.prefault(field, value);
}

export const maybe = <Value>(field: Field<Value>): Field<Value | null> => withDefault(z.nullable(field), null);

export const list = <Item>(item: Field<Item>): Field<Item[]> => withDefault(z.array(item), []);

/** Starts with one item, all of whose fields have defaults. */
export const listOfOne = <Item>(item: Field<Item>): Field<Item[]> => z.prefault(z.array(item), () => [{}]);

export const byKey = <Item>(item: Field<Item>): Field<Record<string, Item>> =>
  withDefault(z.record(z.string(), item), {});

export const oneOf = <const Value extends string | number>(...values: Value[]): Field<Value> => z.literal(values);

/** These four have no default. */
export const id = z.string();
export const date = z.string();
export const instant = z.string();
export const number = z.number();

export const text = withDefault(z.string(), '');
export const flag = withDefault(z.boolean(), false);
/** Yes, no or not yet answered. */
export const answer = maybe(z.boolean());
/** One that was not taken is null, never zero. */
export const figure = maybe(number);
