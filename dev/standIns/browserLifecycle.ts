import type { LifecycleService } from '@/types/services';

/** A hidden tab stands in for the background. */
export const browserLifecycle: LifecycleService = {
  subscribeToState(listener) {
    const notifyListener = () => listener(document.visibilityState === 'visible' ? 'active' : 'background');
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};
