import { StorageError, type StorageErrorKind } from '@/lib/db/storageError';
import { createFakeNotifications } from '@/test/fakes/fakeNotifications';
import type { Repository } from '@/types/repository';
import type { Services } from '@/types/services';

export type Fault = (services: Services) => Services;

/** Every screen's query calls at least one of these. Launch calls none. */
const SCREEN_READS = [
  'getSession',
  'getSessionComparison',
  'getLatestCompletedSession',
  'listCompletedSessions',
  'listTestHistory',
  'getScreening',
  'listLatestRiskProfiles',
] as const;

function overrideRepository(createOverrides: (repository: Repository) => Partial<Repository>): Fault {
  return (services) => ({
    ...services,
    storage: {
      ...services.storage,
      async openRepository() {
        const repository = await services.storage.openRepository();
        return { ...repository, ...createOverrides(repository) };
      },
    },
  });
}

/** Opening fails until the database file is deleted. */
export function failOpen(errorKind: StorageErrorKind): Fault {
  return (services) => {
    const { storage } = services;
    let isDeleted = false;
    return {
      ...services,
      storage: {
        ...storage,
        openRepository: () =>
          isDeleted ? storage.openRepository() : Promise.reject(new StorageError(errorKind, 'injected open failure')),
        async deleteDatabaseFile() {
          await storage.deleteDatabaseFile();
          isDeleted = true;
        },
      },
    };
  };
}

/** Each result, settings change and screening fails on its first attempt and succeeds on the retry. */
export const failFirstWriteAttempts = overrideRepository((repository) => {
  let hasJustFailed = false;
  function failAlternately<Argument>(write: (argument: Argument) => Promise<void>) {
    return async (argument: Argument) => {
      hasJustFailed = !hasJustFailed;
      if (hasJustFailed) throw new StorageError('full', 'injected write failure');
      await write(argument);
    };
  }
  return {
    saveTestResult: failAlternately(repository.saveTestResult),
    updateSettings: failAlternately(repository.updateSettings),
    saveScreening: failAlternately(repository.saveScreening),
  };
});

export const rejectRead = () => Promise.reject(new StorageError('unknown', 'injected read failure'));

export const stallRead = () => new Promise<never>(() => {});

/** With `start` 'first_tap', Home loads and the screen that is opened from it gets the fault. */
export function replaceScreenReads(read: () => Promise<never>, start: 'launch' | 'first_tap'): Fault {
  return overrideRepository((repository) => {
    let isActive = start === 'launch';
    document.addEventListener('pointerdown', () => (isActive = true), { capture: true });
    return Object.fromEntries(
      SCREEN_READS.map((methodName) => [
        methodName,
        (...parameters: unknown[]) =>
          isActive ? read() : Reflect.apply(repository[methodName], repository, parameters),
      ]),
    );
  });
}

/** Reading the status of the latest session throws, which Home does while rendering. */
export const failRender = overrideRepository((repository) => ({
  async getSessionComparison(sessionId) {
    const comparison = await repository.getSessionComparison(sessionId);
    const throwRenderError = () => {
      throw new Error('injected render failure');
    };
    return (
      comparison && {
        ...comparison,
        session: Object.defineProperty(comparison.session, 'status', { get: throwRenderError }),
      }
    );
  },
}));

export const failContextWrites = overrideRepository(() => ({
  saveSessionContext: () => Promise.reject(new StorageError('full', 'injected write failure')),
}));

/** Lists still hold the sessions and screenings, but opening one finds nothing. */
export const hideRecords = overrideRepository(() => ({
  getSession: async () => null,
  getSessionComparison: async () => null,
  getScreening: async () => null,
}));

/** The database is corrupt, and the salvage reports an unreadable row. */
export const failSalvagePartly: Fault = (services) => {
  const { storage } = failOpen('corrupt')(services);
  const salvageRecords = async () => ({ ...(await storage.salvageRecords()), isComplete: false });
  return { ...services, storage: { ...storage, salvageRecords } };
};

export const removeVoices: Fault = (services) => ({
  ...services,
  speech: { ...services.speech, speak: async () => false },
});

export const denyNotifications: Fault = (services) => ({
  ...services,
  notifications: createFakeNotifications('denied'),
});

export const disableSharing: Fault = (services) => ({
  ...services,
  files: { ...services.files, shareFile: async () => false },
});

export const failFileOperations: Fault = (services) => {
  const rejectOperation = () => Promise.reject(new Error('injected file failure'));
  return {
    ...services,
    files: { ...services.files, writeCacheFile: rejectOperation, clearCache: rejectOperation },
    printer: { renderPdf: rejectOperation },
  };
};

export const failScheduling: Fault = (services) => ({
  ...services,
  notifications: { ...services.notifications, schedule: () => Promise.reject(new Error('injected schedule failure')) },
});
