import { test } from '@playwright/test';

import { getOnTop, openApp, tapOnTop } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { loadDataSet } from '../support/sample-data';

const TAB_NAMES = ['sessions', 'notes', 'photos', 'favourites'];

test('My Data without records', async ({ page }) => {
  await openApp(page);
  await tapOnTop(page, 'tab-MyData');
  for (const name of TAB_NAMES) {
    await tapOnTop(page, `records-${name}`);
    await getOnTop(page, `${name}-empty`).waitFor();
    await captureScreen(page, `my-data-empty-${name}`);
  }

  await tapOnTop(page, 'simulator-handle');
  await tapOnTop(page, 'simulator-deny-camera');
  await tapOnTop(page, 'simulator-close');
  await tapOnTop(page, 'records-photos');
  await tapOnTop(page, 'add-photo');
  await captureScreen(page, 'my-data-photo-source');
  await tapOnTop(page, 'photo-source-camera');
  await captureScreen(page, 'my-data-photo-denied');
});

test('My Data with records', async ({ page }) => {
  await openApp(page);
  await loadDataSet(page, 'sample');
  await tapOnTop(page, 'tab-MyData');
  for (const name of TAB_NAMES) {
    await tapOnTop(page, `records-${name}`);
    await getOnTop(page, `${name}-list`).waitFor();
    await captureScreen(page, `my-data-list-${name}`);
  }
  await getOnTop(page, 'favourites-search').fill('100%');
  await captureScreen(page, 'my-data-no-match');

  await tapOnTop(page, 'records-photos');
  await tapOnTop(page, 'photo-tile');
  await captureScreen(page, 'my-data-photo');
  await tapOnTop(page, 'back-button');

  await tapOnTop(page, 'records-sessions');
  await page.getByTestId('session-card').first().click();
  await captureScreen(page, 'my-data-session');
  await tapOnTop(page, 'add-note');
  await getOnTop(page, 'note-input').fill('Smells of fresh bread. '.repeat(220));
  await captureScreen(page, 'my-data-note-too-long');
  await getOnTop(page, 'note-input').fill('Smells of fresh bread.');
  await captureScreen(page, 'my-data-note');
  await tapOnTop(page, 'back-button');
  await getOnTop(page, 'load-session').scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-data-session-answers');
});
