import { fireEvent, screen } from '@testing-library/react-native';

import { FINISHED_DISPLAY_MS } from '@/exercises/sequentialPlanning/PuzzleView';
import { advanceTime, waitForInput } from '@/test/support/actions';
import type { Round } from '@/types/exercise';

import { GOAL_NAME_PATTERN, PEG_NAME_PATTERNS, planPegTaps } from './puzzleSolver';

function readLabel(name: RegExp): string {
  const { props } = screen.getByLabelText(name);
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Solves the puzzle on screen in the fewest moves, and waits for the next card. */
export async function solvePuzzle(): Promise<void> {
  await waitForInput();
  for (const name of planPegTaps(PEG_NAME_PATTERNS.map(readLabel), readLabel(GOAL_NAME_PATTERN))) {
    fireEvent.press(screen.getByLabelText(name));
  }
  await advanceTime(FINISHED_DISPLAY_MS);
}

export async function playSequentialPlanning(round: Round): Promise<void> {
  for (let puzzleIndex = 0; puzzleIndex < (round === 'practice' ? 1 : 3); puzzleIndex++) {
    await solvePuzzle();
  }
  await waitForInput();
}
