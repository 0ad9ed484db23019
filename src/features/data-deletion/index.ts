export { purgeDeletedData } from './state/use-data-deletion';
export { DeleteAllButton } from './ui/DeleteAllButton';
