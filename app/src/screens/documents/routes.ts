import type { Id } from '@hvac/core/records/common';
import type { ScreenMap } from '../../navigation/screenMap';

export type DocumentParams = {
  Preview: { id: Id };
  EmailCertificates: { ids: Id[] };
  ExportCertificates: { ids?: Id[] } | undefined;
  Branding: undefined;
  EmailTemplate: undefined;
};

export const documentScreens: ScreenMap<DocumentParams> = {
  Preview: () => import('./PreviewScreen'),
  EmailCertificates: () => import('./EmailScreen'),
  ExportCertificates: () => import('./ExportScreen'),
  Branding: () => import('./BrandingScreen'),
  EmailTemplate: () => import('./EmailTemplateScreen'),
};
