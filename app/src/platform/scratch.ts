import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.cache, 'scratch');
let made = 0;

/** Android reads a file's address with `java.net.URI`, which throws on the brackets and caret that Expo leaves unescaped. */
const UNSAFE = /[/\\:*?"<>|%#[\]^\p{Cc}]/gu;

/** An empty file, in a folder of its own so that it can bear any name. The phone only. */
export function scratchFile(name: string): File {
  const file = new File(folder(), `${Date.now()}-${made++}`, name.replace(UNSAFE, '_'));
  file.create({ intermediates: true });
  return file;
}

/** Another app may read a shared file long after the sheet closes, so these go at launch and sign-out. */
export function clearScratch(): void {
  if (folder().exists) folder().delete();
}
