import { test } from '@playwright/test';

import { openApp, showResultsFor, tapOnTop } from '../support/app';
import { captureScreen } from '../support/capture-screen';

const RED_PORED_ANSWERS = {
  hymenophore: 'pores',
  'pore-color': 'red',
  'stipe-ornament': 'dots',
  'cap-color': 'dark-brown',
  'host-tree': 'spruce',
  'stipe-base-flesh': 'same'
};

test('first launch and questions', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('accept-notice').waitFor({ timeout: 180_000 });
  await captureScreen(page, 'identify-welcome');
  await tapOnTop(page, 'accept-notice');
  await captureScreen(page, 'identify-first-question');
  await tapOnTop(page, 'answer-pores');
  await captureScreen(page, 'identify-second-question');
  await tapOnTop(page, 'open-help');
  await captureScreen(page, 'identify-help');
  await tapOnTop(page, 'back-button');
  await tapOnTop(page, 'previous-question');
  await captureScreen(page, 'identify-previous-question');
  await tapOnTop(page, 'all-criteria');
  await captureScreen(page, 'identify-all-criteria');
  await tapOnTop(page, 'criterion-stipe-ornament');
  await captureScreen(page, 'identify-all-criteria-sheet');
});

test('a sole match', async ({ page }) => {
  await openApp(page);
  await showResultsFor(page, RED_PORED_ANSWERS);
  await captureScreen(page, 'results-sole-match');
  await tapOnTop(page, 'save-identification');
  await page.getByTestId('compare-leaders').scrollIntoViewIfNeeded();
  await captureScreen(page, 'results-saved');
  await tapOnTop(page, 'safety-warning');
  await captureScreen(page, 'feeling-unwell');
  for (let depth = 0; depth < 3; depth++) await tapOnTop(page, 'back-button');
  await page.getByTestId('clear-candidate').scrollIntoViewIfNeeded();
  await captureScreen(page, 'identify-clear-candidate');
});

const RESULT_STATES = {
  tie: { hymenophore: 'pores', 'pore-color': 'white', 'stipe-ornament': 'reticulum' },
  'no-answers': {},
  'underside-unknown': { 'stipe-ornament': 'scabers', 'cap-color': 'orange' },
  'out-of-scope': { hymenophore: 'gills' },
  'no-good-match': {
    hymenophore: 'pores',
    'pore-color': 'pink',
    'stipe-ornament': 'scabers',
    'stipe-ring': 'present',
    'flesh-color': 'orange-red',
    substrate: 'fungus'
  }
};

for (const [state, answers] of Object.entries(RESULT_STATES)) {
  test(`results: ${state}`, async ({ page }) => {
    const isFullEdition = process.env.EXPO_PUBLIC_EDITION === 'full';
    test.skip(isFullEdition && state === 'out-of-scope', 'the full edition covers gilled species');
    await openApp(page);
    await showResultsFor(page, answers);
    await captureScreen(page, `results-${state}`);
  });
}
