import type { TrailNode, TrailPart, TrailStimuli } from './stimuli';

export interface TrailTap {
  nodeIndex: number;
  /** From the board's appearance, without pauses. */
  elapsedMs: number;
  isCorrect: boolean;
}

/** A round has one trial: the whole trail. */
export interface TrailTrial {
  part: TrailPart;
  nodes: TrailNode[];
  taps: TrailTap[];
  dragCount: number;
  isTimedOut: boolean;
}

export interface TrailState {
  stimuli: TrailStimuli;
  phase: 'running' | 'completed' | 'timed_out';
  /** Also the index of the next node. */
  visitedCount: number;
  taps: TrailTap[];
  dragCount: number;
  /** The mistake to point out. The next correct tap clears it. */
  mistake: { type: 'wrong_node'; nodeIndex: number } | { type: 'drag' } | null;
}

export type TrailAction =
  { type: 'node_tapped'; nodeIndex: number; elapsedMs: number } | { type: 'dragged' } | { type: 'timed_out' };

export function createTrailState(stimuli: TrailStimuli): TrailState {
  return { stimuli, phase: 'running', visitedCount: 0, taps: [], dragCount: 0, mistake: null };
}

export function reduceTrail(state: TrailState, action: TrailAction): TrailState {
  if (state.phase !== 'running') return state;
  switch (action.type) {
    case 'node_tapped':
      return applyTap(state, action.nodeIndex, action.elapsedMs);
    case 'dragged':
      return { ...state, dragCount: state.dragCount + 1, mistake: { type: 'drag' } };
    case 'timed_out':
      return { ...state, phase: 'timed_out', mistake: null };
  }
}

export function createTrailTrial({ stimuli, phase, taps, dragCount }: TrailState, nodes: TrailNode[]): TrailTrial {
  return { part: stimuli.part, nodes, taps, dragCount, isTimedOut: phase === 'timed_out' };
}

function applyTap(state: TrailState, nodeIndex: number, elapsedMs: number): TrailState {
  if (nodeIndex < state.visitedCount) return state;

  const isCorrect = nodeIndex === state.visitedCount;
  const taps = [...state.taps, { nodeIndex, elapsedMs, isCorrect }];
  if (!isCorrect) return { ...state, taps, mistake: { type: 'wrong_node', nodeIndex } };

  const visitedCount = state.visitedCount + 1;
  const phase = visitedCount === state.stimuli.labels.length ? 'completed' : 'running';
  return { ...state, phase, visitedCount, taps, mistake: null };
}
