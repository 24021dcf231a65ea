import type { Certificate } from '@hvac/core/certificate/types';
import { createContext, useContext } from 'react';
import type { Editing } from '../../store/draft';
import type { Focus } from './focus';

export type Editor = Editing & { focus: Focus; engineerName: string };

export const EditorContext = createContext<Editor | null>(null);
export const DraftContext = createContext<Certificate | null>(null);

/** Never changes, so using it costs no drawing. */
export const useEditor = (): Editor => useContext(EditorContext) as Editor;

/** Changes at every keystroke. A plain field is handed its own value instead. */
export const useDraft = (): Certificate => useContext(DraftContext) as Certificate;
