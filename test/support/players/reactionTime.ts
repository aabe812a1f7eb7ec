import type { Round } from '@/types/exercise';

import { respondToTargets } from './responseArea';

export function playReactionTime(_round: Round): Promise<void> {
  return respondToTargets('Circle', 300);
}
