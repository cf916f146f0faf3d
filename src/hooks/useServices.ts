import { use } from 'react';

import { ServicesContext } from '@/context/services-context';
import type { Services } from '@/services/create-services';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside AppProviders');
  return services;
}
