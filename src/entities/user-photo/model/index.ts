export { deleteOrphanedFiles, markOrphanedFiles, unmarkOrphanedFiles } from './orphaned-files';
export { getUserPhotoPath, USER_PHOTO_DIRECTORY } from './user-photo';
export type { UserPhoto, UserPhotoWithOwner } from './user-photo';
