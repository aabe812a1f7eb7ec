import type { ReminderKind } from '@/types/records';
import type { Repository } from '@/types/repository';

import { createInMemoryHistory } from './inMemoryHistory';
import {
  assertUniqueId,
  createEmptyRecords,
  getRequiredRecord,
  isWithinRange,
  removeSessions,
} from './inMemoryRecords';
import { createInMemorySessions } from './inMemorySessions';

/** Passes the same contract suite as the SQLite repository. Enforces keys and references, but few value ranges. */
export function createInMemoryRepository(): Repository {
  const records = createEmptyRecords();
  const findReminderSetting = (personId: string, kind: ReminderKind) =>
    records.reminderSettings.find((setting) => setting.personId === personId && setting.kind === kind);

  return isolateValues({
    ...createInMemorySessions(records),
    ...createInMemoryHistory(records),

    listPersons: async () => records.persons,

    async createPerson(person) {
      assertUniqueId(records.persons, person.id);
      records.persons.push(person);
      records.wordListCursorByPersonId[person.id] = 0;
      records.settings.activePersonId = person.id;
    },

    async updatePerson(person) {
      records.persons = records.persons.map((stored) =>
        stored.id === person.id ? { ...person, createdAt: stored.createdAt } : stored,
      );
    },

    async deletePerson(personId) {
      const isRetained = (record: { personId: string }) => record.personId !== personId;
      records.persons = records.persons.filter((person) => person.id !== personId);
      removeSessions(records, (session) => session.personId === personId);
      records.screenings = records.screenings.filter(isRetained);
      records.riskProfiles = records.riskProfiles.filter(isRetained);
      records.reminderSettings = records.reminderSettings.filter(isRetained);
      if (records.settings.activePersonId === personId) {
        records.settings.activePersonId = records.persons[0]?.id ?? null;
      }
    },

    async saveScreening(screening) {
      getRequiredRecord(records.persons, screening.personId);
      assertUniqueId(records.screenings, screening.id);
      records.screenings.push(screening);
    },

    getScreening: async (screeningId) => records.screenings.find(({ id }) => id === screeningId) ?? null,

    getLatestScreening: async (personId, respondent) =>
      records.screenings
        .filter((screening) => screening.personId === personId && (!respondent || screening.respondent === respondent))
        .at(-1) ?? null,

    listScreenings: async (personId, since) =>
      records.screenings.filter(
        (screening) => screening.personId === personId && isWithinRange(screening.takenAt, since),
      ),

    async deleteScreening(screeningId) {
      records.screenings = records.screenings.filter(({ id }) => id !== screeningId);
    },

    async saveRiskProfile(profile) {
      getRequiredRecord(records.persons, profile.personId);
      assertUniqueId(records.riskProfiles, profile.id);
      records.riskProfiles.push(profile);
    },

    listLatestRiskProfiles: async (personId, limit) =>
      records.riskProfiles
        .filter((profile) => profile.personId === personId)
        .reverse()
        .slice(0, limit),

    getSettings: async () => records.settings,

    async updateSettings(changes) {
      if (changes.activePersonId) getRequiredRecord(records.persons, changes.activePersonId);
      Object.assign(records.settings, changes);
    },

    listReminderSettings: async () => records.reminderSettings,

    async saveReminderSetting({ personId, kind, enabled, dayOfMonth, time }) {
      getRequiredRecord(records.persons, personId);
      const stored = findReminderSetting(personId, kind);
      if (stored) Object.assign(stored, { enabled, dayOfMonth, time });
      else records.reminderSettings.push({ personId, kind, enabled, dayOfMonth, time, notificationId: null });
    },

    async setReminderNotificationId(personId, kind, notificationId) {
      const stored = findReminderSetting(personId, kind);
      if (stored) stored.notificationId = notificationId;
    },

    async readSnapshot() {
      const { wordListCursorByPersonId: _cursors, ...snapshot } = records;
      return snapshot;
    },

    async deleteAllRecords() {
      Object.assign(records, createEmptyRecords());
    },
  });
}

/** Copies arguments and results, so that callers share no object with the stored records, as with a database. */
function isolateValues(repository: Repository): Repository {
  const methods: [string, (...parameters: unknown[]) => Promise<unknown>][] = Object.entries(repository);
  const isolatedMethods = methods.map(([name, method]) => [
    name,
    (...parameters: unknown[]) => method(...parameters.map(cloneValue)).then(cloneValue),
  ]);
  return Object.fromEntries(isolatedMethods);
}

function cloneValue(value: unknown): unknown {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}
