import { expect, test, type Page } from '@playwright/test';

import { getOnTop, tapOnTop } from './support/app';
import { openSpeciesSheet } from './support/encyclopedia';

const CENTER = { x: 195, y: 422 };

async function getImageBounds(page: Page, view: string) {
  const bounds = await page.getByTestId(`viewer-image-boletus-edulis-${view}`).boundingBox();
  return { left: Math.round(bounds!.x), width: Math.round(bounds!.width) };
}

/** Playwright's own touch API has single taps only. */
async function dragTouches(page: Page, getTouchXs: (progress: number) => number[]) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchXs(step / stepCount).map((x, id) => ({ id, x, y: CENTER.y }))
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await openSpeciesSheet(page, 'Boletus edulis');
  await tapOnTop(page, 'picture-boletus-edulis-habit');
  await expect(page.getByTestId('picture-credit')).toHaveText('Illustration · Boletarium');
  // A trial click waits until the opening transition lets the screen receive pointer events.
  await page.getByTestId('next-picture').click({ trial: true });
});

test('a double tap zooms in, and a second one zooms out', async ({ page }) => {
  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expect.poll(async () => (await getImageBounds(page, 'habit')).width).toBe(1560);

  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expect.poll(() => getImageBounds(page, 'habit')).toEqual({ left: 0, width: 390 });
});

test('a pinch zooms in', async ({ page }) => {
  await dragTouches(page, (progress) => [160 - 120 * progress, 230 + 120 * progress]);

  await expect.poll(async () => (await getImageBounds(page, 'habit')).width).toBeGreaterThan(600);
});

test('a swipe shows the next picture, and Close returns to the sheet', async ({ page }) => {
  await dragTouches(page, (progress) => [360 - 330 * progress]);

  await expect(page.getByTestId('picture-index')).toHaveText('2 of 3');
  await expect.poll(() => getImageBounds(page, 'section')).toEqual({ left: 0, width: 390 });

  await tapOnTop(page, 'back-button');
  await expect(page.getByTestId('photo-viewer-screen')).toBeHidden();
  await expect(getOnTop(page, 'species-sheet-screen')).toBeVisible();
});
