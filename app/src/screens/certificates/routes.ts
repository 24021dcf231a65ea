import type { Id } from '@hvac/core/records/common';
import type { ScreenMap } from '../../navigation/screenMap';

export type CertificateParams = {
  Certificates: { filter?: 'draft' | 'pending' | 'toEmail' } | undefined;
  CertificateDetail: { id: Id };
};

export const certificateScreens: ScreenMap<CertificateParams> = {};
