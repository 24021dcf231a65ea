import type { Certificate } from '@hvac/core/certificates/records';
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

type List = 'gasLines' | 'parts';
type Line<L extends List> = Certificate[L][number];

function useLine<L extends List>(
  list: L,
  id: Id,
): [line: Line<L> | null, merge: (fields: Partial<Line<L>>) => unknown] {
  const { change } = useEditor();
  return [
    useDraft()[list].find((line) => line.id === id) ?? null,
    (fields) =>
      change((draft) => ({
        ...draft,
        [list]: draft[list].map((line) => (line.id === id ? { ...line, ...fields } : line)),
      })),
  ];
}

export function CylinderChoice({ lineId, children }: Props): ReactElement | null {
  const draft = useDraft();
  const [line, merge] = useLine('gasLines', lineId);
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
  const [line, merge] = useLine('parts', lineId);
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
