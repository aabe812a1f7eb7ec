import { createRandom, type Random } from '@/lib/random';
import type { RoundContext } from '@/types/exercise';

import { ALL_BOARDS, areBoardsEqual, DISCS, findShortestSolutions, type Board, type Solution } from './board';

export interface Puzzle {
  start: Board;
  goal: Board;
  minimumMoveCount: number;
}

/** How often each disc moves in the shortest solution, indexed by `Disc`. */
type Level = readonly number[];

const PRACTICE_LEVELS: Level[] = [[1, 1, 0]];
const SCORED_LEVELS: Level[] = [
  [2, 1, 0],
  [3, 1, 1],
  [4, 2, 1],
];

/** A goal on 1 peg shows the order in which to place the discs, and a goal on 3 pegs does not. */
const GOAL_PEG_COUNT = 2;

/**
 * The puzzles of a level are equally difficult: each has exactly 1 shortest solution, the same number of moves of each
 * disc, and a goal on `GOAL_PEG_COUNT` pegs.
 */
export function createPuzzles({ round, seed }: Pick<RoundContext, 'round' | 'seed'>): Puzzle[] {
  const random = createRandom(seed);
  return (round === 'practice' ? PRACTICE_LEVELS : SCORED_LEVELS).map((level) => createPuzzle(level, random));
}

function createPuzzle(level: Level, random: Random): Puzzle {
  for (const start of random.shuffleItems(ALL_BOARDS)) {
    const solutions = findShortestSolutions(start);
    const candidates = solutions.filter((solution) => matchesLevel(solution, level) && isUnique(solution, solutions));
    if (candidates.length > 0) {
      const { goal, moves } = random.pickItem(candidates);
      return { start, goal, minimumMoveCount: moves.length };
    }
  }
  throw new RangeError(`No puzzle exists for level [${level.join(', ')}]`);
}

function matchesLevel({ goal, moves }: Solution, level: Level): boolean {
  return (
    new Set(goal).size === GOAL_PEG_COUNT &&
    DISCS.every((disc) => moves.filter((move) => move.disc === disc).length === level[disc])
  );
}

function isUnique(solution: Solution, solutions: Solution[]): boolean {
  return solutions.every((other) => other === solution || !areBoardsEqual(other.goal, solution.goal));
}
