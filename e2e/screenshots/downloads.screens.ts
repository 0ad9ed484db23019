import { expect, test, type Page } from '@playwright/test';

import { getOnTop, openApp, scrollToCenter, tapOnTop } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { downloadSpeciesPhotos } from '../support/downloads';
import { openSheetBySearch, openSpeciesSheet } from '../support/encyclopedia';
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

/** Unlike `openSpeciesSheet`, this does not reload the page, which would reset the simulator. */
async function openCepSheetInBuild(page: Page, buildVariant: string) {
  await openApp(page);
  await pressSimulatorControls(page, `build-${buildVariant}`);
  await tapOnTop(page, 'tab-Encyclopedia');
  await openSheetBySearch(page, 'Boletus edulis');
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

test('a manifest that is loading, failing or empty', async ({ page }) => {
  await openSpeciesSheet(page, 'Boletus edulis');
  const sheet = page.getByTestId('download-sheet');
  const statesByResponse = {
    stalled: sheet.getByRole('progressbar'),
    failing: sheet.getByTestId('retry-download'),
    empty: sheet.getByTestId('nothing-to-download')
  };
  for (const [response, state] of Object.entries(statesByResponse)) {
    await pressSimulatorControls(page, `manifest-${response}`);
    await tapOnTop(page, 'download-species');
    await state.waitFor();
    await captureScreen(page, `downloads-manifest-${response}`);
    await tapOnTop(page, 'close-sheet');
    await sheet.waitFor({ state: 'hidden' });
  }
});

test('a build without a photo host', async ({ page }) => {
  await openCepSheetInBuild(page, 'no-photo-host');
  await expect(getOnTop(page, 'download-species')).toBeDisabled();
  await captureElement(page, 'download-species', 'no-host-sheet');
  await tapOnTop(page, 'back-button');
  await page.getByTestId('encyclopedia-screen').getByTestId('settings-button').click();
  await captureElement(page, 'download-blocker', 'no-host-settings');
});

test('a build with an imported photograph', async ({ page }) => {
  await openCepSheetInBuild(page, 'photograph');
  await getOnTop(page, 'picture-boletus-edulis-sample-photograph').waitFor();
  await captureScreen(page, 'sheet-photograph');
  await tapOnTop(page, 'picture-boletus-edulis-sample-photograph');
  await getOnTop(page, 'picture-credit').waitFor();
  await captureScreen(page, 'sheet-photograph-viewer');
});
