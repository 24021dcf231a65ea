import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { Checkbox, Toggle } from '../../components/Toggle';
import { calendarAllowed, hasDeviceCalendars } from '../../platform/calendar';
import { connectCalendar, useCalendarChoice } from '../../store/reminders/calendarLink';
import { saveCalendar } from '../../store/reminders/dueFiles';
import { useReminderHealth } from '../../store/reminders/dueSoon';
import { toast } from '../../store/feedback';
import { onWake } from '../../store/today';

const PRIVACY = "Events name the customer and the site, so your calendar's provider can read those.";

function DeviceCalendars(): ReactElement {
  const [attempt, setAttempt] = useState(0);
  const [asked, setAsked] = useState<'no' | 'allowed' | 'refused'>('no');
  const live = useCalendarChoice(attempt);
  const failure = useReminderHealth((health) => health.calendarFailure);
  // Permission and accounts are changed in Settings, outside the app.
  useEffect(() => onWake(() => setAttempt((count) => count + 1)), []);

  async function toggle(on: boolean): Promise<void> {
    if (on) setAsked((await calendarAllowed(true)) ? 'allowed' : 'refused');
    else await connectCalendar(null).then(() => setAsked('no'));
    setAttempt(attempt + 1);
  }

  return (
    <Loaded live={live}>
      {({ connectedId, calendars }) => {
        const on = connectedId !== null || asked === 'allowed';
        return (
          <>
            <Card>
              <Toggle
                label="Add to my calendar"
                hint="An all-day event for each due date, and your scheduled jobs. They move when the dates do."
                value={on}
                onChange={toggle}
              />
            </Card>
            {asked === 'refused' && calendars.length === 0 && (
              <PermissionNotice needs="calendar access" title="Calendar access is off">
                Allow full access to your calendars, so that events can be added and moved.
              </PermissionNotice>
            )}
            {failure && (
              <Notice tone="warning" action={{ label: 'Disconnect', onPress: () => toggle(false) }}>
                {failure}
              </Notice>
            )}
            {on && (
              <Section title={connectedId ? 'Calendar' : 'Choose a calendar to connect'}>
                <Card gap="sm">
                  {calendars.map(({ id, title, account }) => (
                    <Checkbox
                      key={id}
                      label={title}
                      hint={account}
                      value={id === connectedId}
                      onChange={() => connectCalendar(id).then(() => toast(`Connected to ${title}`))}
                    />
                  ))}
                  <Text variant="muted">
                    {"Missing one? Add its iCloud, Google or Outlook account in the phone's settings."}
                  </Text>
                </Card>
              </Section>
            )}
            <Text variant="muted">{`${PRIVACY} Switching this off removes the events.`}</Text>
          </>
        );
      }}
    </Loaded>
  );
}

function CalendarFile(): ReactElement {
  return (
    <>
      <Notice tone="warning" title="A closed browser cannot remind you">
        The phone app does, and keeps your calendar up to date by itself.
      </Notice>
      <Card>
        <Text variant="heading">Add the dates to your calendar</Text>
        <Text>
          Open this file in Outlook, Google Calendar or Apple Calendar. It has an all-day event for each due date, with
          alarms 14 days before and on the day, and your scheduled jobs.
        </Text>
        <Button variant="accent" icon="download" label="Download calendar file" onPress={saveCalendar} />
        <Text variant="muted">
          Import a new file after your visits, and the events move. A file cannot remove an event, so delete those of
          units that you no longer service.
        </Text>
      </Card>
      <Text variant="muted">{PRIVACY}</Text>
    </>
  );
}

export default function CalendarScreen(): ReactElement {
  return <Screen title="Calendar">{hasDeviceCalendars ? <DeviceCalendars /> : <CalendarFile />}</Screen>;
}
