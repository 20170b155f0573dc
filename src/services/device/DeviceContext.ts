import { createContext, use } from 'react';

import type { DeviceAdapters } from './types';

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const adapters = use(DeviceContext);
  if (!adapters) throw new Error('useDevice requires a DeviceContext provider above the calling component');
  return adapters;
}
