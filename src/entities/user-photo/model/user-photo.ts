import type { OwnerSummary } from '@/entities/record-owner/model';
import type { schema } from '@/shared/database';
import type { FilePath } from '@/shared/services';

export const USER_PHOTO_DIRECTORY = 'document/photos' satisfies FilePath;

export type UserPhoto = typeof schema.userPhotos.$inferSelect;
export type UserPhotoWithOwner = UserPhoto & OwnerSummary;

export function getUserPhotoPath({ fileUri }: Pick<UserPhoto, 'fileUri'>): FilePath {
  return `${USER_PHOTO_DIRECTORY}/${fileUri}`;
}
