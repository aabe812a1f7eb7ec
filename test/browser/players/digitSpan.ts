import type { Page } from '@playwright/test';

import { pressButton } from '@/test/browser/fixtures';
import type { Round } from '@/types/exercise';

import { advanceClock, runWithPausedClock } from './pausedClock';

const SEQUENCE_COUNTS = { practice: 1, scored: 7 };

/** Watches one sequence on a paused clock, and returns its digits once the keypad accepts input. */
export async function watchDigits(page: Page): Promise<string[]> {
  const digits = new Set<string>();
  const digit = page.getByRole('img', { name: /^Remember \d$/ });
  await page.getByText('Watch and remember').waitFor();
  while (!(await page.getByRole('button', { name: 'Done' }).isVisible())) {
    (await digit.allInnerTexts()).forEach((text) => digits.add(text));
    await advanceClock(page);
  }
  await advanceClock(page);
  return [...digits];
}

export async function pressKeys(page: Page, labels: readonly string[]): Promise<void> {
  for (const label of labels) await pressButton(page, label);
}

export function playDigitSpan(page: Page, round: Round): Promise<void> {
  return runWithPausedClock(page, async () => {
    for (let sequenceIndex = 0; sequenceIndex < SEQUENCE_COUNTS[round]; sequenceIndex++) {
      await pressKeys(page, [...(await watchDigits(page)), 'Done']);
    }
  });
}
