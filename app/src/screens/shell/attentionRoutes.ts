import type { ScreenMap } from '../../navigation/screenMap';

export type AttentionParams = {
  NeedsAttention: undefined;
};

export const attentionScreens: ScreenMap<AttentionParams> = {
  NeedsAttention: () => import('./NeedsAttentionScreen'),
};
