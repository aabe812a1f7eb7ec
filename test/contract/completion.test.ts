import { PACKAGE_TESTS } from '@/constants/tests';
import { StorageError } from '@/lib/db/storageError';
import { buildNewSession, buildTestResult } from '@/test/builders/records';
import { saveCompletedSession } from '@/test/builders/saveCompletedSession';
import type { TestKey } from '@/types/records';
import type { Repository } from '@/types/repository';

import { IMPLEMENTATIONS, OTHER_PERSON, PERSON, seedPersons } from './implementations';

const personId = PERSON.id;

describe.each(IMPLEMENTATIONS)('%s repository: completing and deleting sessions', (_name, createRepository) => {
  let repository: Repository;

  beforeEach(async () => {
    repository = await seedPersons(await createRepository());
  });

  async function saveSessions(scores: number[], ownerId = personId): Promise<string[]> {
    const sessionIds = [];
    for (const score of scores) sessionIds.push(await saveCompletedSession(repository, { personId: ownerId, score }));
    return sessionIds;
  }

  /** The result at index n is completed at minute n. */
  async function saveOpenSession(testKeys: readonly TestKey[]): Promise<string> {
    const session = buildNewSession({ personId });
    await repository.createSession(session);
    for (const [index, testKey] of testKeys.entries()) {
      const completedAt = `2027-01-10T09:0${index}:00.000Z`;
      await repository.saveTestResult(buildTestResult({ sessionId: session.id, testKey, completedAt }));
    }
    return session.id;
  }

  const listSessions = (ownerId = personId) => repository.listCompletedSessions(ownerId, null);
  const listStatuses = async () => (await listSessions()).map((session) => session.status);

  it('stores the domain scores and the composite', async () => {
    await saveCompletedSession(repository, {
      personId,
      score: 50,
      scaledScores: { reaction_time: 100, orientation: 80 },
    });

    expect(await repository.getLatestCompletedSession(personId)).toMatchObject({
      state: 'completed',
      completionOrder: 1,
      compositeScore: 61,
      domainScores: { memory: 50, attention: 75, planning: 50, orientation: 80, emotions: 50 },
    });
  });

  it('takes completedAt from the last result', async () => {
    const sessionId = await saveOpenSession(PACKAGE_TESTS.quick);

    await repository.completeSession(sessionId);

    expect((await repository.getSession(sessionId))?.completedAt).toBe('2027-01-10T09:06:00.000Z');
  });

  it('stores the status of each session', async () => {
    await saveSessions([70, 72, 74, 60, 80, 72]);

    expect(await listStatuses()).toEqual(['no_baseline', 'no_baseline', 'stable', 'attention', 'improving', 'stable']);
  });

  it('compares the domains of a late session with the first 3 sessions', async () => {
    await saveSessions([80, 80, 80, 75, 70, 67, 65]);

    expect((await listStatuses()).slice(-2)).toEqual(['stable', 'attention']);
  });

  it("ignores another person's sessions", async () => {
    await saveSessions([70, 70, 70], OTHER_PERSON.id);

    await saveSessions([70]);

    expect(await listSessions()).toMatchObject([{ completionOrder: 1, status: 'no_baseline' }]);
  });

  it('changes nothing when a session is completed again', async () => {
    const [sessionId] = await saveSessions([70, 72]);
    const snapshot = await repository.readSnapshot();

    await repository.completeSession(sessionId);

    expect(await repository.readSnapshot()).toEqual(snapshot);
  });

  it('does not abandon a completed session', async () => {
    const [sessionId] = await saveSessions([70]);

    await repository.setSessionState(sessionId, 'abandoned');

    expect((await repository.getSession(sessionId))?.state).toBe('completed');
  });

  it('rejects a session that lacks a result', async () => {
    const sessionId = await saveOpenSession(PACKAGE_TESTS.quick.slice(0, -1));

    await expect(repository.completeSession(sessionId)).rejects.toThrow(StorageError);
  });

  it('rejects an abandoned session', async () => {
    const sessionId = await saveOpenSession(PACKAGE_TESTS.quick);
    await repository.setSessionState(sessionId, 'abandoned');

    await expect(repository.completeSession(sessionId)).rejects.toThrow(StorageError);
  });

  it('rejects an unknown session', async () => {
    await expect(repository.completeSession('unknown')).rejects.toThrow(StorageError);
  });

  it('deletes the results with their session', async () => {
    const [sessionId] = await saveSessions([70]);

    await repository.deleteSession(sessionId);

    expect(await repository.readSnapshot()).toMatchObject({ sessions: [], testResults: [] });
  });

  it('closes the gap in the completion order', async () => {
    const sessionIds = await saveSessions([70, 71, 72, 73]);

    await repository.deleteSession(sessionIds[1]);

    expect((await listSessions()).map((session) => [session.completionOrder, session.compositeScore])).toEqual([
      [1, 70],
      [2, 72],
      [3, 73],
    ]);
  });

  it('recomputes every status from the new baseline', async () => {
    const sessionIds = await saveSessions([90, 90, 70, 70, 70, 70]);

    await repository.deleteSession(sessionIds[0]);

    expect(await listStatuses()).toEqual(['no_baseline', 'no_baseline', 'attention', 'stable', 'stable']);
  });

  it("leaves another person's sessions unchanged by a deletion", async () => {
    await saveSessions([70, 72, 74], OTHER_PERSON.id);
    const otherSessions = await listSessions(OTHER_PERSON.id);
    const [sessionId] = await saveSessions([50, 50, 50]);

    await repository.deleteSession(sessionId);

    expect(await listSessions(OTHER_PERSON.id)).toEqual(otherSessions);
  });

  it('leaves the completed sessions unchanged when an unfinished one is deleted', async () => {
    await saveSessions([70, 72, 74]);
    const sessions = await listSessions();

    await repository.deleteSession(await saveOpenSession(['reaction_time']));

    expect(await listSessions()).toEqual(sessions);
  });

  it('ignores the deletion of an unknown session', async () => {
    await expect(repository.deleteSession('unknown')).resolves.toBeUndefined();
  });
});
