import { useTranslation } from 'react-i18next';

import { MapFiles } from '@/features/tile-map';
import { Screen, StackHeader } from '@/shared/ui';

export function MapsScreen() {
  const { t } = useTranslation('map');
  return (
    <Screen testID="maps-screen" header={<StackHeader title={t('files.title')} />}>
      <MapFiles />
    </Screen>
  );
}
