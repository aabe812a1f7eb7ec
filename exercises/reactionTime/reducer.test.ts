import type { PhaseAction, TouchAction } from '@/exercises/timing/actions';

import { createReactionState, getPhaseDurationMs, reduceReaction } from './reducer';

type Action = PhaseAction | TouchAction;

const ONSET_MS = 10_000;
const END_PHASE: Action = { type: 'phase_ended' };
const PAUSE: Action = { type: 'paused' };
const SHOW_CIRCLE: Action[] = [END_PHASE, { type: 'phase_started', onsetMs: ONSET_MS }];

function createTouch(latencyMs: number): Action {
  return { type: 'touched', timestampMs: ONSET_MS + latencyMs };
}

function applyActions(actions: Action[]) {
  return actions.reduce(reduceReaction, createReactionState({ trialCount: 2, delaysMs: [1000, 2000, 3000] }));
}

describe('reduceReaction', () => {
  it('records the time from the onset to the touch', () => {
    const { trials } = applyActions([...SHOW_CIRCLE, createTouch(320)]);

    expect(trials).toEqual([{ delayMs: 1000, outcome: 'response', latencyMs: 320, reactionMs: 320 }]);
  });

  it.each([
    [-20, 'false_start'],
    [99, 'false_start'],
    [100, 'response'],
    [3000, 'response'],
  ])('classifies a touch %d ms after the onset as a %s', (latencyMs, outcome) => {
    expect(applyActions([...SHOW_CIRCLE, createTouch(latencyMs)]).trials[0].outcome).toBe(outcome);
  });

  it('records a touch before the circle as a false start without a time', () => {
    const { trials } = applyActions([createTouch(-500)]);

    expect(trials).toEqual([{ delayMs: 1000, outcome: 'false_start', latencyMs: null, reactionMs: null }]);
  });

  it('repeats a false start with a fresh delay', () => {
    const state = applyActions([createTouch(-500), END_PHASE]);

    expect([state.phase, getPhaseDurationMs(state)]).toEqual(['waiting', 2000]);
  });

  it('records 3,000 ms for a false start after 5 repeats', () => {
    const { trials } = applyActions(Array.from({ length: 6 }, () => [createTouch(-500), END_PHASE]).flat());

    expect(trials.map((trial) => trial.reactionMs)).toEqual([null, null, null, null, null, 3000]);
  });

  it('records 3,000 ms without a touch', () => {
    const { trials } = applyActions([...SHOW_CIRCLE, END_PHASE]);

    expect(trials).toEqual([{ delayMs: 1000, outcome: 'timeout', latencyMs: null, reactionMs: 3000 }]);
  });

  it('counts a touch made before the timeout and delivered after it', () => {
    const { trials } = applyActions([...SHOW_CIRCLE, END_PHASE, createTouch(2900)]);

    expect(trials).toEqual([{ delayMs: 1000, outcome: 'response', latencyMs: 2900, reactionMs: 2900 }]);
  });

  it('ignores a touch made after the timeout', () => {
    expect(applyActions([...SHOW_CIRCLE, END_PHASE, createTouch(3001)]).trials).toMatchObject([{ outcome: 'timeout' }]);
  });

  it('ignores the second touch of a double tap', () => {
    expect(applyActions([...SHOW_CIRCLE, createTouch(300), createTouch(420)]).trials).toMatchObject([
      { reactionMs: 300 },
    ]);
  });

  it('replaces a circle that a pause interrupts, and records nothing', () => {
    const state = applyActions([...SHOW_CIRCLE, PAUSE]);

    expect([state.phase, getPhaseDurationMs(state), state.trials]).toEqual(['waiting', 2000, []]);
  });

  it('keeps finished trials through a pause', () => {
    expect(applyActions([...SHOW_CIRCLE, createTouch(300), END_PHASE, PAUSE]).trials).toHaveLength(1);
  });

  it('finishes after the interval that follows the last trial', () => {
    const trial = [...SHOW_CIRCLE, createTouch(300), END_PHASE];

    expect(applyActions([...trial, ...trial]).phase).toBe('finished');
  });
});
