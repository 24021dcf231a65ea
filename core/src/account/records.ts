import * as z from 'zod/mini';
import { group, id, number } from '../records/fields';

/** A new company key, wrapped to each remaining member and sealed with the key before it. */
export const keyRotation = group({ version: number, wrapped: z.record(id, z.string()) });
export type KeyRotation = z.infer<typeof keyRotation>;
