import { act, fireEvent } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { changePreferences, changeSettings } from '@/entities/settings';
import { getDestinationPoint } from '@/shared/geo';
import { createSeededRandom, pickRandom, type RandomSource } from '@/shared/lib';

import { FOREST_POSITION } from '../../dev/fakes/fake-location-provider';
import {
  isTextInput,
  listReachableControls,
  mockBackButton,
  runAndAdvance,
  type Control
} from '../support/random-walk';
import { getAppStore, pressByTestId, renderApp } from '../support/render-app';
import { createSampleStorage, listPhotoFiles, readAllRows } from '../support/user-records';

// A longer search: RANDOM_WALK_SEEDS=3,4,5 RANDOM_WALK_STEPS=1000 npx jest random-walk
const SEEDS = (process.env.RANDOM_WALK_SEEDS ?? '1,2').split(',').map(Number);
const STEP_COUNT = Number(process.env.RANDOM_WALK_STEPS ?? 50);
/** The seed selects one, so that even a short walk meets the records. */
const START_TABS = ['Identify', 'MyData', 'Navigate'];

jest.setTimeout(180_000 + STEP_COUNT * 2000);

const ODD_TEXTS = [
  '',
  '   ',
  'cep',
  'Cèpe d’été 🍄',
  `'"; %_*?[\\ <b>{{name}} $t(x)`,
  '\u202eשלום\u0301\n\t\ud83c',
  '49.3701, 2.9052',
  '-95e400',
  'a'.repeat(6000)
];
/** The controls that may remove a row. "Delete all" ends with `confirm-button`. */
const DELETING_CONTROL = /\/(delete-(?!all)|favourite-button)|^app\/confirm-button/;

async function listRecordKeys(storage) {
  const { trackPoints: _trackPoints, ...rowsByTable } = await readAllRows(storage);
  return Object.entries(rowsByTable).flatMap(([tableName, rows]) =>
    rows.map((row) => `${tableName}/${row.id ?? row.speciesId}`)
  );
}

async function listMissingPhotoFiles(storage) {
  const { userPhotos } = await readAllRows(storage);
  const fileNames = (await listPhotoFiles(storage)).map(({ name }) => name);
  return userPhotos.filter(({ fileUri }) => !fileNames.includes(fileUri));
}

/** Returns the function that performs one random action and resolves to its description. */
function createWalker({ services, restartApp }, pressBack, getFraction: RandomSource) {
  const pickItem = <Item,>(items: Item[]) => pickRandom(items, getFraction);
  const useCounts = new Map<string, number>();
  const dispatchAction = (action) => getAppStore().dispatch(action);
  const interruptions = {
    back: pressBack,
    doubleBack: () => pressBack() && pressBack(),
    queueBackup: () => services.documentPicker.queueFile('test/fixtures/format-1/backup.zip'),
    language: () => dispatchAction(changePreferences({ language: pickItem(['en', 'fr']) })),
    theme: () => dispatchAction(changePreferences({ theme: pickItem(['light', 'dark']) })),
    location: () => dispatchAction(changeSettings({ locationEnabled: getFraction() < 0.7 })),
    fix() {
      const point = getDestinationPoint(FOREST_POSITION, getFraction() * 360, getFraction() * 80);
      services.clock.advanceTime(60_000);
      return services.locationProvider.emitFix({ ...FOREST_POSITION, ...point });
    }
  };

  /** Prefers the controls used least, which spreads a short walk over many screens. */
  function pickControl(controls: Control[]): Control {
    const getUseCount = ({ groupName }: Control) => useCounts.get(groupName) ?? 0;
    const lowestCount = Math.min(...controls.map(getUseCount));
    const control = pickItem(controls.filter((other) => getUseCount(other) === lowestCount));
    useCounts.set(control.groupName, lowestCount + 1);
    return control;
  }

  return async function performStep(): Promise<string> {
    const controls = listReachableControls();
    const fraction = getFraction();
    const durationMs = pickItem([0, 600, 600]);
    if (fraction < 0.015) return restartApp().then(() => 'restart');
    if (fraction < 0.07) {
      // Sheets and comparisons link to each other, so the stack would otherwise only grow.
      for (let count = 0; count < 6; count++) await runAndAdvance(pressBack, 600);
      return 'back to the tabs';
    }
    if (fraction < 0.2 || controls.length === 0) {
      const name = pickItem(Object.keys(interruptions));
      await runAndAdvance(interruptions[name], durationMs);
      return name;
    }
    const control = pickControl(controls);
    if (isTextInput(control.element)) {
      const text = pickItem(ODD_TEXTS);
      await runAndAdvance(() => fireEvent.changeText(control.element, text), durationMs);
      return `${control.name} = ${JSON.stringify(text.slice(0, 30))}`;
    }
    const gesture = pickItem(['tap', 'tap', 'tap', 'tap', 'double tap', 'double tap', 'tap, back']);
    // `fireEvent` renders the first press but leaves its promises pending.
    fireEvent.press(control.element);
    if (gesture === 'tap, back') act(() => void pressBack());
    if (gesture === 'double tap') {
      const isSameControl = ({ element }: Control) => element === control.element;
      if (listReachableControls().some(isSameControl)) fireEvent.press(control.element);
    }
    await runAndAdvance(() => undefined, durationMs);
    return `${control.name} (${gesture})`;
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-10-10T10:00:00Z') }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

// Jest itself fails a test on an unhandled rejection.
test.each(SEEDS)('random walk %i causes no error and loses no record', async (seed) => {
  const storage = await createSampleStorage();
  const pressBack = mockBackButton();
  // React Navigation reports an unhandled action here, and React a caught error.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  jest.spyOn(Math, 'random').mockImplementation(createSeededRandom(seed));
  const app = await renderApp({ services: storage.services });
  await pressByTestId(`tab-${START_TABS[seed % START_TABS.length]}`);
  const performStep = createWalker(app, pressBack, createSeededRandom(seed));
  const steps: string[] = [];
  let recordKeys = await listRecordKeys(storage);

  try {
    while (steps.length < STEP_COUNT) {
      steps.push(await performStep());

      const previousKeys = DELETING_CONTROL.test(steps.at(-1)) ? [] : recordKeys;
      await act(async () => void (recordKeys = await listRecordKeys(storage)));
      expect(consoleError.mock.calls).toEqual([]);
      expect(
        listReachableControls()
          .map(({ name }) => name)
          .join()
      ).not.toContain('failure-screen');
      expect(previousKeys.filter((key) => !recordKeys.includes(key))).toEqual([]);
      await act(async () => expect(await listMissingPhotoFiles(storage)).toEqual([]));
    }
  } catch (error) {
    error.message += `\n\nLast of ${steps.length} steps:\n${steps.slice(-15).join('\n')}`;
    throw error;
  }
});
