import type { PhaseAction } from '@/exercises/timing/actions';

import { createDigitSequence, MIN_SEQUENCE_LENGTH, type DigitSpanStimuli } from './stimuli';

/** A digit and the gap after it take 1 second together. */
const PHASE_DURATIONS_MS = { lead_in: 1200, digit: 750, gap: 250 };

export interface DigitSpanTrial {
  sequence: number[];
  response: number[];
  /** From the keypad's appearance to the confirmation, without pauses. */
  responseMs: number;
}

export interface DigitSpanState {
  stimuli: DigitSpanStimuli;
  phase: 'lead_in' | 'digit' | 'gap' | 'recall' | 'finished';
  /** Counts the sequences started, including those that a pause discarded. */
  sequenceIndex: number;
  sequence: number[];
  digitIndex: number;
  response: number[];
  trials: DigitSpanTrial[];
}

export type DigitSpanAction =
  | PhaseAction
  | { type: 'digit_entered'; digit: number }
  | { type: 'digit_deleted' }
  | { type: 'confirmed'; responseMs: number };

export function createDigitSpanState(stimuli: DigitSpanStimuli): DigitSpanState {
  return { stimuli, trials: [], ...createPresentation(stimuli, 0, MIN_SEQUENCE_LENGTH) };
}

export function reduceDigitSpan(state: DigitSpanState, action: DigitSpanAction): DigitSpanState {
  const { phase, sequence, response } = state;
  switch (action.type) {
    case 'phase_started':
      return state;
    case 'phase_ended':
      return endPhase(state);
    case 'digit_entered':
      return phase === 'recall' && response.length < sequence.length
        ? { ...state, response: [...response, action.digit] }
        : state;
    case 'digit_deleted':
      return { ...state, response: response.slice(0, -1) };
    case 'confirmed':
      return phase === 'recall' ? recordTrial(state, action.responseMs) : state;
    case 'paused':
      return phase === 'digit' || phase === 'gap' ? startNextSequence(state, sequence.length) : state;
  }
}

/** Null for a phase without a time limit. */
export function getPhaseDurationMs({ phase }: DigitSpanState): number | null {
  return phase === 'recall' || phase === 'finished' ? null : PHASE_DURATIONS_MS[phase];
}

export function isTrialCorrect({ sequence, response }: DigitSpanTrial): boolean {
  return sequence.every((digit, index) => digit === response[index]);
}

function endPhase(state: DigitSpanState): DigitSpanState {
  switch (state.phase) {
    case 'lead_in':
      return { ...state, phase: 'digit' };
    case 'digit':
      return { ...state, phase: 'gap' };
    case 'gap':
      return state.digitIndex === state.sequence.length - 1
        ? { ...state, phase: 'recall' }
        : { ...state, phase: 'digit', digitIndex: state.digitIndex + 1 };
    default:
      return state;
  }
}

function recordTrial(state: DigitSpanState, responseMs: number): DigitSpanState {
  const { stimuli, sequence, response } = state;
  const trial = { sequence, response, responseMs };
  const trials = [...state.trials, trial];
  const nextLength = isTrialCorrect(trial) ? sequence.length + 1 : sequence.length;
  // A success always advances the length, so every recorded trial at nextLength is a failure.
  const failureCount = trials.filter((recorded) => recorded.sequence.length === nextLength).length;

  return nextLength > stimuli.maxLength || failureCount === stimuli.maxFailureCount
    ? { ...state, trials, phase: 'finished' }
    : startNextSequence({ ...state, trials }, nextLength);
}

function startNextSequence(state: DigitSpanState, length: number): DigitSpanState {
  return { ...state, ...createPresentation(state.stimuli, state.sequenceIndex + 1, length) };
}

function createPresentation(
  stimuli: DigitSpanStimuli,
  sequenceIndex: number,
  length: number,
): Omit<DigitSpanState, 'stimuli' | 'trials'> {
  const sequence = createDigitSequence(stimuli.seed + sequenceIndex, length);
  return { phase: 'lead_in', sequenceIndex, sequence, digitIndex: 0, response: [] };
}
