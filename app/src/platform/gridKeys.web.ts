import { useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';
import type * as Phone from './gridKeys';

const CONTROLS = 'input, button:not([tabindex="-1"])';
/** Keeps the row clear of the headings, which stick to the top. */
const MARGIN = '56px';

const controlsIn = (row: Element | null | undefined): HTMLElement[] => [
  ...(row?.querySelectorAll<HTMLElement>(CONTROLS) ?? []),
];

/** Null for a key that is the cell's own, and undefined at the table's edge. */
function destination({ key, shiftKey, target }: KeyboardEvent): HTMLElement | null | undefined {
  const row = (target as HTMLElement).closest('[role="row"]');
  const column = controlsIn(row).indexOf(target as HTMLElement);
  const box = target instanceof HTMLInputElement ? target : null;
  const enter = key === 'Enter' && box !== null;
  if (column < 0 || (shiftKey && !enter)) return null;
  if (key === 'ArrowUp' || (enter && shiftKey)) return controlsIn(row?.previousElementSibling)[column];
  if (key === 'ArrowDown' || enter) return controlsIn(row?.nextElementSibling)[column];
  if (key === 'ArrowLeft' && !box?.selectionStart) return controlsIn(row)[column - 1];
  if (key === 'ArrowRight' && (!box || box.selectionEnd === box.value.length)) return controlsIn(row)[column + 1];
  return null;
}

function move(event: KeyboardEvent): void {
  const next = event.isComposing || event.altKey || event.ctrlKey || event.metaKey ? null : destination(event);
  if (next === null) return;
  event.preventDefault();
  event.stopPropagation();
  if (!next) return;
  next.focus({ preventScroll: true });
  if (next instanceof HTMLInputElement) next.select();
  next.style.scrollMarginBlock = MARGIN;
  next.scrollIntoView({ block: 'nearest' });
}

export const useGridKeys: typeof Phone.useGridKeys = (onPaste) => {
  const holder = useRef<View>(null);
  const pasted = useEffectEvent((event: ClipboardEvent) => {
    const text = event.clipboardData?.getData('text/plain') ?? '';
    if (!onPaste || !/[\t\n]/.test(text.trim())) return;
    event.preventDefault();
    onPaste(text);
  });
  useEffect(() => {
    const table = holder.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    table.addEventListener('keydown', move, options);
    table.addEventListener('paste', (event) => pasted(event), options);
    return () => listening.abort();
  }, []);
  return holder;
};
