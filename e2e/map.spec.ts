import { expect, test, type Page } from '@playwright/test';

import { importGpx } from './support/map';
import { openNavigate } from './support/navigate';

async function getPositionCenter(page: Page) {
  return page.getByTestId('map-position').evaluate((element) => {
    const { x, y } = element.getBoundingClientRect();
    return { x: Math.round(x), y: Math.round(y) };
  });
}

test.beforeEach(async ({ page }) => {
  await openNavigate(page);
  await expect(page.getByTestId('map-scale')).toHaveText('200\u00a0m');
  await page
    .getByTestId(/^tile-15-/)
    .first()
    .waitFor();
});

test('a drag moves the map, and recentring follows the position again', async ({ page }) => {
  const start = await getPositionCenter(page);

  await page.mouse.move(250, 300);
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByLabel('Centre on my position')).toBeVisible();
  expect((await getPositionCenter(page)).x).toBeLessThan(start.x - 100);
  await page.getByTestId('map-recenter').click();
  await expect.poll(() => getPositionCenter(page)).toEqual(start);
});

test('a double tap zooms in', async ({ page }) => {
  await page.mouse.dblclick(150, 300);

  await expect(page.getByTestId('map-scale')).toHaveText('100\u00a0m');
});

test('a pinch zooms out to coarser tiles', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, spread: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { id: 0, x: 170 - spread, y: 320 },
        { id: 1, x: 170 + spread, y: 320 }
      ]
    });

  await sendTouches('touchStart', 140);
  for (let spread = 130; spread >= 20; spread -= 10) await sendTouches('touchMove', spread);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByTestId(/^tile-13-/).first()).toBeAttached();
  await expect(page.getByTestId(/^tile-15-/)).toHaveCount(0);
});

test('a long press opens the form at that position', async ({ page }) => {
  const { x, y } = await getPositionCenter(page);

  await page.mouse.move(x, y);
  await page.mouse.down();

  await expect(page.getByRole('dialog').getByLabel('Coordinates')).toHaveValue(
    /^49\.370\d+.*2\.905\d+/
  );
});

test('a tap on a marker starts the guidance', async ({ page }) => {
  await importGpx(page, '<gpx><wpt lat="49.372" lon="2.903"><name>Old oak</name></wpt></gpx>');
  await expect(page.getByTestId('places-screen')).toHaveCount(0);

  await page.getByTestId('map-marker').click({ force: true });

  await expect(page.getByTestId('open-target')).toContainText('Old oak');
});
