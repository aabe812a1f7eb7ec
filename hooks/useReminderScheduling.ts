import { useEffect, useRef } from 'react';

import { COMMON_TEXT } from '@/constants/text/common';
import { REMINDERS_TEXT } from '@/constants/text/reminders';
import { useAppState } from '@/contexts/appStore';
import { useDialogStore } from '@/contexts/dialogStore';
import { useServices } from '@/contexts/ServicesContext';
import { StorageError } from '@/lib/db/storageError';
import { reconcileReminders } from '@/lib/reminders/reconcileReminders';

/** Reconciles the reminders at launch, after every mutation and on every return to the foreground. */
export function useReminderScheduling() {
  const { clock, notifications } = useServices();
  const repository = useAppState((state) => state.repository);
  const revision = useAppState((state) => state.revision);
  const reportStorageError = useAppState((state) => state.reportStorageError);
  const dialogStore = useDialogStore();
  const hasShownFailure = useRef(false);

  useEffect(() => {
    /** Once a launch, and never in place of an open dialog. The Reminders screen shows a failure while it lasts. */
    function showFailure() {
      const { dialog, showDialog } = dialogStore.getState();
      if (hasShownFailure.current || dialog !== null) return;
      hasShownFailure.current = true;
      showDialog({
        title: REMINDERS_TEXT.scheduleFailedTitle,
        message: REMINDERS_TEXT.scheduleFailedMessage,
        icon: 'bell-slash',
        tone: 'warning',
        dismissLabel: COMMON_TEXT.close,
      });
    }

    reconcileReminders({ repository, notifications, clock }).then(
      ({ failedIdentifiers }) => failedIdentifiers.length > 0 && showFailure(),
      (error) => (error instanceof StorageError ? reportStorageError(error) : showFailure()),
    );
  }, [clock, dialogStore, notifications, reportStorageError, repository, revision]);
}
