import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const TRANSITION_MS = 600;

/** Writes generated/screenshots/<project>/<name>.png and checks the screen against WCAG 2.1 AA. */
export async function captureScreen(page: Page, name: string) {
  const { project } = test.info();
  await page.waitForTimeout(TRANSITION_MS);
  if (project.metadata.fontScale) await page.evaluate(scaleText, project.metadata.fontScale);
  await page.screenshot({
    path: `generated/screenshots/${project.name}/${name}.png`,
    style: '[data-testid="simulator-handle"] { display: none; }'
  });

  if (project.metadata.fontScale) return;
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These concern the preview's HTML page and its keyboard focus, which a phone does not have.
    .disableRules(['document-title', 'scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, name).toEqual([]);
}

/** A browser has no system font scale, so this enlarges each text element as a phone would. */
async function scaleText(fontScale: number) {
  // The caps that the app sets through maxFontSizeMultiplier, by font size.
  const maxScales = { 34: 1, 28: 1.3, 22: 1.5, 11: 1, 10: 1 };
  const selector = 'div[dir]:not([data-scaled]), h1:not([data-scaled]), span:not([data-scaled])';
  const scaleNewElements = () => {
    const elements = [...document.querySelectorAll<HTMLElement>(selector)];
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [parseFloat(fontSize), parseFloat(lineHeight)];
    });
    elements.forEach((element, index) => {
      const [fontSize, lineHeight] = sizes[index];
      const scale = maxScales[fontSize] ?? fontScale;
      element.dataset.scaled = '';
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
    });
  };
  // A component can remount in response to its new size, as a footer that becomes inline does.
  const observer = new MutationObserver(scaleNewElements);
  observer.observe(document.body, { childList: true, subtree: true });
  scaleNewElements();
  await new Promise((resolve) => setTimeout(resolve, 300));
  observer.disconnect();
}
