import type { Clock } from '@/types/services';

/** The frame interval of a 60 Hz display. A longer measured interval is a dropped frame. */
const MAX_FRAME_INTERVAL_MS = 1000 / 60;
const POLLING_LEAD_MS = 4 * MAX_FRAME_INTERVAL_MS;

/**
 * Calls `callback` one frame before the frame nearest to `deadlineMs` (uptime), so that a state change made in it
 * becomes visible at the deadline. A plain timeout would be 1–2 frames late. Returns the cancel function.
 */
export function scheduleFrameDeadline(clock: Pick<Clock, 'getUptimeMs'>, deadlineMs: number, callback: () => void) {
  let frameId: number | undefined;

  function pollNextFrame(previousFrameMs: number) {
    frameId = requestAnimationFrame(() => {
      const frameMs = clock.getUptimeMs();
      const frameIntervalMs = Math.min(frameMs - previousFrameMs, MAX_FRAME_INTERVAL_MS);
      if (deadlineMs - frameMs < 1.5 * frameIntervalMs) {
        callback();
      } else {
        pollNextFrame(frameMs);
      }
    });
  }

  const timeoutId = setTimeout(
    () => pollNextFrame(clock.getUptimeMs()),
    deadlineMs - POLLING_LEAD_MS - clock.getUptimeMs(),
  );

  return () => {
    clearTimeout(timeoutId);
    if (frameId !== undefined) cancelAnimationFrame(frameId);
  };
}
