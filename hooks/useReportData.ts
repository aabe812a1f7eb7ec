import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { loadReportData } from '@/lib/report/reportData';
import type { Repository } from '@/types/repository';

import { useRepositoryQuery } from './useRepositoryQuery';

export function useReportData(personId: string) {
  const { clock } = useServices();
  return useRepositoryQuery(
    useCallback(
      (repository: Repository) => loadReportData(repository, personId, clock.getEpochMs()),
      [clock, personId],
    ),
  );
}
