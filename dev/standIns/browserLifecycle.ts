import type { LifecycleService } from '@/types/services';

/** A hidden tab stands in for the background. */
export const browserLifecycle: LifecycleService = {
  subscribeToForeground(listener) {
    const notifyListener = () => listener(document.visibilityState === 'visible');
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};
