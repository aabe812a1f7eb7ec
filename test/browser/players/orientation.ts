import type { Page } from '@playwright/test';

import { getOrientationAnswer, QUESTION_NAME_PATTERN } from '@/test/support/players/orientationAnswers';
import type { Round } from '@/types/exercise';

import { chooseAnswer } from './choices';

/** Answers the question on screen from the page's own clock. */
export async function answerOrientationQuestion(page: Page): Promise<void> {
  const title = await page.getByRole('heading', { name: QUESTION_NAME_PATTERN }).innerText();
  const { epochMs, timeZone } = await page.evaluate(() => ({
    epochMs: Date.now(),
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  }));
  await chooseAnswer(page, getOrientationAnswer(title, epochMs, timeZone));
}

export async function playOrientation(page: Page, round: Round): Promise<void> {
  if (round === 'practice') return answerOrientationQuestion(page);
  for (let questionNumber = 1; questionNumber <= 5; questionNumber++) {
    await page.getByText(`${questionNumber} of 5`, { exact: true }).waitFor();
    await answerOrientationQuestion(page);
  }
}
