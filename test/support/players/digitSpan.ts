import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, waitForInput } from '@/test/support/actions';
import type { Round } from '@/types/exercise';

import { advanceUntilVisible } from './responseArea';

const DIGIT_LABEL_PATTERN = /^Remember \d$/;
const POLL_INTERVAL_MS = 200;
const SEQUENCE_COUNTS = { practice: 1, scored: 7 };

/** Watches one sequence, and returns its digits once the keypad accepts input. */
export async function watchDigits(): Promise<string[]> {
  const digits = new Set<string>();
  await advanceUntilVisible(DIGIT_LABEL_PATTERN);
  while (screen.queryByLabelText('Done') === null) {
    screen.queryAllByLabelText(DIGIT_LABEL_PATTERN).forEach(({ props }) => digits.add(props['aria-label'].slice(-1)));
    await advanceTime(POLL_INTERVAL_MS);
  }
  await waitForInput();
  return [...digits];
}

export function pressKeys(labels: readonly string[]): void {
  labels.forEach((label) => fireEvent.press(screen.getByLabelText(label)));
}

export async function playDigitSpan(round: Round): Promise<void> {
  for (let sequenceIndex = 0; sequenceIndex < SEQUENCE_COUNTS[round]; sequenceIndex++) {
    pressKeys([...(await watchDigits()), 'Done']);
  }
  await waitForInput();
}
