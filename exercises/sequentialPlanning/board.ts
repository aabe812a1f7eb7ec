/** Indices from left to right. */
export const PEGS = [0, 1, 2] as const;
/** Indices from smallest to largest. */
export const DISCS = [0, 1, 2] as const;

export type Peg = (typeof PEGS)[number];
export type Disc = (typeof DISCS)[number];

/** The peg of each disc, indexed by `Disc`. Discs that share a peg are stacked by size. */
export type Board = readonly Peg[];

export interface Move {
  disc: Disc;
  toPeg: Peg;
}

export interface Solution {
  goal: Board;
  moves: Move[];
}

export const ALL_BOARDS: readonly Board[] = PEGS.flatMap((smallPeg) =>
  PEGS.flatMap((mediumPeg) => PEGS.map((largePeg) => [smallPeg, mediumPeg, largePeg])),
);

/** The discs on `peg`, from top to bottom. */
export function getStack(board: Board, peg: Peg): Disc[] {
  return DISCS.filter((disc) => board[disc] === peg);
}

export function areBoardsEqual(first: Board, second: Board): boolean {
  return DISCS.every((disc) => first[disc] === second[disc]);
}

/** A move is legal when it changes the peg and no smaller disc is on either peg. */
export function isLegalMove(board: Board, { disc, toPeg }: Move): boolean {
  return board[disc] !== toPeg && board.slice(0, disc).every((peg) => peg !== board[disc] && peg !== toPeg);
}

export function applyMove(board: Board, move: Move): Board {
  return board.map((peg, disc) => (disc === move.disc ? move.toPeg : peg));
}

export function getLegalMoves(board: Board): Move[] {
  return DISCS.flatMap((disc) => PEGS.map((toPeg) => ({ disc, toPeg }))).filter((move) => isLegalMove(board, move));
}

/** Breadth-first search. Returns every shortest solution from `start` to every board; some goals have 2. */
export function findShortestSolutions(start: Board): Solution[] {
  const solutions: Solution[] = [];
  let frontier: Solution[] = [{ goal: start, moves: [] }];
  while (frontier.length > 0) {
    solutions.push(...frontier);
    frontier = frontier
      .flatMap(({ goal, moves }) =>
        getLegalMoves(goal).map((move) => ({ goal: applyMove(goal, move), moves: [...moves, move] })),
      )
      .filter((candidate) => !solutions.some(({ goal }) => areBoardsEqual(goal, candidate.goal)));
  }
  return solutions;
}

/** Every board is reachable from every other, so a solution always exists. */
export function findShortestMoves(start: Board, goal: Board): Move[] {
  const [solution] = findShortestSolutions(start).filter((candidate) => areBoardsEqual(candidate.goal, goal));
  return solution.moves;
}
