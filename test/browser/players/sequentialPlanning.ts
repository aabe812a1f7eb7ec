import type { Page } from '@playwright/test';

import { GOAL_NAME_PATTERN, PEG_NAME_PATTERNS, planPegTaps } from '@/test/support/players/puzzleSolver';
import type { Round } from '@/types/exercise';

async function readLabel(page: Page, name: RegExp): Promise<string> {
  return (await page.getByLabel(name).getAttribute('aria-label')) ?? '';
}

/** Solves the puzzle on screen in the fewest moves. */
export async function solvePuzzle(page: Page): Promise<void> {
  const pegLabels = await Promise.all(PEG_NAME_PATTERNS.map((name) => readLabel(page, name)));
  for (const name of planPegTaps(pegLabels, await readLabel(page, GOAL_NAME_PATTERN))) {
    await page.getByRole('button', { name }).click();
  }
}

export async function playSequentialPlanning(page: Page, round: Round): Promise<void> {
  const titles = round === 'practice' ? ['Practice'] : ['Puzzle 1 of 3', 'Puzzle 2 of 3', 'Puzzle 3 of 3'];
  for (const title of titles) {
    await page.getByText(`${title}. Use the fewest moves.`).waitFor();
    await solvePuzzle(page);
  }
  await page.getByLabel(GOAL_NAME_PATTERN).waitFor({ state: 'hidden' });
}
