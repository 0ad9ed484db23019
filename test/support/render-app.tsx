import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';

import { createApp } from '@/app';
import { registerTrackTask } from '@/features/track-recording/model';
import { baseApi } from '@/shared/store';

import { createTestServices } from './test-services';

const startedStores = [];

// RTK Query keeps a 60 s timer per unused cache entry, which would keep the Jest worker alive.
afterEach(() => {
  for (const store of startedStores.splice(0)) store.dispatch(baseApi.util.resetApiState());
});

export const getAppStore = () => startedStores.at(-1);

/** Starts the whole app on a fresh install, past the first-launch notice unless told otherwise. */
export async function renderApp({
  edition = process.env.EXPO_PUBLIC_EDITION ?? 'lite',
  services = createTestServices(),
  preferences = {}
} = {}) {
  await AsyncStorage.setItem(
    'preferences',
    JSON.stringify({ language: 'en', hasSeenSafetyNotice: true, ...preferences })
  );
  const { content } = require(`../../generated/${edition}`);
  await startApp(services, content);
  return {
    services,
    content,
    /** Unmounts the app and starts a new one, with a new connection to the same files. */
    async restartApp() {
      await act(async () => {});
      screen.unmount();
      await startApp({ ...services }, content);
    }
  };
}

async function startApp(services, content) {
  registerTrackTask(services);
  const App = createApp(services, content);
  render(<App />);
  startedStores.push(screen.UNSAFE_getByType(StoreProvider).props.store);
  await screen.findByTestId(/^(questions|welcome|failure)-screen$/);
}

export async function pressByTestId(testId: string) {
  const element = await screen.findByTestId(testId);
  await act(async () => fireEvent.press(element));
}

export async function pressByText(text: string | RegExp) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

export async function enterText(testId: string, text: string) {
  const input = await screen.findByTestId(testId);
  await act(async () => fireEvent.changeText(input, text));
}
