import { schema } from '@/shared/database';
import { baseApi, createQueryFn } from '@/shared/store';

import type { IdentificationSession } from '../model/identification-session';

type NewSession = Pick<IdentificationSession, 'answers' | 'topResults'>;

const sessionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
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

export const { useAddSessionMutation } = sessionApi;
