import { COMMON_TEXT } from '@/constants/text/common';
import { useAppState } from '@/contexts/appStore';
import { getStorageErrorKind } from '@/lib/db/storageError';
import type { Repository } from '@/types/repository';

import { useDialog } from './useDialog';

/**
 * Returns a function that runs a write and refreshes the app's state. A failed write opens a retry dialog.
 * The function resolves to whether the write succeeded; it never rejects.
 */
export function useRepositoryMutation(failureTitle = COMMON_TEXT.saveFailedTitle) {
  const repository = useAppState((state) => state.repository);
  const refreshRecords = useAppState((state) => state.refreshRecords);
  const reportStorageError = useAppState((state) => state.reportStorageError);
  const showDialog = useDialog();

  async function confirmRetry(error: unknown): Promise<boolean> {
    const errorKind = getStorageErrorKind(error);
    reportStorageError(error);
    if (errorKind === 'corrupt') return false;
    const choice = await showDialog({
      title: failureTitle,
      message: errorKind === 'full' ? COMMON_TEXT.storageFullMessage : COMMON_TEXT.saveFailedMessage,
      icon: 'triangle-exclamation',
      tone: 'warning',
      actions: [{ value: 'retry', label: COMMON_TEXT.tryAgain }],
      dismissLabel: COMMON_TEXT.cancel,
    });
    return choice === 'retry';
  }

  async function runMutation(write: (repository: Repository) => Promise<unknown>): Promise<boolean> {
    try {
      await write(repository);
    } catch (error) {
      return (await confirmRetry(error)) && runMutation(write);
    }
    await refreshRecords();
    return true;
  }

  return runMutation;
}
