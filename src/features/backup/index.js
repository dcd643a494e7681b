export { backupSlice, backupStatusChanged, dataRestored, noteChange } from './backupSlice';
export { BackupBanner } from './components/BackupBanner';
export { BackupRows } from './components/BackupRows';
export { useRestore } from './hooks/useRestore';
export { restoreData } from './restore';
export { MoveScreen } from './screens/MoveScreen';
export { RestoredScreen } from './screens/RestoredScreen';
