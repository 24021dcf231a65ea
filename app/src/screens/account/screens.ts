export { BackupScreen } from './BackupScreen';
export { DeleteAccountScreen } from './DeleteAccountScreen';
export { DevicesScreen } from './DevicesScreen';
export { PrivacyScreen } from './PrivacyScreen';
