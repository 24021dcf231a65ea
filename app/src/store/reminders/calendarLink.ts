import { localDate } from '@hvac/core/dates/dates';
import { scopeOf } from '../../data/reminders/counts';
import { calendarEvents } from '../../data/reminders/queries';
import { calendarAllowed, mirrorEvents, writableCalendars, type DeviceCalendar } from '../../platform/calendar';
import type { Client } from '../../sync/types';
import { getClient } from '../client';
import { useLive, type Live } from '../live';

const SETTING = 'reminders.calendar';

interface CalendarLink {
  calendarId: string | null;
  /** The other calendars are still to be cleared of what an earlier connection or installation left there. */
  tidy: boolean;
}

export interface CalendarChoice {
  connectedId: string | null;
  calendars: DeviceCalendar[];
}

export function useCalendarChoice(attempt: number): Live<CalendarChoice> {
  return useLive(
    ['setting'],
    async ({ records }) => {
      if (!(await calendarAllowed(false))) return { connectedId: null, calendars: [] };
      const link = await records.setting<CalendarLink>(SETTING);
      return { connectedId: link?.calendarId ?? null, calendars: await writableCalendars() };
    },
    [attempt],
  );
}

/** Null disconnects. The background service then adds and removes the events. */
export function connectCalendar(calendarId: string | null): Promise<void> {
  return getClient().records.setSetting(SETTING, { calendarId, tidy: true } satisfies CalendarLink);
}

export function calendarLink({ records }: Client): Promise<CalendarLink | null> {
  return records.setting<CalendarLink>(SETTING);
}

async function clearCalendars({ memberId, clock }: Client, except: string | null): Promise<void> {
  for (const { id } of await writableCalendars()) {
    if (id !== except) await mirrorEvents({ calendarId: id, owner: memberId, events: [], now: clock.now() });
  }
}

export async function updateCalendar(client: Client, abandoned: () => boolean): Promise<void> {
  const { records, memberId, clock } = client;
  const { calendarId = null, tidy = false } = (await calendarLink(client)) ?? {};
  if (!calendarId && !tidy) return;
  if (!(await calendarAllowed(false))) {
    if (calendarId) throw new Error('Calendar access has been switched off, so its dates are no longer updated.');
    return;
  }
  if (calendarId) {
    const events = await calendarEvents(records, scopeOf(client), localDate(clock.now()));
    await mirrorEvents({ calendarId, owner: memberId, events, now: clock.now(), abandoned });
  }
  if (!tidy || abandoned()) return;
  await clearCalendars(client, calendarId);
  await records.transaction(async (writer) => {
    const unchanged = (await writer.setting<CalendarLink>(SETTING))?.calendarId === calendarId;
    if (unchanged) await writer.setSetting(SETTING, { calendarId, tidy: false } satisfies CalendarLink);
  });
}

export async function removeCalendarEvents(client: Client): Promise<void> {
  if ((await calendarLink(client)) && (await calendarAllowed(false))) await clearCalendars(client, null);
}
