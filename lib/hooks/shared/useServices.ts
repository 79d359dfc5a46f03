import { createContext, use } from 'react';
import type { Services } from '@/lib/services/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The services are not ready.');
  return services;
}
