import type { Path } from '@hvac/core/certificates/paths';
import type { Certificate } from '@hvac/core/certificates/records';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { useBoxText, type BoxProps, type TextSource } from '../../../platform/boxText';
import type { Editing } from '../../../store/certificates/draft';
import type { Checked } from '../../../store/certificates/draftForm';
import type { Focus } from './focus';

export type Editor = Editing & { focus: Focus };

export const EditorContext = createContext<Editor | null>(null);
export const CheckedContext = createContext<Checked | null>(null);

/** Never changes, so using it costs no drawing. */
export const useEditor = (): Editor => useContext(EditorContext) as Editor;

/** Lags behind while keys are being typed. */
export const useChecked = (): Checked => useContext(CheckedContext) as Checked;

export const useDraft = (): Certificate => useChecked().draft;

function useChanges(path: Path): TextSource['subscribe'] {
  const { subscribe } = useEditor();
  return useCallback((listener) => subscribe(listener, path), [subscribe, path]);
}

/** The text at one path as it is this instant, not as it was last validated. */
export function useLatest<T extends string>(path: Path, read: (draft: Certificate) => T): T {
  const { get } = useEditor();
  return useSyncExternalStore(useChanges(path), () => read(get()));
}

/** The props of the box that shows that text and types into it. */
export function useBox(path: Path, read: (draft: Certificate) => string, write: (text: string) => unknown): BoxProps {
  const { get, focus } = useEditor();
  // It stays the same from key to key, or the box would be attached afresh at each.
  const ref = useCallback<BoxProps['ref']>((input) => focus.register(path, input), [focus, path]);
  return useBoxText({ read: () => read(get()), write, subscribe: useChanges(path) }, ref);
}
