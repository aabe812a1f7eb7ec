import { act, fireEvent, screen } from '@testing-library/react-native';

import { INPUT_GUARD_MS } from '@/components/InputGuard';

const MAX_STEP_MS = 100;

/** Advances fake time in steps, so that React renders, and starts its next timers, between them. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += MAX_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(MAX_STEP_MS, durationMs - elapsedMs)));
  }
}

/** Lets pending promises settle and the input guard of a new card expire. */
export async function waitForInput(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await advanceTime(INPUT_GUARD_MS);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitForInput();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForInput();
}
