import type { Page } from '@playwright/test';

import { pressButton, test } from '@/test/browser/fixtures';
import { playEmotionRecognition } from '@/test/browser/players/emotionRecognition';
import { answerOrientationQuestion, playOrientation } from '@/test/browser/players/orientation';
import { pauseClock } from '@/test/browser/players/pausedClock';
import { playSequentialPlanning, solvePuzzle } from '@/test/browser/players/sequentialPlanning';
import {
  enterWords,
  playWordRecallDelayed,
  playWordRecallImmediate,
  studyWords,
} from '@/test/browser/players/wordRecall';

type Capture = (name: string) => Promise<void>;

test.beforeEach(({ page }) => page.clock.install());

/** Captures the instruction card, the practice round and its feedback, then starts the scored round. */
async function tourPractice(page: Page, captureState: Capture, name: string, playPractice: () => Promise<void>) {
  await captureState(`${name}-instructions`);
  await pressButton(page, 'Try a practice round');
  await captureState(`${name}-practice`);
  await playPractice();
  await page.getByRole('button', { name: 'Start the test' }).waitFor();
  await captureState(`${name}-feedback`);
  await pressButton(page, 'Start the test');
}

test('sequential planning', async ({ page, openScenario, captureState }) => {
  await openScenario('open-session', { test: 'sequential_planning' });
  await pressButton(page, 'Resume test');
  await tourPractice(page, captureState, 'planning', () => playSequentialPlanning(page, 'practice'));
  await page.getByText(/^Puzzle 1 of 3/).waitFor();
  await solvePuzzle(page);
  await page.getByText(/^Puzzle 2 of 3/).waitFor();
  await pressButton(page, /peg: small/);
  await captureState('planning-lifted');
  await pressButton(page, /small disc lifted/);
  await page.clock.fastForward(60_000);
  await captureState('planning-skip-offered');
  await pressButton(page, 'Skip this puzzle');
  await page.getByText(/^Puzzle 3 of 3/).waitFor();
  const largerDiscPeg = page.getByRole('button', { name: /peg: (medium|large)/ }).first();
  const isTower = !(await largerDiscPeg.isVisible());
  if (isTower) {
    await pressButton(page, /peg: small/);
    await page
      .getByRole('button', { name: /peg: empty/ })
      .first()
      .click();
  }
  await largerDiscPeg.click();
  await pressButton(page, /peg: small/);
  await captureState('planning-illegal-move');
});

test('immediate word recall from a grid', async ({ page, openScenario, captureState }) => {
  await openScenario('open-session', { test: 'word_recall_immediate' });
  await pressButton(page, 'Resume test');
  await captureState('recall-immediate-instructions');
  await pressButton(page, 'Try a practice round');
  const practiceWords = await studyWords(page);
  await enterWords(page, practiceWords);
  await captureState('recall-immediate-practice');
  await pressButton(page, 'Done');
  await captureState('recall-immediate-feedback');
  await pressButton(page, 'Start the test');
  await page.getByTestId('study-word').waitFor();
  await pauseClock(page);
  await captureState('recall-study');
  await page.clock.resume();
  await studyWords(page);
  const tiles = page.getByRole('checkbox');
  for (const tileIndex of [0, 5, 7, 12]) await tiles.nth(tileIndex).click();
  await captureState('recall-grid');
  await pressButton(page, 'Done');
  await captureState('recall-finish-prompt');
  await pressButton(page, 'Go back to the words');
  for (const tileIndex of [1, 2, 9, 15, 10]) await tiles.nth(tileIndex).click();
  await captureState('recall-grid-limit');
});

test('typed word recall, left-handed', async ({ page, openScenario, captureState }) => {
  await openScenario('open-session', { test: 'word_recall_immediate', recallMode: 'typed', hand: 'left' });
  await pressButton(page, 'Resume test');
  await pressButton(page, 'Try a practice round');
  await playWordRecallImmediate(page, 'practice');
  await pressButton(page, 'Start the test');
  const words = await studyWords(page);
  await captureState('recall-typed-empty');
  await enterWords(page, [...words.slice(0, 5), words[0]]);
  await captureState('recall-typed-repeat');
});

test('delayed word recall', async ({ page, openScenario, captureState }) => {
  await openScenario('open-session', { test: 'word_recall_delayed' });
  await pressButton(page, 'Resume test');
  await tourPractice(page, captureState, 'recall-delayed', () => playWordRecallDelayed(page, 'practice'));
  await captureState('recall-delayed-grid');
});

test('orientation', async ({ page, openScenario, captureState }) => {
  await openScenario('open-session', { test: 'orientation' });
  await pressButton(page, 'Resume test');
  await tourPractice(page, captureState, 'orientation', () => playOrientation(page, 'practice'));
  for (const name of ['year', 'month', 'weekday', 'part-of-day', 'season']) {
    await page.getByRole('radio').nth(2).click();
    await captureState(`orientation-${name}`);
    await answerOrientationQuestion(page);
  }
});

test.describe('near the equator', () => {
  test.use({ timezoneId: 'Asia/Singapore' });

  test('orientation, left-handed', async ({ page, openScenario, captureState }) => {
    await openScenario('open-session', { test: 'orientation', hand: 'left' });
    await pressButton(page, 'Resume test');
    await pressButton(page, 'Try a practice round');
    await playOrientation(page, 'practice');
    await pressButton(page, 'Start the test');
    for (let questionIndex = 0; questionIndex < 4; questionIndex++) await answerOrientationQuestion(page);
    await captureState('orientation-day-of-month');
  });
});

test('emotion recognition', async ({ page, openScenario, captureState }) => {
  await openScenario('open-session', { test: 'emotion_recognition' });
  await pressButton(page, 'Resume test');
  await tourPractice(page, captureState, 'emotions', () => playEmotionRecognition(page, 'practice'));
  await page.getByRole('radio', { name: 'Surprised' }).click();
  await captureState('emotions-face');
  await playEmotionRecognition(page, 'scored');
});
