import { createContext, use } from 'react';

import type { Database } from '@/lib/database/database';
import type { Services } from '@/services/services';

/** The entry point's services with the databases that start-up opened. */
export interface AppServices extends Services {
  recordsDatabase: Database;
  scriptureDatabase: Database;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
