import { useNavigation } from '@react-navigation/native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CarFront from 'lucide-react-native/icons/car-front';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Layers from 'lucide-react-native/icons/layers';
import Trees from 'lucide-react-native/icons/trees';

import { useTranslation } from '@/shared/i18n';
import { BottomSheet, ListCard, ListRow } from '@/shared/ui';

interface ToolsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Omitted without location access. */
  onMarkCar?: () => void;
  onEnterCoordinates: () => void;
}

export function ToolsSheet({ isOpen, onClose, onMarkCar, onEnterCoordinates }: ToolsSheetProps) {
  const { t } = useTranslation('navigate');
  const navigation = useNavigation();
  const closeBefore = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <BottomSheet isOpen={isOpen} title={t('more.title')} onClose={onClose}>
      <ListCard>
        {onMarkCar && (
          <ListRow
            testID="tool-car"
            icon={CarFront}
            title={t('markCar')}
            onPress={closeBefore(onMarkCar)}
          />
        )}
        <ListRow
          testID="tool-coordinates"
          icon={Keyboard}
          title={t('enterCoordinates')}
          subtitle={t('more.coordinatesHint')}
          onPress={closeBefore(onEnterCoordinates)}
        />
        <ListRow
          testID="tool-battery-saver"
          icon={BatteryLow}
          title={t('saver.title')}
          subtitle={t('saver.hint')}
          onPress={closeBefore(() => navigation.navigate('BatterySaver'))}
        />
        <ListRow
          testID="tool-forest-guide"
          icon={Trees}
          title={t('more.forestGuide')}
          subtitle={t('more.forestGuideHint')}
          onPress={closeBefore(() => navigation.navigate('ForestGuide'))}
        />
        <ListRow
          testID="tool-maps"
          icon={Layers}
          title={t('more.maps')}
          subtitle={t('more.mapsHint')}
          onPress={closeBefore(() => navigation.navigate('Maps'))}
        />
      </ListCard>
    </BottomSheet>
  );
}
