import { timeLeft } from '@hvac/core/certificates/stages/timers';
import type { ReactElement } from 'react';
import { MenuGroup, MenuRow } from '../../components/Menu';
import type { TimerRow } from '../../data/certificates/timers';
import { useNav } from '../../navigation/useNav';
import { useNow, useOwnTimers } from '../../store/certificates/timers';

function TimerLine({ certificateId, title, customer, endsAt }: TimerRow): ReactElement {
  const nav = useNav();
  const left = timeLeft(endsAt, useNow());
  return (
    <MenuRow
      icon="timer"
      label={title}
      detail={[left, customer].filter(Boolean).join(' · ')}
      badge={left ? undefined : { label: 'Time is up', tone: 'warning' }}
      onPress={() => nav.go('Editor', { id: certificateId, step: 'tests' })}
    />
  );
}

/** The tests that this member has left standing. In a browser, this is the only reminder. */
export function RunningTests(): ReactElement | null {
  const timers = useOwnTimers().data ?? [];
  if (timers.length === 0) return null;
  return (
    <MenuGroup>
      {timers.map((timer) => (
        <TimerLine key={timer.certificateId + timer.at} {...timer} />
      ))}
    </MenuGroup>
  );
}
