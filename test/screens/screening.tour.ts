import type { Page } from '@playwright/test';

import { expect, pressButton, test } from '@/test/browser/fixtures';

const FLAGGED_ANSWERS = ['Yes', 'Yes', 'No', 'Sometimes', 'No', 'Yes', 'No', 'Sometimes', 'No', 'No', 'Yes'];

async function beginScreening(page: Page, respondent: RegExp) {
  await page.getByRole('radio', { name: respondent }).click();
  await pressButton(page, 'Begin');
}

async function giveAnswers(page: Page, answers: string[], firstNumber = 1) {
  for (const [index, answer] of answers.entries()) {
    await page.getByText(`Question ${firstNumber + index} of 11`).waitFor();
    await page.getByRole('radio', { name: answer, exact: true }).click();
    await pressButton(page, /^(Next|Finish)$/);
  }
}

test('an observer flags four changes', async ({ page, openScenario, capture }) => {
  await openScenario('new-user');
  await pressButton(page, /^Screening/);
  await capture('screening-introduction');
  await pressButton(page, 'Begin');
  await expect(page.getByText('Choose who is answering.')).toBeInViewport();
  await capture('screening-introduction-error');

  await beginScreening(page, /^Observer/);
  await capture('screening-question');
  await giveAnswers(page, FLAGGED_ANSWERS.slice(0, 8));
  await page.getByText('Question 9 of 11').waitFor();
  await pressButton(page, 'Next');
  await capture('screening-question-error');
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await capture('screening-question-answered');

  await pressButton(page, 'Close screening');
  await capture('screening-discard-dialog');
  await pressButton(page, 'Stay here');
  await giveAnswers(page, FLAGGED_ANSWERS.slice(8), 9);
  await page.getByText('Discuss these results with a doctor').waitFor();
  await capture('screening-result-advice');
});

test('nothing is flagged, and the first save fails', async ({ page, openScenario, capture }) => {
  await openScenario('storage-full');
  await pressButton(page, /^Screening/);
  await beginScreening(page, /^Self/);
  await giveAnswers(page, Array<string>(11).fill('No'));
  await page.getByText('That was not saved').waitFor();
  await capture('screening-save-failed');

  await pressButton(page, 'Try again');
  await page.getByText('Repeat this if anything changes').waitFor();
  await capture('screening-result-none');
});
