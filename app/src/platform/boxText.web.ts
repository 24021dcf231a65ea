import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import type * as Phone from './boxText';

// A phone draws a key before JavaScript hears of it. A browser waits for React, so here React does not hold the text.
export const useBoxText: typeof Phone.useBoxText = ({ read, write, subscribe }, attach) => {
  const box = useRef<HTMLInputElement>(null);
  function show(): void {
    const text = read();
    if (box.current && box.current.value !== text) box.current.value = text;
  }
  const changed = useEffectEvent(show);
  useLayoutEffect(show);
  useEffect(() => subscribe(() => changed()), [subscribe]);
  return {
    ref: useCallback(
      (input) => {
        box.current = input as unknown as HTMLInputElement | null;
        attach(input);
      },
      [attach],
    ),
    onChangeText(text) {
      write(text);
      show();
    },
  };
};
