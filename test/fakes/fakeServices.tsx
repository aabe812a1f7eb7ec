import { TextInput } from 'react-native';

import { createRecordId } from '@/test/builders/records';
import type { Repository } from '@/types/repository';
import type { LifecycleState, Services, TimePickerProps } from '@/types/services';
import type { StorageService } from '@/types/storage';

import { createFakeNotifications } from './fakeNotifications';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** A storage service that cannot be corrupt. Recovery tests use `createStorageService` on sql.js instead. */
export function createFakeStorage(repository: Repository): StorageService {
  return {
    openRepository: async () => repository,
    salvageRecords: async () => ({ snapshot: await repository.readSnapshot(), isComplete: true }),
    copyDatabaseFile: async () => 'file:///cache/fivefold.db',
    deleteDatabaseFile: () => repository.deleteAllRecords(),
  };
}

/** The clock follows Jest's fake timers; `jest.setSystemTime` moves only wall time, as sleep does on a phone. */
export function createFakeServices(storage: StorageService) {
  const lifecycleListeners = new Set<(state: LifecycleState) => void>();
  const cachedFiles = new Map<string, string>();
  let seedCount = 0;

  async function writeCacheFile(fileName: string, contents: string) {
    const uri = `file:///cache/${fileName}`;
    cachedFiles.set(uri, contents);
    return uri;
  }

  const services = {
    appVersion: '1.0.0',
    clock: {
      getEpochMs: () => Date.now(),
      getUptimeMs: () => performance.now(),
      getTimeZone: jest.fn(() => 'Europe/London'),
    },
    files: {
      writeCacheFile,
      shareFile: jest.fn<Promise<boolean>, Parameters<Services['files']['shareFile']>>(async () => true),
      clearCache: async () => cachedFiles.clear(),
    },
    lifecycle: {
      subscribeToState(listener) {
        lifecycleListeners.add(listener);
        return () => lifecycleListeners.delete(listener);
      },
    },
    notifications: createFakeNotifications(),
    printer: { renderPdf: ({ fileName, html }) => writeCacheFile(fileName, html) },
    speech: { speak: jest.fn((_text: string) => new Promise<boolean>(() => {})), stop: jest.fn() },
    storage,
    TimePicker: FakeTimePicker,
    createId: createRecordId,
    createSeed: () => ++seedCount,
    hideSplashScreen: jest.fn(),
    keepScreenAwake: jest.fn(() => jest.fn()),
    playTapHaptic: jest.fn(),
    setNativeAppearance: jest.fn(),
  } satisfies Services;

  return {
    ...services,
    /** File contents by URI. A rendered PDF holds its HTML. */
    cachedFiles,
    setLifecycleState: (state: LifecycleState) => lifecycleListeners.forEach((listener) => listener(state)),
  };
}

function FakeTimePicker({ label, time, onChange }: TimePickerProps) {
  return <TextInput aria-label={label} value={time} onChangeText={onChange} />;
}
