import { useDependencies } from '@/shared/store';

/** The local month, from 1 to 12, as in `Species.fruitingMonths`. */
export function useCurrentMonth(): number {
  return new Date(useDependencies().services.clock.getTime()).getMonth() + 1;
}
