import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { preferencesSlice, settingsSlice } from '@/entities/settings';
import { identificationSlice } from '@/features/identification';
import { noteDraftsSlice } from '@/features/note-editing';
import { baseApi, type Dependencies } from '@/shared/store';

const rootReducer = combineSlices(
  baseApi,
  preferencesSlice,
  settingsSlice,
  identificationSlice,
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
