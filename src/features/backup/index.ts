export { useImportRecovery } from './state/use-backup-transfer';
export { BackupSection } from './ui/BackupSection';
