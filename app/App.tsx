import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DEFAULT_SETTINGS } from '@/constants/settings';
import { FONTS } from '@/constants/theme';
import { AppStoreContext, useAppState } from '@/contexts/appStore';
import { ServicesContext, useServices } from '@/contexts/ServicesContext';
import { useAppLaunch } from '@/hooks/useAppLaunch';
import type { Services } from '@/types/services';

import { AppShell } from './AppShell';
import { RootNavigator } from './RootNavigator';
import { StorageRecoveryScreen } from './screens/recovery/StorageRecoveryScreen';

const FONT_SOURCES = {
  [FONTS.medium]: Figtree_500Medium,
  [FONTS.bold]: Figtree_700Bold,
  [FONTS.heavy]: Figtree_800ExtraBold,
  ...FontAwesome6.font,
};

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <LaunchGate />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

/** Keeps the splash screen up until the fonts and the database are ready. */
function LaunchGate() {
  const { hideSplashScreen } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { launch, relaunchApp } = useAppLaunch();
  const isReady = (areFontsLoaded || fontError !== null) && launch.status !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady, hideSplashScreen]);

  if (!isReady) return null;
  if (launch.status === 'failed') {
    return (
      <AppShell settings={DEFAULT_SETTINGS}>
        <StorageRecoveryScreen errorKind={launch.errorKind} onRelaunch={relaunchApp} />
      </AppShell>
    );
  }
  return (
    <AppStoreContext value={launch.store}>
      <LaunchedApp />
    </AppStoreContext>
  );
}

function LaunchedApp() {
  const { lifecycle } = useServices();
  const settings = useAppState((state) => state.settings);
  const refreshRecords = useAppState((state) => state.refreshRecords);

  useEffect(
    () => lifecycle.subscribeToState((state) => state === 'active' && refreshRecords()),
    [lifecycle, refreshRecords],
  );

  return (
    <AppShell settings={settings}>
      <RootNavigator />
    </AppShell>
  );
}
