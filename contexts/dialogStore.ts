import { createStore, type StoreApi } from 'zustand';

import type { Tone } from '@/constants/theme';

import { createRequiredContext } from './createRequiredContext';

export interface DialogAction<Value extends string = string> {
  value: Value;
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
}

export interface DialogOptions<Value extends string = string> {
  title: string;
  message: string;
  icon: string;
  tone?: Tone;
  actions?: DialogAction<Value>[];
  /** The last button, which resolves to null like the system's back button. */
  dismissLabel: string;
  /** If set, `actions` stay disabled until the user types this phrase. */
  confirmationPhrase?: string;
}

export interface OpenDialog extends DialogOptions {
  id: number;
  closeDialog(value: string | null): void;
}

interface DialogState {
  dialog: OpenDialog | null;
  /** Resolves to the chosen action's value, or null. Dismisses the dialog that is already open. */
  showDialog<Value extends string>(options: DialogOptions<Value>): Promise<Value | null>;
}

export type DialogStore = StoreApi<DialogState>;

export function createDialogStore(): DialogStore {
  let dialogCount = 0;

  return createStore<DialogState>((set, get) => ({
    dialog: null,
    showDialog<Value extends string>(options: DialogOptions<Value>) {
      get().dialog?.closeDialog(null);
      return new Promise<Value | null>((resolve) => {
        function closeDialog(value: string | null) {
          set({ dialog: null });
          resolve(value as Value | null);
        }
        set({ dialog: { ...options, id: ++dialogCount, closeDialog } });
      });
    },
  }));
}

export const [DialogStoreContext, useDialogStore] = createRequiredContext<DialogStore>('DialogStoreContext');
