import { join } from 'node:path';
import type { Config } from '../config/config';
import { type BlobStore, memoryStore } from './blobStore';
import { folderStore } from './folderStore';

export const MEDIA_FOLDER = 'media';

export function mediaKey(companyId: string, id: string): string {
  return `${companyId}/${id}`;
}

export async function openStores({
  s3,
  dataDir,
  journalDir,
}: Config): Promise<{ media: BlobStore; journal: BlobStore }> {
  const open = async (name: string, folder: string | null): Promise<BlobStore> => {
    if (folder) return folderStore(folder);
    return s3 ? (await import('./s3Store')).s3Store(s3, name) : memoryStore();
  };
  return {
    media: await open(MEDIA_FOLDER, dataDir && !s3 ? join(dataDir, MEDIA_FOLDER) : null),
    journal: await open('journal', journalDir),
  };
}
