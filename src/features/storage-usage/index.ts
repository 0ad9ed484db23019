export { StorageSection } from './ui/StorageSection';
