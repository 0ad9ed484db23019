import { test } from '@playwright/test';

import { openApp, tapOnTop } from '../support/app';
import { captureScreen } from '../support/capture-screen';

test('a quiz round', async ({ page }) => {
  await openApp(page);
  await tapOnTop(page, 'tab-Quiz');
  await captureScreen(page, 'quiz-home');
  await tapOnTop(page, 'quiz-level-1');
  await captureScreen(page, 'quiz-question');
  await tapOnTop(page, 'back-button');
  await captureScreen(page, 'quiz-leave');
  await tapOnTop(page, 'cancel-button');
  for (let index = 0; index < 10; index++) {
    await page
      .getByTestId(/^choice-/)
      .first()
      .click();
    if (index % 4 === 1) await captureScreen(page, `quiz-feedback-${index}`);
    await tapOnTop(page, 'next-quiz-question');
  }
  await captureScreen(page, 'quiz-summary');
  await tapOnTop(page, 'back-button');
  await captureScreen(page, 'quiz-home-played');
});
