import type { ImageRef } from '@hvac/core/records/common';
import type { Client } from '../../sync/types';
import { showError } from '../feedback';

const WAITING = 'company.firstLogo';

/** A new company's record reaches its device with the first sync, which may fail. Its logo waits for it here. */
export async function addFirstLogo({ records, companyId }: Client, chosen?: ImageRef): Promise<void> {
  if (!chosen && !(await records.setting(WAITING))) return;
  await records.transaction(async (writer) => {
    const logo = chosen ?? (await writer.setting<ImageRef>(WAITING));
    const company = await writer.get('company', companyId);
    if (logo && company && !company.body.logo) await writer.patch('company', companyId, { logo });
    await writer.setSetting(WAITING, company ? null : logo);
  });
}

export function watchForFirstLogo(client: Client): () => void {
  const add = (): Promise<void> => addFirstLogo(client).catch(showError);
  void add();
  return client.records.subscribe(({ kinds }) => kinds.has('company') && void add());
}
