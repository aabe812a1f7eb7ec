import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ExerciseHistory } from '@/lib/history/exerciseSeries';
import type { TestKey } from '@/types/records';
import type { Repository } from '@/types/repository';

import { useRepositoryQuery } from './useRepositoryQuery';

export function useExerciseHistory(personId: string, testKey: TestKey) {
  const { clock } = useServices();
  return useRepositoryQuery(
    useCallback(
      async (repository: Repository): Promise<ExerciseHistory> => ({
        nowEpochMs: clock.getEpochMs(),
        testKey,
        entries: await repository.listTestHistory(personId, testKey),
      }),
      [clock, personId, testKey],
    ),
  );
}
