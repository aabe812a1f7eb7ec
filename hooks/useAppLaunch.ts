import { useEffect, useState } from 'react';

import { createAppStore, type AppStore } from '@/contexts/appStore';
import { useServices } from '@/contexts/ServicesContext';
import { getStorageErrorKind, type StorageErrorKind } from '@/lib/db/storageError';
import { completeFinishedSessions } from '@/lib/session/completeFinishedSessions';

export type Launch =
  { status: 'loading' } | { status: 'ready'; store: AppStore } | { status: 'failed'; errorKind: StorageErrorKind };

/** Opens the database and creates the app's store. `relaunchApp` repeats that after a failure. */
export function useAppLaunch(): { launch: Launch; relaunchApp(): void } {
  const { storage } = useServices();
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });
  const isLoading = launch.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;

    async function openStore() {
      const repository = await storage.openRepository();
      const store = await createAppStore(repository, () => setLaunch({ status: 'failed', errorKind: 'corrupt' }));
      await completeFinishedSessions(repository, store.getState().persons);
      return store;
    }

    openStore().then(
      (store) => setLaunch({ status: 'ready', store }),
      (error) => setLaunch({ status: 'failed', errorKind: getStorageErrorKind(error) }),
    );
  }, [isLoading, storage]);

  return { launch, relaunchApp: () => setLaunch({ status: 'loading' }) };
}
