import { COMMON_TEXT } from '@/constants/text/common';
import { DELETION_TEXT } from '@/constants/text/history';
import { describeDeletion } from '@/lib/history/describeDeletion';
import type { HistoryEntry } from '@/lib/history/historyEntries';
import type { CompletedSession } from '@/types/records';

import { useDialog } from './useDialog';
import { useRepositoryMutation } from './useRepositoryMutation';

/** Returns a function that asks for confirmation and then deletes a session or a screening. It never rejects. */
export function useEntryDeletion(sessions: readonly CompletedSession[]) {
  const showDialog = useDialog();
  const runMutation = useRepositoryMutation(COMMON_TEXT.deleteFailedTitle);

  return async function deleteEntry(entry: HistoryEntry): Promise<void> {
    const choice = await showDialog({
      ...describeDeletion(entry, sessions),
      icon: 'trash-can',
      tone: 'danger',
      actions: [{ value: 'delete', label: DELETION_TEXT.action, variant: 'danger' }],
      dismissLabel: DELETION_TEXT.keep,
    });
    if (choice !== 'delete') return;
    await runMutation((repository) =>
      entry.kind === 'screening' ? repository.deleteScreening(entry.id) : repository.deleteSession(entry.id),
    );
  };
}
