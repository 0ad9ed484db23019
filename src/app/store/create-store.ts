import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { preferencesSlice, settingsSlice } from '@/entities/settings';
import { guidanceSlice } from '@/features/guidance';
import { identificationSlice } from '@/features/identification';
import { noteDraftsSlice } from '@/features/note-editing';
import { photoDownloadSlice } from '@/features/photo-download';
import { locationAccessSlice } from '@/features/positioning';
import { quizSlice } from '@/features/quiz';
import { recordingSlice } from '@/features/track-recording';
import { baseApi, type Dependencies } from '@/shared/store';

const rootReducer = combineSlices(
  baseApi,
  photoDownloadSlice,
  quizSlice,
  preferencesSlice,
  settingsSlice,
  identificationSlice,
  guidanceSlice,
  locationAccessSlice,
  recordingSlice,
  noteDraftsSlice
);

export function createStore(dependencies: Dependencies) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false
      }).concat(baseApi.middleware)
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<typeof rootReducer>;
