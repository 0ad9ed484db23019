import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { useFormatters } from '@/shared/i18n';

import { formatDistance, selectSettings } from '../model';

/** Returns a function that formats metres in the user's units and language. */
export function useDistanceFormatter(): (meters: number) => string {
  const { units } = useSelector(selectSettings);
  const { formatNumber } = useFormatters();
  return useCallback(
    (meters) => formatDistance(meters, units, formatNumber),
    [units, formatNumber]
  );
}
