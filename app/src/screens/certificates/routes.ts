import type { Id } from '@hvac/core/records/common';
import type { StatusFilter } from '../../data/certificates/list';
import type { ScreenMap } from '../../navigation/screenMap';

export type CertificateParams = {
  Certificates: { filter?: StatusFilter } | undefined;
  CertificateDetail: { id: Id };
};

export const certificateScreens: ScreenMap<CertificateParams> = {
  Certificates: () => import('./CertificatesScreen'),
  CertificateDetail: () => import('./CertificateDetailScreen'),
};
