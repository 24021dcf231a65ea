import type { Id } from '@hvac/core/records/common';
import { useEffect, useState } from 'react';
import { listCertificates } from '../../data/certificates/list';
import type { CertificateRow } from '../../data/certificates/projection';
import { getClient } from '../client';
import { useLive, type Live } from '../live';

export type QueueRow = CertificateRow & { engineer: string };

/** The longest wait first. */
export function useApprovalQueue(): Live<QueueRow[]> {
  return useLive(['certificate', 'member'], async ({ records }) => {
    const [rows, members] = await Promise.all([
      listCertificates(records, { status: 'pending' }),
      records.list('member'),
    ]);
    const names = new Map(members.map(({ id, body }) => [id, body.displayName]));
    return rows
      .filter(({ state }) => state === 'pending')
      .map((row) => ({ ...row, engineer: names.get(row.engineerId) ?? '' }))
      .reverse();
  });
}

/** How many of these files the server lacks: undefined at first, and null while it cannot be asked. */
export function useMissingCount(ids: readonly Id[]): number | null | undefined {
  const key = ids.join();
  const [answer, setAnswer] = useState<{ key: string; missing: number | null }>();
  useEffect(() => {
    if (!key) return;
    const { media } = getClient();
    let wanted = true;
    let again: ReturnType<typeof setTimeout> | undefined;
    async function ask(waitMs: number): Promise<void> {
      const missing = await media.missingOnServer(key.split(',')).then(
        (found) => found.length,
        () => null,
      );
      if (!wanted) return;
      setAnswer({ key, missing });
      // Records sync before their files, so a missing one is usually on its way.
      if (missing !== 0) again = setTimeout(() => void ask(Math.min(waitMs * 2, 10_000)), waitMs);
    }
    void ask(500);
    return () => {
      wanted = false;
      clearTimeout(again);
    };
  }, [key]);
  if (!key) return 0;
  return answer?.key === key ? answer.missing : undefined;
}
