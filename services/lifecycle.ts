import { AppState, Platform } from 'react-native';

import type { LifecycleService } from '@/types/services';

export const lifecycle: LifecycleService = {
  subscribeToState(listener) {
    // iOS reports a call and Control Centre as the state `inactive`.
    const subscriptions = [
      AppState.addEventListener('change', (state) =>
        listener(state === 'active' || state === 'background' ? state : 'inactive'),
      ),
    ];
    // Android stays `active` under the notification shade, and reports only the loss of window focus.
    if (Platform.OS === 'android') {
      subscriptions.push(
        AppState.addEventListener('blur', () => listener('inactive')),
        AppState.addEventListener('focus', () => listener('active')),
      );
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
