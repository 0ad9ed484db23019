import type { FilePath } from '@/shared/services';
import { baseApi, createQueryFn } from '@/shared/store';

import {
  importMap,
  listImportedMaps,
  removeMap,
  type ImportedMap,
  type MapImportOutcome
} from './map-files';

const MAP_TAGS = ['ImportedMap'] as const;

export const { useListImportedMapsQuery, useImportMapMutation, useRemoveMapMutation } = baseApi
  .enhanceEndpoints({ addTagTypes: MAP_TAGS })
  .injectEndpoints({
    endpoints: (build) => ({
      listImportedMaps: build.query<ImportedMap[], void>({
        queryFn: createQueryFn(({ services }) => listImportedMaps(services)),
        providesTags: MAP_TAGS
      }),
      importMap: build.mutation<MapImportOutcome | 'canceled', void>({
        queryFn: createQueryFn(async ({ services }) => {
          // MBTiles has no registered MIME type, so the picker offers every file.
          const document = await services.documentPicker.pickDocument();
          return document ? importMap(services, document) : 'canceled';
        }),
        invalidatesTags: MAP_TAGS
      }),
      removeMap: build.mutation<null, FilePath>({
        queryFn: createQueryFn(({ services }, path) => removeMap(services, path)),
        invalidatesTags: MAP_TAGS
      })
    })
  });
