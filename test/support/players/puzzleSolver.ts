import { applyMove, findShortestMoves, PEGS, type Board } from '@/exercises/sequentialPlanning/board';

export const PEG_NAME_PATTERNS = [/^Left peg/, /^Middle peg/, /^Right peg/];
export const GOAL_NAME_PATTERN = /^Goal\./;

function parseBoard(pegLabels: string[]): Board {
  return ['small', 'medium', 'large'].flatMap((size) => PEGS.filter((peg) => pegLabels[peg].includes(size)));
}

/** From the accessibility labels of the 3 pegs and the goal, returns the names of the pegs to tap, in order. */
export function planPegTaps(pegLabels: string[], goalLabel: string): RegExp[] {
  const start = parseBoard(pegLabels);
  const moves = findShortestMoves(start, parseBoard(goalLabel.split('. ').slice(1)));
  return moves.flatMap((move, index) => {
    const fromPeg = moves.slice(0, index).reduce(applyMove, start)[move.disc];
    return [PEG_NAME_PATTERNS[fromPeg], PEG_NAME_PATTERNS[move.toPeg]];
  });
}
