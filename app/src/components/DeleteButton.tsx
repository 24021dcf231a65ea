import type { ReactElement } from 'react';
import { useNav } from '../navigation/useNav';
import { confirm, toast } from '../store/feedback';
import { useReadOnly } from '../store/team/readOnly';
import { Button } from './Button';

interface Props {
  /** "customer" */
  what: string;
  message: string;
  /** Throws the reason when the record must be kept, before any question is asked. */
  check?(): Promise<unknown>;
  onDelete(): Promise<unknown>;
  /** By default, the record's screen is left. */
  onDeleted?(): void;
}

export function DeleteButton({ what, message, check, onDelete, onDeleted }: Props): ReactElement | null {
  const nav = useNav();
  const label = `Delete ${what}`;
  async function remove(): Promise<void> {
    await check?.();
    if (!(await confirm({ title: `Delete this ${what}?`, message, label: 'Delete', danger: true }))) return;
    await onDelete();
    toast('Deleted');
    (onDeleted ?? nav.back)();
  }
  return useReadOnly() ? null : <Button variant="danger" icon="delete" label={label} onPress={remove} />;
}
