import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { FORM_TEXT } from '@/constants/text/forms';
import type { Repository } from '@/types/repository';

import { useDialog } from './useDialog';
import { useRepositoryMutation } from './useRepositoryMutation';

/**
 * Asks before the screen is removed while `hasUnsavedInput`. Returns the function that saves the form: it runs `write`
 * and then `onSaved`, which may navigate without the question. After one successful write it does nothing.
 */
export function useGuardedSave(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const runMutation = useRepositoryMutation();
  const isSavedRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    Keyboard.dismiss();
    const choice = await showDialog({
      title: FORM_TEXT.discardTitle,
      message: FORM_TEXT.discardMessage,
      icon: 'door-open',
      tone: 'warning',
      actions: [{ value: 'discard', label: FORM_TEXT.discard, variant: 'danger' }],
      dismissLabel: FORM_TEXT.keepEditing,
    });
    return choice === 'discard';
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return async function saveForm(write: (repository: Repository) => Promise<unknown>, onSaved?: () => void) {
    if (isSavedRef.current) return;
    Keyboard.dismiss();
    isSavedRef.current = await runMutation(write);
    if (isSavedRef.current) onSaved?.();
  };
}
