import { baseApi, createQueryFn } from '@/shared/store';

import type { Track, TrackPoint, TrackWithSegments } from '../model/track';
import * as repository from './track-repository';

/** Covers the rows of all tracks, but not their points, which are tagged by track id. */
export const TRACK_LIST_TAG = { type: 'Track', id: 'LIST' } as const;

// Deleting a point clears `startPoiId`.
const providesTags = [TRACK_LIST_TAG, 'Poi'] as const;
const invalidatesTags = ['Track'] as const;

export const {
  useSearchSavedTracksQuery,
  useFindTrackQuery,
  useListTrackSegmentsQuery,
  useRenameTrackMutation,
  useDeleteTrackMutation,
  useRestoreTrackMutation
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchSavedTracks: build.query<Track[], string>({
      queryFn: createQueryFn(({ database }, searchText) =>
        database.read((orm) => repository.searchSavedTracks(orm, searchText))
      ),
      providesTags
    }),
    findTrack: build.query<Track | null, string>({
      queryFn: createQueryFn(({ database }, id) =>
        database.read((orm) => repository.findTrack(orm, id))
      ),
      providesTags
    }),
    listTrackSegments: build.query<TrackPoint[][], string>({
      queryFn: createQueryFn(({ database }, id) =>
        database.read((orm) => repository.listTrackSegments(orm, id))
      ),
      // The result is large: it is neither compared with the previous one nor kept once unused.
      structuralSharing: false,
      keepUnusedDataFor: 0,
      providesTags: (_segments, _error, id) => [{ type: 'Track', id }]
    }),
    renameTrack: build.mutation<null, Pick<Track, 'id' | 'name'>>({
      queryFn: createQueryFn(({ database, services }, { id, name }) =>
        database.write((orm) =>
          repository.updateTrack(orm, id, { name, updatedAt: services.clock.getTime() })
        )
      ),
      invalidatesTags
    }),
    deleteTrack: build.mutation<TrackWithSegments | null, string>({
      queryFn: createQueryFn(({ database }, id) =>
        database.write((orm) => repository.deleteTrack(orm, id))
      ),
      invalidatesTags
    }),
    restoreTrack: build.mutation<boolean, TrackWithSegments>({
      queryFn: createQueryFn(({ database }, deletedTrack) =>
        database.write((orm) => repository.insertTrack(orm, deletedTrack))
      ),
      invalidatesTags
    })
  })
});
