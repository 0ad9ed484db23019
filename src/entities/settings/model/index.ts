export { changePreferences, preferencesSlice, selectPreferences } from './preferences-slice';
export type { Preferences } from './preferences-slice';
export { changeSettings, selectSettings, settingsSlice } from './settings-slice';
export type { Settings, Units } from './settings-slice';
export { formatDistance, formatDuration } from './measures';
