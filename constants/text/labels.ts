import type { ContextTag, Domain, PackageKey, RecallMode, RiskIndex, SessionStatus, TestKey } from '@/types/records';

export const DOMAIN_LABELS: Record<Domain, string> = {
  memory: 'Memory',
  attention: 'Attention',
  planning: 'Planning',
  orientation: 'Orientation',
  emotions: 'Emotions',
};

export const TEST_LABELS: Record<TestKey, string> = {
  reaction_time: 'Reaction Time',
  go_no_go: 'Go/No-Go',
  trail_making_a: 'Trail Making A',
  trail_making_b: 'Trail Making B',
  sequential_planning: 'Sequential Planning',
  word_recall_immediate: 'Immediate Word Recall',
  word_recall_delayed: 'Delayed Word Recall',
  digit_span: 'Digit Span',
  orientation: 'Orientation',
  emotion_recognition: 'Emotion Recognition',
};

export const PACKAGE_LABELS: Record<PackageKey, string> = { quick: 'Quick', standard: 'Standard' };

export const STATUS_LABELS: Record<SessionStatus, string> = {
  no_baseline: 'No baseline',
  stable: 'Stable',
  improving: 'Improving',
  attention: 'Attention',
};

export const RISK_INDEX_LABELS: Record<RiskIndex, string> = { low: 'Low', moderate: 'Moderate', high: 'High' };

export const RECALL_MODE_LABELS: Record<RecallMode, string> = { grid: 'Chosen from a grid', typed: 'Typed' };

export const CONTEXT_TAG_LABELS: Record<ContextTag, string> = {
  slept_badly: 'Slept badly',
  unwell: 'Unwell',
  new_medicine: 'New medicine',
  no_glasses: 'No glasses',
  distracted: 'Distracted',
};
