import { MapFiles } from '@/features/tile-map';
import { useTranslation } from '@/shared/i18n';
import { Screen, StackHeader } from '@/shared/ui';

export function MapsScreen() {
  const { t } = useTranslation('map');
  return (
    <Screen testID="maps-screen" header={<StackHeader title={t('files.title')} />}>
      <MapFiles />
    </Screen>
  );
}
