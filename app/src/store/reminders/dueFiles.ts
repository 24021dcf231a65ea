import { CSV_MIME } from '@hvac/core/text/csv';
import { writeDueCsv } from '@hvac/core/reminders/dueCsv';
import { ICS_MIME, writeIcs } from '@hvac/core/reminders/ics';
import { scopeOf } from '../../data/reminders/counts';
import { calendarEvents, dueUnits, type DueFilter } from '../../data/reminders/queries';
import { saveFile } from '../../platform/share';
import { getClient } from '../client';
import { today } from '../today';

export async function saveDueList(filter: DueFilter): Promise<void> {
  const bytes = writeDueCsv(await dueUnits(getClient().records, filter, today()), today());
  await saveFile({ name: `Due visits ${today()}.csv`, mime: CSV_MIME, bytes });
}

export async function saveCalendar(): Promise<void> {
  const client = getClient();
  const events = await calendarEvents(client.records, scopeOf(client), today());
  if (events.length === 0) throw new Error('Nothing is due or scheduled yet, so the calendar file would be empty.');
  await saveFile({ name: 'Due visits.ics', mime: ICS_MIME, bytes: writeIcs(events, client.clock.now()) });
}
