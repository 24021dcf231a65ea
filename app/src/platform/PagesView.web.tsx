import { useEffect, useRef, type ReactElement } from 'react';
import type { PagesViewProps } from './PagesView';

export function PagesView({ label, html, zoom }: PagesViewProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const still = zoom === undefined;

  /** Keeps the same spot at the top left of the view. */
  function widen(): void {
    const page = frame.current?.contentDocument;
    if (!page?.body) return;
    const root = page.documentElement;
    const before = page.body.offsetWidth;
    const { scrollLeft, scrollTop } = root;
    page.body.style.width = `${(zoom ?? 1) * 100}%`;
    root.style.overflow = still ? 'hidden' : 'auto';
    root.tabIndex = still ? -1 : 0;
    const growth = page.body.offsetWidth / before;
    root.scrollTo(scrollLeft * growth, scrollTop * growth);
  }
  useEffect(widen, [zoom, still]);

  return (
    <iframe
      ref={frame}
      title={label}
      srcDoc={html}
      onLoad={widen}
      inert={still}
      style={{
        flex: 1,
        minHeight: 0,
        width: '100%',
        border: 0,
        colorScheme: 'normal',
        pointerEvents: still ? 'none' : 'auto',
      }}
    />
  );
}
