import { createContext, useContext } from 'react';

import type { ServiceContext } from '@/services/context';

export const ServiceReactContext = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  const context = useContext(ServiceReactContext);
  if (!context) throw new Error('useServiceContext was called outside AppProviders.');
  return context;
}
