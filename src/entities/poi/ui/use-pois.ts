import { useListPoisQuery } from '../api/poi-api';
import type { Poi } from '../model/poi';

const NO_POIS: Poi[] = [];

/** Every point, newest first; none while they load. Renders the caller only when they change. */
export function usePois(): Poi[] {
  return useListPoisQuery(undefined, { selectFromResult: ({ data = NO_POIS }) => ({ data }) }).data;
}
