import { shareAsync } from 'expo-sharing';
import { scratchFile } from './scratch';

export interface OutgoingFile {
  name: string;
  mime: string;
  bytes: Uint8Array;
}

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

/** Like `saveFile`, for a file too large to hold: `produce` writes it piece by piece. */
export async function saveStream(
  { name, mime }: Omit<OutgoingFile, 'bytes'>,
  produce: (write: WriteChunk) => Promise<void>,
): Promise<void> {
  const file = scratchFile(name);
  const handle = file.open();
  try {
    await produce(async (chunk) => handle.writeBytes(chunk)).finally(() => handle.close());
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}

/** On a phone the system sheet offers Files and the user's cloud drives. A browser downloads it. */
export function saveFile(file: OutgoingFile): Promise<void> {
  return saveStream(file, (write) => write(file.bytes));
}

/** The system sheet, or a download in a browser that has none. Neither says what the user did with the file. */
export const shareFile: typeof saveFile = saveFile;
