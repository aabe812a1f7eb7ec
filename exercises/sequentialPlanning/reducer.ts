import { applyMove, areBoardsEqual, getStack, isLegalMove, type Board, type Disc, type Move, type Peg } from './board';
import type { Puzzle } from './stimuli';

export const SKIP_AVAILABLE_AFTER_MS = 60_000;

/** Times count from the puzzle's onset and exclude pauses. */
export interface PlanningTrial extends Puzzle {
  moves: (Move & { elapsedMs: number })[];
  illegalMoveCount: number;
  durationMs: number;
  isSkipped: boolean;
}

export type PegNotice = 'empty_peg' | 'illegal_move';

export interface PuzzleState {
  trial: PlanningTrial;
  board: Board;
  liftedDisc: Disc | null;
  /** Why the last tap on `peg` had no effect. */
  notice: { reason: PegNotice; peg: Peg } | null;
  isFinished: boolean;
}

export type PuzzleAction = { type: 'tap_peg'; peg: Peg; elapsedMs: number } | { type: 'skip'; elapsedMs: number };

export function createPuzzleState(puzzle: Puzzle): PuzzleState {
  return {
    trial: { ...puzzle, moves: [], illegalMoveCount: 0, durationMs: 0, isSkipped: false },
    board: puzzle.start,
    liftedDisc: null,
    notice: null,
    isFinished: false,
  };
}

export function reducePuzzle(state: PuzzleState, action: PuzzleAction): PuzzleState {
  if (state.isFinished) return state;
  const nextState = { ...state, notice: null, trial: { ...state.trial, durationMs: action.elapsedMs } };
  if (action.type === 'skip') {
    return { ...nextState, liftedDisc: null, isFinished: true, trial: { ...nextState.trial, isSkipped: true } };
  }
  return state.liftedDisc === null
    ? liftDisc(nextState, action.peg)
    : dropDisc(nextState, { disc: state.liftedDisc, toPeg: action.peg }, action.elapsedMs);
}

function liftDisc(state: PuzzleState, peg: Peg): PuzzleState {
  const stack = getStack(state.board, peg);
  return stack.length === 0 ? { ...state, notice: { reason: 'empty_peg', peg } } : { ...state, liftedDisc: stack[0] };
}

function dropDisc(state: PuzzleState, move: Move, elapsedMs: number): PuzzleState {
  const { trial } = state;
  if (state.board[move.disc] === move.toPeg) return { ...state, liftedDisc: null };
  if (!isLegalMove(state.board, move)) {
    return {
      ...state,
      notice: { reason: 'illegal_move', peg: move.toPeg },
      trial: { ...trial, illegalMoveCount: trial.illegalMoveCount + 1 },
    };
  }
  const board = applyMove(state.board, move);
  return {
    ...state,
    board,
    liftedDisc: null,
    isFinished: areBoardsEqual(board, trial.goal),
    trial: { ...trial, moves: [...trial.moves, { ...move, elapsedMs }] },
  };
}
