import type { Page } from '@playwright/test';

import type { Round } from '@/types/exercise';

import { respondToTargets } from './responseArea';

export function playGoNoGo(page: Page, _round: Round): Promise<void> {
  return respondToTargets(page, 'Green circle');
}
