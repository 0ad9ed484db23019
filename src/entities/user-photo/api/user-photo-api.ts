import { OWNER_TAGS, type RecordOwner } from '@/entities/record-owner';
import { OFFSET_PAGING } from '@/shared/database';
import { baseApi, createQueryFn } from '@/shared/store';

import type { UserPhoto, UserPhotoWithOwner } from '../model';
import { findPhoto, listOwnerPhotos, searchPhotos } from './user-photo-queries';
import { deletePhoto, restorePhoto, setPhotoSpecies } from './user-photo-storage';

const providesTags = ['UserPhoto', ...OWNER_TAGS] as const;
const invalidatesTags = ['UserPhoto'] as const;

export const {
  useSearchUserPhotosInfiniteQuery,
  useListOwnerPhotosQuery,
  useFindUserPhotoQuery,
  useSetUserPhotoSpeciesMutation,
  useDeleteUserPhotoMutation,
  useRestoreUserPhotoMutation
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchUserPhotos: build.infiniteQuery<UserPhotoWithOwner[], string, number>({
      infiniteQueryOptions: OFFSET_PAGING,
      queryFn: createQueryFn(({ database, catalog }, { queryArg, pageParam }) =>
        database.read((orm) => searchPhotos(orm, catalog, queryArg, pageParam))
      ),
      providesTags
    }),
    listOwnerPhotos: build.query<UserPhotoWithOwner[], RecordOwner>({
      queryFn: createQueryFn(({ database }, owner) =>
        database.read((orm) => listOwnerPhotos(orm, owner))
      ),
      providesTags
    }),
    findUserPhoto: build.query<UserPhotoWithOwner | null, string>({
      queryFn: createQueryFn(({ database }, id) => database.read((orm) => findPhoto(orm, id))),
      providesTags
    }),
    setUserPhotoSpecies: build.mutation<null, Pick<UserPhoto, 'id' | 'speciesId'>>({
      queryFn: createQueryFn(setPhotoSpecies),
      invalidatesTags
    }),
    deleteUserPhoto: build.mutation<UserPhoto | null, string>({
      queryFn: createQueryFn(deletePhoto),
      invalidatesTags
    }),
    restoreUserPhoto: build.mutation<null, UserPhoto>({
      queryFn: createQueryFn(restorePhoto),
      invalidatesTags
    })
  })
});
