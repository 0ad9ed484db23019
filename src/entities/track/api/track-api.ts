import { baseApi, createQueryFn } from '@/shared/store';

import type { Track, TrackPoint, TrackWithSegments } from '../model/track';
import * as repository from './track-repository';

// Deleting a point clears `startPoiId`.
const providesTags = ['Track', 'Poi'] as const;
const invalidatesTags = ['Track'] as const;

export const {
  useListTracksQuery,
  useFindTrackQuery,
  useListTrackSegmentsQuery,
  useRenameTrackMutation,
  useDeleteTrackMutation,
  useRestoreTrackMutation
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listTracks: build.query<Track[], void>({
      queryFn: createQueryFn(({ database }) => database.read(repository.listTracks)),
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
      providesTags: ['Track']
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
