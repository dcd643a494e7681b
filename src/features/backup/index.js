export { backupSlice, backupStatusChanged, dataRestored, noteChange } from './backupSlice';
export { restoreData } from './restore';
