import { create } from 'qrcode';
import type { QrModules } from './layout';

/** At the highest error correction, which survives about a third of a label being scuffed away. */
export function qrModules(text: string): QrModules {
  const { size, data } = create(text, { errorCorrectionLevel: 'H' }).modules;
  return Array.from({ length: size }, (_, y) => Array.from(data.subarray(y * size, (y + 1) * size), Boolean));
}
