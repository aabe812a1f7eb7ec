import type { Peg } from './board';
import { createPuzzleState, reducePuzzle, type PuzzleState } from './reducer';

/** Starts with a tower on peg 0 and taps 1 peg a second. The shortest solution is 0→2, 0→1, 2→1. */
function tapPegs(pegs: Peg[]): PuzzleState {
  return pegs.reduce(
    (state, peg, index) => reducePuzzle(state, { type: 'tap_peg', peg, elapsedMs: (index + 1) * 1000 }),
    createPuzzleState({ start: [0, 0, 0], goal: [1, 1, 0], minimumMoveCount: 3 }),
  );
}

describe('reducePuzzle', () => {
  it('lifts the top disc of the tapped peg', () => {
    expect(tapPegs([0]).liftedDisc).toBe(0);
  });

  it('records a drop on another peg as a move', () => {
    expect(tapPegs([0, 2]).trial.moves).toEqual([{ disc: 0, toPeg: 2, elapsedMs: 2000 }]);
  });

  it('puts a disc back on its own peg without a move', () => {
    expect(tapPegs([0, 0])).toMatchObject({ liftedDisc: null, trial: { moves: [], illegalMoveCount: 0 } });
  });

  it('explains a tap on an empty peg without an error', () => {
    expect(tapPegs([1])).toMatchObject({ notice: { reason: 'empty_peg' }, trial: { illegalMoveCount: 0 } });
  });

  it('counts a larger disc on a smaller one as an error and not as a move', () => {
    const { trial } = tapPegs([0, 2, 0, 2]);

    expect([trial.moves.length, trial.illegalMoveCount]).toEqual([1, 1]);
  });

  it('keeps the disc lifted after an illegal move', () => {
    expect(tapPegs([0, 2, 0, 2])).toMatchObject({ liftedDisc: 1, notice: { reason: 'illegal_move', peg: 2 } });
  });

  it('clears the notice at the next tap', () => {
    expect(tapPegs([0, 2, 0, 2, 1]).notice).toBeNull();
  });

  it('finishes at the move that matches the goal', () => {
    expect(tapPegs([0, 2, 0, 1, 2, 1])).toMatchObject({ isFinished: true, trial: { durationMs: 6000 } });
  });

  it('ignores taps after the goal is matched', () => {
    expect(tapPegs([0, 2, 0, 1, 2, 1, 1, 2])).toEqual(tapPegs([0, 2, 0, 1, 2, 1]));
  });

  it('finishes a skipped puzzle at the time of the skip', () => {
    const state = reducePuzzle(tapPegs([0, 2]), { type: 'skip', elapsedMs: 61_000 });

    expect(state).toMatchObject({ isFinished: true, trial: { isSkipped: true, durationMs: 61_000 } });
  });
});
