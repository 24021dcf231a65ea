import type { Id } from '@hvac/core/records/common';
import type { Customer, Equipment, Site } from '@hvac/core/customers/records';
import type { Bodies } from '@hvac/core/records/kinds';
import { Linking } from 'react-native';
import { customerDetail, unitDetail, type CustomerDetail, type UnitDetail } from '../../data/customers/details';
import { addBeneath, saveEdit, type Opened } from '../../data/customers/editing';
import { newUnit } from '../../data/customers/newUnit';
import {
  eraseContactDetails,
  removeWithChildren,
  requireErasable,
  requireRemovable,
  type Removable,
} from '../../data/customers/removal';
import { getClient } from '../client';
import { CUSTOMER_KINDS } from './queries';
import { choose, toast } from '../feedback';
import { useLive, type Live } from '../live';

export function useCustomer(id: Id): Live<CustomerDetail | null> {
  return useLive(CUSTOMER_KINDS, ({ records }) => customerDetail(records, id), [id]);
}

export function useUnit(id: Id): Live<UnitDetail | null> {
  return useLive(CUSTOMER_KINDS, ({ records }) => unitDetail(records, id), [id]);
}

/** With their first site, when an address is given. */
export function addCustomer(customer: Customer, site: Omit<Site, 'customerId'>): Promise<Id> {
  const { records, newId } = getClient();
  return records.transaction(async (writer) => {
    const customerId = newId();
    await writer.put('customer', customerId, customer);
    if (site.address) await writer.put('site', newId(), { ...site, customerId });
    return customerId;
  });
}

export const addRecord = <K extends 'site' | 'unit' | 'job'>(kind: K, body: Bodies[K]): Promise<Id> =>
  addBeneath(getClient(), kind, body);

export const addUnit = (siteId: Id, equipment: Equipment): Promise<Id> =>
  addRecord('unit', newUnit(getClient(), siteId, equipment));

export const editRecord = <K extends Removable>(
  kind: K,
  id: Id,
  fields: Partial<Bodies[K]>,
  opened?: Opened,
): Promise<void> => saveEdit(getClient().records, kind, id, fields, opened);

/** Props for `DeleteButton`. */
export function removal(kind: Removable, id: Id): { what: string; check(): Promise<void>; onDelete(): Promise<void> } {
  return {
    what: kind,
    check: () => requireRemovable(getClient().records, kind, id),
    onDelete: () => removeWithChildren(getClient().records, kind, id),
  };
}

export async function askToErase(id: Id): Promise<void> {
  const { records } = getClient();
  await requireErasable(records, id);
  const answer = await choose({
    title: 'Erase contact details?',
    message:
      'The email address, phone number and notes go from every device, with each site’s contact and access notes. Issued certificates stay as they were signed, and so do site addresses, units and job folders. This cannot be undone.',
    answers: [
      { value: 'details', label: 'Erase, keep the name', danger: true },
      { value: 'name', label: 'Erase the name too', danger: true },
    ],
  });
  if (!answer) return;
  await eraseContactDetails(records, id, answer === 'name');
  toast('Contact details erased');
}

export async function writeTo(email: string): Promise<void> {
  await Linking.openURL(`mailto:${encodeURIComponent(email).replace('%40', '@')}`).catch((cause: unknown) => {
    throw new Error('This device has no mail app to write with.', { cause });
  });
}
