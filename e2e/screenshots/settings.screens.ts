import { test } from '@playwright/test';

import { getOnTop, openApp, tapOnTop } from '../support/app';
import { captureScreen } from '../support/capture-screen';

test('settings, backup and about', async ({ page }) => {
  await openApp(page);
  await tapOnTop(page, 'settings-button');
  await captureScreen(page, 'settings');

  const fileChooser = page.waitForEvent('filechooser');
  await tapOnTop(page, 'import-backup');
  const buffer = Buffer.from('shopping list');
  await (await fileChooser).setFiles({ name: 'list.txt', mimeType: 'text/plain', buffer });
  await getOnTop(page, 'backup-outcome').waitFor();
  await getOnTop(page, 'delete-all').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-import-refused');

  await tapOnTop(page, 'delete-all');
  await captureScreen(page, 'settings-delete-all');
  await tapOnTop(page, 'cancel-button');
  await tapOnTop(page, 'open-about');
  await captureScreen(page, 'settings-about');
});
