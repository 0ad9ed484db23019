import type { Page } from '@playwright/test';

/** Loads a data set through the simulator, which then reloads the page. */
export async function loadDataSet(page: Page, name: 'sample' | 'light' | 'heavy') {
  await page.getByTestId('simulator-handle').click();
  const pageReloaded = page.waitForEvent('load', { timeout: 180_000 });
  await page.getByTestId(`simulator-load-${name}`).click();
  await pageReloaded;
  await page.getByTestId('questions-screen').waitFor({ timeout: 180_000 });
}
