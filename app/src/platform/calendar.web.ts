import type * as Phone from './calendar';

export const hasDeviceCalendars: typeof Phone.hasDeviceCalendars = false;

export const calendarAllowed: typeof Phone.calendarAllowed = async () => false;

export const writableCalendars: typeof Phone.writableCalendars = async () => [];

export const mirrorEvents: typeof Phone.mirrorEvents = () =>
  Promise.reject(new Error('A browser cannot write to your calendar. Download the calendar file instead.'));
