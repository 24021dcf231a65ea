import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { getClient } from '../store/client';
import { Stack } from './Layout';
import { Notice } from './Notice';
import { ProgressBar } from './States';

/** On a new device, the percentage of the company's records that has arrived. Null once they all have. */
export function useFetchedPercent(): number | null {
  return useStore(getClient().sync.status, ({ fetched }) => (fetched === null ? null : Math.floor(fetched * 100)));
}

/** Says what cannot be relied on until a new device has the company's history, and shows nothing after that. */
export function FetchingNotice({ children }: { children: string }): ReactElement | null {
  const percent = useFetchedPercent();
  if (percent === null) return null;
  return (
    <Stack gap="xs">
      <Notice tone="warning" title="Earlier records are still arriving">
        {children}
      </Notice>
      <ProgressBar label={`${percent}% on this device`} fraction={percent / 100} />
    </Stack>
  );
}
