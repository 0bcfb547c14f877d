import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import type { ServiceContext } from '@/services/context';
import { startAppEvents } from '@/state/app-events';
import { createQueryClient } from '@/state/queries';
import { ServiceReactContext } from '@/state/service-context';

import { DisplayProvider } from './DisplayProvider';

interface ServiceProviderProps {
  context: ServiceContext;
  children: ReactNode;
}

export function ServiceProvider({ context, children }: ServiceProviderProps) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => startAppEvents(context, queryClient), [context, queryClient]);
  return (
    <ServiceReactContext value={context}>
      <QueryClientProvider client={queryClient}>
        <DisplayProvider>{children}</DisplayProvider>
      </QueryClientProvider>
    </ServiceReactContext>
  );
}
