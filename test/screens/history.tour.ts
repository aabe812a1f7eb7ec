import type { Page } from '@playwright/test';

import { expect, pressButton, test } from '@/test/browser/fixtures';
import { openHistory, selectOption, swipeLeft } from '@/test/browser/historyActions';
import { studyWords } from '@/test/browser/players/wordRecall';
import { playTest } from '@/test/browser/playTest';

const DAY_MS = 86_400_000;

// The lists have up to 1,200 rows.
test.use({ maxScreenfulCount: 5 });

/** Reloads, with the same records, on a device whose clock has moved by `dayCount`. */
async function shiftClock(page: Page, dayCount: number) {
  await page.clock.install({ time: Date.now() + dayCount * DAY_MS });
  await page.reload();
}

async function abandonOpenSession(page: Page) {
  await pressButton(page, 'Start a new test');
  await page.getByRole('switch').click();
  await pressButton(page, 'Begin');
  await pressButton(page, 'Abandon and start new');
  await pressButton(page, /^Quit/);
  await pressButton(page, 'Quit package');
}

function scrollToEntries(page: Page) {
  return page.getByRole('heading', { name: 'Tests and screenings' }).evaluate((element) => element.scrollIntoView());
}

for (const scenario of ['new-user', 'one-session', 'two-sessions', 'same-day', 'steady-year', 'single-dip']) {
  test(`history: ${scenario}`, async ({ page, openScenario, captureState }) => {
    await openScenario(scenario);
    await openHistory(page);
    await captureState(`history-${scenario}`);
  });
}

for (const scenario of ['long-gap', 'slow-decline', '120-sessions', '1200-sessions']) {
  test(`history: all of ${scenario}`, async ({ page, openScenario, captureState }) => {
    await openScenario(scenario);
    await openHistory(page);
    await selectOption(page, 'All');
    await captureState(`history-${scenario}`);
  });
}

test('history: a domain with an earlier point selected', async ({ page, openScenario, captureState }) => {
  await openScenario('steady-year');
  await openHistory(page);
  await selectOption(page, '6 months');
  await selectOption(page, 'Planning');
  for (let stepCount = 0; stepCount < 3; stepCount++) await pressButton(page, 'Previous test');
  await captureState('history-domain');
});

test('history: an empty range', async ({ page, openScenario, captureState }) => {
  await openScenario('steady-year');
  await shiftClock(page, 400);
  await openHistory(page);
  await captureState('history-empty-range');
});

test('history: only abandoned sessions', async ({ page, openScenario, captureState }) => {
  await openScenario('open-session');
  await abandonOpenSession(page);
  await openHistory(page);
  await captureState('history-abandoned');
});

test('history: a late typed session with context, after the clock was set back', async ({
  page,
  openScenario,
  captureState,
}) => {
  await openScenario('steady-year', { test: 'word_recall_delayed', recallMode: 'typed', minutesAgo: '200000' });
  await shiftClock(page, -100);
  await pressButton(page, 'Resume test');
  await pressButton(page, 'Show the words');
  await studyWords(page);
  await playTest(page, 'word_recall_delayed');
  await page.getByRole('checkbox', { name: 'Slept badly' }).click();
  await page.getByRole('checkbox', { name: 'No glasses' }).click();
  await page.getByRole('textbox', { name: 'A short note' }).fill('The builders were next door all morning.');
  await pressButton(page, 'See History');
  await captureState('history-clock-set-back');
});

test('exercise history: mixed recall modes', async ({ page, openScenario, captureState }) => {
  await openScenario('steady-year', { test: 'word_recall_delayed', recallMode: 'typed' });
  await pressButton(page, 'Resume test');
  await playTest(page, 'word_recall_delayed');
  await pressButton(page, 'See History');
  await selectOption(page, 'Memory');
  await pressButton(page, /^Immediate Word Recall/);
  await captureState('exercise-history-mixed-recall');
});

test('history: deletion', async ({ page, openScenario, captureState }) => {
  await openScenario('improving');
  await openHistory(page);
  await swipeLeft(page, page.getByRole('button', { name: /Screening · self/ }).first());
  await captureState('history-delete-screening');
  await pressButton(page, 'Keep it');

  await pressButton(page, 'Edit');
  await scrollToEntries(page);
  await captureState('history-editing');
  const deleteButtons = page.getByRole('button', { name: /^Delete .*(Quick|Standard)/ });
  await deleteButtons.nth(1).click();
  await captureState('history-delete-session');
  await pressButton(page, 'Keep it');
  await deleteButtons.nth(3).click();
  await captureState('history-delete-baseline-session');
});

test('history: deletion of one of three sessions', async ({ page, openScenario, captureState }) => {
  await openScenario('long-gap');
  await openHistory(page);
  await swipeLeft(page, page.getByRole('button', { name: /Score \d+/ }));
  await captureState('history-delete-only-baseline');
});

test('exercise history', async ({ page, openScenario, captureState }) => {
  await openScenario('steady-year');
  await openHistory(page);
  await pressButton(page, /^Each exercise/);
  await captureState('exercise-history-reaction-time');
  for (const name of ['Go/No-Go', 'Sequential Planning', 'Emotion Recognition']) {
    await selectOption(page, name);
    await captureState(`exercise-history-${name.toLowerCase().replace(/\W+/g, '-')}`);
  }
});

test('exercise history: an empty range', async ({ page, openScenario, captureState }) => {
  await openScenario('one-session');
  await shiftClock(page, 200);
  await openHistory(page);
  await pressButton(page, /^Each exercise/);
  await selectOption(page, '6 months');
  await captureState('exercise-history-empty-range');
});

test('exercise history: a Standard exercise after Quick sessions only', async ({
  page,
  openScenario,
  captureState,
}) => {
  await openScenario('same-day');
  await openHistory(page);
  await pressButton(page, 'Edit');
  const deleteButtons = page.getByRole('button', { name: /^Delete .*Standard/ });
  for (const remainingCount of [2, 1, 0]) {
    await deleteButtons.first().click();
    await pressButton(page, 'Delete');
    await expect(deleteButtons).toHaveCount(remainingCount);
  }
  await pressButton(page, /^Each exercise/);
  await selectOption(page, 'Digit Span');
  await captureState('exercise-history-empty');
});
