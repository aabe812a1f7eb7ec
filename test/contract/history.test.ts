import { PACKAGE_TESTS } from '@/constants/tests';
import { buildNewSession, buildTestResult } from '@/test/builders/records';
import { type CompletedSessionOptions, saveCompletedSession } from '@/test/builders/saveCompletedSession';
import type { MonthlySessionQuery, Repository } from '@/types/repository';

import { IMPLEMENTATIONS, OTHER_PERSON, PERSON, seedPersons } from './implementations';

const personId = PERSON.id;
const toTimestamp = (date: string) => `${date}T12:00:00.000Z`;
const getOrders = (sessions: { completionOrder: number }[] = []) => sessions.map((session) => session.completionOrder);

describe.each(IMPLEMENTATIONS)('%s repository: history', (_name, createRepository) => {
  let repository: Repository;

  beforeEach(async () => {
    repository = await seedPersons(await createRepository());
    await saveCompletedSession(repository, { personId: OTHER_PERSON.id, completedAt: toTimestamp('2026-01-01') });
  });

  async function saveSessions(dates: string[], options: Partial<CompletedSessionOptions> = {}): Promise<string[]> {
    const sessionIds = [];
    for (const date of dates) {
      sessionIds.push(await saveCompletedSession(repository, { personId, completedAt: toTimestamp(date), ...options }));
    }
    return sessionIds;
  }

  async function saveAbandonedSession(date: string): Promise<string> {
    const session = buildNewSession({ personId, startedAt: toTimestamp(date) });
    await repository.createSession(session);
    await repository.saveTestResult(buildTestResult({ sessionId: session.id, testKey: 'reaction_time' }));
    await repository.setSessionState(session.id, 'abandoned');
    return session.id;
  }

  function listMonthlySessions(overrides: Partial<MonthlySessionQuery> = {}) {
    const query = { personId, assisted: false, recallMode: 'grid', earliestCount: 12, latestCount: 12 } as const;
    return repository.listMonthlySessions({ ...query, ...overrides });
  }

  it('has no latest session when the only one is abandoned', async () => {
    await saveAbandonedSession('2026-01-01');

    expect(await repository.getLatestCompletedSession(personId)).toBeNull();
  });

  it('returns the last completed session as latest after the clock is set back', async () => {
    const sessionIds = await saveSessions(['2026-06-01', '2020-01-01']);

    expect((await repository.getLatestCompletedSession(personId))?.id).toBe(sessionIds[1]);
  });

  it('lists completed sessions in completion order, without abandoned ones', async () => {
    const sessionIds = await saveSessions(['2026-06-01', '2020-01-01']);
    await saveAbandonedSession('2026-07-01');

    expect((await repository.listCompletedSessions(personId, null)).map(({ id }) => id)).toEqual(sessionIds);
  });

  it('lists completed sessions since an inclusive bound', async () => {
    await saveSessions(['2026-01-01', '2026-02-01', '2026-03-01']);

    expect(getOrders(await repository.listCompletedSessions(personId, toTimestamp('2026-02-01')))).toEqual([2, 3]);
  });

  it('lists abandoned sessions by start time since an inclusive bound', async () => {
    const marchId = await saveAbandonedSession('2026-03-01');
    await saveAbandonedSession('2026-01-01');
    const februaryId = await saveAbandonedSession('2026-02-01');
    await repository.createSession(buildNewSession({ personId }));

    const sessions = await repository.listAbandonedSessions(personId, toTimestamp('2026-02-01'));

    expect(sessions.map(({ id }) => id)).toEqual([februaryId, marchId]);
  });

  it.each([
    [1, [], []],
    [2, [], [1]],
    [3, [1, 2, 3], [1, 2]],
    [4, [1, 2, 3], [2, 3]],
    [7, [1, 2, 3], [5, 6]],
  ])('compares session %d with baseline %j and previous %j', async (order, baselineOrders, previousOrders) => {
    const sessionIds = await saveSessions(Array(8).fill('2026-01-01'));

    const comparison = await repository.getSessionComparison(sessionIds[order - 1]);

    expect(comparison?.session.completionOrder).toBe(order);
    expect(getOrders(comparison?.baselineSessions)).toEqual(baselineOrders);
    expect(getOrders(comparison?.previousSessions)).toEqual(previousOrders);
  });

  it('attaches to each compared session its own results in running order', async () => {
    await saveSessions(['2026-01-01'], { package: 'standard' });
    const [sessionId] = await saveSessions(['2026-02-01']);

    const comparison = await repository.getSessionComparison(sessionId);

    expect(comparison?.session.results.map(({ testKey }) => testKey)).toEqual(PACKAGE_TESTS.quick);
    expect(comparison?.previousSessions[0].results.map(({ testKey }) => testKey)).toEqual(PACKAGE_TESTS.standard);
  });

  it('has no comparison for an abandoned or unknown session', async () => {
    expect(await repository.getSessionComparison(await saveAbandonedSession('2026-01-01'))).toBeNull();
    expect(await repository.getSessionComparison('unknown')).toBeNull();
  });

  it("lists one test's results from completed sessions", async () => {
    await saveAbandonedSession('2026-01-01');
    const [sessionId] = await saveSessions(['2026-02-01'], { recallMode: 'typed' });
    const [result] = await repository.listTestResults(sessionId);
    const completedAt = toTimestamp('2026-02-01');

    expect(await repository.listTestHistory(personId, 'reaction_time')).toEqual([
      { result, session: { id: sessionId, package: 'quick', recallMode: 'typed', completedAt, completionOrder: 1 } },
    ]);
  });

  it('omits sessions without the test from its history', async () => {
    await saveSessions(['2026-01-01']);
    await saveSessions(['2026-03-01', '2026-02-01'], { package: 'standard' });

    const entries = await repository.listTestHistory(personId, 'digit_span');

    expect(getOrders(entries.map((entry) => entry.session))).toEqual([2, 3]);
  });

  it('has no monthly sessions without a completed one', async () => {
    expect(await listMonthlySessions()).toEqual([]);
  });

  it('selects the first completed session of each month, with its results', async () => {
    await saveSessions(['2026-01-20', '2026-01-05', '2026-02-01', '2027-01-01']);

    const sessions = await listMonthlySessions();

    expect(getOrders(sessions)).toEqual([1, 3, 4]);
    expect(sessions.map((session) => session.results.length)).toEqual([7, 7, 7]);
  });

  it.each([
    [2, 1, [1, 2, 5]],
    [0, 2, [4, 5]],
    [1, 0, [1]],
    [4, 4, [1, 2, 3, 4, 5]],
  ])('selects the earliest %d and latest %d months as %j', async (earliestCount, latestCount, expectedOrders) => {
    await saveSessions(['2024-01-01', '2024-02-01', '2025-06-01', '2026-01-01', '2026-09-01']);

    expect(getOrders(await listMonthlySessions({ earliestCount, latestCount }))).toEqual(expectedOrders);
  });

  it('returns monthly sessions in completion order after the clock is set back', async () => {
    await saveSessions(['2026-05-01', '2026-03-01']);

    expect(getOrders(await listMonthlySessions())).toEqual([1, 2]);
  });

  it('skips interrupted and non-matching sessions before it picks the first of a month', async () => {
    await saveSessions(['2026-01-01'], { assisted: true });
    await saveSessions(['2026-01-02'], { recallMode: 'typed' });
    const [interruptedId] = await saveSessions(['2026-01-03', '2026-01-04']);
    await repository.markSessionInterrupted(interruptedId);

    expect(getOrders(await listMonthlySessions())).toEqual([4]);
  });
});
