import { baseApi, createQueryFn } from '@/shared/store';

import type { NewPoi, Poi } from '../model/poi';
import * as repository from './poi-repository';

const providesTags = ['Poi'] as const;
const invalidatesTags = providesTags;

export const {
  useListPoisQuery,
  useSearchPoisQuery,
  useFindPoiQuery,
  useAddPoiMutation,
  useUpdatePoiMutation,
  useDeletePoiMutation,
  useRestorePoiMutation
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPois: build.query<Poi[], void>({
      queryFn: createQueryFn(({ database }) => database.read(repository.listPois)),
      providesTags
    }),
    searchPois: build.query<Poi[], string>({
      queryFn: createQueryFn(({ database, catalog }, searchText) =>
        database.read((orm) => repository.searchPois(orm, catalog, searchText))
      ),
      providesTags
    }),
    findPoi: build.query<Poi | null, string>({
      queryFn: createQueryFn(({ database }, id) =>
        database.read((orm) => repository.findPoi(orm, id))
      ),
      providesTags
    }),
    addPoi: build.mutation<Poi, NewPoi>({
      queryFn: createQueryFn(async ({ database, services }, newPoi) => {
        const time = services.clock.getTime();
        const poi = { ...newPoi, id: services.createId(), createdAt: time, updatedAt: time };
        await database.write((orm) => repository.insertPois(orm, [poi]));
        return poi;
      }),
      invalidatesTags
    }),
    updatePoi: build.mutation<null, { id: string; changes: repository.PoiChanges }>({
      queryFn: createQueryFn(({ database, services }, { id, changes }) =>
        database.write((orm) => repository.updatePoi(orm, id, changes, services.clock.getTime()))
      ),
      invalidatesTags
    }),
    deletePoi: build.mutation<repository.DeletedPoi | null, string>({
      queryFn: createQueryFn(({ database }, id) =>
        database.write((orm) => repository.deletePoi(orm, id))
      ),
      invalidatesTags
    }),
    restorePoi: build.mutation<null, repository.DeletedPoi>({
      queryFn: createQueryFn(({ database }, deletedPoi) =>
        database.write((orm) => repository.restorePoi(orm, deletedPoi))
      ),
      invalidatesTags
    })
  })
});
