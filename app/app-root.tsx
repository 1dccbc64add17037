import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ThemeProvider } from '@/components/ui/theme-provider';
import type { Services } from '@/lib/services';

import { AppShell } from './app-shell';
import { startApp, type StartupResult } from './startup/start-app';
import { StartupErrorScreen } from './startup/startup-error-screen';

export function AppRoot({ services }: { services: Services }): ReactElement | null {
  const [startup, setStartup] = useState<StartupResult | null>(null);
  const runStartup = useCallback(() => void startApp(services).then(setStartup), [services]);

  useEffect(runStartup, [runStartup]);
  useEffect(() => {
    if (startup) hideSplashScreen();
  }, [startup]);

  if (!startup) return null;
  return (
    <I18nextProvider i18n={startup.i18n}>
      <ThemeProvider>
        {startup.status === 'ready' ? (
          <AppShell runtime={startup.runtime} ownership={startup.ownership} />
        ) : (
          <StartupErrorScreen error={startup.error} onRetry={runStartup} />
        )}
      </ThemeProvider>
    </I18nextProvider>
  );
}
