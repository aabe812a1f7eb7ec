import type { PhaseAction, TouchAction } from '@/exercises/timing/actions';

import { reshuffleStimuli, type GoNoGoStimuli, type Signal } from './stimuli';

const RESPONSE_WINDOW_MS = 1500;
const LEAD_IN_MS = 800;
/** Follows the last trial, so that a touch delivered late still counts. */
const FINAL_GAP_MS = 500;

export interface GoNoGoTrial {
  signal: Signal;
  gapMs: number;
  /** From the onset to the touch. Null without a touch in the response window. */
  latencyMs: number | null;
}

export interface GoNoGoState {
  stimuli: GoNoGoStimuli;
  phase: 'lead_in' | 'gap' | 'stimulus' | 'finished';
  /** The onset of the current signal, or in a gap that of the previous one. */
  onsetMs: number | null;
  trials: GoNoGoTrial[];
}

export function createGoNoGoState(stimuli: GoNoGoStimuli): GoNoGoState {
  return { stimuli, phase: 'lead_in', onsetMs: null, trials: [] };
}

export function reduceGoNoGo(state: GoNoGoState, action: PhaseAction | TouchAction): GoNoGoState {
  switch (action.type) {
    case 'phase_started':
      return state.phase === 'stimulus' ? { ...state, onsetMs: action.onsetMs } : state;
    case 'phase_ended':
      return endPhase(state);
    case 'touched':
      return applyTouch(state, action.timestampMs);
    case 'paused':
      return state.phase === 'stimulus'
        ? { ...state, phase: 'gap', onsetMs: null, stimuli: reshuffleStimuli(state.stimuli, state.trials.length) }
        : state;
  }
}

export function getPhaseDurationMs({ phase, stimuli, trials }: GoNoGoState): number | null {
  if (phase === 'finished') return null;
  if (phase === 'lead_in') return LEAD_IN_MS;
  if (phase === 'stimulus') return RESPONSE_WINDOW_MS;
  return stimuli.gapsMs[trials.length] ?? FINAL_GAP_MS;
}

function endPhase(state: GoNoGoState): GoNoGoState {
  switch (state.phase) {
    case 'lead_in':
      return { ...state, phase: 'gap' };
    case 'gap':
      return {
        ...state,
        phase: state.trials.length === state.stimuli.signals.length ? 'finished' : 'stimulus',
        onsetMs: null,
      };
    case 'stimulus':
      return recordTrial(state, null);
    case 'finished':
      return state;
  }
}

function applyTouch(state: GoNoGoState, timestampMs: number): GoNoGoState {
  if (state.onsetMs === null) return state;
  const latencyMs = timestampMs - state.onsetMs;
  if (latencyMs < 0 || latencyMs > RESPONSE_WINDOW_MS) return state;

  if (state.phase === 'stimulus') return recordTrial(state, latencyMs);
  // The touch was made in the response window and delivered after it, so it replaces the missing response.
  if (state.trials[state.trials.length - 1].latencyMs === null) {
    return recordTrial({ ...state, trials: state.trials.slice(0, -1) }, latencyMs);
  }
  return state;
}

function recordTrial(state: GoNoGoState, latencyMs: number | null): GoNoGoState {
  const { stimuli, trials } = state;
  const trial = { signal: stimuli.signals[trials.length], gapMs: stimuli.gapsMs[trials.length], latencyMs };
  return { ...state, phase: 'gap', trials: [...trials, trial] };
}
