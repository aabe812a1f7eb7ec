import type { PhaseAction, TouchAction } from '@/exercises/timing/actions';

import type { ReactionStimuli } from './stimuli';

const RESPONSE_TIMEOUT_MS = 3000;
const MIN_REACTION_MS = 100;
const MAX_REPEAT_COUNT = 5;
/** Touches are ignored between trials, so a double tap is not a false start. The longer intervals show a message. */
const INTERVALS_MS = { response: 400, false_start: 1200, timeout: 1200 };

export type ReactionOutcome = keyof typeof INTERVALS_MS;

export interface ReactionTrial {
  delayMs: number;
  outcome: ReactionOutcome;
  /** From the onset to the touch. Null without a touch, or for a touch before the onset. */
  latencyMs: number | null;
  /** The value that enters the median. Null for a false start that was repeated. */
  reactionMs: number | null;
}

export interface ReactionState {
  stimuli: ReactionStimuli;
  phase: 'waiting' | 'stimulus' | 'interval' | 'finished';
  /** Index into `stimuli.delaysMs`. Repeats and pauses advance it too. */
  attemptIndex: number;
  onsetMs: number | null;
  trials: ReactionTrial[];
}

export function createReactionState(stimuli: ReactionStimuli): ReactionState {
  return { stimuli, phase: 'waiting', attemptIndex: 0, onsetMs: null, trials: [] };
}

export function reduceReaction(state: ReactionState, action: PhaseAction | TouchAction): ReactionState {
  switch (action.type) {
    case 'phase_started':
      return state.phase === 'stimulus' ? { ...state, onsetMs: action.onsetMs } : state;
    case 'phase_ended':
      return endPhase(state);
    case 'touched':
      return applyTouch(state, action.timestampMs);
    case 'paused':
      return state.phase === 'waiting' || state.phase === 'stimulus' ? startNextAttempt(state) : state;
  }
}

export function getPhaseDurationMs(state: ReactionState): number | null {
  if (state.phase === 'finished') return null;
  if (state.phase === 'waiting') return getDelayMs(state);
  const outcome = getIntervalOutcome(state);
  return outcome === null ? RESPONSE_TIMEOUT_MS : INTERVALS_MS[outcome];
}

/** The outcome of the trial that has just ended. Null outside the interval. */
export function getIntervalOutcome({ phase, trials }: ReactionState): ReactionOutcome | null {
  return phase === 'interval' ? trials[trials.length - 1].outcome : null;
}

/** 1-based. The interval belongs to the trial before it. */
export function getTrialNumber({ phase, trials }: ReactionState): number {
  const isTrialOpen = phase === 'waiting' || phase === 'stimulus';
  return countCompletedTrials(isTrialOpen ? trials : trials.slice(0, -1)) + 1;
}

function countCompletedTrials(trials: ReactionTrial[]): number {
  return trials.filter((trial) => trial.reactionMs !== null).length;
}

function endPhase(state: ReactionState): ReactionState {
  switch (state.phase) {
    case 'waiting':
      return { ...state, phase: 'stimulus' };
    case 'stimulus':
      return recordTrial(state, { outcome: 'timeout', latencyMs: null, reactionMs: RESPONSE_TIMEOUT_MS });
    case 'interval':
      return countCompletedTrials(state.trials) === state.stimuli.trialCount
        ? { ...state, phase: 'finished' }
        : startNextAttempt(state);
    case 'finished':
      return state;
  }
}

function applyTouch(state: ReactionState, timestampMs: number): ReactionState {
  const latencyMs = state.onsetMs === null || timestampMs < state.onsetMs ? null : timestampMs - state.onsetMs;
  if (latencyMs !== null && latencyMs > RESPONSE_TIMEOUT_MS) return state;

  if (state.phase === 'waiting' || state.phase === 'stimulus') return recordTouch(state, latencyMs);
  // The touch was made before the timeout and delivered after it, so it replaces the timeout.
  if (getIntervalOutcome(state) === 'timeout') {
    return recordTouch({ ...state, trials: state.trials.slice(0, -1) }, latencyMs);
  }
  return state;
}

function recordTouch(state: ReactionState, latencyMs: number | null): ReactionState {
  if (latencyMs !== null && latencyMs >= MIN_REACTION_MS) {
    return recordTrial(state, { outcome: 'response', latencyMs, reactionMs: latencyMs });
  }
  const repeatCount = state.trials.length - countCompletedTrials(state.trials);
  const reactionMs = repeatCount < MAX_REPEAT_COUNT ? null : RESPONSE_TIMEOUT_MS;
  return recordTrial(state, { outcome: 'false_start', latencyMs, reactionMs });
}

function recordTrial(state: ReactionState, response: Omit<ReactionTrial, 'delayMs'>): ReactionState {
  return { ...state, phase: 'interval', trials: [...state.trials, { delayMs: getDelayMs(state), ...response }] };
}

function startNextAttempt(state: ReactionState): ReactionState {
  return { ...state, phase: 'waiting', attemptIndex: state.attemptIndex + 1, onsetMs: null };
}

function getDelayMs({ stimuli, attemptIndex }: ReactionState): number {
  return stimuli.delaysMs[attemptIndex % stimuli.delaysMs.length];
}
