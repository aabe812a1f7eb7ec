import { buildPerson, buildScreening, DEFAULT_TIMESTAMP } from '@/test/builders/records';
import { saveCompletedSession, type CompletedSessionOptions } from '@/test/builders/saveCompletedSession';
import { createInMemoryRepository } from '@/test/fakes/inMemoryRepository';
import type { TestKey } from '@/types/records';

import { describeDeletion } from './describeDeletion';
import { describeEntry } from './describeEntry';
import { buildExerciseSeries, hasMixedRecallModes } from './exerciseSeries';
import { filterByRange } from './historyRange';
import { loadPersonHistory } from './personHistory';
import { buildScoreSeries, describeProgress } from './scoreSeries';
import { describeSeries } from './trendSeries';

const NOW_EPOCH_MS = Date.parse(DEFAULT_TIMESTAMP);

async function createRecords(sessions: Omit<CompletedSessionOptions, 'personId'>[]) {
  const repository = createInMemoryRepository();
  const person = buildPerson();
  const personId = person.id;
  await repository.createPerson(person);
  const sessionIds = [];
  for (const session of sessions) sessionIds.push(await saveCompletedSession(repository, { personId, ...session }));

  return {
    repository,
    personId,
    sessionIds,
    loadHistory: () => loadPersonHistory(repository, personId, NOW_EPOCH_MS),
    loadExercise: async (testKey: TestKey) => ({
      nowEpochMs: NOW_EPOCH_MS,
      testKey,
      entries: await repository.listTestHistory(personId, testKey),
    }),
  };
}

async function loadHistoryWithScores(scores: number[]) {
  return (await createRecords(scores.map((score) => ({ score })))).loadHistory();
}

describe('filterByRange', () => {
  it.each([
    ['includes midnight 6 calendar months ago', '2027-01-10T09:00Z', '2026-07-10T00:00:00.000Z', 1],
    ['excludes the instant before it', '2027-01-10T09:00Z', '2026-07-09T23:59:59.999Z', 0],
    ['starts on the last day of a shorter month', '2026-08-31T09:00Z', '2026-02-28T00:00:00.000Z', 1],
    ['includes a future date', '2027-01-10T09:00Z', '2028-01-01T00:00:00.000Z', 1],
  ])('%s', (_name, now, date, expectedCount) => {
    expect(filterByRange([date], (item) => item, 'six_months', Date.parse(now))).toHaveLength(expectedCount);
  });
});

describe('entries', () => {
  it('interleaves sessions and screenings, newest first', async () => {
    const records = await createRecords([{ completedAt: '2026-03-01T09:00:00.000Z' }, {}]);
    await records.repository.saveScreening(
      buildScreening({ personId: records.personId, takenAt: '2026-06-01T09:00:00.000Z' }),
    );

    const { entries } = await records.loadHistory();

    expect(entries.map(({ date }) => date.slice(0, 10))).toEqual(['2027-01-10', '2026-06-01', '2026-03-01']);
  });

  it('keeps the completion order after the clock was set back', async () => {
    const records = await createRecords([{}, { completedAt: '2020-01-01T09:00:00.000Z' }]);

    const { entries } = await records.loadHistory();

    expect(entries.map(({ date }) => date.slice(0, 10))).toEqual(['2020-01-01', '2027-01-10']);
  });

  it('describes assistance, context and the note', async () => {
    const { repository, sessionIds, loadHistory } = await createRecords([{ assisted: true }]);
    await repository.saveSessionContext(sessionIds[0], { contextTags: ['unwell'], note: 'A cold' });

    const { entries, sessions } = await loadHistory();

    expect(describeEntry(entries[0], sessions)).toMatchObject({ tags: ['With help', 'Unwell'], note: '“A cold”' });
  });

  it.each([
    ['a composite drop', { score: 70 }, '10 points below the two tests before.'],
    ['a domain drop', { domainScores: { memory: 60 } }, 'Below your baseline: memory.'],
  ])('gives %s as the reason for Attention', async (_name, latestSession, expectedReason) => {
    const { entries, sessions } = await (await createRecords([{}, {}, {}, latestSession])).loadHistory();

    expect(describeEntry(entries[0], sessions).reason).toBe(expectedReason);
  });
});

describe('describeDeletion', () => {
  it.each([
    ['no consequence before a baseline exists', [60, 70], 0, /for good\.$/],
    ['the loss of the baseline', [60, 70, 74], 2, /You will have no baseline/],
    ['the old and the new baseline', [60, 70, 74, 76], 0, /goes from 70 to 74/],
    ['a recomputed baseline with the same value', [60, 70, 74, 76], 2, /stays at 70/],
    ['the effect on later statuses', [60, 70, 74, 76, 78], 3, /The status of the tests after it may change/],
    ['no consequence for the latest session', [60, 70, 74, 76], 3, /for good\.$/],
  ])('states %s', async (_name, scores, sessionIndex, expectedPattern) => {
    const { entries, sessions } = await loadHistoryWithScores(scores);

    expect(describeDeletion(entries[scores.length - 1 - sessionIndex], sessions).message).toMatch(expectedPattern);
  });
});

describe('score series', () => {
  it('takes the baseline from sessions outside the range', async () => {
    const earlySession = { completedAt: '2020-01-01T09:00:00.000Z', score: 60 };
    const history = await (await createRecords([earlySession, earlySession, earlySession, {}])).loadHistory();

    expect(describeSeries(buildScoreSeries(history, 'composite', 'six_months'))).toBe(
      'Overall score chart. 1 test: 80 on 10 January 2027. Baseline 60.',
    );
  });

  it('marks Quick as hollow and Standard as filled', async () => {
    const history = await (await createRecords([{ package: 'quick' }, { package: 'standard' }])).loadHistory();

    expect(buildScoreSeries(history, 'composite', 'all').samples.map(({ isHollow }) => isHollow)).toEqual([
      true,
      false,
    ]);
  });

  it('counts the sessions that the baseline still needs', async () => {
    expect(describeProgress(await loadHistoryWithScores([70]))).toBe('2 more tests set your baseline');
  });
});

describe('exercise series', () => {
  const typedSession = { recallMode: 'typed', score: 50 } as const;

  it('marks typed recall as hollow', async () => {
    const history = await (await createRecords([{}, typedSession])).loadExercise('word_recall_delayed');

    expect(buildExerciseSeries(history, 'all').samples.map(({ isHollow }) => isHollow)).toEqual([false, true]);
  });

  it('takes the starting level from results in the latest recall mode', async () => {
    const records = await createRecords([{}, {}, {}, typedSession, typedSession, typedSession]);

    expect(buildExerciseSeries(await records.loadExercise('word_recall_delayed'), 'all').baseline?.value).toBe(4);
  });

  it('ignores the recall mode for other exercises', async () => {
    const history = await (await createRecords([{}, typedSession])).loadExercise('orientation');

    expect(hasMixedRecallModes(history)).toBe(false);
  });

  it('uses the singular unit for a value of 1', async () => {
    const history = await (await createRecords([{ score: 12.5 }])).loadExercise('word_recall_immediate');

    expect(describeSeries(buildExerciseSeries(history, 'all'))).toBe(
      'Immediate Word Recall chart. 1 test: 1 word on 10 January 2027.',
    );
  });
});
