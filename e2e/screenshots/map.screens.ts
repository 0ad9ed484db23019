import { readFileSync } from 'node:fs';

import { test, type Page } from '@playwright/test';

import { getOnTop, openApp, tapOnTop } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { createForestGpx, pickFile } from '../support/map';
import { grantLocation, openNavigate, pressSimulatorControls } from '../support/navigate';
import { loadDataSet } from '../support/sample-data';
import { captureMap } from './capture-map';

async function scrollAndCapture(page: Page, testId: string, name: string) {
  await getOnTop(page, testId).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

test('the map, its legend and the forest guide', async ({ page }) => {
  await openApp(page);
  await loadDataSet(page, 'sample');
  await tapOnTop(page, 'tab-Navigate');
  await captureMap(page, 'map-01-forest');
  await grantLocation(page);
  await tapOnTop(page, 'start-track');
  await pressSimulatorControls(page, 'walk-out');
  await tapOnTop(page, 'back-to-start');
  await captureMap(page, 'map-02-walk');
  await tapOnTop(page, 'map-legend');
  await captureMap(page, 'map-03-legend');
  await tapOnTop(page, 'legend-forest-guide');
  await captureScreen(page, 'map-04-guide');
  await scrollAndCapture(page, 'stand-beech', 'map-05-stands');
  await scrollAndCapture(page, 'forest-rules', 'map-06-rules');
});

test('GPX and map files', async ({ page }) => {
  await openNavigate(page);
  await tapOnTop(page, 'open-places');
  await tapOnTop(page, 'open-gpx');
  await pickFile(page, 'import-gpx', 'forest.gpx', createForestGpx(300, 500));
  await page.getByTestId('gpx-outcome').waitFor();
  await captureScreen(page, 'map-07-gpx');
  await tapOnTop(page, 'close-sheet');
  await tapOnTop(page, 'back-button');
  // The zoom buttons are hidden when large text leaves little room for the map.
  if (!test.info().project.metadata.fontScale) await tapOnTop(page, 'map-zoom-out');
  await captureMap(page, 'map-08-clusters');
  await tapOnTop(page, 'map-legend');
  await tapOnTop(page, 'legend-maps');
  await pickFile(
    page,
    'import-map',
    'My forest.mbtiles',
    readFileSync('assets/map/compiegne-v1.db')
  );
  await page.getByTestId('imported-map').waitFor();
  await pickFile(page, 'import-map', 'notes.mbtiles', 'not a database');
  await page.getByTestId('map-import-outcome').getByText('MBTiles').waitFor();
  await captureScreen(page, 'map-09-files');
  await tapOnTop(page, 'imported-map');
  await captureMap(page, 'map-10-imported');
});
