import { placeText, type Known, type Part, type Place } from '@hvac/core/customers/details';
import { isErased } from '@hvac/core/customers/erasure';
import { mergeClashes } from '@hvac/core/customers/merging';
import type { Equipment } from '@hvac/core/customers/records';
import { contactText } from '@hvac/core/customers/siteDetails';
import type { Id } from '@hvac/core/records/common';
import { formerRecords } from '../../data/customers/details';
import { placeOf, searchPlaces, strays } from '../../data/customers/places';
import * as repairs from '../../data/customers/repairs';
import { RecordGone } from '../../data/errors';
import { getClient } from '../client';
import { choose, confirm, toast } from '../feedback';
import { useLive, type Live } from '../live';
import { CUSTOMER_KINDS } from './queries';

export interface Subject {
  part: Part;
  id: Id;
}

/** Records of the kind `wanted`, for that one to be merged with or moved to. */
export function usePlaces(wanted: Part, text: string, { part, id }: Subject): Live<Place[]> {
  return useLive(
    CUSTOMER_KINDS,
    async ({ records }) => searchPlaces(records, wanted, text, await placeOf(records, part, id)),
    [wanted, text, id],
  );
}

export const useStrays = (): Place[] => useLive(CUSTOMER_KINDS, ({ records }) => strays(records)).data ?? [];

export function useFormerRecords({ part, id }: Subject): Known<object>[] {
  return useLive([part], ({ records }) => formerRecords(records, part, id), [id]).data ?? [];
}

const JOINED: Record<Part, string> = {
  customer: 'They become one customer, with the sites, jobs, notes and history of both.',
  site: 'They become one site, with the units of both.',
  unit: 'They become one unit, with the history of both. Either label opens it.',
};

/** These say whether it was done. */
export async function askToMerge({ part, id }: Subject, there: Place): Promise<boolean> {
  const { records } = getClient();
  const here = await placeOf(records, part, id);
  const [own, other] = [here[part], there[part]];
  if (!own || !other) throw new RecordGone();
  const parents = ({ customer: [], site: ['customer'], unit: ['customer', 'site'] } as const)[part];
  const [ownHome, otherHome] = [here, there].map((place) => placeText(place, parents) || 'nowhere');
  const clashes = [
    ...mergeClashes(part, other.body, own.body),
    ...(ownHome === otherHome ? [] : [`Under: ${ownHome} or ${otherHome}`]),
  ];
  const erased = part === 'customer' && [here, there].some(({ customer }) => customer && isErased(customer.body));
  const paragraphs = [
    JOINED[part],
    erased && 'One has had its details erased, and that will cover both.',
    clashes.length > 0 && ['Where this one and the other differ:', ...clashes].join('\n'),
  ];
  const kept = await choose({
    title: `Merge with ${placeText(there, [part])}?`,
    message: paragraphs.filter(Boolean).join('\n\n'),
    answers:
      clashes.length === 0
        ? [{ value: own.id, label: 'Merge' }]
        : [
            { value: own.id, label: 'Merge, using this one’s' },
            { value: other.id, label: 'Merge, using the other’s' },
          ],
  });
  if (!kept) return false;
  await repairs.mergeRecords(records, part, kept === own.id ? other.id : own.id, kept);
  toast('Merged');
  return true;
}

export async function askToMove({ part, id }: Subject, to: Place): Promise<boolean> {
  const parent = part === 'site' ? to.customer : to.site;
  const what = part === 'site' ? 'Its units go with it, and keep their' : 'It keeps its';
  const { site } = await placeOf(getClient().records, part, id);
  const contact = part === 'site' && site && contactText(site.body);
  const message = [
    `${what} history, reminders and label. Issued certificates stay as they are.`,
    ...(contact ? [`New certificates will still go to its contact: ${contact}.`] : []),
  ].join('\n\n');
  const title = `Move this ${part} to ${placeText(to, ['customer', 'site'])}?`;
  if (!parent || part === 'customer' || !(await confirm({ title, message, label: 'Move' }))) return false;
  await repairs.moveRecord(getClient().records, part, id, parent.id);
  toast('Moved');
  return true;
}

export async function askToSeparate({ part, id }: Subject): Promise<void> {
  const message = 'It takes back what it had before the merge. Anything added since stays with this one.';
  if (!(await confirm({ title: `Separate that ${part} again?`, message, label: 'Separate' }))) return;
  await repairs.separate(getClient().records, part, id);
  toast('Separated');
}

export const replaceUnit = (id: Id, equipment: Equipment): Promise<Id> =>
  repairs.replaceUnit(getClient(), id, equipment);

export async function undoReplacement(id: Id): Promise<void> {
  await getClient().records.patch('unit', id, { replacedBy: null });
  toast('Back in service');
}
