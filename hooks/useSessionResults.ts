import { useCallback } from 'react';

import { loadSessionResults } from '@/lib/results/sessionResults';
import type { Repository } from '@/types/repository';

import { useRepositoryQuery } from './useRepositoryQuery';

export function useSessionResults(sessionId: string) {
  // A reload that failed would unmount the note while it is being typed, and no mutation changes a visible result.
  return useRepositoryQuery(
    useCallback((repository: Repository) => loadSessionResults(repository, sessionId), [sessionId]),
    { ignoresChanges: true },
  );
}
