import { createStorageService } from '@/lib/db/storageService';
import packageJson from '@/package.json';
import { clock } from '@/services/clock';
import { createId, createSeed } from '@/services/identifiers';
import { createFakeNotifications } from '@/test/fakes/fakeNotifications';
import type { Services } from '@/types/services';

import { getScenario } from './scenarios/scenarios';
import { seedScenario } from './scenarios/seedScenario';
import { createBrowserDatabaseFile } from './standIns/browserDatabaseFile';
import { browserFiles, browserPrinter } from './standIns/browserFiles';
import { browserLifecycle } from './standIns/browserLifecycle';
import { browserSpeech } from './standIns/browserSpeech';
import { BrowserTimePicker } from './standIns/BrowserTimePicker';

/** Real SQLite, clock and ids, with stand-ins for what a browser lacks. `query` selects a scenario. */
export async function createPreviewServices(query: URLSearchParams): Promise<Services> {
  const scenarioName = query.get('scenario');
  const databaseName = scenarioName === null ? 'fivefold.db' : 'scenario.db';
  const services: Services = {
    appVersion: packageJson.version,
    clock,
    createId,
    createSeed,
    files: browserFiles,
    lifecycle: browserLifecycle,
    notifications: createFakeNotifications(),
    printer: browserPrinter,
    speech: browserSpeech,
    storage: createStorageService(createBrowserDatabaseFile(databaseName)),
    TimePicker: BrowserTimePicker,
    hideSplashScreen() {},
    keepScreenAwake: () => () => {},
    playTapHaptic() {},
    setNativeAppearance() {},
  };
  if (scenarioName === null) return services;

  const scenario = getScenario(scenarioName);
  await seedScenario(databaseName, scenario, query);
  return scenario.injectFault?.(services) ?? services;
}
