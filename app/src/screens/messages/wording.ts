import { daysBetween, formatDate, localDate, localTime } from '@hvac/core/dates/dates';
import type { Instant } from '@hvac/core/records/common';
import type { Message } from '@hvac/core/messages/records';

/** "1:05" */
export function clockTime(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function dayOf(at: Instant): string {
  const day = localDate(new Date(at));
  return ['Today', 'Yesterday'][daysBetween(day, localDate(new Date()))] ?? formatDate(day);
}

export function timeOrDay(at: Instant): string {
  return dayOf(at) === 'Today' ? localTime(new Date(at)) : dayOf(at);
}

export function summaryOf(message: Message): string {
  if (message.type === 'text') return message.text.slice(0, 120).replace(/\s+/g, ' ');
  return message.type === 'photo' ? 'Photo' : `Voice note, ${clockTime(message.durationS)}`;
}
