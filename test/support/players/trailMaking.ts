import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { BOARD_ORIGIN } from '@/exercises/trailMaking/useTrailTouches';
import { advanceTime, waitForInput } from '@/test/support/actions';
import type { Round } from '@/types/exercise';

import { TRAIL_LABELS } from './trailLabels';

const TAP_INTERVAL_MS = 100;
const CLOSING_DELAY_MS = 500;

/** Jest has no layout engine, so the test reports the board's size. The trail's clock starts then. */
export function measureTrailBoard(layout = { width: 320, height: 480 }): void {
  fireEvent(screen.getByLabelText('Trail board'), 'layout', { nativeEvent: { layout } });
}

export function getNodeCentre(label: string): { locationX: number; locationY: number } {
  const { left, top, width, height } = StyleSheet.flatten(screen.getByLabelText(label).props.style);
  return { locationX: BOARD_ORIGIN.x + left + width / 2, locationY: BOARD_ORIGIN.y + top + height / 2 };
}

export function fireBoardTouch(eventName: 'responderStart' | 'responderMove', touch: object): void {
  fireEvent(screen.getByLabelText('Trail board'), eventName, {
    nativeEvent: { identifier: 0, timestamp: performance.now(), ...touch },
  });
}

/** Taps each node `intervalMs` after the previous one. */
export async function tapTrailNodes(labels: readonly string[], intervalMs = TAP_INTERVAL_MS): Promise<void> {
  for (const label of labels) {
    await advanceTime(intervalMs);
    fireBoardTouch('responderStart', getNodeCentre(label));
  }
}

async function playTrail(labels: readonly string[]) {
  await waitForInput();
  measureTrailBoard();
  await tapTrailNodes(labels);
  await advanceTime(CLOSING_DELAY_MS);
}

export function playTrailMakingA(round: Round): Promise<void> {
  return playTrail(TRAIL_LABELS.a[round]);
}

export function playTrailMakingB(round: Round): Promise<void> {
  return playTrail(TRAIL_LABELS.b[round]);
}
