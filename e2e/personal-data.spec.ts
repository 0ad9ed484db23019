import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';

import { getOnTop, tapOnTop } from './support/app';
import { openSpeciesSheet } from './support/encyclopedia';

async function reloadIntoTab(page: Page, tabName: string) {
  await page.reload();
  await tapOnTop(page, 'tab-MyData');
  await tapOnTop(page, `records-${tabName}`);
}

test('spec check 6: a favourite is listed after a reload', async ({ page }) => {
  await openSpeciesSheet(page, 'Boletus edulis');
  await tapOnTop(page, 'favourite-button');
  await expect(getOnTop(page, 'favourite-button')).toHaveAccessibleName('Remove from favourites');

  await reloadIntoTab(page, 'favourites');

  await expect(page.getByTestId('favourite-boletus-edulis')).toBeVisible();
});

test('a note is found without its accents after a reload', async ({ page }) => {
  await openSpeciesSheet(page, 'Boletus edulis');
  await tapOnTop(page, 'add-note');
  await page.getByTestId('note-input').fill('Près de l’ÉTANG 🍄');
  await tapOnTop(page, 'save-note');
  await expect(page.getByText('Note saved')).toBeVisible();
  await reloadIntoTab(page, 'notes');

  await page.getByTestId('notes-search').fill('ruisseau');
  await expect(page.getByTestId('no-matching-records')).toBeVisible();
  await page.getByTestId('notes-search').fill("pres l'etang");

  await expect(page.getByTestId('note-card')).toContainText('Près de l’ÉTANG 🍄');
});

test('a photo from the library loads after a reload', async ({ page }) => {
  const create = { width: 64, height: 48, channels: 3, background: 'brown' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  await openSpeciesSheet(page, 'Boletus edulis');
  await tapOnTop(page, 'add-photo');
  const fileChooser = page.waitForEvent('filechooser');
  await tapOnTop(page, 'photo-source-library');
  await (await fileChooser).setFiles({ name: 'cep.png', mimeType: 'image/png', buffer });
  await expect(page.getByText('Photo added')).toBeVisible();

  await reloadIntoTab(page, 'photos');

  await expect(page.getByTestId('photo-tile').locator('img')).toHaveJSProperty('naturalWidth', 64);
});
