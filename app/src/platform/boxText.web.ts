import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { afterKey } from './afterKey';
import type * as Phone from './boxText';

/** Setting a value sends the caret to the end, so only the part that differs is replaced. */
function replaceText(box: HTMLInputElement, text: string): void {
  const was = box.value;
  // An email box has no selection to keep.
  if (box !== document.activeElement || box.selectionStart === null) return void (box.value = text);
  const most = Math.min(was.length, text.length);
  let [head, tail] = [0, 0];
  while (head < most && was[head] === text[head]) head++;
  while (head + tail < most && was.at(-1 - tail) === text.at(-1 - tail)) tail++;
  const isAtEnd = box.selectionStart === was.length;
  box.setRangeText(text.slice(head, text.length - tail), head, was.length - tail, 'preserve');
  if (isAtEnd) box.setSelectionRange(text.length, text.length);
}

// A phone draws a key before JavaScript hears of it. A browser waits for React, so here React does not hold the text.
export const useBoxText: typeof Phone.useBoxText = ({ read, write, subscribe }, attach) => {
  const box = useRef<HTMLInputElement>(null);
  const isAhead = useRef(false);
  function show(): void {
    if (isAhead.current) return;
    const text = read();
    if (box.current && box.current.value !== text) replaceText(box.current, text);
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
      isAhead.current = true;
      afterKey(() => {
        isAhead.current = false;
        write(text);
        show();
      });
    },
  };
};
