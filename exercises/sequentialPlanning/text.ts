import { getStack, PEGS, type Board, type Disc, type Peg } from './board';

const PEG_NAMES = ['Left peg', 'Middle peg', 'Right peg'];
const DISC_NAMES = ['small', 'medium', 'large'];

/** "Left peg: small disc on large disc" */
function describePeg(board: Board, peg: Peg, liftedDisc: Disc | null): string {
  const stack = getStack(board, peg);
  const restingDiscs = stack.filter((disc) => disc !== liftedDisc).map((disc) => `${DISC_NAMES[disc]} disc`);
  const lifted = stack[0] === liftedDisc ? `, ${DISC_NAMES[stack[0]]} disc lifted` : '';
  return `${PEG_NAMES[peg]}: ${restingDiscs.join(' on ') || 'empty'}${lifted}`;
}

export const PLANNING_TEXT = {
  steps: [
    'Match the goal in the fewest moves.',
    'Tap a peg to lift a disc, then another to drop it.',
    'A disc cannot go on a smaller one.',
  ],
  title: 'Match the goal',
  practiceProgress: 'Practice',
  formatProgress: (puzzleNumber: number, puzzleCount: number) => `Puzzle ${puzzleNumber} of ${puzzleCount}`,
  formatSubtitle: (progress: string) => `${progress}. Use the fewest moves.`,
  goal: 'Goal',
  describePeg,
  describeGoal: (goal: Board) => `Goal. ${PEGS.map((peg) => describePeg(goal, peg, null)).join('. ')}`,
  hints: {
    lift: 'Tap a peg to lift its top disc.',
    drop: 'Now tap the peg to move it to.',
    empty_peg: 'That peg is empty. Tap one with a disc.',
    illegal_move: 'A disc cannot go on a smaller one.',
    solved: 'That matches the goal.',
    skipped: 'Puzzle skipped.',
  },
  skip: 'Skip this puzzle',
  practiceOptimal: 'You matched the goal in the fewest moves. Three puzzles follow, each a little longer.',
  practiceSkipped: 'Tap a peg to lift its top disc, then tap another peg, until your pegs look like the goal.',
  formatPracticeExcess: (moveCount: number, minimumMoveCount: number) =>
    `You matched the goal in ${moveCount} moves. It can be done in ${minimumMoveCount}, so plan before you start.`,
};
