import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/Button';

/** Fields that a plain job does not need, until they are asked for. */
export function Folded({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const [open, setOpen] = useState(false);
  if (open) return <>{children}</>;
  return (
    <Button
      variant="link"
      icon="expand-more"
      label={label}
      onPress={() => setOpen(true)}
      style={{ alignSelf: 'flex-start' }}
    />
  );
}
