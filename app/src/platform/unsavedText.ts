import type { Id } from '@hvac/core/records/common';
import { Directory, File, Paths } from 'expo-file-system';
import type { UnsavedText } from '../data/certificates/unsaved';

export function unsavedTextOf(memberId: Id): UnsavedText {
  const folder = new Directory(Paths.document, 'unsaved', memberId);
  return {
    write(id, text) {
      const file = new File(folder, id);
      if (!file.exists) file.create({ intermediates: true });
      file.write(text);
    },
    remove(id) {
      const file = new File(folder, id);
      if (file.exists) file.delete();
    },
    entries: () =>
      (folder.exists ? folder.list() : []).flatMap((file) =>
        file instanceof File ? [[file.name, file.textSync()] as [Id, string]] : [],
      ),
  };
}
