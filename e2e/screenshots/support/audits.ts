import type { Page } from '@playwright/test';

const MIN_TOUCH_TARGET_SIZE = 44;
const FAILING_IMPACTS = ['serious', 'critical'];

/** The preview's notification banner, which the system draws on a phone. */
export const NOTIFICATION_SELECTOR = '.notification';

const AXE_OPTIONS = {
  resultTypes: ['violations'],
  rules: {
    // A native scroll view needs no tab stop: screen readers and keyboards scroll it.
    'scrollable-region-focusable': { enabled: false },
    // It checks the DOM's tab order. On a phone, `aria-hidden` alone takes an inactive tab out of a screen reader's reach.
    'aria-hidden-focus': { enabled: false },
  },
};

export async function findAxeViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const violations = await page.evaluate(
    async ({ exclude, options }) =>
      (await window.axe.run({ exclude }, options)).violations,
    { exclude: NOTIFICATION_SELECTOR, options: AXE_OPTIONS }
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`
      )
    );
}

/** Text and controls that a screen reader can reach must lie between the edges of the screen, unless they scroll sideways. */
export function findHorizontalOverflows(page: Page): Promise<string[]> {
  return page
    .locator('[dir="auto"], [role], input, textarea')
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            !element.closest(
              '[aria-hidden="true"], [data-testid="horizontal-list"]'
            )
        )
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return Math.round(left) < 0 || Math.round(right) > window.innerWidth;
        })
        .map(
          (element) => `overflow: ${element.ariaLabel ?? element.textContent}`
        )
    );
}

export function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page
    .locator(
      '[role="button"], [role="link"], [role="radio"], [role="switch"], [role="tab"], input, textarea'
    )
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize
          )
          .map(
            (element) =>
              `touch target of ${element.offsetWidth}x${element.offsetHeight}: ${element.ariaLabel ?? element.textContent}`
          ),
      MIN_TOUCH_TARGET_SIZE
    );
}
