import { expect, type Page } from '@playwright/test';

import { getOnTop } from '../support/app';
import { captureScreen } from '../support/capture-screen';

/** Longer than a camera move, and than the 700 ms for which the previous level stays mounted. */
const TILE_POLL_INTERVAL_MS = 1000;
const TILE_TIMEOUT_MS = 60_000;

/** Runs in the page. Returns the ids of the mounted tiles once their images are decoded. */
async function decodeTiles(map: Element): Promise<string> {
  const images = [...map.querySelectorAll<HTMLImageElement>('[data-testid^="tile-"] img')];
  // A lazy image outside the viewport would never load.
  for (const image of images) image.loading = 'eager';
  // The decoding of a tile that unmounts meanwhile can reject; the next poll sees the change.
  await Promise.allSettled(images.map((image) => image.decode()));
  const tiles = [...map.querySelectorAll<HTMLElement>('[data-testid^="tile-"]')];
  return tiles.map((tile) => tile.dataset.testid).join();
}

/** A tile mounts when it has been read, so the map is complete when two polls find the same ones. */
async function waitForTiles(page: Page) {
  let previousTileIds = '';
  async function areTilesUnchanged() {
    const tileIds = await getOnTop(page, 'map-surface').evaluate(decodeTiles);
    const isUnchanged = tileIds !== '' && tileIds === previousTileIds;
    previousTileIds = tileIds;
    return isUnchanged;
  }
  await expect
    .poll(areTilesUnchanged, { intervals: [TILE_POLL_INTERVAL_MS], timeout: TILE_TIMEOUT_MS })
    .toBe(true);
}

/** Captures a screen that shows the map. */
export async function captureMap(page: Page, name: string) {
  await waitForTiles(page);
  await captureScreen(page, name);
}
