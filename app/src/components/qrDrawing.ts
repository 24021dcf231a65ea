// Loaded on demand, from here alone, so that the encoder stays out of start-up JavaScript.
export { default } from 'react-native-qrcode-svg';
