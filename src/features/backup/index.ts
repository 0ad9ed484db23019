export { cleanUpImport } from './api/import-backup';
export { BackupSection } from './ui/BackupSection';
