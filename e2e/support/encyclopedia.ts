import type { Page } from '@playwright/test';

import { openApp, tapOnTop } from './app';

export async function openEncyclopedia(page: Page) {
  await openApp(page);
  await tapOnTop(page, 'tab-Encyclopedia');
}

export async function openSpeciesSheet(page: Page, sciName: string) {
  await openEncyclopedia(page);
  await openSheetBySearch(page, sciName);
}

/** Starts from the Encyclopedia tab. */
export async function openSheetBySearch(page: Page, sciName: string) {
  await page.getByTestId('species-search').fill(sciName);
  await tapOnTop(page, `species-${sciName.toLowerCase().replace(' ', '-')}`);
}
