import type { Round } from '@/types/exercise';

import type { TrailState } from './reducer';
import { TRAIL_TEXT } from './text';

/** The line under the board. Only practice names the next node. */
export function getTrailHint({ stimuli, phase, visitedCount, mistake }: TrailState, round: Round): string {
  const { hints } = TRAIL_TEXT;
  const { labels } = stimuli;
  if (phase === 'completed') return hints.completed;
  if (phase === 'timed_out') return '';
  if (mistake?.type === 'drag') return hints.drag;
  if (visitedCount === 0) return mistake ? hints.wrongStart : hints.start;
  if (mistake) return hints.formatWrongNode(labels[visitedCount - 1]);
  return round === 'practice' ? hints.formatNext(labels[visitedCount]) : hints.formatLast(labels[labels.length - 1]);
}
