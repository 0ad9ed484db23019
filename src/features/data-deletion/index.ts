export { completeDeletion } from './api/delete-personal-data';
export { DeleteAllButton } from './ui/DeleteAllButton';
