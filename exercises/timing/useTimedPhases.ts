import { useEffect, useEffectEvent, useLayoutEffect, type Dispatch } from 'react';

import type { PhaseAction } from './actions';
import { useTimedExposure } from './useTimedExposure';

interface TimedPhasesOptions {
  /** Differs between any two consecutive phases. */
  phase: string;
  /** Null for a phase without a time limit. */
  durationMs: number | null;
  isPaused: boolean;
  dispatch: Dispatch<PhaseAction>;
  /** Called when `phase` becomes 'finished'. */
  onFinish(): void;
}

/** Drives a reducer through its timed phases. A phase that a pause interrupted starts again in full. */
export function useTimedPhases({ phase, durationMs, isPaused, dispatch, onFinish }: TimedPhasesOptions) {
  useTimedExposure({
    stimulusKey: isPaused || durationMs === null ? null : phase,
    durationMs: durationMs ?? 0,
    onOnset: (onsetMs) => dispatch({ type: 'phase_started', onsetMs }),
    onEnd: () => dispatch({ type: 'phase_ended' }),
  });

  useLayoutEffect(() => {
    if (isPaused) dispatch({ type: 'paused' });
  }, [isPaused, dispatch]);

  const reportFinish = useEffectEvent(onFinish);
  useEffect(() => {
    if (phase === 'finished') reportFinish();
  }, [phase]);
}
