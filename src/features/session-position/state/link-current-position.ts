import { createAsyncThunk } from '@reduxjs/toolkit';
import { and, eq, isNull } from 'drizzle-orm';

import {
  acquireBestFix,
  selectLocationStatus,
  updateLocationAccess,
  type LocationRootState
} from '@/features/positioning';
import { schema } from '@/shared/database';
import { baseApi, type Dependencies } from '@/shared/store';

const sessions = schema.identificationSessions;
const SETTING_CHECK_INTERVAL_MS = 500;

/** Adds the best fix to an identification that is already saved, so saving never waits for one. */
export const linkCurrentPosition = createAsyncThunk<
  void,
  { sessionId: string; shouldPrompt: boolean },
  { extra: Dependencies }
>('sessionPosition/link', async ({ sessionId, shouldPrompt }, { dispatch, getState, extra }) => {
  const isGranted = () => selectLocationStatus(getState() as LocationRootState) === 'granted';
  await dispatch(updateLocationAccess({ shouldPrompt }));
  if (!isGranted()) return;

  // A thunk cannot subscribe to the store, and location can be switched off during the wait.
  const controller = new AbortController();
  const timer = setInterval(() => isGranted() || controller.abort(), SETTING_CHECK_INTERVAL_MS);
  const fix = await acquireBestFix(extra.services, { signal: controller.signal });
  clearInterval(timer);
  if (!fix || !isGranted()) return;

  const { lat, lon, accuracyM, timestamp } = fix;
  await extra.database.write((orm) =>
    orm
      .update(sessions)
      .set({ lat, lon, accuracyM, updatedAt: timestamp })
      // The user may have chosen a marked point in the meantime.
      .where(and(eq(sessions.id, sessionId), isNull(sessions.poiId)))
  );
  dispatch(baseApi.util.invalidateTags(['IdentificationSession']));
});
