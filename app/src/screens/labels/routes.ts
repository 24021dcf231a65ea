import type { Id } from '@hvac/core/records/common';
import type { ScreenMap } from '../../navigation/screenMap';

export type ScanParams = {
  ScanQr: undefined;
  PrintLabel: { unitId: Id; certificateId?: Id };
  LabelPrinter: undefined;
};

export const scanScreens: ScreenMap<ScanParams> = {
  ScanQr: () => import('./ScanQrScreen'),
  PrintLabel: async () => ({ default: (await import('./labelScreens')).PrintLabelScreen }),
  LabelPrinter: async () => ({ default: (await import('./labelScreens')).LabelPrinterScreen }),
};
