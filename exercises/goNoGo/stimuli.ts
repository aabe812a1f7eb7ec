import { createRandom, type Random } from '@/lib/random';
import type { RoundContext } from '@/types/exercise';

const SIGNAL_COUNTS = { practice: { go: 2, noGo: 1 }, scored: { go: 14, noGo: 6 } };
const GAP_RANGE_MS = { min: 800, max: 1200 };
const MAX_NO_GO_RUN_LENGTH = 2;

export type Signal = 'go' | 'no_go';

export interface GoNoGoStimuli {
  seed: number;
  signals: Signal[];
  /** The blank time before each signal. */
  gapsMs: number[];
}

export function createGoNoGoStimuli({ round, seed }: Pick<RoundContext, 'round' | 'seed'>): GoNoGoStimuli {
  const random = createRandom(seed);
  const counts = SIGNAL_COUNTS[round];
  const signals = [...Array<Signal>(counts.go).fill('go'), ...Array<Signal>(counts.noGo).fill('no_go')];
  return {
    seed,
    signals: shuffleSignals(signals, 0, random),
    gapsMs: signals.map(() => random.nextInteger(GAP_RANGE_MS.min, GAP_RANGE_MS.max)),
  };
}

/** Reorders the signals from `startIndex` on, so that a signal seen before a pause does not predict the next one. */
export function reshuffleStimuli(stimuli: GoNoGoStimuli, startIndex: number): GoNoGoStimuli {
  const seed = stimuli.seed + 1;
  return { ...stimuli, seed, signals: shuffleSignals(stimuli.signals, startIndex, createRandom(seed)) };
}

function shuffleSignals(signals: Signal[], startIndex: number, random: Random): Signal[] {
  let shuffled: Signal[];
  do {
    shuffled = [...signals.slice(0, startIndex), ...random.shuffleItems(signals.slice(startIndex))];
  } while (!isValidOrder(shuffled));
  return shuffled;
}

function isValidOrder(signals: Signal[]): boolean {
  let noGoRunLength = 0;
  for (const signal of signals) {
    noGoRunLength = signal === 'no_go' ? noGoRunLength + 1 : 0;
    if (noGoRunLength > MAX_NO_GO_RUN_LENGTH) return false;
  }
  return signals[0] === 'go';
}
