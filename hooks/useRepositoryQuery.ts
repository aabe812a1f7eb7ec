import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppState } from '@/contexts/appStore';
import type { Repository } from '@/types/repository';

type Loader<Data> = (repository: Repository) => Promise<Data>;
type Outcome<Data> = { status: 'ready'; data: Data } | { status: 'error' };

export type Query<Data> = { status: 'loading' } | { status: 'ready'; data: Data } | { status: 'error'; retry(): void };

/**
 * Runs `load` when the screen gains focus and, while it has focus, after every mutation and foreground event (unless
 * `ignoresChanges`). `load` must be memoised. Data is returned only for the `load` that produced it, so a change of
 * person or id never shows the previous one's data.
 */
export function useRepositoryQuery<Data>(load: Loader<Data>, { ignoresChanges = false } = {}): Query<Data> {
  const repository = useAppState((state) => state.repository);
  const reportStorageError = useAppState((state) => state.reportStorageError);
  const revision = useAppState((state) => (ignoresChanges ? 0 : state.revision));
  const isFocused = useIsFocused();
  const [retryCount, setRetryCount] = useState(0);
  const [settled, setSettled] = useState<{ load: Loader<Data>; outcome: Outcome<Data> } | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    load(repository).then(
      (data) => isCurrent && setSettled({ load, outcome: { status: 'ready', data } }),
      (error) => {
        reportStorageError(error);
        if (isCurrent) setSettled({ load, outcome: { status: 'error' } });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, repository, reportStorageError, revision, isFocused, retryCount]);

  function retry() {
    setSettled(null);
    setRetryCount((count) => count + 1);
  }

  if (settled?.load !== load) return { status: 'loading' };
  return settled.outcome.status === 'error' ? { status: 'error', retry } : settled.outcome;
}
