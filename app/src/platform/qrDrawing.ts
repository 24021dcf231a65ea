// Only ever loaded with `import()`. As one chunk, the QR encoder and the SVG renderer stay out of start-up JavaScript.
export { qrModules } from '@hvac/core/labels/modules';
export { default } from 'react-native-qrcode-svg';
export { SvgXml } from 'react-native-svg';
