import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/support/actions';

const POLL_INTERVAL_MS = 100;
const MAX_WAIT_MS = 10_000;

/** Advances fake time until an element with `label` is on screen. */
export async function advanceUntilVisible(label: string | RegExp): Promise<void> {
  for (let elapsedMs = 0; screen.queryByLabelText(label) === null; elapsedMs += POLL_INTERVAL_MS) {
    if (elapsedMs >= MAX_WAIT_MS) throw new Error(`No element with label ${label} appeared in ${MAX_WAIT_MS} ms`);
    await advanceTime(POLL_INTERVAL_MS);
  }
}

/** Delivers a touch-down that was made at `timestamp`. */
export function touchResponseArea(timestamp = performance.now()): void {
  fireEvent(screen.getByLabelText('Tap area'), 'responderStart', { nativeEvent: { timestamp } });
}

/** Touches the response area about `latencyMs` after each `targetLabel` appears, until the round ends. */
export async function respondToTargets(targetLabel: string, latencyMs: number): Promise<void> {
  await advanceUntilVisible('Tap area');
  while (screen.queryByLabelText('Tap area') !== null) {
    const isTargetVisible = screen.queryByLabelText(targetLabel) !== null;
    await advanceTime(isTargetVisible ? latencyMs : POLL_INTERVAL_MS);
    if (isTargetVisible) touchResponseArea();
  }
}
