import { expect, test } from '@playwright/test';

import { getOnTop, openApp, tapOnTop } from './support/app';

/** What a beginner sees on a young cep found under spruces. */
const CEP_ANSWERS = {
  hymenophore: 'pores',
  'pore-color': 'white',
  'pore-bruising': 'none',
  'pore-size': 'fine',
  'cap-color': 'light-brown',
  'cap-surface': 'viscid',
  'cap-diameter': '6-to-12',
  'stipe-position': 'central',
  'stipe-ornament': 'reticulum',
  'stipe-ornament-color': 'white',
  'stipe-ring': 'absent',
  'stipe-color': 'white',
  'stipe-shape': 'swollen',
  'flesh-color': 'white',
  'flesh-color-change': 'none',
  'woodland-type': 'conifer',
  'host-tree': 'spruce',
  substrate: 'soil'
};

test('answering for a cep leads to its sheet, with the Bitter Bolete as a look-alike', async ({
  page
}) => {
  await openApp(page);
  const question = page.getByTestId(/^question-/);

  while ((await question.count()) > 0 && !(await page.getByTestId('clear-candidate').isVisible())) {
    const testId = await question.getAttribute('data-testid');
    const answerId = CEP_ANSWERS[testId.replace('question-', '')];
    await tapOnTop(page, answerId ? `answer-${answerId}` : 'dont-know');
    await expect(page.getByTestId(testId)).toHaveCount(0);
  }
  await tapOnTop(page, 'show-results');
  await page
    .getByTestId(/^candidate-/)
    .first()
    .click();

  const sheet = getOnTop(page, 'species-sheet-screen');
  await expect(sheet.getByText('Boletus edulis').first()).toBeVisible();
  await expect(sheet.getByText('Bitter Bolete', { exact: true })).toBeVisible();
});
