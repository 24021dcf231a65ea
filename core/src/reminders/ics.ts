import {
  ICalAlarmRelatesTo,
  ICalAlarmType,
  ICalCalendar,
  ICalEventTransparency,
  type ICalAlarmData,
  type ICalEventData,
} from 'ical-generator';
import { daysAfter } from '../dates/dates';
import type { CalendarEvent } from './events';
import { NOTICE_DAYS, REMINDER_HOUR } from './plan';

export const ICS_MIME = 'text/calendar';

const HOUR_S = 3600;
const FIRST_RELEASE_MS = Date.UTC(2025, 0, 1);

function timing({ when, title }: CalendarEvent): ICalEventData {
  const alarm = (secondsBefore: number): ICalAlarmData => ({
    type: ICalAlarmType.display,
    description: title,
    trigger: secondsBefore,
  });
  if ('start' in when) return { start: new Date(when.start), end: new Date(when.end), alarms: [alarm(HOUR_S)] };
  return {
    allDay: true,
    start: new Date(when.day),
    end: new Date(daysAfter(when.day, 1)),
    transparency: ICalEventTransparency.TRANSPARENT,
    alarms: [alarm((NOTICE_DAYS * 24 - REMINDER_HOUR) * HOUR_S), alarm(-REMINDER_HOUR * HOUR_S)],
  };
}

/** Importing a later file moves the events of an earlier one: the ids are the same and the sequence is higher. */
export function writeIcs(events: readonly CalendarEvent[], now: Date): Uint8Array {
  const calendar = new ICalCalendar({ prodId: { company: 'HVAC Certificates', product: 'Due visits' } });
  for (const event of events) {
    const entry = calendar.createEvent({
      id: `${event.key}@hvac-certificates`,
      sequence: Math.max(0, Math.floor((now.getTime() - FIRST_RELEASE_MS) / 1000)),
      stamp: now,
      summary: event.title,
      location: event.location || null,
      description: event.notes || null,
      ...timing(event),
    });
    // Otherwise one that follows the start is counted from the end. The library ignores this among an alarm's data.
    for (const alarm of entry.alarms()) alarm.relatesTo(ICalAlarmRelatesTo.start);
  }
  return new TextEncoder().encode(`${calendar.toString()}\r\n`);
}
