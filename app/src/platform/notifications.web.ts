import type * as Phone from './notifications';

export const canNotify: typeof Phone.canNotify = false;

export const scheduler: typeof Phone.scheduler = {
  pending: async () => [],
  schedule: () => Promise.reject(new Error('A browser cannot schedule reminders.')),
  cancel: async () => undefined,
};

export const notificationsAllowed: typeof Phone.notificationsAllowed = async () => false;

export const onReminderTapped: typeof Phone.onReminderTapped = () => () => undefined;
