import { formatCoordinates, type Coordinates } from '@/shared/geo';
import { useTranslation } from '@/shared/i18n';

export function useCoordinateFormatter() {
  const { t } = useTranslation('navigate');
  return (coordinates: Coordinates) =>
    formatCoordinates(coordinates, {
      decimalSeparator: t('decimalSeparator'),
      westLetter: t('compassPoints.W')
    });
}
