export { usePhotoDeletion } from './state/use-photo-deletion';
export { usePhotoRecovery } from './state/use-photo-recovery';
export { AddPhotoButton, PhotosSection } from './ui/PhotosSection';
export { PhotoTile } from './ui/PhotoTile';
export { useAddPhoto } from './ui/use-add-photo';
