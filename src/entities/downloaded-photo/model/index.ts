export {
  DOWNLOADED_PHOTO_DIRECTORY,
  getDownloadedPhotoPath,
  listDownloadablePhotos,
  type DownloadablePhoto
} from './downloaded-photo';
