import { vi } from 'vitest';

/** A stand-in for expo-calendar's object API, which hands dates back as strings. */
function calendar(id, name, more = {}) {
  const events = new Set();
  const stored = (details) => JSON.parse(JSON.stringify(details));
  return {
    id,
    title: id,
    source: { name },
    allowsModifications: true,
    ...more,
    events,
    createEvent: vi.fn(async (details) => {
      const event = {
        ...stored(details),
        update: vi.fn(async (changes) => void Object.assign(event, stored(changes))),
        delete: async () => void events.delete(event),
      };
      events.add(event);
      return event;
    }),
    async listEvents(from, to) {
      if (to - from > 1461 * 86_400_000) throw new Error('iOS searches four years at most');
      return [...events].filter(({ startDate, endDate }) => new Date(endDate) >= from && new Date(startDate) <= to);
    },
  };
}

export const device = {
  granted: true,
  calendars: {},
  reset() {
    device.granted = true;
    device.calendars = {
      work: calendar('work', 'iCloud'),
      home: calendar('home', 'sam@example.com', { isVisible: true }),
      hidden: calendar('hidden', 'sam@example.com', { isVisible: false }),
      holidays: calendar('holidays', 'Subscribed', { allowsModifications: false }),
    };
  },
};

export const EntityTypes = { EVENT: 'event' };
export const getCalendarPermissions = async () => ({ granted: device.granted });
export const requestCalendarPermissions = vi.fn(getCalendarPermissions);
export async function getCalendars(type) {
  if (type !== 'event') throw new Error('With no type, iOS wants access to Reminders too');
  return Object.values(device.calendars);
}
