import type { Id } from '@hvac/core/records/common';
import type { Stored } from '@hvac/core/records/kinds';
import { useEffect } from 'react';
import {
  countCertificates,
  listCertificates,
  type CertificateCounts,
  type CertificateQuery,
} from '../../data/certificates/list';
import type { CertificateRow } from '../../data/certificates/projection';
import { getClient, useStanding } from '../client';
import { useLive, type Live } from '../live';

/** A merge or a move changes whose history a certificate is in. */
const KINDS = ['certificate', 'certificateEvent', 'customer', 'site', 'unit'] as const;

export function useCertificateRows(query: CertificateQuery): Live<CertificateRow[]> {
  return useLive(KINDS, ({ records }) => listCertificates(records, query), [query]);
}

/** Every match that has its number, and not only those that the list has loaded. */
export async function numberedIds(query: CertificateQuery): Promise<Id[]> {
  return (await listCertificates(getClient().records, query)).flatMap(({ id, number }) => (number ? id : []));
}

/** An engineer's workload is their own certificates. A master's is everyone's, and then this is undefined. */
export function useWorkloadOwner(): Id | undefined {
  return useStanding().role === 'engineer' ? getClient().memberId : undefined;
}

/** The first search after a launch reads its index from disk. A search for nothing does that before the first key. */
export function prepareSearch(): void {
  listCertificates(getClient().records, { search: 'zzzz', limit: 1 }).catch(() => undefined);
}

export function useCertificateCounts(): Live<CertificateCounts> {
  const owner = useWorkloadOwner();
  return useLive(KINDS, ({ records }) => countCertificates(records, owner), [owner]);
}

export interface CertificateDetail {
  certificate: Stored<'certificate'>;
  row: CertificateRow;
  /** Drafts included. */
  corrections: CertificateRow[];
  events: Stored<'certificateEvent'>[];
}

export function useCertificateDetail(id: Id): Live<CertificateDetail | null> {
  const live = useLive(
    KINDS,
    async ({ records }) => {
      const [certificate, [row], corrections, events] = await Promise.all([
        records.get('certificate', id),
        listCertificates(records, { ids: [id] }),
        listCertificates(records, { correctsId: id }),
        records.list('certificateEvent', { parentId: id }),
      ]);
      return certificate && row ? { certificate, row, corrections, events } : null;
    },
    [id],
  );
  const isDraft = live.data?.certificate.body.status === 'draft';
  useEffect(() => (isDraft ? getClient().sync.watch(id) : undefined), [id, isDraft]);
  return live;
}
