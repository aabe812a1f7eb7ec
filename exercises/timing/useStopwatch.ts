import { useCallback, useLayoutEffect, useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/**
 * Accumulates the time during which `isRunning` is true, from the component's mount. The returned function reads the
 * total now, or at `uptimeMs`, such as a touch event's timestamp.
 */
export function useStopwatch(isRunning: boolean): (uptimeMs?: number) => number {
  const { clock } = useServices();
  const accumulatedMs = useRef(0);
  const runStartMs = useRef<number | null>(null);

  useLayoutEffect(() => {
    if (!isRunning) return;
    const startMs = clock.getUptimeMs();
    runStartMs.current = startMs;
    return () => {
      accumulatedMs.current += clock.getUptimeMs() - startMs;
      runStartMs.current = null;
    };
  }, [clock, isRunning]);

  return useCallback(
    (uptimeMs = clock.getUptimeMs()) =>
      accumulatedMs.current + (runStartMs.current === null ? 0 : Math.max(0, uptimeMs - runStartMs.current)),
    [clock],
  );
}
