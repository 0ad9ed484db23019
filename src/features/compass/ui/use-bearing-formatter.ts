import { getCompassPoint, normalizeAngle } from '@/shared/geo';
import { useTranslation } from '@/shared/i18n';

/** Returns a function that gives text such as `218° SW`. */
export function useBearingFormatter() {
  const { t } = useTranslation('navigate');
  return (bearing: number) =>
    `${normalizeAngle(Math.round(bearing))}° ${t(`compassPoints.${getCompassPoint(bearing)}`)}`;
}
