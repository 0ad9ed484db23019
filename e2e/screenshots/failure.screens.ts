import { test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';

test('storage that cannot be opened', async ({ page }) => {
  await page.addInitScript(() => {
    IDBDatabase.prototype.transaction = () => {
      throw new Error('simulated storage failure');
    };
  });
  await page.goto('/');
  await page.getByTestId('failure-screen').waitFor();
  await captureScreen(page, 'failure');
});
