import { useEffect, useEffectEvent, useRef } from 'react';

import { useStopwatch } from './useStopwatch';

interface PausableTimeoutOptions {
  isRunning: boolean;
  delayMs: number;
  onTimeout(): void;
}

/** Calls `onTimeout` once, when `isRunning` has been true for `delayMs` in total since the component's mount. */
export function usePausableTimeout({ isRunning, delayMs, onTimeout }: PausableTimeoutOptions) {
  const getElapsedMs = useStopwatch(isRunning);
  const hasTimedOut = useRef(false);
  const reportTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (!isRunning || hasTimedOut.current) return;
    const timeoutId = setTimeout(() => {
      hasTimedOut.current = true;
      reportTimeout();
    }, delayMs - getElapsedMs());
    return () => clearTimeout(timeoutId);
  }, [isRunning, delayMs, getElapsedMs]);
}
