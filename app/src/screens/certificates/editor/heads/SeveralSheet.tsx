import { headAfter } from '@hvac/core/certificates/heads/parts';
import { MOST_HEADS, runningTags, splitSpare, withSeveralHeads } from '@hvac/core/certificates/heads/rows';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSheet } from '../../../../components/FormSheet';
import { FormText } from '../../../../components/FormText';
import { Text } from '../../../../components/Text';
import { figure, figureOf, optionalFigure } from '../../../stock/figures';
import { useEditor } from '../context';

type Values = Record<'count' | 'firstTag' | 'model' | 'capacity' | 'floor', string>;

function TagRange(): ReactElement {
  const { count = '', firstTag = '' } = useWatch<Values>();
  const tags = runningTags(firstTag, Math.min(figureOf(count, 'count') ?? 0, MOST_HEADS));
  return (
    <Text variant="muted">{tags[1] ? `Tagged ${tags[0]} to ${tags.at(-1)}.` : 'Tags run on from the first.'}</Text>
  );
}

export function SeveralSheet({ onClose }: { onClose(): void }): ReactElement {
  const { get, change } = useEditor();
  const [{ room, values }] = useState(() => {
    const [indoorUnits] = splitSpare(get());
    const { tag, model, capacityKw, floor } = headAfter({ ...get().equipment, indoorUnits }, '');
    const firstTag = tag || `IU-${String(indoorUnits.length + 1).padStart(2, '0')}`;
    const values: Values = { count: '', firstTag, model, capacity: String(capacityKw ?? ''), floor };
    return { room: Math.max(0, MOST_HEADS - indoorUnits.length), values };
  });

  async function add(_: unknown, { count, firstTag, model, capacity, floor }: Values): Promise<void> {
    const batch = {
      count: figureOf(count, 'count') ?? 0,
      capacityKw: figureOf(capacity, 'kw'),
      firstTag,
      model,
      floor,
    };
    await change((draft, newId) => withSeveralHeads(draft, batch, newId));
  }

  const fits = (count: number): string | null => (count > room ? `There is room for ${room} more` : null);
  return (
    <FormSheet title="Add several indoor units" values={values} onSave={add} onClose={onClose}>
      <FormText name="count" label="How many" entry="whole" rules={figure('count', fits)} />
      <FormText name="firstTag" label="First tag" entry="code" maxLength={40} />
      <TagRange />
      <FormText name="model" label="Model" entry="code" maxLength={80} />
      <FormText name="capacity" label="Capacity of each (kW)" entry="decimal" rules={optionalFigure('kw')} />
      <FormText name="floor" label="Floor" maxLength={80} />
    </FormSheet>
  );
}
