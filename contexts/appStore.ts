import { createStore, useStore, type StoreApi } from 'zustand';

import { getStorageErrorKind } from '@/lib/db/storageError';
import type { AppSettings, Person } from '@/types/records';
import type { Repository } from '@/types/repository';

import { createRequiredContext } from './createRequiredContext';

export interface AppState {
  repository: Repository;
  persons: Person[];
  settings: AppSettings;
  /** Incremented by `refreshRecords`. Queries and the reminder schedule depend on it. */
  revision: number;
  /** Reloads `persons` and `settings`. Runs after every mutation and on every return to the foreground. */
  refreshRecords(): Promise<void>;
  /** Opens the recovery screen if `error` reports a corrupt database. */
  reportStorageError(error: unknown): void;
}

export type AppStore = StoreApi<AppState>;

export async function createAppStore(repository: Repository, onCorruption: () => void): Promise<AppStore> {
  async function readSharedRecords() {
    const [persons, settings] = await Promise.all([repository.listPersons(), repository.getSettings()]);
    return { persons, settings };
  }

  function reportStorageError(error: unknown) {
    if (getStorageErrorKind(error) === 'corrupt') onCorruption();
  }

  const initialRecords = await readSharedRecords();

  return createStore<AppState>((set) => ({
    ...initialRecords,
    repository,
    revision: 0,
    reportStorageError,
    async refreshRecords() {
      // After a failed read the revision still advances, so that the visible screen's query shows the error.
      const records = await readSharedRecords().catch(reportStorageError);
      set((state) => ({ ...records, revision: state.revision + 1 }));
    },
  }));
}

const [AppStoreContext, useAppStore] = createRequiredContext<AppStore>('AppStoreContext');

export { AppStoreContext };

export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppStore(), selector);
}
