import type { Period } from '@hvac/core/reminders/periods';
import type { Tone } from '../../constants/theme';

export const PERIOD_LOOKS: Record<Period, { label: string; span: string; tone: Tone }> = {
  overdue: { label: 'Overdue', span: '', tone: 'danger' },
  week: { label: 'This week', span: 'Within 7 days', tone: 'warning' },
  month: { label: 'This month', span: 'Within 30 days', tone: 'info' },
  later: { label: 'Later', span: '', tone: 'neutral' },
};
