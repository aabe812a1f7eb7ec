import type { Repository } from '@/types/repository';

import * as faults from './faults';
import {
  createSamplePerson,
  saveSampleHistory,
  saveSampleRiskProfile,
  saveSampleScreening,
  type SampleHistory,
} from './samplePersons';

export interface Scenario {
  /** Adds records for the active sample person. Without it, the database stays as on first launch. */
  seedRecords?(repository: Repository, personId: string): Promise<void>;
  injectFault?: faults.Fault;
}

/** A person with sessions, two screenings and a risk profile. */
function createTrackedScenario(history: SampleHistory, latestYesCount = 1): Scenario {
  return {
    async seedRecords(repository, personId) {
      await saveSampleHistory(repository, personId, history);
      await saveSampleScreening(repository, personId, 250, 0);
      await saveSampleScreening(repository, personId, 35, latestYesCount);
      await saveSampleRiskProfile(repository, personId, 300);
    },
  };
}

function createSessionsScenario(history: SampleHistory): Scenario {
  return { seedRecords: (repository, personId) => saveSampleHistory(repository, personId, history) };
}

async function seedCaregiver(repository: Repository, personId: string) {
  await saveSampleHistory(repository, personId, { sessionCount: 6, daysSinceLastSession: 9 });
  await saveSampleRiskProfile(repository, personId, 400);

  const fatherId = await createSamplePerson(repository, { name: 'Joseph', birthYear: 1939, dominantHand: 'left' });
  await saveSampleHistory(repository, fatherId, {
    sessionCount: 5,
    daysSinceLastSession: 41,
    getOffsets: (index) => (index === 4 ? { memory: -28 } : {}),
  });
  await saveSampleScreening(repository, fatherId, 20, 4);
  await createSamplePerson(repository, { name: 'Anita', birthYear: 1974 });
}

/** The other persons' reminders are due before the active person's annual one, which is therefore over the limit. */
async function seedReminderLimit(repository: Repository, activePersonId: string) {
  const reminder = { kind: 'monthly_test', enabled: true, dayOfMonth: 1, time: '09:00' } as const;
  for (let personNumber = 1; personNumber <= 64; personNumber++) {
    const personId = await createSamplePerson(repository, { name: `Resident ${personNumber}` });
    await repository.saveReminderSetting({ ...reminder, personId });
  }
  await saveSampleRiskProfile(repository, activePersonId, 1);
  await repository.saveReminderSetting({ ...reminder, kind: 'annual_profile', personId: activePersonId });
}

const NO_RECORDS = createSessionsScenario({ sessionCount: 0 });
const STEADY_YEAR = createTrackedScenario({ sessionCount: 12 });
const LOW_SCORES = { memory: -16, attention: -16, planning: -16, emotions: -12 };

const SCENARIOS: Record<string, Scenario> = {
  'first-launch': {},
  'new-user': NO_RECORDS,
  'open-session': NO_RECORDS,
  'one-session': createSessionsScenario({ sessionCount: 1 }),
  'two-sessions': createSessionsScenario({ sessionCount: 2 }),
  'same-day': createSessionsScenario({ sessionCount: 4, intervalDays: 0.3 }),
  'long-gap': createSessionsScenario({ sessionCount: 3, intervalDays: 900 }),
  'steady-year': STEADY_YEAR,
  improving: createTrackedScenario({ sessionCount: 6, getOffsets: (index) => (index < 5 ? LOW_SCORES : {}) }),
  'single-dip': createTrackedScenario({
    sessionCount: 8,
    getOffsets: (index) => (index === 7 ? { orientation: -20 } : {}),
  }),
  'slow-decline': createTrackedScenario(
    { sessionCount: 24, getOffsets: (index) => ({ memory: -1.5 * index, attention: -index, planning: -index }) },
    4,
  ),
  caregiver: { seedRecords: seedCaregiver },
  '120-sessions': createTrackedScenario({ sessionCount: 120, intervalDays: 30, daysSinceLastSession: 2 }),
  '1200-sessions': createTrackedScenario({ sessionCount: 1200, intervalDays: 7, daysSinceLastSession: 2 }),

  corrupt: { ...STEADY_YEAR, injectFault: faults.failOpen('corrupt') },
  'partly-corrupt': { ...STEADY_YEAR, injectFault: faults.failSalvagePartly },
  'missing-records': { ...STEADY_YEAR, injectFault: faults.hideRecords },
  'note-error': { ...NO_RECORDS, injectFault: faults.failContextWrites },
  'no-voice': { ...NO_RECORDS, injectFault: faults.removeVoices },
  'reminder-limit': { seedRecords: seedReminderLimit },
  'newer-version': { ...NO_RECORDS, injectFault: faults.failOpen('newer_version') },
  'open-failure': { ...NO_RECORDS, injectFault: faults.failOpen('full') },
  'storage-full': { ...NO_RECORDS, injectFault: faults.failFirstWriteAttempts },
  'read-error': { ...STEADY_YEAR, injectFault: faults.replaceScreenReads(faults.rejectRead, 'launch') },
  'read-error-after-home': { ...STEADY_YEAR, injectFault: faults.replaceScreenReads(faults.rejectRead, 'first_tap') },
  loading: { ...STEADY_YEAR, injectFault: faults.replaceScreenReads(faults.stallRead, 'launch') },
  'loading-after-home': { ...STEADY_YEAR, injectFault: faults.replaceScreenReads(faults.stallRead, 'first_tap') },
  'file-error': { ...STEADY_YEAR, injectFault: faults.failFileOperations },
  'render-error': { ...STEADY_YEAR, injectFault: faults.failRender },
  'notifications-denied': { ...STEADY_YEAR, injectFault: faults.denyNotifications },
  'sharing-unavailable': { ...STEADY_YEAR, injectFault: faults.disableSharing },
  'scheduling-failure': { ...NO_RECORDS, injectFault: faults.failScheduling },
  unreadable: { injectFault: faults.failOpen('unknown') },
};

export function getScenario(name: string): Scenario {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(`scenario must be one of ${Object.keys(SCENARIOS).join(', ')}; received "${name}"`);
  }
  return SCENARIOS[name];
}
