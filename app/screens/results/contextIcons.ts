import type { ContextTag } from '@/types/records';

export const CONTEXT_TAG_ICONS: Record<ContextTag, string> = {
  slept_badly: 'moon',
  unwell: 'temperature-half',
  new_medicine: 'pills',
  no_glasses: 'glasses',
  distracted: 'volume-high',
};
