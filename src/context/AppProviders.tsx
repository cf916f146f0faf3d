import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

import { getAppearance, getCurrentTranslator, subscribeToAppearance } from '@/services/account/appearance';
import type { Services } from '@/services/create-services';
import { THEMES } from '@/theme/themes';

import { ThemeContext, TranslatorContext } from './appearance-context';
import { ServicesContext } from './services-context';

type Props = { services: Services; children: ReactNode };

export function AppProviders({ services, children }: Props): ReactElement {
  const subscribe = useCallback((listener: () => void) => subscribeToAppearance(services, listener), [services]);
  const { theme } = useSyncExternalStore(subscribe, () => getAppearance(services));

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <ThemeContext value={THEMES[theme]}>
          <TranslatorContext value={getCurrentTranslator(services)}>{children}</TranslatorContext>
        </ThemeContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
