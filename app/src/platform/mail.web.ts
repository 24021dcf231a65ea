import { fileStem } from '@hvac/core/documents/fileName';
import { onDemand } from '../onDemand';
import type * as Phone from './mail';
import { saveFile } from './share';

const loadEml = onDemand(() => import('@hvac/core/documents/email/eml'));

export const mailRoute: typeof Phone.mailRoute = async () => 'download';

export const composeMail: typeof Phone.composeMail = async (draft) => {
  const { toEml } = await loadEml();
  await saveFile({ name: `${fileStem(draft.subject) || 'Email'}.eml`, mime: 'message/rfc822', bytes: toEml(draft) });
  return 'draftDownloaded';
};
