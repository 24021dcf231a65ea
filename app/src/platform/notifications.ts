import type { IsoDate } from '@hvac/core/records/common';
import type { DueNotification, Scheduler } from '@hvac/core/reminders/notifications';
import * as Notifications from 'expo-notifications';

/** A closed browser cannot remind anyone. */
export const canNotify: boolean = true;

const CHANNEL = 'due-visits';
const PREFIX = 'due-';

function dayOf(identifier: string): IsoDate | null {
  return identifier.startsWith(PREFIX) ? identifier.slice(PREFIX.length) : null;
}

export const scheduler: Scheduler = {
  async pending(): Promise<DueNotification[]> {
    // iOS gives a date trigger back as an interval, so the moment travels in the content.
    return (await Notifications.getAllScheduledNotificationsAsync()).flatMap(({ identifier, content }) => {
      const day = dayOf(identifier);
      return day ? [{ day, at: String(content.data?.at), title: content.title ?? '', body: content.body ?? '' }] : [];
    });
  },
  async schedule({ day, at, title, body }: DueNotification): Promise<void> {
    await Notifications.scheduleNotificationAsync({
      identifier: PREFIX + day,
      content: { title, body, sound: true, data: { at } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(at), channelId: CHANNEL },
    });
  },
  cancel: (day: IsoDate): Promise<void> => Notifications.cancelScheduledNotificationAsync(PREFIX + day),
};

/** Whether reminders would be shown. With `ask`, the system's question is put if it can be. */
export async function notificationsAllowed(ask: boolean): Promise<boolean> {
  // Android 13 asks only once a channel exists, and a user can silence the channel alone. iOS has none.
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Due visits',
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted } = await (ask
    ? Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
    : Notifications.getPermissionsAsync());
  return granted && channel?.importance !== Notifications.AndroidImportance.NONE;
}

/** Shows reminders while the app is open too, and reports each tap, the one that launched the app included. */
export function onReminderTapped(listener: (day: IsoDate) => void): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  function open(response: Notifications.NotificationResponse | null): void {
    const day = response && dayOf(response.notification.request.identifier);
    if (!day) return;
    Notifications.clearLastNotificationResponse();
    listener(day);
  }
  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}
