import type { Round } from '@/types/exercise';

import { respondToTargets } from './responseArea';

export function playGoNoGo(_round: Round): Promise<void> {
  return respondToTargets('Green circle', 400);
}
