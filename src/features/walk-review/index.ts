export { RenameWalkSheet } from './ui/RenameWalkSheet';
export { useWalkDeletion } from './ui/use-walk-deletion';
export { WalkCard } from './ui/WalkCard';
