import type { Certificate, Snapshot } from '../records';
import { format1Wording } from './format1/wording';
import type { Wording } from './schema';
import { format1Body } from './summary';

/** The words that the certificate was locked with. Only code that loads on demand should import this. */
export function wordingOf(certificate: Certificate & { snapshot: Snapshot }): Wording {
  return certificate.snapshot.wording ?? format1Wording(format1Body(certificate));
}

/** Approval and issue come after the wording is frozen, so their times are written in one way for good. */
export { time as laterTime } from './format1/formats';

/** One of a wording's labels with its gaps filled, in one pass so that braces in a name stay as they are. */
export const filledIn = (label: string, values: Record<string, string>): string =>
  label.replace(/\{(\w+)\}/g, (gap, name: string) => values[name] ?? gap);
