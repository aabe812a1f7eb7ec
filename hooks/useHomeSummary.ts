import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { loadHomeSummary } from '@/lib/home/homeSummary';
import type { Repository } from '@/types/repository';

import { useRepositoryQuery } from './useRepositoryQuery';

export function useHomeSummary(personId: string) {
  const { clock } = useServices();
  return useRepositoryQuery(
    useCallback(
      (repository: Repository) => loadHomeSummary(repository, personId, clock.getEpochMs()),
      [clock, personId],
    ),
  );
}
