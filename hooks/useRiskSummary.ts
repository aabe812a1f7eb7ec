import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { loadRiskSummary } from '@/lib/risk/riskSummary';
import type { Repository } from '@/types/repository';

import { useRepositoryQuery } from './useRepositoryQuery';

/** A form passes `ignoresChanges`, so that a failed reread cannot replace it and its answers with the error state. */
export function useRiskSummary(personId: string, options?: { ignoresChanges: boolean }) {
  const { clock } = useServices();
  return useRepositoryQuery(
    useCallback(
      (repository: Repository) => loadRiskSummary(repository, personId, clock.getEpochMs()),
      [clock, personId],
    ),
    options,
  );
}
