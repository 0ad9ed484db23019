import { expect, type Page } from '@playwright/test';

/** Opens a fresh install and accepts the first-launch notice. */
export async function openApp(page: Page) {
  await page.goto('/');
  await page.getByTestId('accept-notice').click({ timeout: 180_000 });
  await expect(page.getByTestId('questions-screen')).toBeVisible();
}

/** Screens lower in the stack stay in the DOM, so the last visible match is the one on top. */
export function getOnTop(page: Page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true }).last();
}

export async function tapOnTop(page: Page, testId: string) {
  await getOnTop(page, testId).click();
}

export async function scrollToCenter(page: Page, testId: string) {
  await getOnTop(page, testId).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Answers through the list of all questions, then opens Results. */
export async function showResultsFor(page: Page, answers: Record<string, string>) {
  await tapOnTop(page, 'all-criteria');
  for (const [criterionId, answerId] of Object.entries(answers)) {
    await tapOnTop(page, `criterion-${criterionId}`);
    await page.getByRole('dialog').getByTestId(`answer-${answerId}`).click();
  }
  await tapOnTop(page, 'criteria-results');
}
