import { useEffectEvent, useLayoutEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import { scheduleFrameDeadline } from './scheduleFrameDeadline';

interface TimedExposureOptions {
  /** Identifies what is on screen. A new value starts a full exposure; null, as during a pause, cancels it. */
  stimulusKey: string | number | null;
  durationMs: number;
  /** Receives the uptime of the first frame that shows the stimulus. */
  onOnset?(onsetMs: number): void;
  /** A state change made here becomes visible `durationMs` after the onset, to the nearest frame. */
  onEnd(): void;
}

/** Times a stimulus from the frame that shows it. Call it in the component that renders the stimulus. */
export function useTimedExposure({ stimulusKey, durationMs, onOnset, onEnd }: TimedExposureOptions) {
  const { clock } = useServices();
  const reportOnset = useEffectEvent((onsetMs: number) => onOnset?.(onsetMs));
  const reportEnd = useEffectEvent(onEnd);

  useLayoutEffect(() => {
    if (stimulusKey === null) return;

    let cancelDeadline: (() => void) | undefined;
    const frameId = requestAnimationFrame(() => {
      const onsetMs = clock.getUptimeMs();
      cancelDeadline = scheduleFrameDeadline(clock, onsetMs + durationMs, () => reportEnd());
      reportOnset(onsetMs);
    });

    return () => {
      cancelAnimationFrame(frameId);
      cancelDeadline?.();
    };
  }, [clock, stimulusKey, durationMs]);
}
