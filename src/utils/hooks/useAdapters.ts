import {createContext, useContext} from 'react';
import type {PlatformAdapters} from '../../platform/types';

export const AdaptersContext = createContext<PlatformAdapters | null>(null);

export function useAdapters(): PlatformAdapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) {
    throw new Error('useAdapters requires an AdaptersContext provider');
  }
  return adapters;
}
