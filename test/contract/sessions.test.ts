import { StorageError } from '@/lib/db/storageError';
import { buildNewSession, buildTestResult } from '@/test/builders/records';
import type { Repository } from '@/types/repository';

import { IMPLEMENTATIONS, OTHER_PERSON, PERSON, seedPersons } from './implementations';

const SESSION = buildNewSession({ personId: PERSON.id, package: 'standard', assisted: true, recallMode: 'typed' });
const sessionId = SESSION.id;

describe.each(IMPLEMENTATIONS)('%s repository: open sessions', (_name, createRepository) => {
  let repository: Repository;

  beforeEach(async () => {
    repository = await seedPersons(await createRepository());
    await repository.createSession(SESSION);
  });

  it('stores a new session as in progress', async () => {
    expect(await repository.getSession(sessionId)).toEqual({
      ...SESSION,
      state: 'in_progress',
      completedAt: null,
      completionOrder: null,
      compositeScore: null,
      status: null,
      wordListCursor: null,
      interrupted: false,
      contextTags: [],
      note: '',
    });
  });

  it('returns null for an unknown session', async () => {
    expect(await repository.getSession('unknown')).toBeNull();
  });

  it('rejects a session of an unknown person', async () => {
    await expect(repository.createSession(buildNewSession({ personId: 'unknown' }))).rejects.toThrow(StorageError);
  });

  it.each(['in_progress', 'paused'] as const)('returns a session that is %s as open', async (state) => {
    await repository.setSessionState(sessionId, state);

    expect(await repository.getOpenSession(PERSON.id)).toMatchObject({ id: sessionId, state });
  });

  it.each(['in_progress', 'paused'] as const)('rejects a second session while one is %s', async (state) => {
    await repository.setSessionState(sessionId, state);

    await expect(repository.createSession(buildNewSession({ personId: PERSON.id }))).rejects.toThrow(StorageError);
  });

  it('keeps one open session for each person', async () => {
    await repository.createSession(buildNewSession({ id: 'other', personId: OTHER_PERSON.id }));

    expect((await repository.getOpenSession(OTHER_PERSON.id))?.id).toBe('other');
  });

  it('does not reopen an abandoned session', async () => {
    await repository.setSessionState(sessionId, 'abandoned');

    await repository.setSessionState(sessionId, 'in_progress');

    expect(await repository.getOpenSession(PERSON.id)).toBeNull();
  });

  it('marks a session as interrupted', async () => {
    await repository.markSessionInterrupted(sessionId);

    expect((await repository.getSession(sessionId))?.interrupted).toBe(true);
  });

  it('stores the context tags and the note', async () => {
    await repository.saveSessionContext(sessionId, { contextTags: ['unwell', 'no_glasses'], note: "It's <b>李</b>" });

    expect(await repository.getSession(sessionId)).toMatchObject({
      contextTags: ['unwell', 'no_glasses'],
      note: "It's <b>李</b>",
    });
  });

  it('stores the latest word list cursor on the session', async () => {
    const cursors = [
      await repository.advanceWordListCursor(sessionId),
      await repository.advanceWordListCursor(sessionId),
    ];

    expect(cursors).toEqual([0, 1]);
    expect((await repository.getSession(sessionId))?.wordListCursor).toBe(1);
  });

  it('does not reuse the word list cursor of a deleted session', async () => {
    await repository.advanceWordListCursor(sessionId);
    await repository.deleteSession(sessionId);
    await repository.createSession(buildNewSession({ id: 'next', personId: PERSON.id }));

    expect(await repository.advanceWordListCursor('next')).toBe(1);
  });

  it('keeps a word list cursor for each person', async () => {
    await repository.advanceWordListCursor(sessionId);
    await repository.createSession(buildNewSession({ id: 'other', personId: OTHER_PERSON.id }));

    expect(await repository.advanceWordListCursor('other')).toBe(0);
  });

  it('rejects advancing the word list cursor of an unknown session', async () => {
    await expect(repository.advanceWordListCursor('unknown')).rejects.toThrow(StorageError);
  });

  it('lists a result unrounded and without its trials', async () => {
    const result = buildTestResult({ sessionId, testKey: 'sequential_planning', scaled: 200 / 3, errors: 2 });
    const { trialsJson: _trialsJson, ...summary } = result;

    await repository.saveTestResult(result);

    expect(await repository.listTestResults(sessionId)).toEqual([summary]);
  });

  it('lists results in order of insertion', async () => {
    await repository.saveTestResult(buildTestResult({ sessionId, testKey: 'trail_making_a' }));
    await repository.saveTestResult(buildTestResult({ sessionId, testKey: 'digit_span' }));

    const results = await repository.listTestResults(sessionId);

    expect(results.map((result) => result.testKey)).toEqual(['trail_making_a', 'digit_span']);
  });

  it.each([
    ['the same id', 'first'],
    ['another id', 'second'],
  ])('ignores a second result of the same test with %s', async (_description, id) => {
    const firstResult = buildTestResult({ id: 'first', sessionId, scaled: 10, trialsJson: '[1]' });
    await repository.saveTestResult(firstResult);

    await repository.saveTestResult(buildTestResult({ id, sessionId, scaled: 90, trialsJson: '[2]' }));

    expect((await repository.readSnapshot()).testResults).toEqual([firstResult]);
  });

  it('rejects a result of an unknown session', async () => {
    await expect(repository.saveTestResult(buildTestResult({ sessionId: 'unknown' }))).rejects.toThrow(StorageError);
  });

  it.each([-1, 100.5, NaN])('rejects the scaled score %d', async (scaled) => {
    await expect(repository.saveTestResult({ ...buildTestResult({ sessionId }), scaled })).rejects.toThrow(
      StorageError,
    );
  });

  it('applies concurrent calls in call order, also after one rejects', async () => {
    const outcomes = await Promise.allSettled([
      repository.saveTestResult(buildTestResult({ sessionId })),
      repository.completeSession(sessionId),
      repository.saveTestResult(buildTestResult({ sessionId, testKey: 'go_no_go' })),
      repository.listTestResults(sessionId).then((results) => results.length),
    ]);

    expect(outcomes).toMatchObject([
      { status: 'fulfilled' },
      { status: 'rejected' },
      { status: 'fulfilled' },
      { value: 2 },
    ]);
  });
});
