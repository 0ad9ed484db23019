import { expect, test, type Page } from '@playwright/test';

import { openApp, showResultsFor, tapOnTop } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { grantLocation, pressSimulatorControls } from '../support/navigate';
import { loadDataSet } from '../support/sample-data';
import { captureMap } from './capture-map';

const CEP_ANSWERS = { hymenophore: 'pores', 'pore-color': 'white', 'stipe-ornament': 'reticulum' };

async function openWithSampleData(page: Page) {
  await openApp(page);
  await loadDataSet(page, 'sample');
}

async function tapAndCapture(page: Page, testId: string, name: string) {
  await tapOnTop(page, testId);
  await captureScreen(page, `navigate-${name}`);
}

async function tapAndCaptureMap(page: Page, testId: string, name: string) {
  await tapOnTop(page, testId);
  await captureMap(page, `navigate-${name}`);
}

test('a walk', async ({ page }) => {
  await openWithSampleData(page);
  await grantLocation(page);
  await page
    .getByTestId(/^tile-1[3-5]-/)
    .first()
    .waitFor();
  await captureMap(page, 'navigate-walk-1-map');
  await tapOnTop(page, 'start-track');
  await expect(page.getByTestId('back-to-start')).toBeVisible();
  await pressSimulatorControls(page, 'walk-out');
  await tapAndCaptureMap(page, 'back-to-start', 'walk-2-guidance');
  await tapAndCapture(page, 'segment-compass', 'walk-3-compass');
  await tapAndCapture(page, 'mark-here', 'walk-4-mark');
  await tapAndCapture(page, 'save-poi', 'walk-5-arrived');
  await tapAndCapture(page, 'open-places', 'walk-6-places');
  await tapOnTop(page, 'poi-row');
  await tapAndCapture(page, 'open-lost', 'walk-7-lost');
  await tapOnTop(page, 'nearest-junction');
  await tapAndCapture(page, 'open-tools', 'walk-8-tools');
  await tapAndCapture(page, 'tool-battery-saver', 'walk-9-saver');
  await tapOnTop(page, 'back-button');
  await tapAndCapture(page, 'stop-track', 'walk-10-stop');
});

test('location and sensor states', async ({ page }) => {
  await openApp(page);
  await tapAndCaptureMap(page, 'tab-Navigate', 'state-not-asked');
  for (const access of ['denied', 'approximate', 'servicesDisabled']) {
    await pressSimulatorControls(page, access);
    await expect(page.getByTestId(`location-${access}`)).toBeVisible();
    await captureMap(page, `navigate-state-${access}`);
  }
  await pressSimulatorControls(page, 'no-fix', 'granted', 'magnet');
  await expect(page.getByTestId('compass-calibration')).toBeVisible();
  await captureMap(page, 'navigate-state-no-fix');

  await pressSimulatorControls(page, 'magnet', 'weak-fix', 'foreground-only');
  await tapOnTop(page, 'start-track');
  await tapAndCaptureMap(page, 'back-to-start', 'state-weak');
  await pressSimulatorControls(page, 'wait', 'outside', 'no-magnetometer', 'no-fix', 'wait');
  await tapOnTop(page, 'tab-Identify');
  await tapAndCapture(page, 'tab-Navigate', 'state-outside-stale');

  await tapOnTop(page, 'settings-button');
  await tapOnTop(page, 'switch-locationEnabled');
  await tapAndCapture(page, 'back-button', 'state-off');
  await tapOnTop(page, 'enter-coordinates');
  await page.getByTestId('poi-coordinates').fill('95, 2');
  await tapAndCapture(page, 'save-poi', 'state-coordinates');
});

test('places and walks in My Data', async ({ page }) => {
  await openWithSampleData(page);
  await pressSimulatorControls(page, 'granted');
  await tapOnTop(page, 'tab-MyData');
  await tapAndCapture(page, 'records-places', 'data-places');
  await tapAndCapture(page, 'poi-card', 'data-place');
  await tapAndCapture(page, 'edit-place', 'data-edit');
  await tapOnTop(page, 'close-sheet');
  await tapOnTop(page, 'back-button');
  await tapAndCapture(page, 'records-walks', 'data-walks');
  await tapAndCapture(page, 'walk-card', 'data-walk');
  await tapAndCaptureMap(page, 'show-walk', 'data-walk-on-map');
});

test('positions in an identification', async ({ page }) => {
  await openWithSampleData(page);
  await pressSimulatorControls(page, 'granted');
  await showResultsFor(page, CEP_ANSWERS);
  await page.getByTestId('nearby-finds-hint').scrollIntoViewIfNeeded();
  await tapAndCapture(page, 'save-identification', 'data-nearby');
  await tapOnTop(page, 'next-mushroom');
  await tapOnTop(page, 'tab-MyData');
  await page.getByTestId('session-card').first().click();
  await page.getByTestId('remove-session-position').scrollIntoViewIfNeeded();
  await captureScreen(page, 'navigate-data-session');
});
