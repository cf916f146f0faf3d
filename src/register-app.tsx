import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/context/AppProviders';
import type { Adapters } from '@/services/adapters';
import { connectQueryManagers } from '@/services/api/query-managers';
import { createServices, type Services } from '@/services/create-services';

const routeContext = require.context('../app', true, /\.tsx$/);

/** Starts the app on `adapters` and returns its services. */
export function registerApp(adapters: Adapters, apiUrl: string): Services {
  const services = createServices(adapters, apiUrl);
  connectQueryManagers();
  void preventAutoHideAsync();

  function TaneApp(): ReactElement {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  registerRootComponent(TaneApp);
  return services;
}
