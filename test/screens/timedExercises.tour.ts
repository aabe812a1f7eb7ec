import type { Page } from '@playwright/test';

import { pressButton, test } from '@/test/browser/fixtures';
import { playDigitSpan, pressKeys, watchDigits } from '@/test/browser/players/digitSpan';
import { playGoNoGo } from '@/test/browser/players/goNoGo';
import { advanceUntilVisible, pauseClock } from '@/test/browser/players/pausedClock';
import { playReactionTime } from '@/test/browser/players/reactionTime';
import { playTrailMakingA, playTrailMakingB, tapTrailNodes } from '@/test/browser/players/trailMaking';
import { TRAIL_LABELS } from '@/test/support/players/trailLabels';

test.beforeEach(({ page }) => page.clock.install());

/** Presses the button that starts a round, and stops the clock so that timed states last for their screenshots. */
async function startPausedRound(page: Page, buttonName: string) {
  await pressButton(page, buttonName);
  await pauseClock(page);
}

function advanceUntilImage(page: Page, name: string | RegExp) {
  return advanceUntilVisible(page, page.getByRole('img', { name }));
}

test('reaction time', async ({ page, openScenario, captureState }) => {
  await openScenario('open-session', { test: 'reaction_time' });
  await pressButton(page, 'Resume test');
  await captureState('reaction-instructions');
  await startPausedRound(page, 'Try a practice round');
  await captureState('reaction-practice');
  await playReactionTime(page, 'practice');
  await captureState('reaction-feedback');

  await startPausedRound(page, 'Start the test');
  await page.clock.runFor(400);
  await pressButton(page, 'Tap area');
  await captureState('reaction-false-start');
  await advanceUntilImage(page, 'Circle');
  await captureState('reaction-circle');
  await advanceUntilVisible(page, page.getByText('No tap that time'));
  await captureState('reaction-timeout');
});

test('go/no-go, left-handed', async ({ page, openScenario, captureState }) => {
  await openScenario('open-session', { test: 'go_no_go', hand: 'left' });
  await pressButton(page, 'Resume test');
  await captureState('go-no-go-instructions');
  await startPausedRound(page, 'Try a practice round');
  await captureState('go-no-go-practice');
  await playGoNoGo(page, 'practice');
  await captureState('go-no-go-feedback');

  await startPausedRound(page, 'Start the test');
  await advanceUntilImage(page, 'Green circle');
  await captureState('go-no-go-green');
  await advanceUntilImage(page, 'Red square');
  await captureState('go-no-go-red');
});

test('trail making A', async ({ page, openScenario, captureState }) => {
  await openScenario('open-session', { test: 'trail_making_a' });
  await pressButton(page, 'Resume test');
  await captureState('trail-a-instructions');
  await pressButton(page, 'Try a practice round');
  await tapTrailNodes(page, ['1']);
  await page.getByRole('button', { name: '1, joined' }).hover({ force: true });
  await page.mouse.down();
  await page.getByRole('button', { name: '2', exact: true }).hover({ force: true });
  await page.mouse.up();
  await captureState('trail-a-practice-drag');
  await tapTrailNodes(page, TRAIL_LABELS.a.practice.slice(1));
  await page.getByText('no need to drag').waitFor();
  await captureState('trail-a-feedback-drag');
  await pressButton(page, 'Practise again');
  await playTrailMakingA(page, 'practice');
  await captureState('trail-a-feedback');

  await pressButton(page, 'Start the test');
  await captureState('trail-a-start');
  await tapTrailNodes(page, ['1', '2', '3', '4', '5', '8']);
  await captureState('trail-a-wrong-node');
  await pauseClock(page);
  await page.clock.fastForward(150_000);
  await captureState('trail-a-timeout');
});

test('trail making B', async ({ page, openScenario, captureState }) => {
  await openScenario('open-session', { test: 'trail_making_b' });
  await pressButton(page, 'Resume test');
  await captureState('trail-b-instructions');
  await pressButton(page, 'Try a practice round');
  await captureState('trail-b-practice');
  await playTrailMakingB(page, 'practice');
  await captureState('trail-b-feedback');

  await pressButton(page, 'Start the test');
  await tapTrailNodes(page, TRAIL_LABELS.b.scored.slice(0, 6));
  await captureState('trail-b-progress');
  await pauseClock(page);
  await tapTrailNodes(page, TRAIL_LABELS.b.scored.slice(6));
  await captureState('trail-b-completed');
});

test('digit span', async ({ page, openScenario, captureState }) => {
  await openScenario('open-session', { test: 'digit_span' });
  await pressButton(page, 'Resume test');
  await captureState('digit-span-instructions');
  await startPausedRound(page, 'Try a practice round');
  await captureState('digit-span-practice');
  await playDigitSpan(page, 'practice');
  await captureState('digit-span-feedback');

  await startPausedRound(page, 'Start the test');
  await advanceUntilImage(page, /^Remember/);
  await captureState('digit-span-digit');
  let digits = await watchDigits(page);
  await captureState('digit-span-keypad');
  while (digits.length < 9) {
    await pressKeys(page, [...digits, 'Done']);
    digits = await watchDigits(page);
  }
  await pressKeys(page, digits.slice(0, 6));
  await captureState('digit-span-keypad-longest');
});
