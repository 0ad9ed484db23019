import { test } from '@playwright/test';

import { openApp, scrollToCenter, showResultsFor, tapOnTop } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { openEncyclopedia, openSpeciesSheet } from '../support/encyclopedia';

test('list, search and filters', async ({ page }) => {
  await openEncyclopedia(page);
  await captureScreen(page, 'encyclopedia-list');
  await tapOnTop(page, 'open-letter-index');
  await captureScreen(page, 'encyclopedia-letter-index');
  await tapOnTop(page, 'letter-S');
  await captureScreen(page, 'encyclopedia-list-at-letter');
  await page.getByTestId('species-search').fill('xerocomus');
  await captureScreen(page, 'encyclopedia-search');
  await page.getByTestId('species-search').fill('boletis edulus');
  await captureScreen(page, 'encyclopedia-suggestions');
  await page.getByTestId('species-search').fill('');
  await tapOnTop(page, 'filter-favourites');
  await captureScreen(page, 'encyclopedia-no-favourites');
  await tapOnTop(page, 'clear-filters');
  await tapOnTop(page, 'filter-genus');
  await captureScreen(page, 'encyclopedia-genus-filter');
  await tapOnTop(page, 'filter-genus-Boletus');
  await tapOnTop(page, 'filter-host-tree');
  await captureScreen(page, 'encyclopedia-host-tree-filter');
});

test('sheet and viewer', async ({ page }) => {
  await openSpeciesSheet(page, 'Boletus edulis');
  await captureScreen(page, 'sheet-top');
  await tapOnTop(page, 'picture-boletus-edulis-habit');
  await tapOnTop(page, 'next-picture');
  await captureScreen(page, 'sheet-viewer');
  await tapOnTop(page, 'back-button');
  await scrollToCenter(page, 'look-alike-tylopilus-felleus');
  await captureScreen(page, 'sheet-look-alikes');
  await scrollToCenter(page, 'season-chart');
  await captureScreen(page, 'sheet-season');
  await scrollToCenter(page, 'forest-note');
  await captureScreen(page, 'sheet-forest-note');
  await scrollToCenter(page, 'common-names-en');
  await captureScreen(page, 'sheet-names');
});

test('sheet of an unconfirmed identification', async ({ page }) => {
  await openApp(page);
  await showResultsFor(page, { 'stipe-ornament': 'scabers', 'cap-color': 'orange' });
  await tapOnTop(page, 'candidate-leccinum-aurantiacum');
  await captureScreen(page, 'sheet-unconfirmed');
});

test('comparison', async ({ page }) => {
  await openSpeciesSheet(page, 'Boletus edulis');
  await tapOnTop(page, 'compare-with-another');
  await captureScreen(page, 'compare-one-species');
  await tapOnTop(page, 'choose-species');
  await page.getByTestId('species-picker-search').fill('satan');
  await captureScreen(page, 'compare-picker');
  await tapOnTop(page, 'pick-rubroboletus-satanas');
  await captureScreen(page, 'compare-top');
  await scrollToCenter(page, 'compared-trait-cap-surface');
  await captureScreen(page, 'compare-traits');
});
