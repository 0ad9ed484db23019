export { usePhotoDeletion, usePhotoRecovery } from './ui/photo-hooks';
export { AddPhotoButton, PhotosSection } from './ui/PhotosSection';
export { PhotoTile } from './ui/PhotoTile';
export { useAddPhoto } from './ui/use-add-photo';
