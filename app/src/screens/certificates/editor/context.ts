import type { Path } from '@hvac/core/certificates/paths';
import type { Certificate } from '@hvac/core/certificates/records';
import { createContext, useCallback, useContext, useSyncExternalStore, type RefCallback } from 'react';
import type { TextInput } from 'react-native';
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

/** The text at one path as it is this instant, which is what a box that is being typed in must show. */
export function useLatest<T extends string>(path: Path, read: (draft: Certificate) => T): T {
  const { get, subscribe } = useEditor();
  const follow = useCallback((listener: () => void) => subscribe(listener, path), [subscribe, path]);
  return useSyncExternalStore(follow, () => read(get()));
}

/** A text box's `ref`. It stays the same from key to key, or the box would be attached afresh at each. */
export function useBoxRef(path: Path): RefCallback<TextInput> {
  const { focus } = useEditor();
  return useCallback((input) => focus.register(path, input), [focus, path]);
}
