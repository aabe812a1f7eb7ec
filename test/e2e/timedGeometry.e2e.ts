import { expect, pressButton, test } from '@/test/browser/fixtures';

/** The element whose bounds fix each timed exercise's stimulus positions. */
const STIMULUS_AREAS = {
  reaction_time: '[data-testid=touch-surface] [aria-label="Tap area"]',
  trail_making_a: '[aria-label="Trail board"]',
  sequential_planning: '[role=button][aria-label*="peg" i]',
};

test.use({ viewport: { width: 360, height: 640 } });

for (const [testKey, selector] of Object.entries(STIMULUS_AREAS)) {
  test(`large text does not change the geometry of ${testKey}`, async ({ page, openScenario }) => {
    async function measureArea(textSize: string) {
      await openScenario('open-session', { test: testKey, textSize });
      await pressButton(page, 'Resume test');
      await pressButton(page, 'Try a practice round');
      return page.locator(selector).first().boundingBox();
    }

    const normalBounds = await measureArea('normal');

    expect(normalBounds?.height).toBeGreaterThan(0);
    expect(await measureArea('large')).toEqual(normalBounds);
  });
}

test('the dominant hand decides the side of Quit and of the tap area', async ({ page, openScenario }) => {
  await openScenario('open-session', { hand: 'left' });
  await pressButton(page, 'Resume test');
  await pressButton(page, 'Try a practice round');

  const quitBounds = await page.getByRole('button', { name: 'Quit' }).boundingBox();
  const tapAreaBounds = await page.getByRole('button', { name: 'Tap area' }).boundingBox();

  expect(quitBounds?.x).toBeGreaterThan(180);
  expect(tapAreaBounds?.x).toBeLessThan(60);
});
