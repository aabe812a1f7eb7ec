import * as fc from 'fast-check';

import { createGoNoGoStimuli, reshuffleStimuli, type GoNoGoStimuli } from './stimuli';

const scoredStimuli = fc.nat().map((seed) => createGoNoGoStimuli({ round: 'scored', seed }));
const reshuffledStimuli = fc
  .tuple(scoredStimuli, fc.nat(19))
  .map(([stimuli, startIndex]) => reshuffleStimuli(stimuli, startIndex));

/** One letter a signal: G for green, R for red. */
function formatSignals({ signals }: GoNoGoStimuli): string {
  return signals.map((signal) => (signal === 'go' ? 'G' : 'R')).join('');
}

describe.each([
  ['a new sequence', scoredStimuli],
  ['a sequence reshuffled after a pause', reshuffledStimuli],
])('%s', (_, arbitraryStimuli) => {
  const samples = fc.sample(arbitraryStimuli, { seed: 1, numRuns: 500 });

  it('has 14 green and 6 red signals', () => {
    const sortedSignals = samples.map((stimuli) => [...formatSignals(stimuli)].sort().join(''));

    expect(new Set(sortedSignals)).toEqual(new Set(['GGGGGGGGGGGGGGRRRRRR']));
  });

  it('never starts with red', () => {
    expect(samples.map(formatSignals).filter((signals) => signals.startsWith('R'))).toEqual([]);
  });

  it('never has 3 red signals in a row', () => {
    expect(samples.map(formatSignals).filter((signals) => signals.includes('RRR'))).toEqual([]);
  });

  it('keeps every gap between 800 and 1,200 ms', () => {
    expect(samples.flatMap(({ gapsMs }) => gapsMs).filter((gapMs) => gapMs < 800 || gapMs > 1200)).toEqual([]);
  });
});

describe('reshuffleStimuli', () => {
  it('keeps the signals before startIndex', () => {
    const stimuli = createGoNoGoStimuli({ round: 'scored', seed: 1 });

    expect(reshuffleStimuli(stimuli, 8).signals.slice(0, 8)).toEqual(stimuli.signals.slice(0, 8));
  });
});

describe('createGoNoGoStimuli', () => {
  it('shows both signals in a practice round of 3', () => {
    expect(formatSignals(createGoNoGoStimuli({ round: 'practice', seed: 1 }))).toMatch(/^G(GR|RG)$/);
  });
});
