export * from './api/user-photo-api';
export { addPhotos } from './api/user-photo-storage';
export * from './model';
export { useUserPictures, useViewerPictureFactory } from './ui/use-user-pictures';
export { UserPhotoImage } from './ui/UserPhotoImage';
