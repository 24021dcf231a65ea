import { onDemand } from '../onDemand';

/** The QR encoder and the SVG renderer. */
export const loadQrDrawing = onDemand(() => import('./qrDrawing'));
