import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Stack } from '../../components/Layout';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { getClient, useStanding } from '../../store/client';
import { SaveButton } from '../account/SaveButton';

/** On Home with no session: the ways to get the records off this device. */
export function DetachedNotice(): ReactElement {
  const unsent = useStore(getClient().sync.status, (status) => status.unsent);
  const { role } = useStanding();
  return (
    <Stack gap="sm">
      <ReadOnlyNotice />
      {unsent > 0 && <SaveButton file="exportUnsent" />}
      <SaveButton file={role === 'master' ? 'exportCompany' : 'exportMyData'} />
      <SaveButton file="saveCopy" />
    </Stack>
  );
}
