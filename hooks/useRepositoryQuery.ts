import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppState } from '@/contexts/appStore';
import type { Repository } from '@/types/repository';

type Loader<Data> = (repository: Repository) => Promise<Data>;
type Outcome<Data> = { status: 'ready'; data: Data } | { status: 'error' };

export type Query<Data> =
  { status: 'loading' } | { status: 'ready'; data: Data } | { status: 'error'; retryQuery(): void };

/**
 * Runs `loadData` when the screen gains focus and, while it has focus, after every mutation and foreground event
 * (unless `ignoresChanges`). `loadData` must be memoised. Data is returned only for the `loadData` that produced it, so
 * a change of person or id never shows the previous one's data.
 */
export function useRepositoryQuery<Data>(loadData: Loader<Data>, { ignoresChanges = false } = {}): Query<Data> {
  const repository = useAppState((state) => state.repository);
  const reportStorageError = useAppState((state) => state.reportStorageError);
  const revision = useAppState((state) => (ignoresChanges ? 0 : state.revision));
  const isFocused = useIsFocused();
  const [retryCount, setRetryCount] = useState(0);
  const [settled, setSettled] = useState<{ loadData: Loader<Data>; outcome: Outcome<Data> } | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    loadData(repository).then(
      (data) => isCurrent && setSettled({ loadData, outcome: { status: 'ready', data } }),
      (error) => {
        reportStorageError(error);
        if (isCurrent) setSettled({ loadData, outcome: { status: 'error' } });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadData, repository, reportStorageError, revision, isFocused, retryCount]);

  function retryQuery() {
    setSettled(null);
    setRetryCount((count) => count + 1);
  }

  if (settled?.loadData !== loadData) return { status: 'loading' };
  return settled.outcome.status === 'error' ? { status: 'error', retryQuery } : settled.outcome;
}
