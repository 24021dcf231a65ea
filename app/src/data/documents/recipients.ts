import { holdsErased } from '@hvac/core/certificates/erasure';
import type { Certificate } from '@hvac/core/certificates/records';
import { isErased } from '@hvac/core/customers/erasure';
import { siteDetailsOf } from '@hvac/core/customers/siteDetails';
import type { Id } from '@hvac/core/records/common';
import { placeOf } from '../customers/places';
import { sitesOf } from '../customers/queries';
import { getSurvivor } from '../customers/survivors';
import type { Reader } from '../types';

export interface Recipient {
  /** The site's id or the customer's. One email holds the files of one. */
  recipient: string;
  /** The record that has no address, and so should keep the one that is typed. */
  askingFor: { kind: 'customer' | 'site'; id: Id } | null;
  /** The customer's details have been erased, so the address that is typed is kept nowhere. */
  erased: boolean;
  /** It is the customer's address, though they have several sites. */
  general: boolean;
  to: string;
}

export interface Addressing {
  addressed: Recipient;
  /** Blank unless the email is for the site's contact. */
  contact: string;
  orderNo: string;
}

/** The site's contact, or else the customer. Records are kept up to date, and the certificate is frozen. */
export async function addressingOf(reader: Reader, certificateId: Id, certificate: Certificate): Promise<Addressing> {
  const customer = await getSurvivor(reader, 'customer', certificate.customerId);
  const place = await placeOf(reader, 'site', certificate.siteId);
  // A site that has since gone to another customer must not be sent this one's certificates.
  const site = customer && place.customer?.id === customer.id ? place.site : undefined;
  const { contactName, contactEmail, orderNo } = siteDetailsOf(site?.body);
  const known = contactEmail || customer?.body.email.trim();
  const hasBranches = customer !== null && (await sitesOf(reader, customer.id)).length > 1;
  const isForSite = site && (contactEmail || (!known && (hasBranches || contactName)));
  const owner: Recipient['askingFor'] = isForSite
    ? { kind: 'site', id: site.id }
    : customer && { kind: 'customer', id: customer.id };
  const erased = customer !== null && !known && isErased(customer.body);
  const isGone = customer !== null && holdsErased(certificate, customer.body);
  return {
    addressed: {
      recipient: owner?.id ?? certificate.customerId ?? certificateId,
      askingFor: known || erased ? null : owner,
      erased,
      general: hasBranches && !isForSite,
      // A branch's certificate holds a copy of the customer's address, which may be another branch's.
      to: known || (isGone || (hasBranches && isForSite) ? '' : certificate.customer.email.trim()),
    },
    contact: isForSite ? contactName : '',
    orderNo: certificate.job.orderNo || orderNo,
  };
}
