import { formatDate } from '@hvac/core/dates/dates';
import type { IsoDate } from '@hvac/core/records/common';
import type { DueDates } from '@hvac/core/reminders/dueDates';
import { alertsOf, dueAtOnce, dutiesByDay, dutyNames } from '@hvac/core/reminders/duties';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { colours, tones } from '../../constants/theme';

interface Line {
  icon: IconName;
  text: string;
  colour: string;
}

export function dutyLines(due: DueDates, today: IsoDate): Line[] {
  const alerts = alertsOf(due).map((text, index): Line => {
    const leak = index === 0 && due.repairOn !== null;
    return { icon: leak ? 'error' : 'warning', text, colour: leak ? colours.danger : tones.warning.text };
  });
  const dates = dutiesByDay(due).map((duties): Line => {
    const legal = duties.some((duty) => duty.legal);
    const now = dueAtOnce(duties);
    const warranty = duties[0].kind === 'warranty';
    const when = now ? 'due now' : `${legal || warranty ? 'by ' : ''}${formatDate(duties[0].on)}`;
    return {
      icon: legal ? 'gavel' : warranty ? 'assignment' : 'event',
      text: `${dutyNames(duties)} ${when}`,
      colour: now || duties[0].on < today ? colours.danger : colours.text,
    };
  });
  const lines = [...alerts, ...dates];
  if (due.snoozedFrom) {
    lines.push({ icon: 'snooze', text: `Service snoozed from ${formatDate(due.snoozedFrom)}`, colour: colours.muted });
  }
  if (due.bookedFor) {
    const missed = due.bookedFor < today;
    lines.push({
      icon: missed ? 'event-busy' : 'event-available',
      text: `${missed ? 'Was booked' : 'Booked'} for ${formatDate(due.bookedFor)}`,
      colour: missed ? colours.danger : colours.success,
    });
  }
  return lines;
}

/** A unit's dates, and what has been done about them. */
export function DutyLines({ due, today }: { due: DueDates; today: IsoDate }): ReactElement {
  return (
    <>
      {dutyLines(due, today).map(({ icon, text, colour }) => (
        <Row key={text}>
          <Icon name={icon} size={16} colour={colour} />
          <Text variant="muted" colour={colour} style={{ flexShrink: 1 }}>
            {text}
          </Text>
        </Row>
      ))}
    </>
  );
}
