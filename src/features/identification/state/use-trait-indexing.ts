import { useEffect } from 'react';

import { useCatalog } from '@/shared/store';

import { getTraitColumn } from '../model';

const START_DELAY_MS = 200;
const STEP_INTERVAL_MS = 16;

/** Builds one trait column per frame while the first question is read, so no answer waits for them. */
export function useTraitIndexing(): void {
  const catalog = useCatalog();
  useEffect(() => {
    const timers = catalog.criteria.map((criterion, index) =>
      setTimeout(
        () => getTraitColumn(catalog, criterion),
        START_DELAY_MS + index * STEP_INTERVAL_MS
      )
    );
    return () => timers.forEach(clearTimeout);
  }, [catalog]);
}
