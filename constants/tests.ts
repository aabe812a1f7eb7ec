import type { Domain, PackageKey, TestKey } from '@/types/records';

/** In display order, which is also clockwise from the top on the radar chart. */
export const DOMAINS: readonly Domain[] = ['memory', 'attention', 'planning', 'orientation', 'emotions'];

export const TEST_DOMAINS: Record<TestKey, Domain> = {
  reaction_time: 'attention',
  go_no_go: 'attention',
  trail_making_a: 'attention',
  trail_making_b: 'planning',
  sequential_planning: 'planning',
  word_recall_immediate: 'memory',
  word_recall_delayed: 'memory',
  digit_span: 'memory',
  orientation: 'orientation',
  emotion_recognition: 'emotions',
};

/** Each package's tests in running order. Delayed recall is last, so that the other tests fill the delay. */
export const PACKAGE_TESTS: Record<PackageKey, readonly TestKey[]> = {
  quick: [
    'reaction_time',
    'trail_making_a',
    'sequential_planning',
    'word_recall_immediate',
    'orientation',
    'emotion_recognition',
    'word_recall_delayed',
  ],
  standard: [
    'reaction_time',
    'go_no_go',
    'trail_making_a',
    'trail_making_b',
    'sequential_planning',
    'word_recall_immediate',
    'digit_span',
    'orientation',
    'emotion_recognition',
    'word_recall_delayed',
  ],
};

export const BASELINE_SESSION_COUNT = 3;
