import { applyMove, areBoardsEqual, DISCS, findShortestMoves, findShortestSolutions } from './board';
import { createPuzzles, type Puzzle } from './stimuli';

const ROUNDS = Array.from({ length: 300 }, (_, seed) => createPuzzles({ round: 'scored', seed }));

function getDistinctValues(selectValue: (puzzle: Puzzle) => unknown): string[] {
  return [...new Set(ROUNDS.map((puzzles) => JSON.stringify(puzzles.map(selectValue))))];
}

describe('findShortestMoves', () => {
  it('moves a whole tower in 7 moves', () => {
    expect(findShortestMoves([0, 0, 0], [2, 2, 2])).toHaveLength(7);
  });

  it('returns moves that lead to the goal', () => {
    expect(findShortestMoves([0, 1, 2], [1, 1, 0]).reduce(applyMove, [0, 1, 2])).toEqual([1, 1, 0]);
  });
});

describe('createPuzzles', () => {
  it('needs 3, 5 and 7 moves for every seed', () => {
    expect(getDistinctValues(({ start, goal }) => findShortestMoves(start, goal).length)).toEqual(['[3,5,7]']);
  });

  it('records the minimum move count of each puzzle', () => {
    expect(getDistinctValues((puzzle) => puzzle.minimumMoveCount)).toEqual(['[3,5,7]']);
  });

  it('moves each disc equally often for every seed', () => {
    const moveCounts = getDistinctValues(({ start, goal }) => {
      const moves = findShortestMoves(start, goal);
      return DISCS.map((disc) => moves.filter((move) => move.disc === disc).length);
    });

    expect(moveCounts).toEqual(['[[2,1,0],[3,1,1],[4,2,1]]']);
  });

  it('has exactly 1 shortest solution for every seed', () => {
    const solutionCounts = getDistinctValues(
      ({ start, goal }) => findShortestSolutions(start).filter((other) => areBoardsEqual(other.goal, goal)).length,
    );

    expect(solutionCounts).toEqual(['[1,1,1]']);
  });

  it('puts the goal on 2 pegs for every seed', () => {
    expect(getDistinctValues(({ goal }) => new Set(goal).size)).toEqual(['[2,2,2]']);
  });

  it('varies the puzzles with the seed', () => {
    expect(getDistinctValues((puzzle) => puzzle).length).toBeGreaterThan(290);
  });

  it('repeats the puzzles for the same seed', () => {
    expect(createPuzzles({ round: 'scored', seed: 7 })).toEqual(ROUNDS[7]);
  });

  it('practises on 1 puzzle of 2 moves', () => {
    expect(createPuzzles({ round: 'practice', seed: 1 })).toMatchObject([{ minimumMoveCount: 2 }]);
  });
});
