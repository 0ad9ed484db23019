import { expect, type Page } from '@playwright/test';

import { openApp, tapOnTop } from './app';

/** Presses the controls of the simulator in order, waiting for each to finish. */
export async function pressSimulatorControls(page: Page, ...controlNames: string[]) {
  await page.getByTestId('simulator-handle').click();
  for (const controlName of controlNames) {
    const control = page.getByTestId(`simulator-${controlName}`);
    await control.click();
    await expect(control).toBeEnabled({ timeout: 120_000 });
  }
  await page.getByTestId('simulator-close').click();
}

/** Opens the Navigate tab and grants the location permission. */
export async function grantLocation(page: Page) {
  await tapOnTop(page, 'tab-Navigate');
  await tapOnTop(page, 'location-action');
  await expect(page.getByTestId('mark-here')).toBeVisible();
}

export async function openNavigate(page: Page) {
  await openApp(page);
  await grantLocation(page);
}
