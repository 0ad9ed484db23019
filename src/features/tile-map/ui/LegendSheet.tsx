import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Trees from 'lucide-react-native/icons/trees';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useTranslation } from '@/shared/i18n';
import { AppText, BottomSheet, ListCard, ListRow, Notice, Section } from '@/shared/ui';

import type { TileSource } from '../model/tile-source';
import { LegendKeys } from './LegendKeys';

interface LegendSheetProps {
  isOpen: boolean;
  source: TileSource;
  onClose: () => void;
}

export function LegendSheet({ isOpen, source, onClose }: LegendSheetProps) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const isBundled = source.path === null;
  const credits = isBundled ? t('legend.credits') : source.attribution;

  function openScreen(routeName: 'ForestGuide' | 'Maps') {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <BottomSheet testID="legend-sheet" isOpen={isOpen} title={t('legend.title')} onClose={onClose}>
      {isBundled ? (
        <>
          <Notice
            tone="warning"
            icon={TriangleAlert}
            title={t('legend.roadsTitle')}
            message={t('legend.roadsMessage')}
          />
          <LegendKeys />
        </>
      ) : (
        <AppText>{t('legend.imported')}</AppText>
      )}
      <AppText color="textSecondary">{t('legend.longPressHint')}</AppText>
      <ListCard>
        <ListRow
          testID="legend-forest-guide"
          icon={Trees}
          title={t('legend.forestGuide')}
          onPress={() => openScreen('ForestGuide')}
        />
        <ListRow
          testID="legend-maps"
          icon={Layers}
          title={t('files.title')}
          onPress={() => openScreen('Maps')}
        />
      </ListCard>
      {credits !== '' && (
        <Section title={t('legend.creditsTitle')}>
          {credits.split('\n').map((credit, index) => (
            <AppText key={index} variant="caption" color="textSecondary">
              {credit}
            </AppText>
          ))}
        </Section>
      )}
    </BottomSheet>
  );
}
