import { formatDate } from '@hvac/core/dates/dates';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useOutlook } from '../../../store/reminders/unitDue';
import { useDraft } from './context';

/** The unit's legal dates that this visit would leave unmet, shown while the check can still be made and signed for. */
export function LeakCheckDue(): ReactElement | null {
  const draft = useDraft();
  const outlook = useOutlook(draft);
  const { visitDate, nextServiceDate } = draft;
  if (!outlook || !visitDate || draft.leakCheck.result || draft.type === 'commissioning') return null;
  const { leakCheckOn, repairOn, recheckOn } = outlook.after;
  const due = (date: string): string => `${date < visitDate ? 'was' : 'is'} due by ${formatDate(date)}.`;
  const lines = [
    repairOn &&
      `This unit has been leaking since ${formatDate(repairOn)}. Record the leak, and whether it is repaired.`,
    recheckOn && recheckOn === outlook.before?.recheckOn && `The recheck of a repaired leak ${due(recheckOn)}`,
    leakCheckOn && !(nextServiceDate && nextServiceDate <= leakCheckOn) && `A leak check ${due(leakCheckOn)}`,
  ].filter(Boolean);
  return lines.length > 0 ? <Notice tone="warning">{lines.join(' ')}</Notice> : null;
}
