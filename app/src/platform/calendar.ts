import { daysAfter, localDate, localMoment } from '@hvac/core/dates/dates';
import type { CalendarEvent } from '@hvac/core/reminders/events';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

export interface DeviceCalendar {
  id: string;
  title: string;
  /** "iCloud", or the address of a Google or Outlook account. */
  account: string;
}

export interface Mirror {
  calendarId: string;
  /** Events are known by a line in their notes that names the owner, so a reinstalled app finds its own again. */
  owner: string;
  events: readonly CalendarEvent[];
  now: Date;
  /** Checked between events, because a first run may have thousands to write. */
  abandoned?: () => boolean;
}

type Details = Pick<Calendar.ModifiableEventProperties, 'title' | 'allDay'> & {
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
  timeZone?: string;
};

/** A browser gets an `.ics` file instead. */
export const hasDeviceCalendars: boolean = true;

/** iOS searches four years at most. */
const DAYS_BACK = 360;
const DAYS_AHEAD = 1095;
const MARK = 'HVAC Certificates ref ';

/** Full access: with write-only access an event cannot be found again, and so cannot be moved. */
export async function calendarAllowed(ask: boolean): Promise<boolean> {
  return (await (ask ? Calendar.requestCalendarPermissions(false) : Calendar.getCalendarPermissions(false))).granted;
}

/** Android lists no events of a hidden calendar, so each run would add them all again. */
async function writable(): Promise<Calendar.ExpoCalendar[]> {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  return calendars.filter((calendar) => calendar.allowsModifications && calendar.isVisible !== false);
}

export async function writableCalendars(): Promise<DeviceCalendar[]> {
  return (await writable()).map(({ id, title, source }) => ({ id, title, account: source.name }));
}

/** Android reads an all-day event in UTC and ends it at the next midnight. iOS reads it on the device's own clock. */
function timing({ when }: CalendarEvent): Pick<Details, 'allDay' | 'startDate' | 'endDate' | 'timeZone'> {
  if ('start' in when) {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    return { allDay: false, startDate: new Date(when.start), endDate: new Date(when.end), timeZone };
  }
  const next = daysAfter(when.day, 1);
  return Platform.OS === 'android'
    ? { allDay: true, startDate: new Date(when.day), endDate: new Date(next), timeZone: 'UTC' }
    : { allDay: true, startDate: localMoment(when.day), endDate: new Date(localMoment(next).getTime() - 1000) };
}

/** Outlook rewrites the line ends in an event's notes. */
const squeezed = (text: string | null | undefined): string => (text ?? '').replace(/\s+/g, ' ').trim();

function matches(event: Calendar.ExpoCalendarEvent, details: Details): boolean {
  return (
    new Date(event.startDate).getTime() === details.startDate.getTime() &&
    (['title', 'location', 'notes'] as const).every((field) => squeezed(event[field]) === squeezed(details[field]))
  );
}

/** Makes the owner's events in that calendar be exactly these, and touches no others. */
export async function mirrorEvents({ calendarId, owner, events, now, abandoned }: Mirror): Promise<void> {
  const calendar = (await writable()).find(({ id }) => id === calendarId);
  if (!calendar) throw new Error('The connected calendar is hidden or no longer on this phone. Choose another.');
  const day = (offset: number): Date => localMoment(daysAfter(localDate(now), offset));
  const [from, to] = [day(-DAYS_BACK), day(DAYS_AHEAD)];

  const wanted = new Map<string, Details>();
  for (const event of events) {
    const notes = `${event.notes}\n\n${MARK}${owner}/${event.key}`.trim();
    wanted.set(event.key, { title: event.title, location: event.location, notes, ...timing(event) });
  }

  const mark = new RegExp(`${MARK}${owner}/([\\w-]+)`);
  // Searched a little wider than it is written, so that an event on the edge is always found again.
  for (const event of await calendar.listEvents(day(-DAYS_BACK - 2), day(DAYS_AHEAD + 2))) {
    const key = mark.exec(squeezed(event.notes))?.[1];
    if (!key) continue;
    if (abandoned?.()) return;
    const details = wanted.get(key);
    wanted.delete(key);
    if (!details || details.startDate > to) await event.delete();
    else if (!matches(event, details)) await event.update(details);
  }
  for (const details of wanted.values()) {
    if (abandoned?.()) return;
    if (details.startDate >= from && details.startDate <= to) await calendar.createEvent(details);
  }
}
