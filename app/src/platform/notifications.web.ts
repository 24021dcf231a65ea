import type * as Phone from './notifications';

export const canNotify: typeof Phone.canNotify = false;

const none = {
  pending: async (): Promise<never[]> => [],
  schedule: (): Promise<void> => Promise.reject(new Error('A browser cannot schedule reminders.')),
  cancel: async (): Promise<void> => undefined,
};

export const scheduler: typeof Phone.scheduler = none;

export const timerScheduler: typeof Phone.timerScheduler = none;

export const notificationsAllowed: typeof Phone.notificationsAllowed = async () => false;

export const onReminderTapped: typeof Phone.onReminderTapped = () => () => undefined;
