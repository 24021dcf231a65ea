import { dueSoonRange } from '@hvac/core/reminders/periods';
import { create } from 'zustand';
import { countDue, scopeOf } from '../../data/reminders/counts';
import { useStanding } from '../client';
import { useLive } from '../live';
import { useToday } from '../today';

/** Units that are overdue or due within 30 days. Undefined while they are being counted. */
export function useDueSoonCount(): number | undefined {
  const today = useToday();
  const { role } = useStanding();
  return useLive(
    ['certificate', 'unit', 'site'],
    (client) => countDue(client.records, scopeOf(client), dueSoonRange(today)),
    [today, role],
  ).data;
}

export interface ReminderHealth {
  notificationsRefused: boolean;
  notificationFailure: string | null;
  calendarFailure: string | null;
}

export const HEALTHY: ReminderHealth = {
  notificationsRefused: false,
  notificationFailure: null,
  calendarFailure: null,
};

/** Kept by the background service, so that Home can say when reminders would not arrive. */
export const useReminderHealth = create<ReminderHealth>(() => HEALTHY);
