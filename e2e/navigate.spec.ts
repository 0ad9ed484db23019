import { expect, test, type Page } from '@playwright/test';

import { getOnTop, tapOnTop } from './support/app';
import { openNavigate, pressSimulatorControls } from './support/navigate';

/** Degrees clockwise from the top of the screen, in [0, 360). */
function getArrowAngle(page: Page) {
  return page.getByTestId('guidance-arrow').evaluate((arrow) => {
    const { a, b } = new DOMMatrix(getComputedStyle(arrow).transform);
    return (Math.round((Math.atan2(b, a) * 180) / Math.PI) + 360) % 360;
  });
}

test('walks a loop in the forest, marks a find, and returns to the start', async ({ page }) => {
  await openNavigate(page);
  await tapOnTop(page, 'start-track');
  await expect(page.getByTestId('back-to-start')).toBeVisible();

  await pressSimulatorControls(page, 'walk-out');
  await tapOnTop(page, 'mark-here');
  await page.getByTestId('poi-name').fill('Ceps');
  await tapOnTop(page, 'save-poi');
  await expect(page.getByTestId('guidance')).toContainText('Ceps');
  await tapOnTop(page, 'back-to-start');
  await expect(page.getByTestId('guidance-distance')).toHaveText('620 m');
  await expect(page.getByTestId('guidance-bearing')).toHaveText('235° SW');

  await pressSimulatorControls(page, 'walk-back');
  await expect(page.getByTestId('guidance-arrived')).toBeVisible();
  await tapOnTop(page, 'stop-track');
  await tapOnTop(page, 'confirm-button');
  await tapOnTop(page, 'tab-MyData');
  await tapOnTop(page, 'records-walks');
  await expect(getOnTop(page, 'walk-card')).toContainText('1.6 km');
});

test('the arrow keeps pointing at the car while the phone turns', async ({ page }) => {
  await openNavigate(page);
  await tapOnTop(page, 'mark-car');
  await tapOnTop(page, 'save-poi');
  await expect(page.getByTestId('guidance-arrived')).toBeVisible();

  await pressSimulatorControls(page, 'walk-ahead');
  await expect.poll(() => getArrowAngle(page)).toBe(180);
  await pressSimulatorControls(page, 'turn', 'turn');

  await expect.poll(() => getArrowAngle(page)).toBe(90);
});

test('"Delete all personal data" stops the recording and the guidance', async ({ page }) => {
  await openNavigate(page);
  await tapOnTop(page, 'start-track');
  await tapOnTop(page, 'back-to-start');

  await tapOnTop(page, 'settings-button');
  await tapOnTop(page, 'delete-all');
  await tapOnTop(page, 'confirm-button');
  await tapOnTop(page, 'back-button');

  await expect(page.getByTestId('start-track')).toBeVisible();
  await expect(page.getByTestId('guidance')).toBeHidden();
});
