import type { Fonts } from '@hvac/core/documents/render/printable';
import bold from '@hvac/core/fonts/Inter-Bold.ttf';
import regular from '@hvac/core/fonts/Inter-Regular.ttf';
import { base64 } from '@scure/base';
import { readAsset } from './assets';

let loaded: Fonts | undefined;

export async function loadFonts(): Promise<Fonts> {
  const read = async (asset: number): Promise<string> => base64.encode(await readAsset(asset));
  if (!loaded) {
    const both = await Promise.all([read(regular), read(bold)]);
    loaded = { regular: both[0], bold: both[1] };
  }
  return loaded;
}
