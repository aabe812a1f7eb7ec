import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance, Platform } from 'react-native';

import { createStorageService } from '@/lib/db/storageService';
import type { Services } from '@/types/services';

import { clock } from './clock';
import { databaseFile } from './databaseFile';
import { files } from './files';
import { createId, createSeed } from './identifiers';
import { lifecycle } from './lifecycle';
import { createNotificationService } from './notifications';
import { printer } from './printer';
import { createSpeechService } from './speech';
import { AndroidTimePicker } from './timePicker/AndroidTimePicker';
import { IosTimePicker } from './timePicker/IosTimePicker';

/** Call once, before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createPhoneServices(): Services {
  preventAutoHideAsync();

  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    clock,
    files,
    lifecycle,
    notifications: createNotificationService(),
    printer,
    speech: createSpeechService(),
    storage: createStorageService(databaseFile),
    TimePicker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,
    createId,
    createSeed,
    hideSplashScreen,
    keepScreenAwake,
    playTapHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}

function keepScreenAwake(): () => void {
  // Each caller has its own tag, so that one release cannot end another caller's request.
  const tag = createId();
  activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
}
