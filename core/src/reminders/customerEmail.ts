import { formatDate } from '../dates/dates';
import type { IsoDate } from '../records/common';
import type { Company } from '../team/records';
import { nextVisitOn } from './dueDates';
import type { DueUnit } from './dueUnit';
import { dueAtOnce, dutiesByDay, dutyNames, mayBeExempt } from './duties';
import { counted, oneLine, unitDetail, unitName } from './wording';

/** Mail apps cut a long `mailto:` link short. */
const UNITS_LISTED = 8;

function describe(due: DueUnit, today: IsoDate): string {
  const detail = unitDetail(due.unit);
  const dates = dutiesByDay(due).map((duties) => {
    const [{ on }] = duties;
    const when = dueAtOnce(duties) ? 'due now' : `${on < today ? 'was due' : 'due'} ${formatDate(on)}`;
    return `  ${dutyNames(duties)} ${when}`;
  });
  return [`${unitName(due.unit)}${detail && ` (${detail})`}`, ...dates].join('\n');
}

/** A reminder to the customer about units at one site. */
export function customerEmail(
  units: readonly [DueUnit, ...DueUnit[]],
  company: Pick<Company, 'name' | 'phone'>,
  today: IsoDate,
): { subject: string; body: string } {
  const [{ customer, address, bookedFor }] = units;
  const place = address.trim() && ` at ${oneLine(address)}`;
  // A snooze and a warranty's registration are the firm's own business: the customer is told the real dates of visits.
  const told = units
    .filter(nextVisitOn)
    .map((due) => ({ ...due, serviceOn: due.snoozedFrom ?? due.serviceOn, warrantyOn: null }));
  const booked = bookedFor && bookedFor >= today && units.every((due) => due.bookedFor === bookedFor);
  const checked = units.filter((due) => due.leakCheckOn);
  const contact = `reply to this email${company.phone && ` or call ${company.phone}`}`;
  const paragraphs = [
    `Dear ${customer.name},`,
    `Your air conditioning${place} is due a visit.`,
    ...told.slice(0, UNITS_LISTED).map((due) => describe(due, today)),
    told.length > UNITS_LISTED && `And ${counted(told.length - UNITS_LISTED, 'more unit')}.`,
    told.some((due) => due.repairOn) && 'The F-Gas regulations require a leak to be repaired without undue delay.',
    checked.length > 0 &&
      `The F-Gas regulations ${checked.every(mayBeExempt) ? 'may require' : 'require'} the operator of this equipment to have it checked for leaks by the date shown.`,
    booked
      ? `We have you booked for ${formatDate(bookedFor)}. To change that, please ${contact}.`
      : `To book, please ${contact}.`,
    `Kind regards,\n${company.name}`,
  ];
  return { subject: `Air conditioning visit due${place}`, body: paragraphs.filter(Boolean).join('\n\n') };
}
