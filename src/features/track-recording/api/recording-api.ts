import { findActiveTrack, TRACK_LIST_TAG, type Track } from '@/entities/track';
import { baseApi, createQueryFn } from '@/shared/store';

import { startTrack, stopTrack, type TrackNames } from './recording-repository';

export const { useFindActiveTrackQuery, useStartTrackMutation, useStopTrackMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      findActiveTrack: build.query<Track | null, void>({
        queryFn: createQueryFn(({ database }) => database.read(findActiveTrack)),
        providesTags: [TRACK_LIST_TAG, 'Poi']
      }),
      startTrack: build.mutation<null, TrackNames>({
        queryFn: createQueryFn(({ database, services }, names) =>
          database.write((orm) => startTrack(orm, services, names))
        ),
        invalidatesTags: [TRACK_LIST_TAG]
      }),
      stopTrack: build.mutation<string | null, void>({
        queryFn: createQueryFn(({ database, services }) =>
          database.write((orm) => stopTrack(orm, services.clock.getTime()))
        ),
        invalidatesTags: [TRACK_LIST_TAG]
      })
    })
  });
