import { scheduleFrameDeadline } from './scheduleFrameDeadline';

const clock = { getUptimeMs: () => jest.now() };

/** Runs animation frames at multiples of `frameIntervalMs`. */
function installDisplay(frameIntervalMs: number) {
  Object.assign(globalThis, {
    requestAnimationFrame: (callback: () => void) =>
      setTimeout(callback, frameIntervalMs - (jest.now() % frameIntervalMs)),
    cancelAnimationFrame: clearTimeout,
  });
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe('scheduleFrameDeadline', () => {
  it.each([
    { frameIntervalMs: 16, deadlineMs: 2000, expectedMs: 1984 },
    { frameIntervalMs: 16, deadlineMs: 2007, expectedMs: 1984 },
    { frameIntervalMs: 16, deadlineMs: 2009, expectedMs: 2000 },
    { frameIntervalMs: 8, deadlineMs: 2000, expectedMs: 1992 },
  ])(
    'calls back at $expectedMs ms for a deadline of $deadlineMs ms and frames of $frameIntervalMs ms',
    ({ frameIntervalMs, deadlineMs, expectedMs }) => {
      installDisplay(frameIntervalMs);
      const callTimesMs: number[] = [];

      scheduleFrameDeadline(clock, deadlineMs, () => callTimesMs.push(jest.now()));
      jest.runAllTimers();

      expect(callTimesMs).toEqual([expectedMs]);
    },
  );

  it.each([1000, 1970])('does not call back when cancelled at %d ms', (cancelMs) => {
    installDisplay(16);
    const callback = jest.fn();
    const cancelDeadline = scheduleFrameDeadline(clock, 2000, callback);

    jest.advanceTimersByTime(cancelMs);
    cancelDeadline();
    jest.runAllTimers();

    expect(callback).not.toHaveBeenCalled();
  });
});
