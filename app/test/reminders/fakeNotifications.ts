import { vi } from 'vitest';

/** A stand-in for expo-notifications with iOS's habits: it keeps the soonest 64, and refuses a time that has passed. */
const LIMIT = 64;

export const phone = {
  now: () => new Date(),
  pending: new Map(),
  dropped: 0,
  granted: false,
  answer: true,
  launchedBy: null,
  tap: null,
  reset(now) {
    Object.assign(phone, { now, pending: new Map(), dropped: 0, granted: false, answer: true, launchedBy: null });
    vi.clearAllMocks();
  },
  /** Takes out and returns those whose time has come. */
  deliver() {
    const due = [...phone.pending.values()].filter(({ trigger }) => trigger.date <= phone.now());
    for (const { identifier } of due) phone.pending.delete(identifier);
    return due;
  },
};

export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { NONE: 2, HIGH: 6 };

export const scheduleNotificationAsync = vi.fn(async (request) => {
  if (request.trigger.date <= phone.now()) throw new Error('time interval must be greater than 0');
  phone.pending.set(request.identifier, request);
  if (phone.pending.size > LIMIT) {
    const [latest] = [...phone.pending.values()].sort((a, b) => b.trigger.date - a.trigger.date);
    phone.pending.delete(latest.identifier);
    phone.dropped++;
  }
  return request.identifier;
});
export const cancelScheduledNotificationAsync = async (identifier) => void phone.pending.delete(identifier);
export const getAllScheduledNotificationsAsync = async () =>
  [...phone.pending.values()].map(({ identifier, content }) => ({
    identifier,
    content,
    trigger: { type: 'timeInterval' },
  }));

export const setNotificationChannelAsync = vi.fn(async () => null);
export const getPermissionsAsync = async () => ({ granted: phone.granted });
export const requestPermissionsAsync = vi.fn(async () => ({ granted: (phone.granted = phone.answer) }));

export const setNotificationHandler = () => undefined;
export const getLastNotificationResponse = () => phone.launchedBy;
export const clearLastNotificationResponse = () => void (phone.launchedBy = null);
export function addNotificationResponseReceivedListener(listener) {
  phone.tap = listener;
  return { remove: () => void (phone.tap = null) };
}
