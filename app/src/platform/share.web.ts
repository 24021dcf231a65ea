import { SCRATCH_FOLDER } from './scratch.web';
import type * as Phone from './share';

function download(blob: Blob, name: string): void {
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: name });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

const asFile = ({ bytes, name, mime }: Phone.OutgoingFile): File => new File([bytes as BlobPart], name, { type: mime });

export const saveStream: typeof Phone.saveStream = async ({ name, mime }, produce) => {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(SCRATCH_FOLDER, { create: true });
  const handle = await folder.getFileHandle(crypto.randomUUID(), { create: true });
  const stream = await handle.createWritable();
  try {
    await produce((chunk) => stream.write(chunk as BufferSource));
  } catch (error) {
    await stream.abort();
    throw error;
  }
  await stream.close();
  download(new Blob([await handle.getFile()], { type: mime }), name);
};

export const saveFile: typeof Phone.saveFile = async (file) => download(asFile(file), file.name);

export const shareFile: typeof Phone.shareFile = async (file) => {
  const files = [asFile(file)];
  if (!navigator.canShare?.({ files })) return saveFile(file);
  // A browser refuses to share once the tap is a few seconds old, which a long PDF can outlast.
  await navigator.share({ files }).catch((error: Error) => (error.name === 'AbortError' ? undefined : saveFile(file)));
};
