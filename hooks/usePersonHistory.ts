import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { loadPersonHistory } from '@/lib/history/personHistory';
import type { Repository } from '@/types/repository';

import { useRepositoryQuery } from './useRepositoryQuery';

export function usePersonHistory(personId: string) {
  const { clock } = useServices();
  return useRepositoryQuery(
    useCallback(
      (repository: Repository) => loadPersonHistory(repository, personId, clock.getEpochMs()),
      [clock, personId],
    ),
  );
}
