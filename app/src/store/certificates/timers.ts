import { useEffect, useState } from 'react';
import { timersStartedBy, type TimerRow } from '../../data/certificates/timers';
import { getClient } from '../client';
import { useLive, type Live } from '../live';
import { onWake } from '../today';

const TICK_MS = 5000;

export function useOwnTimers(): Live<TimerRow[]> {
  return useLive(['certificate'], ({ records, memberId }) => timersStartedBy(records, memberId), []);
}

/** The time, kept fresh enough for a count in minutes. */
export function useNow(): Date {
  const { clock } = getClient();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const tick = (): void => setNow(clock.now());
    const [interval, stop] = [setInterval(tick, TICK_MS), onWake(tick)];
    return () => {
      clearInterval(interval);
      stop();
    };
  }, [clock]);
  return now;
}
