import { AppState, Platform } from 'react-native';

import type { LifecycleService } from '@/types/services';

export const lifecycle: LifecycleService = {
  subscribeToForeground(listener) {
    // iOS reports a call and Control Centre as the state `inactive`.
    const subscriptions = [AppState.addEventListener('change', (state) => listener(state === 'active'))];
    // Android stays `active` under the notification shade, and reports only the loss of window focus.
    if (Platform.OS === 'android') {
      subscriptions.push(
        AppState.addEventListener('blur', () => listener(false)),
        AppState.addEventListener('focus', () => listener(true)),
      );
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
