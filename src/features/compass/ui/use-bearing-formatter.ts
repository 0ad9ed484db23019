import { useTranslation } from 'react-i18next';

import { getCompassPoint, normalizeAngle } from '@/shared/geo';

/** Returns a function that gives text such as `218° SW`. */
export function useBearingFormatter() {
  const { t } = useTranslation('navigate');
  return (bearing: number) =>
    `${normalizeAngle(Math.round(bearing))}° ${t(`compassPoints.${getCompassPoint(bearing)}`)}`;
}
