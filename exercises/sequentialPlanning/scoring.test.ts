import * as fc from 'fast-check';

import { applyMove, findShortestMoves, getLegalMoves, type Board, type Move } from './board';
import type { PlanningTrial } from './reducer';
import { countExcessMoves, getPlanningFeedback, scorePlanning } from './scoring';

const START: Board = [0, 0, 0];
const GOAL: Board = [1, 1, 0];
const OPTIMAL_MOVES = findShortestMoves(START, GOAL);
const MOVES_WITH_DETOUR: Move[] = [{ disc: 0, toPeg: 1 }, ...OPTIMAL_MOVES];

function buildTrial(moves: Move[], overrides: Partial<PlanningTrial> = {}): PlanningTrial {
  return {
    start: START,
    goal: GOAL,
    minimumMoveCount: 3,
    moves: moves.map((move) => ({ ...move, elapsedMs: 0 })),
    illegalMoveCount: 0,
    durationMs: 10_000,
    isSkipped: false,
    ...overrides,
  };
}

describe('scorePlanning', () => {
  it('scores 100 for optimal solutions within 60 s', () => {
    expect(scorePlanning([buildTrial(OPTIMAL_MOVES), buildTrial(OPTIMAL_MOVES)])).toEqual({
      rawValue: 0,
      rawUnit: 'count',
      errors: 0,
      scaled: 100,
      durationMs: 20_000,
    });
  });

  it('subtracts 10 points for each excess move', () => {
    const score = scorePlanning([buildTrial(MOVES_WITH_DETOUR), buildTrial(MOVES_WITH_DETOUR)]);

    expect(score).toMatchObject({ rawValue: 2, scaled: 80 });
  });

  it.each([
    [64_999, 100],
    [65_000, 99],
    [112_000, 90],
    [900_000, 0],
  ])('scores a total of %i ms as %i', (totalMs, expectedScore) => {
    const trial = buildTrial(OPTIMAL_MOVES, { durationMs: totalMs / 2 });

    expect(scorePlanning([trial, trial]).scaled).toBe(expectedScore);
  });

  it('reports illegal moves as errors without a penalty', () => {
    const score = scorePlanning([buildTrial(OPTIMAL_MOVES, { illegalMoveCount: 2 })]);

    expect(score).toMatchObject({ errors: 2, scaled: 100 });
  });
});

describe('countExcessMoves for a skipped puzzle', () => {
  it('is 5 when no move was made', () => {
    expect(countExcessMoves(buildTrial([], { isSkipped: true }))).toBe(5);
  });

  it('adds 5 to the excess moves already made', () => {
    expect(countExcessMoves(buildTrial([{ disc: 0, toPeg: 1 }], { isSkipped: true }))).toBe(6);
  });

  it('is always 5 more than for finishing optimally from the same board', () => {
    const property = fc.property(fc.array(fc.nat(), { maxLength: 20 }), (moveChoices) => {
      const moves: Move[] = [];
      for (const choice of moveChoices) {
        const legalMoves = getLegalMoves(moves.reduce(applyMove, START));
        moves.push(legalMoves[choice % legalMoves.length]);
      }
      const solvedMoves = [...moves, ...findShortestMoves(moves.reduce(applyMove, START), GOAL)];

      expect(countExcessMoves(buildTrial(moves, { isSkipped: true }))).toBe(solvedMoves.length - 3 + 5);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('getPlanningFeedback', () => {
  it('is successful for the shortest solution', () => {
    expect(getPlanningFeedback([buildTrial(OPTIMAL_MOVES)]).isSuccessful).toBe(true);
  });

  it('names the minimum after a longer solution', () => {
    expect(getPlanningFeedback([buildTrial(MOVES_WITH_DETOUR)]).message).toContain('4 moves. It can be done in 3');
  });

  it('is unsuccessful after a skip', () => {
    expect(getPlanningFeedback([buildTrial([], { isSkipped: true })]).isSuccessful).toBe(false);
  });
});
