import type { Page } from '@playwright/test';

import type { Round } from '@/types/exercise';

import { respondToTargets } from './responseArea';

export function playReactionTime(page: Page, _round: Round): Promise<void> {
  return respondToTargets(page, 'Circle');
}
