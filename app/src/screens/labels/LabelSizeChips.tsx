import { LABEL_SIZES, type LabelSize } from '@hvac/core/labels/layout';
import type { ReactElement } from 'react';
import { Chips } from '../../components/Choice';
import { saveLabelSettings } from '../../store/labels/labels';

const OPTIONS = (Object.keys(LABEL_SIZES) as LabelSize[]).map((value) => ({
  value,
  label: `${LABEL_SIZES[value].width} × ${LABEL_SIZES[value].height}`,
}));

export function LabelSizeChips({ value, hint }: { value: LabelSize; hint?: string }): ReactElement {
  return (
    <Chips
      label="Label size in mm"
      hint={hint}
      options={OPTIONS}
      value={value}
      onChange={(size) => saveLabelSettings({ size })}
    />
  );
}
