import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import type {PlatformAdapters} from '../../platform/types';
import {queryClient} from '../../services/cache/queryClient';
import {startServices} from '../../services/startServices';
import {useSessionStore} from '../../store/sessionStore';
import {AdaptersContext} from '../hooks/useAdapters';

interface ServicesProviderProps {
  adapters: PlatformAdapters;
  children: ReactNode;
}

/** Starts the services and provides the platform adapters and the query cache. */
export function ServicesProvider({
  adapters,
  children,
}: ServicesProviderProps): ReactElement {
  const userId = useSessionStore(state => state.userId);
  const isSignedOut = useSessionStore(state => state.status === 'signedOut');

  useEffect(() => startServices(adapters), [adapters]);

  useEffect(() => {
    adapters.crashReporter.setUserId(userId);
  }, [adapters, userId]);

  useEffect(() => {
    if (isSignedOut) {
      void adapters.notifier?.clearNotifications();
    }
  }, [adapters, isSignedOut]);

  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AdaptersContext>
  );
}
