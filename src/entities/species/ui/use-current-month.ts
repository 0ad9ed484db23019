import { useSyncExternalStore } from 'react';

import { useDependencies } from '@/shared/store';
import { subscribeToAppState } from '@/shared/ui';

/** The local month, from 1 to 12, as in `Species.fruitingMonths`. */
export function useCurrentMonth(): number {
  const { clock } = useDependencies().services;
  return useSyncExternalStore(subscribeToAppState, () => new Date(clock.getTime()).getMonth() + 1);
}
