import type { Page } from '@playwright/test';

import { pressButton } from '@/test/browser/fixtures';
import type { Round } from '@/types/exercise';

const CLOCK_STEP_MS = 1000;

/** The words of each page's latest study phase. */
const studiedWords = new WeakMap<Page, string[]>();

/** Runs in the page, so that no word is missed while the test process is slow. */
function observeStudyWords(): Set<string> {
  const words = new Set<string>();
  function readWord() {
    const word = document.querySelector('[data-testid="study-word"]')?.textContent;
    if (word) words.add(word);
  }
  readWord();
  new MutationObserver(readWord).observe(document.body, { subtree: true, childList: true, characterData: true });
  return words;
}

/** Watches a study phase or a review to its end, and returns its words. */
export async function studyWords(page: Page): Promise<string[]> {
  const observedWords = await page.evaluateHandle(observeStudyWords);
  const progress = page.getByText(/^Word \d of \d$/);
  await progress.waitFor();
  while (await progress.isVisible()) await page.clock.runFor(CLOCK_STEP_MS);
  const words = await observedWords.evaluate((wordSet) => [...wordSet]);
  studiedWords.set(page, words);
  return words;
}

/** Selects or types `words`, whichever the screen offers. */
export async function enterWords(page: Page, words: readonly string[]): Promise<void> {
  await page.getByRole('button', { name: 'Done' }).waitFor();
  const input = page.getByRole('textbox', { name: 'Type a word' });
  const isTyped = await input.isVisible();
  for (const word of words) {
    if (isTyped) {
      await input.fill(word);
      await pressButton(page, 'Add');
    } else {
      await page.getByRole('checkbox', { name: word, exact: true }).click();
    }
  }
}

async function recallWords(page: Page, words: readonly string[]) {
  await enterWords(page, words);
  await pressButton(page, 'Done');
  // With no words, Done asks for confirmation.
  if (words.length === 0) await pressButton(page, 'Finish');
}

export async function playWordRecallImmediate(page: Page, _round: Round): Promise<void> {
  await recallWords(page, await studyWords(page));
}

export async function playWordRecallDelayed(page: Page, round: Round): Promise<void> {
  if (round === 'scored') return recallWords(page, studiedWords.get(page) ?? []);
  const question = await page.getByRole('heading', { name: /^Practice: / }).innerText();
  return recallWords(page, [question.split(/[“”]/)[1]]);
}
