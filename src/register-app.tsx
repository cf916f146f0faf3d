import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { AppProviders } from '@/context/AppProviders';
import type { Adapters } from '@/services/adapters';
import { connectQueryManagers } from '@/services/api/query-managers';
import { createServices, type Services } from '@/services/create-services';
import { handleWidgetTask } from '@/widgets/task-handler';

const routeContext = require.context('../app', true, /\.tsx$/);

/** Starts the app on `adapters` and returns its services. */
export function registerApp(adapters: Adapters, apiUrl: string): Services {
  const services = createServices(adapters, apiUrl);
  connectQueryManagers();
  void preventAutoHideAsync();
  // Outside React, because Android starts a widget's task without rendering the app.
  if (Platform.OS === 'android') registerWidgetTaskHandler((task) => handleWidgetTask(services, task));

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
