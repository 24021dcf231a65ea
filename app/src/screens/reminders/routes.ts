import type { ScreenMap } from '../../navigation/screenMap';

export type ReminderParams = {
  Due: { date?: string } | undefined;
  CalendarConnection: undefined;
  ImportCustomers: undefined;
};

export const reminderScreens: ScreenMap<ReminderParams> = {
  Due: () => import('./DueScreen'),
  CalendarConnection: () => import('./CalendarScreen'),
  ImportCustomers: () => import('../imports/ImportScreen'),
};
