import { test, type Page } from '@playwright/test';

import { getOnTop, openApp, scrollToCenter, tapOnTop } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { downloadSpeciesPhotos } from '../support/downloads';
import { openSpeciesSheet } from '../support/encyclopedia';
import { pressSimulatorControls } from '../support/navigate';

const SNACKBAR_DURATION_MS = 6000;
const THIRD_PICTURE_URL = /boletus-edulis-pores.*\.jpg/;

async function waitForSnackbarToClose(page: Page) {
  await page.waitForTimeout(SNACKBAR_DURATION_MS);
}

async function captureElement(page: Page, testId: string, name: string) {
  await scrollToCenter(page, testId);
  await captureScreen(page, `downloads-${name}`);
}

test('the download of one species', async ({ page }) => {
  await openSpeciesSheet(page, 'Boletus edulis');
  await captureScreen(page, 'downloads-1-sheet');
  await tapOnTop(page, 'download-species');
  await captureElement(page, 'start-download', '2-size');

  // A route that never answers stalls the download.
  await page.route(THIRD_PICTURE_URL, () => {});
  const requested = page.waitForRequest(THIRD_PICTURE_URL);
  await tapOnTop(page, 'start-download');
  await requested;
  await captureElement(page, 'download-progress', '3-progress');
  await pressSimulatorControls(page, 'network-offline');
  await captureElement(page, 'download-species', '4-offline');

  await page.unroute(THIRD_PICTURE_URL);
  await pressSimulatorControls(page, 'network-wifi');
  await downloadSpeciesPhotos(page);
  await getOnTop(page, 'picture-carousel').evaluate((list) => {
    list.scrollLeft = 4 * list.clientWidth;
  });
  await captureElement(page, 'picture-carousel', '5-extra-picture');
  await waitForSnackbarToClose(page);
  await tapOnTop(page, 'download-species');
  await captureElement(page, 'nothing-to-download', '6-up-to-date');
});

test('the downloads in Settings', async ({ page }) => {
  await openApp(page);
  await tapOnTop(page, 'settings-button');
  await captureElement(page, 'download-everything', 'settings-1');

  await page.route(THIRD_PICTURE_URL, () => {});
  const requested = page.waitForRequest(THIRD_PICTURE_URL);
  await tapOnTop(page, 'download-everything');
  await tapOnTop(page, 'start-download');
  await requested;
  await captureElement(page, 'download-progress', 'settings-2-progress');
  await pressSimulatorControls(page, 'network-cellular');
  await captureElement(page, 'download-everything', 'settings-3-interrupted');
  await waitForSnackbarToClose(page);
  await tapOnTop(page, 'remove-downloads');
  await captureScreen(page, 'downloads-settings-4-removal');
});
