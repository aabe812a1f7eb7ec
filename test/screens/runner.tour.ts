import { pressButton, test } from '@/test/browser/fixtures';
import { advanceUntilVisible, runWithPausedClock } from '@/test/browser/players/pausedClock';
import { enterScoredRound, playTest } from '@/test/browser/playTest';

test.beforeEach(({ page }) => page.clock.install());

test('interruptions', async ({ page, openScenario, captureState }) => {
  async function setVisibility(visibilityState: DocumentVisibilityState) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }

  await openScenario('open-session', { test: 'trail_making_a', hand: 'left' });
  await pressButton(page, 'Resume test');
  await enterScoredRound(page, 'trail_making_a');
  await pressButton(page, 'Pause');
  await captureState('runner-paused');
  await pressButton(page, 'Quit');
  await captureState('runner-quit-dialog');
  await pressButton(page, 'Keep going');
  await runWithPausedClock(page, async () => {
    await pressButton(page, 'Resume');
    await captureState('runner-countdown');
  });

  await setVisibility('hidden');
  await page.clock.fastForward('03:00');
  await setVisibility('visible');
  await pressButton(page, 'Resume');
  await captureState('runner-restart');
});

test('late resume', async ({ page, openScenario, captureState }) => {
  await openScenario('open-session', { test: 'orientation', minutesAgo: '45' });
  await pressButton(page, 'Resume test');
  await captureState('runner-review-intro');
  await pressButton(page, 'Show the words');
  await runWithPausedClock(page, async () => {
    await advanceUntilVisible(page, page.getByText('Word 2 of 8'));
    await captureState('runner-review');
  });
});

test('failed save', async ({ page, openScenario, captureState }) => {
  await openScenario('storage-full', { test: 'trail_making_a' });
  await pressButton(page, 'Resume test');
  await playTest(page, 'trail_making_a');
  await page.getByText('Not saved yet').waitFor();
  await captureState('runner-save-failed');
});
