import type { Round } from '@/types/exercise';

import {
  createDigitSpanState,
  getPhaseDurationMs,
  reduceDigitSpan,
  type DigitSpanAction,
  type DigitSpanState,
} from './reducer';
import { createDigitSpanStimuli } from './stimuli';

const END_PHASE: DigitSpanAction = { type: 'phase_ended' };

function createState(round: Round = 'scored') {
  return createDigitSpanState(createDigitSpanStimuli({ round, seed: 1 }));
}

function advanceToRecall(state: DigitSpanState): DigitSpanState {
  return state.phase === 'recall' ? state : advanceToRecall(reduceDigitSpan(state, END_PHASE));
}

function enterDigits(state: DigitSpanState, digits: number[]) {
  return digits.reduce(
    (current, digit) => reduceDigitSpan(current, { type: 'digit_entered', digit }),
    advanceToRecall(state),
  );
}

/** A failure is the sequence entered in reverse. */
function playTrials(outcomes: ('success' | 'failure')[], round?: Round) {
  return outcomes.reduce((state, outcome) => {
    const digits = outcome === 'success' ? state.sequence : [...state.sequence].reverse();
    return reduceDigitSpan(enterDigits(state, digits), { type: 'confirmed', responseMs: 2000 });
  }, createState(round));
}

function getLengths({ trials }: DigitSpanState) {
  return trials.map((trial) => trial.sequence.length);
}

describe('reduceDigitSpan', () => {
  it('shows one digit a second, with a gap', () => {
    const digitState = reduceDigitSpan(createState(), END_PHASE);
    const gapState = reduceDigitSpan(digitState, END_PHASE);

    expect([digitState, gapState].map(getPhaseDurationMs)).toEqual([750, 250]);
  });

  it('starts at length 3 and advances after one success', () => {
    expect(getLengths(playTrials(['success', 'success']))).toEqual([3, 4]);
  });

  it('gives a second try with a new sequence after a failure', () => {
    const state = playTrials(['failure']);

    expect(state.sequence).toHaveLength(3);
    expect(state.sequence).not.toEqual(state.trials[0].sequence);
  });

  it('finishes after 2 failures at one length', () => {
    expect(playTrials(['success', 'failure', 'failure']).phase).toBe('finished');
  });

  it('continues after 2 failures at different lengths', () => {
    expect(playTrials(['failure', 'success', 'failure']).phase).toBe('lead_in');
  });

  it('finishes after a success at length 9', () => {
    const state = playTrials(Array(7).fill('success'));

    expect([state.phase, getLengths(state)]).toEqual(['finished', [3, 4, 5, 6, 7, 8, 9]]);
  });

  it.each(['success', 'failure'] as const)('finishes a practice round after one %s', (outcome) => {
    expect(playTrials([outcome], 'practice').phase).toBe('finished');
  });

  it('accepts no more digits than the sequence has', () => {
    expect(enterDigits(createState(), [1, 2, 3, 4]).response).toEqual([1, 2, 3]);
  });

  it('deletes the last digit', () => {
    expect(reduceDigitSpan(enterDigits(createState(), [1, 2]), { type: 'digit_deleted' }).response).toEqual([1]);
  });

  it('ignores a second confirmation', () => {
    expect(reduceDigitSpan(playTrials(['success']), { type: 'confirmed', responseMs: 2100 }).trials).toHaveLength(1);
  });

  it('replaces a sequence that a pause interrupts, without using up a try', () => {
    const digitState = reduceDigitSpan(createState(), END_PHASE);

    const state = reduceDigitSpan(digitState, { type: 'paused' });

    expect(state).toMatchObject({ phase: 'lead_in', trials: [] });
    expect(state.sequence).not.toEqual(digitState.sequence);
  });

  it('keeps the entered digits through a pause', () => {
    expect(reduceDigitSpan(enterDigits(createState(), [1, 2]), { type: 'paused' }).response).toEqual([1, 2]);
  });
});
