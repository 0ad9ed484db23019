import { schema } from '@/shared/database';
import { baseApi, createQueryFn } from '@/shared/store';

import type { QuizResult } from '../model';

const { quizResults } = schema;

const quizResultApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listQuizResults: build.query<QuizResult[], void>({
      queryFn: createQueryFn(({ database }) =>
        database.read((orm) => orm.select().from(quizResults).orderBy(quizResults.playedAt))
      ),
      providesTags: ['QuizResult']
    }),
    addQuizResult: build.mutation<null, Omit<QuizResult, 'playedAt'>>({
      queryFn: createQueryFn(async ({ database, services }, result) => {
        const row = { ...result, playedAt: services.clock.getTime() };
        await database.write((orm) => orm.insert(quizResults).values(row).onConflictDoNothing());
        return null;
      }),
      invalidatesTags: ['QuizResult']
    })
  })
});

export const { useAddQuizResultMutation, useListQuizResultsQuery } = quizResultApi;
