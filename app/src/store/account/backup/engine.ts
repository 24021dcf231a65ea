/** What `backupEngine` loads on demand. */
export { exportCompany, exportMyData, exportUnsent } from './exporting';
export { backUp, saveCopy } from './making';
export {
  bringBack,
  checkOwnBackup,
  mergeBackup,
  pickCopy,
  readDevice,
  readRevival,
  setUpAgain,
  storedBackup,
  unlock,
} from './restoring';
