import { StackActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppState } from '@/contexts/appStore';
import { useDialogStore } from '@/contexts/dialogStore';
import { useServices } from '@/contexts/ServicesContext';
import type { RootStackParams } from '@/types/navigation';
import type { ReminderTarget } from '@/types/notifications';

import { useSettings } from './useSettings';

const ROUTE_NAMES = { monthly_test: 'PackagePicker', annual_profile: 'RiskProfileForm' } as const;

/**
 * A tap returns to Home, then makes the reminder's person active and opens their screen. In that order, a form with
 * unsaved answers can ask before it closes, and is never open while the active person changes.
 */
export function useReminderTaps(navigationRef: NavigationContainerRefWithCurrent<RootStackParams>) {
  const { createId, notifications } = useServices();
  const { settings, updateSettings } = useSettings();
  const persons = useAppState((state) => state.persons);
  const dialogStore = useDialogStore();
  /** The tap whose return to Home is under way. A form can delay that action, or drop it. */
  const deferredTap = useRef<{ tapId: string; target: ReminderTarget } | null>(null);

  async function openTarget({ personId, kind }: ReminderTarget) {
    const isActive = personId === settings.activePersonId || (await updateSettings({ activePersonId: personId }));
    if (isActive) navigationRef.navigate(ROUTE_NAMES[kind]);
  }

  const handleTap = useEffectEvent((target: ReminderTarget) => {
    const isTesting = navigationRef.getCurrentRoute()?.name === 'TestRunner';
    if (isTesting || !persons.some(({ id }) => id === target.personId)) return;

    dialogStore.getState().dialog?.closeDialog(null);
    if (navigationRef.canGoBack()) {
      const tapId = createId();
      deferredTap.current = { tapId, target };
      // The parameter tells this action apart from a later return to Home, such as the one after a save.
      navigationRef.dispatch(StackActions.popTo('Home', { tapId }));
    } else {
      openTarget(target);
    }
  });

  const handleNavigation = useEffectEvent(() => {
    const tap = deferredTap.current;
    deferredTap.current = null;
    const homeParams = navigationRef.getRootState()?.routes[0].params ?? {};
    if (tap !== null && 'tapId' in homeParams && homeParams.tapId === tap.tapId) openTarget(tap.target);
  });

  useEffect(() => notifications.subscribeToTaps((target) => handleTap(target)), [notifications]);
  useEffect(() => navigationRef.addListener('state', () => handleNavigation()), [navigationRef]);
}
