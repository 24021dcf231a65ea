import { useEffect, useImperativeHandle, useRef } from 'react';
import Pad from 'signature_pad';
import { colours } from '../constants/theme';
import type * as Phone from './SignaturePad';

const SHARPNESS = 2;

export const SignaturePad: typeof Phone.SignaturePad = function SignaturePad({ ref, onRead }) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const pad = useRef<Pad>(null);

  useEffect(() => {
    const element = canvas.current as HTMLCanvasElement;
    const drawing = new Pad(element, { penColor: colours.ink, minWidth: 1, maxWidth: 3 });
    pad.current = drawing;
    const resizing = new ResizeObserver(() => {
      element.width = element.clientWidth * SHARPNESS;
      element.height = element.clientHeight * SHARPNESS;
      element.getContext('2d')?.scale(SHARPNESS, SHARPNESS);
      drawing.redraw();
    });
    resizing.observe(element);
    return () => {
      resizing.disconnect();
      drawing.off();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    clear: () => pad.current?.clear(),
    read: () => onRead(pad.current?.toData() ?? []),
  }));

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label="Signature pad"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
};
