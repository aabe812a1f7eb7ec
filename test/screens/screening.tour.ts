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

test('an observer flags four changes', async ({ page, openScenario, captureState }) => {
  await openScenario('new-user');
  await pressButton(page, /^Screening/);
  await captureState('screening-introduction');
  await pressButton(page, 'Begin');
  await expect(page.getByText('Choose who is answering.')).toBeInViewport();
  await captureState('screening-introduction-error');

  await beginScreening(page, /^Observer/);
  await captureState('screening-question');
  await giveAnswers(page, FLAGGED_ANSWERS.slice(0, 8));
  await page.getByText('Question 9 of 11').waitFor();
  await pressButton(page, 'Next');
  await captureState('screening-question-error');
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await captureState('screening-question-answered');

  await pressButton(page, 'Close screening');
  await captureState('screening-discard-dialog');
  await pressButton(page, 'Stay here');
  await giveAnswers(page, FLAGGED_ANSWERS.slice(8), 9);
  await page.getByText('Discuss these results with a doctor').waitFor();
  await captureState('screening-result-advice');
});

test('nothing is flagged, and the first save fails', async ({ page, openScenario, captureState }) => {
  await openScenario('storage-full');
  await pressButton(page, /^Screening/);
  await beginScreening(page, /^Self/);
  await giveAnswers(page, Array<string>(11).fill('No'));
  await page.getByText('That was not saved').waitFor();
  await captureState('screening-save-failed');

  await pressButton(page, 'Try again');
  await page.getByText('Repeat this if anything changes').waitFor();
  await captureState('screening-result-none');
});
