import { useCallback } from 'react';

import { COMMON_TEXT } from '@/constants/text/common';
import { PACKAGE_LABELS } from '@/constants/text/labels';
import { PACKAGE_PICKER_TEXT } from '@/constants/text/runner';
import { useServices } from '@/contexts/ServicesContext';
import { toIsoDateTime } from '@/lib/format/dates';
import type { Person, Session } from '@/types/records';
import type { Repository } from '@/types/repository';

import { useDialog } from './useDialog';
import { useRepositoryMutation } from './useRepositoryMutation';
import { useRepositoryQuery } from './useRepositoryQuery';

export type SessionChoice = Pick<Session, 'package' | 'assisted'>;

export function usePackagePicker(person: Person) {
  const { clock, createId } = useServices();
  const runMutation = useRepositoryMutation();
  const showDialog = useDialog();
  const query = useRepositoryQuery(
    useCallback(
      async (repository: Repository) => {
        const [latestSession, openSession] = await Promise.all([
          repository.getLatestCompletedSession(person.id),
          repository.getOpenSession(person.id),
        ]);
        return { lastPackage: latestSession?.package ?? null, openSession };
      },
      [person.id],
    ),
  );

  function askResumeOrAbandon(openSession: Session) {
    return showDialog({
      title: PACKAGE_PICKER_TEXT.openSessionTitle,
      message: PACKAGE_PICKER_TEXT.openSessionMessage(PACKAGE_LABELS[openSession.package]),
      icon: 'circle-pause',
      actions: [
        { value: 'resume', label: PACKAGE_PICKER_TEXT.resumeOpenSession },
        { value: 'abandon', label: PACKAGE_PICKER_TEXT.abandonOpenSession, variant: 'secondary' },
      ],
      dismissLabel: COMMON_TEXT.cancel,
    });
  }

  /** Resolves to the id of the session to run (the new one, or the open one if resumed), or null if cancelled. */
  async function beginSession(choice: SessionChoice, openSession: Session | null): Promise<string | null> {
    if (openSession !== null) {
      const answer = await askResumeOrAbandon(openSession);
      if (answer === null) return null;
      if (answer === 'resume') return openSession.id;
    }
    const id = createId();
    const startedAt = toIsoDateTime(clock.getEpochMs());
    const isSaved = await runMutation(async (repository) => {
      if (openSession !== null) await repository.setSessionState(openSession.id, 'abandoned');
      await repository.createSession({ ...choice, id, personId: person.id, recallMode: person.recallMode, startedAt });
    });
    return isSaved ? id : null;
  }

  return { query, beginSession };
}
