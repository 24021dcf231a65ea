import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  mime: string;
  size: number;
  /** The whole file, or that range of it. Check `size` against your limit first. */
  read(start?: number, end?: number): Promise<Uint8Array>;
}

/** Null when the user cancels. */
export async function pickFile(type: string | string[] = '*/*'): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type, copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    mime: asset.mimeType ?? 'application/octet-stream',
    size: file.size,
    async read(start: number = 0, end: number = file.size): Promise<Uint8Array> {
      const handle = file.open();
      try {
        handle.offset = start;
        return handle.readBytes(Math.max(0, Math.min(end, file.size) - start));
      } finally {
        handle.close();
      }
    },
  };
}
