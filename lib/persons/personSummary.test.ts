import { buildPerson, buildRiskProfile } from '@/test/builders/records';
import { saveCompletedSession } from '@/test/builders/saveCompletedSession';
import { createInMemoryRepository } from '@/test/fakes/inMemoryRepository';

import { loadPersonSummaries } from './personSummary';

const NOW_EPOCH_MS = Date.parse('2027-01-10T09:00:00.000Z');

/** The summaries of a person with the given records and of a second person without records. */
async function loadSummaries({ completedAt, savedAt }: { completedAt?: string; savedAt?: string }) {
  const repository = createInMemoryRepository();
  await repository.createPerson(buildPerson({ id: 'first' }));
  await repository.createPerson(buildPerson({ id: 'second' }));
  if (completedAt) await saveCompletedSession(repository, { personId: 'first', completedAt });
  if (savedAt) await repository.saveRiskProfile(buildRiskProfile({ personId: 'first', savedAt }));
  return loadPersonSummaries(repository, NOW_EPOCH_MS);
}

describe('loadPersonSummaries', () => {
  it.each([
    ['2027-01-10T08:00:00.000Z', 'today'],
    ['2027-01-09T08:00:00.000Z', 'yesterday'],
    ['2027-01-08T23:00:00.000Z', '8 January 2027'],
  ])('dates a test at %s as "%s"', async (completedAt, expectedText) => {
    const [summary] = await loadSummaries({ completedAt });

    expect(summary.lastTest?.dateText).toBe(expectedText);
  });

  it.each([
    ['2026-12-11T08:00:00.000Z', false],
    ['2026-12-10T20:00:00.000Z', true],
  ])('sets isTestDue after a test at %s to %s', async (completedAt, expectedResult) => {
    const [summary] = await loadSummaries({ completedAt });

    expect(summary.isTestDue).toBe(expectedResult);
  });

  it.each([
    ['2026-01-11T09:00:00.000Z', false],
    ['2026-01-10T09:00:00.000Z', true],
  ])('sets isProfileDue after a profile at %s to %s', async (savedAt, expectedResult) => {
    const [summary] = await loadSummaries({ savedAt });

    expect(summary.isProfileDue).toBe(expectedResult);
  });

  it("counts none of one person's records toward another", async () => {
    const timestamp = '2027-01-09T08:00:00.000Z';

    const [, summary] = await loadSummaries({ completedAt: timestamp, savedAt: timestamp });

    expect(summary).toMatchObject({ lastTest: null, isTestDue: true, isProfileDue: true });
  });
});
