// Reached only through `loadQrDrawing`. Loaded together, these stay out of start-up JavaScript.
export { qrModules } from '@hvac/core/labels/modules';
export { default as QrSvg } from 'react-native-qrcode-svg';
export { LabelDrawing } from './LabelDrawing';
