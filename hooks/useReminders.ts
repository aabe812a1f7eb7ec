import { useCallback } from 'react';

import { useAppState } from '@/contexts/appStore';
import { useServices } from '@/contexts/ServicesContext';
import { loadReminderOverview, type ReminderChoice } from '@/lib/reminders/reminderOverview';
import type { Repository } from '@/types/repository';

import { useRepositoryMutation } from './useRepositoryMutation';
import { useRepositoryQuery } from './useRepositoryQuery';

export function useReminders(personId: string) {
  const { clock, notifications } = useServices();
  const refreshRecords = useAppState((state) => state.refreshRecords);
  const runMutation = useRepositoryMutation();
  const query = useRepositoryQuery(
    useCallback(
      (repository: Repository) => loadReminderOverview({ repository, notifications, clock }, personId),
      [clock, notifications, personId],
    ),
  );

  /** Resolves to whether `choice` was saved. It is saved whatever the answer to the permission prompt. */
  function saveReminder(choice: ReminderChoice, previousChoice: ReminderChoice): Promise<boolean> {
    return runMutation(async (repository) => {
      if (choice.enabled && !previousChoice.enabled) await notifications.requestPermission();
      await repository.saveReminderSetting(choice);
    });
  }

  return { query, saveReminder, retryScheduling: refreshRecords, openSystemSettings: notifications.openSystemSettings };
}
