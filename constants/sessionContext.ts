import type { ContextTag } from '@/types/records';

/** In display order. */
export const CONTEXT_TAGS: readonly ContextTag[] = [
  'slept_badly',
  'unwell',
  'new_medicine',
  'no_glasses',
  'distracted',
];

/** In UTF-16 code units. The report's page limit is tested with notes of this length. */
export const MAX_NOTE_LENGTH = 120;
