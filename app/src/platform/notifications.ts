import type { Id, Instant, IsoDate } from '@hvac/core/records/common';
import type { DueNotification, Scheduler } from '@hvac/core/reminders/notifications';
import { draftOfTimer, type TimerNotification, type TimerScheduler } from '@hvac/core/reminders/timers';
import * as Notifications from 'expo-notifications';

/** A closed browser cannot remind anyone. */
export const canNotify: boolean = true;

/** Each has its own channel, so that silencing one leaves the other. */
const DUE = { prefix: 'due-', channelId: 'due-visits', name: 'Due visits' };
const TIMER = { prefix: 'timer-', channelId: 'test-timers', name: 'Test timers' };

type Sort = typeof DUE;

function keyOf({ prefix }: Sort, identifier: string): string | null {
  return identifier.startsWith(prefix) ? identifier.slice(prefix.length) : null;
}

async function put({ prefix, channelId }: Sort, key: string, at: Instant, title: string, body: string): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: prefix + key,
    content: { title, body, sound: true, data: { at } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(at), channelId },
  });
}

export const scheduler: Scheduler = {
  async pending(): Promise<DueNotification[]> {
    // iOS gives a date trigger back as an interval, so the moment travels in the content.
    return (await Notifications.getAllScheduledNotificationsAsync()).flatMap(({ identifier, content }) => {
      const day = keyOf(DUE, identifier);
      return day ? [{ day, at: String(content.data?.at), title: content.title ?? '', body: content.body ?? '' }] : [];
    });
  },
  schedule: ({ day, at, title, body }: DueNotification): Promise<void> => put(DUE, day, at, title, body),
  cancel: (day: IsoDate): Promise<void> => Notifications.cancelScheduledNotificationAsync(DUE.prefix + day),
};

export const timerScheduler: TimerScheduler = {
  pending: async (): Promise<string[]> =>
    (await Notifications.getAllScheduledNotificationsAsync()).flatMap(
      ({ identifier }) => keyOf(TIMER, identifier) ?? [],
    ),
  schedule: ({ key, at, title, body }: TimerNotification): Promise<void> => put(TIMER, key, at, title, body),
  cancel: (key: string): Promise<void> => Notifications.cancelScheduledNotificationAsync(TIMER.prefix + key),
};

/** Whether reminders would be shown. With `ask`, the system's question is put if it can be. */
export async function notificationsAllowed(ask: boolean, of: 'due' | 'timer' = 'due'): Promise<boolean> {
  const { channelId, name } = of === 'due' ? DUE : TIMER;
  // Android 13 asks only once a channel exists, and a user can silence the channel alone. iOS has none.
  const channel = await Notifications.setNotificationChannelAsync(channelId, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted } = await (ask
    ? Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
    : Notifications.getPermissionsAsync());
  return granted && channel?.importance !== Notifications.AndroidImportance.NONE;
}

export interface Taps {
  due(day: IsoDate): void;
  timer(draftId: Id): void;
}

/** Shows reminders while the app is open too, and reports each tap, the one that launched the app included. */
export function onReminderTapped(taps: Taps): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  function open(response: Notifications.NotificationResponse | null): void {
    const identifier = response?.notification.request.identifier ?? '';
    const [day, timer] = [keyOf(DUE, identifier), keyOf(TIMER, identifier)];
    if (day || timer) Notifications.clearLastNotificationResponse();
    if (day) taps.due(day);
    if (timer) taps.timer(draftOfTimer(timer));
  }
  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}
