import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { ApiContext } from '@/api';
import { ICON_FONT_SOURCE } from '@/components';
import { type Services, ServicesContext } from '@/services';
import { loadRuntime, type Runtime, RuntimeContext } from '@/session';
import { FONT_SOURCES } from '@/theme';

import { PreferencesProvider } from './PreferencesProvider';
import { routeContext } from './routes';

/** The whole app. The splash screen stays until fonts and local storage are loaded; nothing waits for the network. */
export function Root({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...ICON_FONT_SOURCE });
  const [runtime, setRuntime] = useState<Runtime>();

  useEffect(() => void loadRuntime(services).then(setRuntime), [services]);
  useEffect(() => runtime?.start(), [runtime]);

  if (!runtime || !(areFontsLoaded || fontError)) return null;

  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <ApiContext value={runtime.api}>
          <StoreProvider store={runtime.store}>
            <QueryClientProvider client={runtime.queryClient}>
              <PreferencesProvider>
                <ExpoRoot context={routeContext} />
              </PreferencesProvider>
            </QueryClientProvider>
          </StoreProvider>
        </ApiContext>
      </RuntimeContext>
    </ServicesContext>
  );
}
