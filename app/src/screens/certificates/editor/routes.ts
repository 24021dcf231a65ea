import type { Id } from '@hvac/core/records/common';
import type { ScreenMap } from '../../../navigation/screenMap';

export type EditorParams = {
  NewCertificate: { unitId?: Id; jobId?: Id } | undefined;
  Editor: { id: Id; step?: string };
};

export const editorScreens: ScreenMap<EditorParams> = {
  NewCertificate: () => import('./NewCertificateScreen'),
  Editor: () => import('./EditorScreen'),
};
