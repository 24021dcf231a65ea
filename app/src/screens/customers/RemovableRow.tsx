import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import type { Action } from '../../components/useAction';
import { colours } from '../../constants/theme';

interface Props {
  icon: IconName;
  label: string;
  onRemove?: Action;
  children: ReactNode;
}

/** A row of a job folder, with the button that takes it out. */
export function RemovableRow({ icon, label, onRemove, children }: Props): ReactElement {
  return (
    <Row gap="none">
      <Stack grow>{children}</Stack>
      {onRemove && <IconButton icon={icon} label={label} colour={colours.muted} onPress={onRemove} />}
    </Row>
  );
}
