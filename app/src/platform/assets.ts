import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A file that ships with the app. `downloadAsync` copies it out of the bundle and needs no network. */
export async function readAsset(module: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
