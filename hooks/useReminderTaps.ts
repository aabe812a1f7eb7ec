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
  const { notifications } = useServices();
  const { settings, updateSettings } = useSettings();
  const persons = useAppState((state) => state.persons);
  const dialogStore = useDialogStore();
  /** Waits for the next navigation, and is dropped unless that reaches Home. */
  const deferredTarget = useRef<ReminderTarget | null>(null);

  async function openTarget({ personId, kind }: ReminderTarget) {
    const isActive = personId === settings.activePersonId || (await updateSettings({ activePersonId: personId }));
    if (isActive) navigationRef.navigate(ROUTE_NAMES[kind]);
  }

  const handleTap = useEffectEvent((target: ReminderTarget) => {
    const isTesting = navigationRef.getCurrentRoute()?.name === 'TestRunner';
    if (isTesting || !persons.some(({ id }) => id === target.personId)) return;

    dialogStore.getState().dialog?.close(null);
    if (navigationRef.canGoBack()) {
      deferredTarget.current = target;
      navigationRef.dispatch(StackActions.popToTop());
    } else {
      openTarget(target);
    }
  });

  const handleNavigation = useEffectEvent(() => {
    const target = deferredTarget.current;
    deferredTarget.current = null;
    if (target !== null && !navigationRef.canGoBack()) openTarget(target);
  });

  useEffect(() => notifications.subscribeToTaps((target) => handleTap(target)), [notifications]);
  useEffect(() => navigationRef.addListener('state', () => handleNavigation()), [navigationRef]);
}
