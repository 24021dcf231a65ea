import type * as Phone from './unsavedText';

export const unsavedTextOf: typeof Phone.unsavedTextOf = (memberId) => {
  const prefix = `unsaved.${memberId}.`;
  return {
    write: (id, text) => localStorage.setItem(prefix + id, text),
    remove: (id) => localStorage.removeItem(prefix + id),
    entries: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => [key.slice(prefix.length), localStorage.getItem(key) ?? '']),
  };
};
