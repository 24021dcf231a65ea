import type { PlacedSection } from '@hvac/core/certificates/form';
import type { Problem } from '@hvac/core/certificates/problems';
import type { Certificate } from '@hvac/core/certificates/records';
import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Editing } from '../../../store/certificates/draft';
import type { Focus } from './focus';

export type Editor = Editing & { focus: Focus; engineerName: string };

/** The draft, with the fields that apply to it and what is wrong with them. */
export interface Checked {
  draft: Certificate;
  sections: PlacedSection[];
  problems: Problem[];
}

export const EditorContext = createContext<Editor | null>(null);
export const CheckedContext = createContext<Checked | null>(null);

/** Never changes, so using it costs no drawing. */
export const useEditor = (): Editor => useContext(EditorContext) as Editor;

/** Lags behind while keys are being typed. */
export const useChecked = (): Checked => useContext(CheckedContext) as Checked;

export const useDraft = (): Certificate => useChecked().draft;

/** One piece of the draft's text as it is this instant, which is what a box that is being typed in must show. */
export function useLatest<T extends string>(read: (draft: Certificate) => T): T {
  const { get, subscribe } = useEditor();
  return useSyncExternalStore(subscribe, () => read(get()));
}
