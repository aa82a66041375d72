import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Adapters } from '../platform/adapters';

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}
