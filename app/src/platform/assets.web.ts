import { Asset } from 'expo-asset';
import type * as Phone from './assets';

export const readAsset: typeof Phone.readAsset = async (module) => {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error('Part of the app did not load. Reload the page and try again.');
  return new Uint8Array(await response.arrayBuffer());
};
