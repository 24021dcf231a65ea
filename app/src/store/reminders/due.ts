import type { Id, IsoDate } from '@hvac/core/records/common';
import { customerEmail } from '@hvac/core/reminders/customerEmail';
import type { SnoozeSpan } from '@hvac/core/reminders/dueDates';
import type { DueUnit } from '@hvac/core/reminders/dueUnit';
import { Linking } from 'react-native';
import { book, registerWarranty, resumeReminding, snooze, stopReminding } from '../../data/reminders/commands';
import { scopeOf, type Scope } from '../../data/reminders/counts';
import { dueGroups, dueOverview } from '../../data/reminders/queries';
import type { DueFilter, DueGroup, DueOverview } from '../../data/reminders/queries';
import { composeMail } from '../../platform/mail';
import { getClient } from '../client';
import { toast } from '../feedback';
import { useLive, type Live } from '../live';
import { today } from '../today';

export type Units = readonly [DueUnit, ...DueUnit[]];

const idsOf = (units: Units): Id[] => units.map(({ id }) => id);

/** The units that this member is reminded of. */
export const ownScope = (): Scope => scopeOf(getClient());

export function useDueList(filter: DueFilter, day: IsoDate, sites: number): Live<DueOverview & { groups: DueGroup[] }> {
  return useLive(
    ['certificate', 'unit', 'site', 'customer'],
    async ({ records }) => {
      const [overview, groups] = await Promise.all([
        dueOverview(records, filter.scope, day),
        dueGroups(records, filter, day, sites),
      ]);
      return { ...overview, groups };
    },
    [filter, day, sites],
  );
}

export const bookUnits = (units: Units, on: IsoDate | null): Promise<void> =>
  book(getClient().records, idsOf(units), on, getClient().clock.now());

export const snoozeUnits = (units: Units, span: SnoozeSpan | null): Promise<void> =>
  snooze(getClient().records, idsOf(units), span, getClient().clock.now());

export const stopUnits = (units: Units, reason: string): Promise<void> =>
  stopReminding(getClient().records, idsOf(units), reason, getClient().clock.now());

export const registerUnits = (ids: readonly Id[], reference: string | null): Promise<void> =>
  registerWarranty(getClient().records, ids, reference, getClient().clock.now());

export const resumeUnit = (id: Id): Promise<void> => resumeReminding(getClient().records, id);

export async function callCustomer(phone: string): Promise<void> {
  // The first number in the text, without the "(0)" that follows a country code.
  const number = /\+?\d[\d\s().-]{5,}/.exec(phone.replace(/^(\+\d+)\s*\(0\)/, '$1'))?.[0].replace(/[^\d+]/g, '');
  if (!number) throw new Error(`"${phone}" is not a number that can be dialled.`);
  await Linking.openURL(`tel:${number}`);
}

export async function emailCustomer(units: Units): Promise<void> {
  const { records, companyId } = getClient();
  const company = (await records.get('company', companyId))?.body ?? { name: '', phone: '' };
  const outcome = await composeMail({ to: [units[0].customer.email], ...customerEmail(units, company, today()) });
  if (outcome === 'draftDownloaded') toast('Draft downloaded. Open it to send it from your mail program.');
}
