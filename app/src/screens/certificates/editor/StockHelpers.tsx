import { valueAt, withValue, type Path } from '@hvac/core/certificates/paths';
import type { GasLine, PartLine } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { usePartWarnings } from '../../../store/stock/stock';
import { CylinderPicker } from '../../stock/CylinderPicker';
import { StockItemPicker } from '../../stock/StockItemPicker';
import { useDraft, useEditor } from './context';
import { Question } from './EntryMessage';

interface Props {
  lineId: Id;
  /** The plain field, for what does not come from stock. */
  children: ReactElement;
}

function useLine<Line extends object>(path: Path): [line: Line | null, merge: (fields: Partial<Line>) => unknown] {
  const { change } = useEditor();
  return [
    valueAt(useDraft(), path) as Line | null,
    (fields) => change((draft) => withValue(draft, path, { ...(valueAt(draft, path) as Line), ...fields })),
  ];
}

export function CylinderChoice({ lineId, children }: Props): ReactElement | null {
  const draft = useDraft();
  const [line, merge] = useLine<GasLine>(`gasLines.${lineId}`);
  return (
    line && (
      <>
        <CylinderPicker certificate={draft} line={line} onChange={merge} />
        {line.cylinderId === null && children}
      </>
    )
  );
}

export function PartFromStock({ lineId, children }: Props): ReactElement | null {
  const warning = usePartWarnings(useEditor().id, useDraft())[lineId];
  const [line, merge] = useLine<PartLine>(`parts.${lineId}`);
  return (
    line && (
      <>
        <StockItemPicker line={line} onChange={merge} />
        {warning ? <Question>{warning}</Question> : null}
        {children}
      </>
    )
  );
}
