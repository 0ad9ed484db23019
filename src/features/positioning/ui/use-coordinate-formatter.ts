import { useTranslation } from 'react-i18next';

import { formatCoordinates, type Coordinates } from '@/shared/geo';

export function useCoordinateFormatter() {
  const { t } = useTranslation('navigate');
  return (coordinates: Coordinates) =>
    formatCoordinates(coordinates, {
      decimalSeparator: t('decimalSeparator'),
      westLetter: t('compassPoints.W')
    });
}
