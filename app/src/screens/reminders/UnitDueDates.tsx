import { formatDate } from '@hvac/core/dates/dates';
import type { Id, IsoDate } from '@hvac/core/records/common';
import type { UnitDue } from '@hvac/core/reminders/dueDates';
import type { DueUnit } from '@hvac/core/reminders/dueUnit';
import { alertsOf } from '@hvac/core/reminders/duties';
import { periodOf } from '@hvac/core/reminders/periods';
import { howSoon } from '@hvac/core/reminders/wording';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { FetchingNotice } from '../../components/FetchingNotice';
import { Card, Section } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { resumeUnit } from '../../store/reminders/due';
import { useReadOnly } from '../../store/team/readOnly';
import { useToday } from '../../store/today';
import { useUnitDue } from '../../store/reminders/unitDue';
import { DueActions } from './DueActions';
import { DutyLines } from './DutyLines';
import { PERIOD_LOOKS } from './periodLooks';
import { WarrantyCard } from './Warranty';

function Stopped({ unitId, stopped }: { unitId: Id; stopped: NonNullable<UnitDue['stopped']> }): ReactElement {
  const readOnly = useReadOnly();
  if (stopped.why !== 'retired') {
    const what = stopped.why === 'replaced' ? 'Replaced' : 'Decommissioned';
    return <Notice tone="neutral">{`${what} on ${formatDate(stopped.on)}, so nothing is due.`}</Notice>;
  }
  return (
    <Notice
      tone="neutral"
      title={`Reminders stopped on ${formatDate(stopped.on)}`}
      action={readOnly ? undefined : { label: 'Resume reminders', onPress: () => resumeUnit(unitId) }}
    >
      {stopped.reason}
    </Notice>
  );
}

function Dates({ due, today }: { due: DueUnit | undefined; today: IsoDate }): ReactElement {
  const [managing, setManaging] = useState(false);
  const label = useReadOnly() ? 'Contact the customer' : 'Book, snooze or stop';
  return (
    <Card gap="sm">
      {due ? (
        <>
          <DutyLines due={due} today={today} />
          <Button variant="outline" icon="event" label={label} onPress={() => setManaging(true)} />
          {managing && <DueActions onUnitPage units={[due]} today={today} onClose={() => setManaging(false)} />}
        </>
      ) : (
        <Text variant="muted">Nothing is due. Issuing a certificate sets the next dates.</Text>
      )}
    </Card>
  );
}

/** The "Due dates" section of a unit's page. */
export function UnitDueDates({ unitId }: { unitId: Id }): ReactElement {
  const today = useToday();
  const live = useUnitDue(unitId);
  const row = live.data?.listed;
  const badge = row && (
    <Badge label={howSoon(row, today)} tone={row.repairOn ? 'danger' : PERIOD_LOOKS[periodOf(row.dueOn, today)].tone} />
  );
  return (
    <Section title="Due dates" aside={badge}>
      <FetchingNotice>This unit’s dates and history are incomplete until they are all here.</FetchingNotice>
      <Loaded live={live} what="unit">
        {({ id, due, listed }) =>
          due.stopped ? (
            <>
              {due.repairOn && <Notice tone="danger">{alertsOf(due).join('. ')}</Notice>}
              <Stopped unitId={id} stopped={due.stopped} />
            </>
          ) : (
            <Dates due={listed} today={today} />
          )
        }
      </Loaded>
      {live.data && <WarrantyCard id={live.data.id} warranty={live.data.due.warranty} />}
    </Section>
  );
}
