import { fileStem } from '@hvac/core/documents/fileName';
import type * as Phone from './mail';
import { saveFile } from './share';

export const mailRoute: typeof Phone.mailRoute = async () => 'download';

export const composeMail: typeof Phone.composeMail = async (draft) => {
  const { toEml } = await import('@hvac/core/documents/email/eml');
  await saveFile({ name: `${fileStem(draft.subject) || 'Email'}.eml`, mime: 'message/rfc822', bytes: toEml(draft) });
  return 'draftDownloaded';
};
