import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { openSpeciesSheet } from '../support/encyclopedia-actions';
import { enterText, pressByTestId, renderApp } from '../support/render-app';

const announce = jest.mocked(
  Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions
    : AccessibilityInfo.announceForAccessibility
);
const getAnnouncements = () => announce.mock.calls.map(([text]) => text);

beforeEach(() => announce.mockClear());

test('the error of a text field is announced once', async () => {
  const { services } = await renderApp();
  services.locationProvider.access = 'denied';
  await pressByTestId('tab-Navigate');
  await pressByTestId('enter-coordinates');
  await enterText('poi-coordinates', '95, 2');

  await pressByTestId('save-poi');

  expect(getAnnouncements()).toEqual(['The latitude must be between −90 and 90, not 95.']);
});

test('the error of the note editor is announced', async () => {
  await renderApp();
  await pressByTestId('tab-MyData');
  await pressByTestId('records-notes');
  await pressByTestId('add-note');

  await pressByTestId('save-note');

  expect(getAnnouncements()).toEqual(['Write something before saving.']);
});

test('the feedback of each quiz question is announced', async () => {
  const { content } = await renderApp();
  const findShownItem = () =>
    content.quizItems.find(({ id }) => screen.getByTestId(/^clue-/).props.testID === `clue-${id}`);
  await pressByTestId('tab-Quiz');
  await pressByTestId('quiz-level-1');

  await pressByTestId(`choice-${findShownItem().correctSpeciesId}`);
  await pressByTestId('next-quiz-question');
  await pressByTestId(`choice-${findShownItem().distractorIds[0]}`);

  expect(getAnnouncements()).toEqual([
    expect.stringMatching(/^Right!\n.+$/),
    expect.stringMatching(/The clue: .+\n.+\n.+$/)
  ]);
});

test('a refused backup is announced with its cause', async () => {
  const { services } = await renderApp();
  services.documentPicker.queueFile(__filename);
  await pressByTestId('settings-button');

  await pressByTestId('import-backup');

  await screen.findByTestId('backup-outcome');
  expect(getAnnouncements()).toEqual([
    'Nothing was imported\nThis file is not a Boletarium backup.'
  ]);
});

test('a failed manifest request is announced', async () => {
  const { services } = await renderApp();
  services.photoSource.getManifest = () => Promise.reject(new Error('status 500'));
  await pressByTestId('settings-button');

  await pressByTestId('download-everything');

  await screen.findByTestId('retry-download');
  expect(getAnnouncements()).toEqual(['The download failed. Try again later.']);
});

test('the photo viewer announces the caption and the credit', async () => {
  await renderApp();
  await openSpeciesSheet('Boletus edulis');

  await pressByTestId('picture-boletus-edulis-habit');

  expect(getAnnouncements()).toEqual([expect.stringMatching(/^.+\nIllustration · Boletarium$/)]);
});
