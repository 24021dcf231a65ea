import type * as z from 'zod/mini';
import { imageRef } from '../records/common';
import { date, flag, group, list, maybe, oneOf, text } from '../records/fields';

/** One record a company, under the company's id. The server holds plan, seats and numbering. */
export const company = group({
  name: text,
  address: text,
  phone: text,
  email: text,
  fgasCertNo: text,
  logo: maybe(imageRef),
  /** `#RRGGBB`, or blank for the default. */
  accentColour: text,
  footerText: text,
  /** Blank means the default template. */
  emailSubject: text,
  emailBody: text,
  copyEmailToOffice: flag,
});
export type Company = z.infer<typeof company>;

const category = oneOf('I', 'II', 'III', 'IV');
export type EngineerCategory = z.infer<typeof category>;

export const instrument = group({ name: text, serial: text, calibratedOn: maybe(date) });
export type Instrument = z.infer<typeof instrument>;

/** One record a member, under the member's id. The server holds role and membership. */
export const member = group({
  displayName: text,
  fgasOperativeNo: text,
  category: maybe(category),
  instruments: list(instrument),
  /** X25519 public key, base64, to which new company keys are wrapped. */
  publicKey: text,
});
export type Member = z.infer<typeof member>;

/** Stands in for someone whose record has been erased or has not arrived. */
export const UNKNOWN_MEMBER: Member = member.parse({});
