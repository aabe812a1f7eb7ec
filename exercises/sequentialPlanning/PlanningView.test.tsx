import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, waitForInput } from '@/test/support/actions';
import { playSequentialPlanning, solvePuzzle } from '@/test/support/players/sequentialPlanning';
import { renderRound } from '@/test/support/renderRound';

import { sequentialPlanning } from '.';
import { FINISHED_DISPLAY_MS } from './PuzzleView';

const SKIP_LABEL = 'Skip this puzzle';

describe('Sequential Planning', () => {
  it('scores 100 for the shortest solutions', async () => {
    const round = renderRound(sequentialPlanning);

    await playSequentialPlanning('scored');

    expect(round.getScore()).toMatchObject({ rawValue: 0, errors: 0, scaled: 100 });
  });

  it('explains a larger disc on a smaller one', async () => {
    renderRound(sequentialPlanning);
    await waitForInput();

    fireEvent.press(screen.getAllByRole('button', { name: /peg: (medium|large)/ })[0]);
    await pressButton(/peg: small/);

    expect(screen.getByText('A disc cannot go on a smaller one.')).toBeOnTheScreen();
  });

  it('counts only the time spent on unpaused, unfinished puzzles', async () => {
    const round = renderRound(sequentialPlanning);
    await advanceTime(2000);
    round.setPaused(true);
    await advanceTime(5000);
    round.setPaused(false);

    await playSequentialPlanning('scored');

    // The player waits 300 ms for the input guard of each of the 3 puzzles.
    expect(round.getScore()?.durationMs).toBe(2900);
  });

  it('offers to skip only after 60 s', async () => {
    renderRound(sequentialPlanning);

    await advanceTime(59_900);
    expect(screen.queryByRole('button', { name: SKIP_LABEL })).toBeNull();

    await advanceTime(100);
    expect(screen.getByRole('button', { name: SKIP_LABEL })).toBeOnTheScreen();
  });

  it('adds 5 excess moves for a skipped puzzle', async () => {
    const round = renderRound(sequentialPlanning);
    await advanceTime(60_000);

    await pressButton(SKIP_LABEL);
    await advanceTime(FINISHED_DISPLAY_MS);
    await solvePuzzle();
    await solvePuzzle();

    expect(round.getScore()).toMatchObject({ rawValue: 5, scaled: 50 });
  });
});
