import { z } from 'zod';

/** A value that lost a merge. It stays in the draft until someone uses or dismisses it. */
export const offerSchema = z.object({
  /** The same on every device that makes this offer. */
  id: z.string(),
  /** The field that it is shown beside. */
  path: z.string(),
  /** By path. There are several where fields move as one, such as a cylinder and its number. */
  values: z.record(z.string(), z.unknown()),
  /** Those figures as they were typed. */
  typed: z.record(z.string(), z.string()),
  /** A digest of what it lost to, which tells when the field has been changed since. */
  lostTo: z.string(),
});

export type Offer = z.infer<typeof offerSchema>;
