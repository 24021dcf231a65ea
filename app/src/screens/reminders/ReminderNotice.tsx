import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { nav } from '../../navigation/useNav';
import { useReminderHealth } from '../../store/reminders/dueSoon';

/** Says when reminders would not arrive, and is empty otherwise. */
export function ReminderNotice(): ReactElement {
  const { notificationsRefused, notificationFailure, calendarFailure } = useReminderHealth();
  return (
    <>
      {notificationsRefused && (
        <PermissionNotice needs="notifications" title="Reminders are off">
          Allow notifications to be told 14 days before a visit is due, on the day, and when a timed test is up.
        </PermissionNotice>
      )}
      {notificationFailure && (
        <Notice tone="warning" title="Reminders could not be set">
          {`They will be tried again when you next open the app. ${notificationFailure}`}
        </Notice>
      )}
      {calendarFailure && (
        <Notice
          tone="warning"
          title="Your calendar is out of date"
          action={{ label: 'Check the connection', onPress: () => nav.go('CalendarConnection') }}
        >
          {calendarFailure}
        </Notice>
      )}
    </>
  );
}
