import { useCallback, useEffect, useState } from 'react';

import { useAppState } from '@/contexts/appStore';
import { useServices } from '@/contexts/ServicesContext';
import { getDefaultSeasons } from '@/lib/seasons/defaultSeasons';
import type { RunnerOptions } from '@/lib/session/runnerTypes';
import { createSessionRunner, type SessionRunner } from '@/lib/session/sessionRunner';
import type { Repository } from '@/types/repository';

import { useRepositoryQuery } from './useRepositoryQuery';

export type StoredSession = Pick<RunnerOptions, 'session' | 'savedResults' | 'dominantHand'>;

/** Read once: a failed reload in the middle of a test would unmount the runner and lose its state. */
export function useStoredSession(sessionId: string) {
  const loadSession = useCallback(
    async (repository: Repository): Promise<StoredSession> => {
      const [session, savedResults, persons] = await Promise.all([
        repository.getSession(sessionId),
        repository.listTestResults(sessionId),
        repository.listPersons(),
      ]);
      const person = persons.find(({ id }) => id === session?.personId);
      if (session === null || person === undefined) {
        throw new Error(`No session has sessionId ${sessionId}`);
      }
      return { session, savedResults, dominantHand: person.dominantHand };
    },
    [sessionId],
  );

  return useRepositoryQuery(loadSession, { ignoresChanges: true });
}

/** Creates and starts the session's runner, feeds it lifecycle changes and keeps the screen on. */
export function useSessionRunner(storedSession: StoredSession, exercises: RunnerOptions['exercises']): SessionRunner {
  const { clock, createId, createSeed, keepScreenAwake, lifecycle } = useServices();
  const repository = useAppState((state) => state.repository);
  const seasons = useAppState((state) => state.settings.seasons);
  const [runner] = useState(() =>
    createSessionRunner({
      ...storedSession,
      exercises,
      repository,
      clock,
      createId,
      createSeed,
      seasons: seasons ?? getDefaultSeasons(clock.getTimeZone()),
    }),
  );

  useEffect(() => {
    runner.startSession();
  }, [runner]);
  useEffect(() => lifecycle.subscribeToState(runner.handleLifecycleChange), [lifecycle, runner]);
  useEffect(() => keepScreenAwake(), [keepScreenAwake]);

  return runner;
}
