import type { ImageRef, IsoDate } from '../records/common';

/** One record a company, under the company's id. The server holds plan, seats and numbering. */
export interface Company {
  name: string;
  address: string;
  phone: string;
  email: string;
  fgasCertNo: string;
  logo: ImageRef | null;
  /** `#RRGGBB`, or blank for the default. */
  accentColour: string;
  footerText: string;
  /** Blank means the default template. */
  emailSubject: string;
  emailBody: string;
  copyEmailToOffice: boolean;
}

export type EngineerCategory = 'I' | 'II' | 'III' | 'IV';

export interface Instrument {
  name: string;
  serial: string;
  calibratedOn: IsoDate | null;
}

/** One record a member, under the member's id. The server holds role and membership. */
export interface Member {
  displayName: string;
  fgasOperativeNo: string;
  category: EngineerCategory | null;
  instruments: Instrument[];
  /** X25519 public key, base64, to which new company keys are wrapped. */
  publicKey: string;
}

/** Stands in for someone whose record has been erased or has not arrived. */
export const UNKNOWN_MEMBER: Member = {
  displayName: '',
  fgasOperativeNo: '',
  category: null,
  instruments: [],
  publicKey: '',
};
