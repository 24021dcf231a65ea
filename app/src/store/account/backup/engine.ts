/** What `backupEngine` loads on demand. */
export { listBackups } from '../../../sync/backup/stored';
export { exportCompany, exportMyData } from './exporting';
export { backUp, saveCopy } from './making';
export { bringBack, checkOwnBackup, mergeBackup, pickCopy, readRevival, storedBackup, unlock } from './restoring';
