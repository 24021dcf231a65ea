import { useEffect, useImperativeHandle, useRef } from 'react';
import Pad from 'signature_pad';
import { colours } from '../constants/theme';
import type * as Phone from './SignaturePad';

const SHARPNESS = 2;
const MARGIN = 6;

function cropToInk(pad: Pad, canvas: HTMLCanvasElement): string {
  const points = pad.toData().flatMap((stroke) => stroke.points);
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs) - MARGIN, Math.min(...ys) - MARGIN];
  const cropped = Object.assign(document.createElement('canvas'), {
    width: (Math.max(...xs) + MARGIN - left) * SHARPNESS,
    height: (Math.max(...ys) + MARGIN - top) * SHARPNESS,
  });
  const context = cropped.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = colours.paper;
  context.fillRect(0, 0, cropped.width, cropped.height);
  context.drawImage(canvas, Math.round(-left * SHARPNESS), Math.round(-top * SHARPNESS));
  return cropped.toDataURL('image/png');
}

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
    read: () => onRead(pad.current?.toData().length && canvas.current ? cropToInk(pad.current, canvas.current) : null),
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
