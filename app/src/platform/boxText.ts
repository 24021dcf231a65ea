import { useSyncExternalStore } from 'react';
import type { TextInput } from 'react-native';

/** Text that is kept outside React. */
export interface TextSource {
  read(): string;
  /** It may refuse or alter what was typed. */
  write(text: string): unknown;
  /** Must stay the same from one drawing to the next. */
  subscribe(listener: () => void): () => void;
}

export interface BoxProps {
  ref(input: TextInput | null): void;
  value?: string;
  onChangeText(text: string): void;
}

/** The props that make a text box show a source and type into it. */
export function useBoxText({ read, write, subscribe }: TextSource, ref: BoxProps['ref']): BoxProps {
  return { ref, value: useSyncExternalStore(subscribe, read), onChangeText: write };
}
