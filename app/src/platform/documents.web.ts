import { getDocumentAsync } from 'expo-document-picker';
import type * as Phone from './documents';

export const pickFile: typeof Phone.pickFile = async (type = '*/*') => {
  const file = (await getDocumentAsync({ type, base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    mime: file.type || 'application/octet-stream',
    size: file.size,
    read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
  };
};
