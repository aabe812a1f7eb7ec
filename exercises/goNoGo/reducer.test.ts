import type { PhaseAction, TouchAction } from '@/exercises/timing/actions';

import { createGoNoGoState, getPhaseDurationMs, reduceGoNoGo } from './reducer';
import { createGoNoGoStimuli, type GoNoGoStimuli } from './stimuli';

type Action = PhaseAction | TouchAction;

const ONSET_MS = 10_000;
const END_PHASE: Action = { type: 'phase_ended' };
const SHOW_SIGNAL: Action[] = [END_PHASE, { type: 'phase_started', onsetMs: ONSET_MS }];
const TWO_SIGNALS: GoNoGoStimuli = { seed: 1, signals: ['go', 'no_go'], gapsMs: [900, 1100] };

function createTouch(latencyMs: number): Action {
  return { type: 'touched', timestampMs: ONSET_MS + latencyMs };
}

/** Starts in the gap after the lead-in. */
function applyActions(actions: Action[], stimuli = TWO_SIGNALS) {
  return [END_PHASE, ...actions].reduce(reduceGoNoGo, createGoNoGoState(stimuli));
}

describe('reduceGoNoGo', () => {
  it('shows a signal for up to 1,500 ms', () => {
    expect(getPhaseDurationMs(applyActions(SHOW_SIGNAL))).toBe(1500);
  });

  it('records a touch with its latency', () => {
    expect(applyActions([...SHOW_SIGNAL, createTouch(410)]).trials).toEqual([
      { signal: 'go', gapMs: 900, latencyMs: 410 },
    ]);
  });

  it('records no latency when the window ends without a touch', () => {
    expect(applyActions([...SHOW_SIGNAL, END_PHASE]).trials).toEqual([{ signal: 'go', gapMs: 900, latencyMs: null }]);
  });

  it('ignores a touch before the first signal', () => {
    expect(applyActions([createTouch(-300)]).trials).toEqual([]);
  });

  it('ignores a touch made before the onset and delivered after it', () => {
    expect(applyActions([...SHOW_SIGNAL, createTouch(-10)]).trials).toEqual([]);
  });

  it.each([
    [1500, 1500],
    [1501, null],
  ])('records a touch made at %d ms and delivered in the gap as %s', (latencyMs, expectedLatencyMs) => {
    expect(applyActions([...SHOW_SIGNAL, END_PHASE, createTouch(latencyMs)]).trials).toMatchObject([
      { latencyMs: expectedLatencyMs },
    ]);
  });

  it('ignores the second touch of a double tap', () => {
    expect(applyActions([...SHOW_SIGNAL, createTouch(400), createTouch(520)]).trials).toMatchObject([
      { latencyMs: 400 },
    ]);
  });

  it('records nothing for a signal that a pause interrupts', () => {
    expect(applyActions([...SHOW_SIGNAL, { type: 'paused' }])).toMatchObject({ phase: 'gap', trials: [] });
  });

  it('reorders the remaining signals when a pause interrupts one', () => {
    const stimuli = createGoNoGoStimuli({ round: 'scored', seed: 1 });

    expect(applyActions([...SHOW_SIGNAL, { type: 'paused' }], stimuli).stimuli.signals).not.toEqual(stimuli.signals);
  });

  it('finishes after the gap that follows the last signal', () => {
    expect(applyActions([...SHOW_SIGNAL, END_PHASE, ...SHOW_SIGNAL, END_PHASE, END_PHASE]).phase).toBe('finished');
  });
});
