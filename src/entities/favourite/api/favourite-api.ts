import { useMemo } from 'react';

import { baseApi, createQueryFn } from '@/shared/store';

import {
  deleteFavourite,
  insertFavourite,
  listFavourites,
  type Favourite
} from './favourite-repository';

const favouriteApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listFavourites: build.query<Favourite[], string>({
      queryFn: createQueryFn(({ database, catalog }, searchText) =>
        database.read((orm) => listFavourites(orm, catalog, searchText))
      ),
      providesTags: ['Favourite']
    }),
    addFavourite: build.mutation<null, Favourite>({
      queryFn: createQueryFn(({ database }, favourite) =>
        database.write((orm) => insertFavourite(orm, favourite))
      ),
      invalidatesTags: ['Favourite']
    }),
    deleteFavourite: build.mutation<Favourite | null, string>({
      queryFn: createQueryFn(({ database }, speciesId) =>
        database.write((orm) => deleteFavourite(orm, speciesId))
      ),
      invalidatesTags: ['Favourite']
    })
  })
});

export const { useAddFavouriteMutation, useDeleteFavouriteMutation, useListFavouritesQuery } =
  favouriteApi;

/** Empty until the favourites are read. */
export function useFavouriteIds(): ReadonlySet<string> {
  const { data: favourites } = useListFavouritesQuery('');
  return useMemo(() => new Set(favourites?.map(({ speciesId }) => speciesId)), [favourites]);
}
