import { expect, test } from '@playwright/test';

import { getOnTop, showResultsFor, tapOnTop } from './support/app';
import { downloadSpeciesPhotos } from './support/downloads';
import { openNavigate } from './support/navigate';

test('a tour of the whole app makes no request to another host', async ({ page, baseURL }) => {
  const urls: URL[] = [];
  page.context().on('request', (request) => urls.push(new URL(request.url())));
  page.on('websocket', (socket) => urls.push(new URL(socket.url())));

  await openNavigate(page);
  await tapOnTop(page, 'tab-Quiz');
  await expect(getOnTop(page, 'quiz-level-1')).toBeVisible();

  await tapOnTop(page, 'tab-Encyclopedia');
  await page.getByTestId('species-search').fill('Boletus edulis');
  await tapOnTop(page, 'species-boletus-edulis');
  await downloadSpeciesPhotos(page);
  await expect(page.getByText('Illustration · 1 of 6')).toBeVisible();
  await tapOnTop(page, 'back-button');

  await tapOnTop(page, 'tab-MyData');
  await page.getByTestId('my-data-screen').getByTestId('settings-button').click();
  await expect(getOnTop(page, 'remove-downloads')).toContainText('6 pictures');
  await tapOnTop(page, 'back-button');

  await tapOnTop(page, 'tab-Identify');
  await showResultsFor(page, { hymenophore: 'pores' });
  await expect(getOnTop(page, 'results-screen')).toBeVisible();

  // blob: and data: URLs have no host.
  const hosts = new Set(urls.map(({ host }) => host).filter(Boolean));
  expect([...hosts]).toEqual([new URL(baseURL!).host]);
});
