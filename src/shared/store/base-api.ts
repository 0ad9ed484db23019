import { createAction, miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Dependencies } from './dependencies';

export const RECORD_TAGS = [
  'IdentificationSession',
  'Note',
  'UserPhoto',
  'Favourite',
  'Poi',
  'Track',
  'QuizResult',
  'DownloadedPhoto'
] as const;

/** The query cache over SQLite. Each entity injects its own endpoints. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: RECORD_TAGS,
  endpoints: () => ({})
});

/** Adapts an operation to an endpoint's `queryFn`; a rejection becomes the endpoint's `error`. */
export function createQueryFn<Result, Argument>(
  operation: (dependencies: Dependencies, argument: Argument) => Promise<Result>
) {
  return async (argument: Argument, { extra }: { extra: unknown }) => {
    try {
      return { data: await operation(extra as Dependencies, argument) };
    } catch (error) {
      return { error: miniSerializeError(error) };
    }
  };
}

/** Dispatched after "Delete all personal data"; every slice that holds user data resets on it. */
export const personalDataDeleted = createAction('app/personalDataDeleted');
