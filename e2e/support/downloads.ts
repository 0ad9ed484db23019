import type { Page } from '@playwright/test';

import { getOnTop, tapOnTop } from './app';

/** Downloads the HD pictures of the species whose sheet is open. */
export async function downloadSpeciesPhotos(page: Page) {
  await tapOnTop(page, 'download-species');
  await tapOnTop(page, 'start-download');
  await getOnTop(page, 'download-progress').waitFor({ state: 'hidden' });
}
