import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { CONTEXT_TAGS } from '@/constants/sessionContext';
import { RESULTS_TEXT } from '@/constants/text/results';
import { useAppState } from '@/contexts/appStore';
import type { ContextTag, Session, SessionContext } from '@/types/records';

import { useDialog } from './useDialog';

/**
 * Edits a session's context. Every change is written at once, so leaving the screen or the app loses nothing. A failed
 * write sets `hasSaveFailed` instead of opening a dialog for each keystroke; leaving the screen then asks first.
 */
export function useSessionContext(session: Session) {
  const navigation = useNavigation();
  const repository = useAppState((state) => state.repository);
  const reportStorageError = useAppState((state) => state.reportStorageError);
  const showDialog = useDialog();
  const [context, setContext] = useState<SessionContext>({ contextTags: session.contextTags, note: session.note });
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  /** The repository runs calls in order, so the last call determines both the stored value and `hasSaveFailed`. */
  async function saveContext(nextContext: SessionContext): Promise<boolean> {
    setContext(nextContext);
    try {
      await repository.saveSessionContext(session.id, { ...nextContext, note: nextContext.note.trim() });
      setHasSaveFailed(false);
      return true;
    } catch (error) {
      reportStorageError(error);
      setHasSaveFailed(true);
      return false;
    }
  }

  async function confirmLeaving(): Promise<boolean> {
    const choice = await showDialog({
      title: RESULTS_TEXT.contextNotSaved,
      message: RESULTS_TEXT.contextNotSavedMessage,
      icon: 'triangle-exclamation',
      tone: 'warning',
      actions: [
        { value: 'retry', label: RESULTS_TEXT.saveAndLeave },
        { value: 'leave', label: RESULTS_TEXT.leaveWithoutSaving, variant: 'danger' },
      ],
      dismissLabel: RESULTS_TEXT.stay,
    });
    if (choice === 'retry') return (await saveContext(context)) || confirmLeaving();
    return choice === 'leave';
  }

  usePreventRemove(hasSaveFailed, async ({ data }) => {
    if (await confirmLeaving()) navigation.dispatch(data.action);
  });

  function toggleTag(toggledTag: ContextTag) {
    const isSelected = (tag: ContextTag) => context.contextTags.includes(tag);
    const contextTags = CONTEXT_TAGS.filter((tag) => (tag === toggledTag ? !isSelected(tag) : isSelected(tag)));
    return saveContext({ ...context, contextTags });
  }

  return {
    context,
    hasSaveFailed,
    toggleTag,
    setNote: (note: string) => saveContext({ ...context, note }),
    retrySave: () => saveContext(context),
  };
}
