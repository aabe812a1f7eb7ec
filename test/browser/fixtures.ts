import { test as baseTest, expect, type Page } from '@playwright/test';

import { auditAccessibility } from './auditAccessibility';

export interface PreviewOptions {
  /** The colour scheme of each screenshot of a state, by output directory. */
  screenshotVariants: Record<string, 'light' | 'dark'>;
  /** Query parameters added to every scenario. */
  scenarioDefaults: Record<string, string>;
  /** The most images that one `captureState` saves for each variant. */
  maxScreenfulCount: number;
}

interface PreviewFixtures {
  /** Opens `?scenario=<name>` with `parameters`, and waits for the app's first screen. */
  openScenario(name: string, parameters?: Record<string, string>): Promise<void>;
  /** Saves the current state as `screenshots/<variant>/<name>.png`, with one more image for each further screenful. */
  captureState(name: string): Promise<void>;
}

export const test = baseTest.extend<PreviewOptions & PreviewFixtures>({
  screenshotVariants: [{}, { option: true }],
  scenarioDefaults: [{}, { option: true }],
  maxScreenfulCount: [16, { option: true }],

  async openScenario({ page, scenarioDefaults }, provide) {
    await provide(async (name, parameters) => {
      await page.goto(`/?${new URLSearchParams({ scenario: name, ...scenarioDefaults, ...parameters })}`);
      await page.getByRole('button').first().waitFor({ timeout: 200_000 });
    });
  },

  async captureState({ page, screenshotVariants, maxScreenfulCount }, provide) {
    await provide(async (name) => {
      for (const [variant, colorScheme] of Object.entries(screenshotVariants)) {
        await page.emulateMedia({ colorScheme });
        await captureScreenfuls(page, `screenshots/${variant}/${name}`, maxScreenfulCount);
        expect.soft(await page.evaluate(auditAccessibility), `accessibility of ${variant}/${name}`).toEqual([]);
      }
      await page.emulateMedia({ colorScheme: 'light' });
    });
  },
});

async function captureScreenfuls(page: Page, basePath: string, maxScreenfulCount: number) {
  // Lets the theme change render and a fade finish. This is real time, also while the page's clock is paused.
  await page.waitForTimeout(300);
  await page.screenshot({ path: `${basePath}.png`, animations: 'disabled' });

  const scroller = await page.evaluateHandle(findScroller);
  const initialScrollTop = await scroller.evaluate((element) => element.scrollTop);
  for (let screenNumber = 2; screenNumber <= maxScreenfulCount; screenNumber++) {
    if (!(await scroller.evaluate(scrollOneScreenful))) break;
    await page.waitForTimeout(100);
    await page.screenshot({ path: `${basePath}-${screenNumber}.png`, animations: 'disabled' });
  }
  await scroller.evaluate((element, scrollTop) => (element.scrollTop = scrollTop), initialScrollTop);
}

/** Runs in the page. */
function findScroller(): Element {
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const isScroller = (element: Element) =>
    getComputedStyle(element).overflowY === 'auto' && element.scrollHeight > element.clientHeight;
  return [...root.querySelectorAll('*')].find(isScroller) ?? root;
}

/** Runs in the page. Returns false if only padding was left to scroll. */
function scrollOneScreenful(element: Element): boolean {
  const previousScrollTop = element.scrollTop;
  element.scrollTop += element.clientHeight - 40;
  return element.scrollTop - previousScrollTop > 16;
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export { expect };
