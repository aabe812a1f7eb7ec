import { useDialogStore } from '@/contexts/dialogStore';

/** Returns the function that opens the app's dialog. */
export function useDialog() {
  return useDialogStore().getState().showDialog;
}
