import { OFFSET_PAGING, schema } from '@/shared/database';
import { baseApi, createQueryFn } from '@/shared/store';

import type { IdentificationSession, ListedSession } from '../model/identification-session';
import * as repository from './session-repository';

type NewSession = Pick<IdentificationSession, 'answers' | 'topResults'>;

const sessionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchSessions: build.infiniteQuery<ListedSession[], string, number>({
      infiniteQueryOptions: OFFSET_PAGING,
      queryFn: createQueryFn(({ database, catalog }, { queryArg, pageParam }) =>
        database.read((orm) => repository.searchSessions(orm, catalog, queryArg, pageParam))
      ),
      providesTags: ['IdentificationSession', 'Note', 'Poi', 'UserPhoto']
    }),
    listSpeciesSessions: build.query<ListedSession[], string>({
      queryFn: createQueryFn(({ database }, speciesId) =>
        database.read((orm) => repository.listSpeciesSessions(orm, speciesId))
      ),
      providesTags: ['IdentificationSession', 'UserPhoto']
    }),
    findSession: build.query<IdentificationSession | null, string>({
      queryFn: createQueryFn(({ database }, id) =>
        database.read((orm) => repository.findSession(orm, id))
      ),
      providesTags: ['IdentificationSession', 'Poi']
    }),
    updateSession: build.mutation<null, { id: string; changes: repository.SessionChanges }>({
      queryFn: createQueryFn(({ database, services }, { id, changes }) =>
        database.write((orm) =>
          repository.updateSession(orm, id, changes, services.clock.getTime())
        )
      ),
      invalidatesTags: ['IdentificationSession']
    }),
    deleteSession: build.mutation<repository.DeletedSession | null, string>({
      queryFn: createQueryFn(({ database }, id) =>
        database.write((orm) => repository.deleteSession(orm, id))
      ),
      invalidatesTags: ['IdentificationSession']
    }),
    restoreSession: build.mutation<null, repository.DeletedSession>({
      queryFn: createQueryFn(({ database }, deletedSession) =>
        database.write((orm) => repository.restoreSession(orm, deletedSession))
      ),
      invalidatesTags: ['IdentificationSession']
    }),
    addSession: build.mutation<string, NewSession>({
      queryFn: createQueryFn(async ({ database, services }, session) => {
        const id = services.createId();
        const createdAt = services.clock.getTime();
        await database.write((orm) =>
          orm
            .insert(schema.identificationSessions)
            .values({ ...session, id, createdAt, updatedAt: createdAt })
        );
        return id;
      }),
      invalidatesTags: ['IdentificationSession']
    })
  })
});

export const {
  useSearchSessionsInfiniteQuery,
  useListSpeciesSessionsQuery,
  useFindSessionQuery,
  useUpdateSessionMutation,
  useDeleteSessionMutation,
  useRestoreSessionMutation,
  useAddSessionMutation
} = sessionApi;
