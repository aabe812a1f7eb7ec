import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { FORM_TEXT } from '@/constants/text/forms';
import type { Repository } from '@/types/repository';

import { useDialog } from './useDialog';
import { useRepositoryMutation } from './useRepositoryMutation';

/** Android's back button and iOS's back swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before the screen is removed while `hasUnsavedInput`. Returns the function that saves the form: it runs `write`
 * and then `onSaved`, which may navigate without the question. After one successful write it does nothing.
 * While `onStepBack` is set, the system's back action calls it and the screen stays.
 */
export function useGuardedSave(hasUnsavedInput: boolean, onStepBack?: () => void) {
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

  usePreventRemove(hasUnsavedInput || onStepBack !== undefined, async ({ data: { action } }) => {
    if (onStepBack && BACK_ACTION_TYPES.includes(action.type)) return onStepBack();
    if (isSavedRef.current || !hasUnsavedInput || (await confirmDiscard())) navigation.dispatch(action);
  });

  return async function saveForm(write: (repository: Repository) => Promise<unknown>, onSaved?: () => void) {
    if (isSavedRef.current) return;
    Keyboard.dismiss();
    isSavedRef.current = await runMutation(write);
    if (isSavedRef.current) onSaved?.();
  };
}
