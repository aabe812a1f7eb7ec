import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { formatRecentDate } from '@/lib/format/recentDate';
import type { Repository } from '@/types/repository';

import { useRepositoryQuery } from './useRepositoryQuery';

/** The query's data is null unless the screening exists and belongs to `personId`. */
export function useScreeningResult(screeningId: string, personId: string) {
  const { clock } = useServices();
  return useRepositoryQuery(
    useCallback(
      async (repository: Repository) => {
        const screening = await repository.getScreening(screeningId);
        if (screening?.personId !== personId) return null;
        return { screening, dateText: formatRecentDate(screening.takenAt, clock.getEpochMs()) };
      },
      [clock, personId, screeningId],
    ),
  );
}
