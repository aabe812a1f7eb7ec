import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';

import { DialogHost } from '@/components/DialogHost';
import { createDialogStore, DialogStoreContext } from '@/contexts/dialogStore';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import type { AppSettings } from '@/types/records';

import { RenderErrorBoundary } from './screens/recovery/RenderErrorBoundary';

/** What every screen needs, with or without a database: theme, status bar, error boundary and dialog. */
export function AppShell({ settings, children }: { settings: AppSettings; children: ReactNode }) {
  const [dialogStore] = useState(createDialogStore);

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
