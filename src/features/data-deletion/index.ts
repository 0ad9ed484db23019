export { useDeletionRecovery } from './state/use-data-deletion';
export { DeleteAllButton } from './ui/DeleteAllButton';
