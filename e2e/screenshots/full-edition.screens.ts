import { expect, test, type Page } from '@playwright/test';

import { getOnTop, openApp, scrollToCenter, tapOnTop } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { openSpeciesSheet } from '../support/encyclopedia';

test.skip(process.env.EXPO_PUBLIC_EDITION !== 'full', 'requires EXPO_PUBLIC_EDITION=full');

/** Answers that favour the edible Russula virescens before the stem base has been examined. */
const GREEN_CAP_ANSWERS: Record<string, string | undefined> = {
  hymenophore: 'gills',
  smell: 'mild',
  'cap-color': 'olive',
  'cap-surface': 'cracked',
  'flesh-texture': 'brittle',
  'gill-color': 'white',
  'stipe-color': 'white',
  'host-tree': 'oak'
};

async function answerCurrentQuestion(page: Page) {
  const testId = await page.getByTestId(/^question-/).getAttribute('data-testid');
  const answerId = GREEN_CAP_ANSWERS[String(testId).replace('question-', '')];
  await tapOnTop(page, answerId ? `answer-${answerId}` : 'dont-know');
  await expect(page.getByTestId(String(testId))).toBeHidden();
}

test('a death cap that is not ruled out', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'full-1-first-question');
  await answerCurrentQuestion(page);
  await captureScreen(page, 'full-2-second-question');
  while (await page.getByTestId('safety-check').isHidden()) await answerCurrentQuestion(page);
  await captureScreen(page, 'full-3-safety-check');
  await tapOnTop(page, 'show-results');
  await captureScreen(page, 'full-4-results');
  await scrollToCenter(page, 'not-ruled-out-amanita-phalloides');
  await captureScreen(page, 'full-5-not-ruled-out');
  await tapOnTop(page, 'not-ruled-out-amanita-phalloides');
  await captureScreen(page, 'full-6-deadly-sheet');
});

test('a sheet with many look-alikes', async ({ page }) => {
  await openSpeciesSheet(page, 'Amanita rubescens');
  const lookAlikes = page.getByTestId(/^look-alike-/);
  await scrollToCenter(page, 'show-all-look-alikes');
  await captureScreen(page, 'full-7-collapsed-look-alikes');
  const collapsedCount = await lookAlikes.count();

  await tapOnTop(page, 'show-all-look-alikes');

  await expect(getOnTop(page, 'show-all-look-alikes')).toBeHidden();
  expect(await lookAlikes.count()).toBeGreaterThan(collapsedCount);
});
