import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { changePreferences, changeSettings } from '@/entities/settings';
import type { Preferences, Settings } from '@/entities/settings';
import { changeGuidance, type GuidanceState } from '@/features/guidance';
import { restoreIdentification, type IdentificationState } from '@/features/identification';
import { restoreNoteDrafts, type NoteDrafts } from '@/features/note-editing';
import { readStoredValue, writeStoredValue, type UserDatabase } from '@/shared/database';

import type { AppStore, RootState } from './create-store';

const PREFERENCES_KEY = 'preferences';
const DATABASE_SLICE_NAMES = ['settings', 'identification', 'noteDrafts', 'guidance'] as const;

/** Unreadable preferences fall back to the defaults, because they must not block the records. */
async function readPreferences(): Promise<Partial<Preferences>> {
  try {
    return JSON.parse((await AsyncStorage.getItem(PREFERENCES_KEY)) ?? '{}');
  } catch {
    return {};
  }
}

/** Loads the stored slices; the phone's locale supplies the default language and units. */
export async function restoreState(store: AppStore, database: UserDatabase): Promise<void> {
  const [locale] = getLocales();
  store.dispatch(
    changePreferences({
      language: locale.languageCode === 'fr' ? 'fr' : 'en',
      ...(await readPreferences())
    })
  );

  const { settings, identification, noteDrafts, guidance } = await database.read(async (orm) => ({
    settings: await readStoredValue<Settings>(orm, 'settings'),
    identification: await readStoredValue<IdentificationState>(orm, 'identification'),
    noteDrafts: await readStoredValue<NoteDrafts>(orm, 'noteDrafts'),
    guidance: await readStoredValue<GuidanceState>(orm, 'guidance')
  }));
  const units = locale.measurementSystem === 'us' ? 'imperial' : 'metric';
  store.dispatch(changeSettings({ units, ...settings }));
  if (identification) store.dispatch(restoreIdentification(identification));
  if (noteDrafts) store.dispatch(restoreNoteDrafts(noteDrafts));
  if (guidance) store.dispatch(changeGuidance(guidance));
}

/** Writes each persisted slice when it changes. Returns the function that unsubscribes. */
export function persistState(
  store: AppStore,
  database: UserDatabase,
  onWriteError: () => void
): () => void {
  let previousState: RootState = store.getState();
  return store.subscribe(() => {
    const state = store.getState();
    if (state.preferences !== previousState.preferences) {
      AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(state.preferences)).catch(onWriteError);
    }
    for (const name of DATABASE_SLICE_NAMES) {
      if (state[name] === previousState[name]) continue;
      database.write((orm) => writeStoredValue(orm, name, state[name])).catch(onWriteError);
    }
    previousState = state;
  });
}
