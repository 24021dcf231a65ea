import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { LazyViewfinder } from './LazyViewfinder';

/** A code that has been out of view this long counts as a new scan. */
const FORGET_MS = 3000;

interface Props extends Pick<ComponentProps<typeof LazyViewfinder>, 'onState'> {
  /** Called once for a code, however long it is held in view. */
  onScan: (text: string) => unknown;
  paused?: boolean;
}

/** Reads QR codes. It asks for the camera, and says what to do when that is refused. */
export function QrScanner({ onState, ...props }: Props): ReactElement {
  const seen = useRef(new Map<string, number>());
  // In the browser, expo-camera keeps calling the first handler that it was given.
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });

  function read(text: string): void {
    const { onScan, paused } = latest.current;
    const isNew = Date.now() - (seen.current.get(text) ?? 0) > FORGET_MS;
    if (paused && isNew) return;
    seen.current.set(text, Date.now());
    if (isNew) onScan(text);
  }

  return <LazyViewfinder onQr={read} onState={onState} />;
}
