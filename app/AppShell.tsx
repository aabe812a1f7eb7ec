import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';

import { DialogHost } from '@/components/DialogHost';
import { createDialogStore, DialogStoreContext } from '@/contexts/dialogStore';
import { useServices } from '@/contexts/ServicesContext';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import type { AppSettings } from '@/types/records';

import { RenderErrorBoundary } from './screens/recovery/RenderErrorBoundary';

/** What every screen needs, with or without a database: theme, status bar, error boundary and dialog. */
export function AppShell({ settings, children }: { settings: AppSettings; children: ReactNode }) {
  const { setNativeAppearance } = useServices();
  const [dialogStore] = useState(createDialogStore);

  useEffect(() => setNativeAppearance(settings.appearance), [setNativeAppearance, settings.appearance]);

  return (
    <ThemeProvider appearance={settings.appearance} textSize={settings.textSize}>
      <DialogStoreContext value={dialogStore}>
        <ThemedStatusBar />
        <RenderErrorBoundary>
          {children}
          <DialogHost />
        </RenderErrorBoundary>
      </DialogStoreContext>
    </ThemeProvider>
  );
}

function ThemedStatusBar() {
  return <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;
}
