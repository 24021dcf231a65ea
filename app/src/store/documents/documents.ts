import type { Brand } from '@hvac/core/documents/layout/sheets';
import type { Report } from '@hvac/core/documents/report';
import type { Id } from '@hvac/core/records/common';
import type { EmailPlan } from '../../data/documents/emails';
import { countIssuedIn, issuedIn, type Period } from '../../data/documents/period';
import { onDemand } from '../../onDemand';
import type { MailRoute } from '../../platform/mail';
import type { Preview } from './previews';
import { getClient } from '../client';
import { useLive, type Live } from '../live';

/** The one way into layout, fonts and the PDF library, which keeps them out of start-up. */
export const documentEngine = onDemand(() => import('./engine'));

/** Makes the report a branded PDF and saves or shares it. `name` has no extension. */
export async function saveReport(report: Report, name: string): Promise<void> {
  return (await documentEngine()).saveReport(report, name);
}

export function usePreview(id: Id, run: number | 'cover'): Live<Preview> {
  return useLive(['certificate', 'company', 'member'], async () => (await documentEngine()).previewOf(id, run), [
    id,
    run,
  ]);
}

export function useBrandingPreview(branding: Partial<Brand>): Live<string> {
  return useLive(['company'], async () => (await documentEngine()).brandingPreview(branding), [branding]);
}

/** Read once, so that nothing shifts while the user works through the emails. */
export function useEmailPlan(ids: readonly Id[], recordId?: Id): Live<EmailPlan & { route: MailRoute }> {
  return useLive(
    [],
    async (client) => {
      const { planEmails, mailRoute } = await documentEngine();
      return { ...(await planEmails(client, ids, recordId)), route: await mailRoute() };
    },
    [ids, recordId],
  );
}

export function useIssuedCount(period: Period): Live<number> {
  return useLive(['certificate'], ({ records }) => countIssuedIn(records, period), [period]);
}

export function issuedIds(period: Period): Promise<Id[]> {
  return issuedIn(getClient().records, period);
}
