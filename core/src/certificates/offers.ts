import * as z from 'zod/mini';

/** A value that lost a merge. It stays in the draft until someone uses or dismisses it. */
export const offerSchema = z.object({
  /** The same on every device that makes this offer. */
  id: z.string(),
  /** The field that it is shown beside. */
  path: z.string(),
  /** By path. There are several where fields move as one, such as a cylinder and its number. */
  values: z.record(z.string(), z.unknown()),
  /** What was typed for those figures that could not be read. */
  typed: z.record(z.string(), z.string()),
  /** A digest of what it lost to, which tells when the field has been changed since. */
  lostTo: z.string(),
  /** Set when the value is one row, to be added to the list at `path` or removed from it. */
  row: z.optional(z.enum(['added', 'removed'])),
  /** The member whose edit a submission overtook. */
  by: z.optional(z.string()),
});

export type Offer = z.infer<typeof offerSchema>;
