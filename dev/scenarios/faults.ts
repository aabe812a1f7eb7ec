import { StorageError, type StorageErrorKind } from '@/lib/db/storageError';
import { createFakeNotifications } from '@/test/fakes/fakeNotifications';
import type { Repository } from '@/types/repository';
import type { Services } from '@/types/services';

export type Fault = (services: Services) => Services;

/** Every method that only a screen's own query calls; launch does not depend on them. */
const SCREEN_READS = [
  'getSession',
  'getSessionComparison',
  'listCompletedSessions',
  'listTestHistory',
  'getScreening',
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

function replaceScreenReads(read: () => Promise<never>): Fault {
  return overrideRepository(() => Object.fromEntries(SCREEN_READS.map((methodName) => [methodName, read])));
}

export const failReads = replaceScreenReads(() => Promise.reject(new StorageError('unknown', 'injected read failure')));

export const stallReads = replaceScreenReads(() => new Promise(() => {}));

/** Reading the status of the latest session throws, which Home does while rendering. */
export const failRender = overrideRepository((repository) => ({
  async getSessionComparison(sessionId) {
    const comparison = await repository.getSessionComparison(sessionId);
    const fail = () => {
      throw new Error('injected render failure');
    };
    return comparison && { ...comparison, session: Object.defineProperty(comparison.session, 'status', { get: fail }) };
  },
}));

export const denyNotifications: Fault = (services) => ({
  ...services,
  notifications: createFakeNotifications('denied'),
});

export const disableSharing: Fault = (services) => ({
  ...services,
  files: { ...services.files, shareFile: async () => false },
});

export const failScheduling: Fault = (services) => ({
  ...services,
  notifications: { ...services.notifications, schedule: () => Promise.reject(new Error('injected schedule failure')) },
});
