import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { useListPoisQuery } from '@/entities/poi';
import { GpxActions } from '@/features/gpx-transfer';
import { useOpenGuidance } from '@/features/guidance';
import { PoisByDistance, usePoiFormSheet } from '@/features/poi-marking';
import { usePositionWatch } from '@/features/positioning';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import {
  AppText,
  Button,
  ContentState,
  ErrorState,
  IconButton,
  LoadingState,
  Screen,
  StackHeader
} from '@/shared/ui';

export function PlacesScreen() {
  const { t } = useTranslation(['places', 'navigate']);
  const navigation = useNavigation();
  const openGuidance = useOpenGuidance();
  const { data: pois, isError, refetch } = useListPoisQuery();
  const { openPoiForm, poiFormSheet } = usePoiFormSheet();
  const hasPois = pois !== undefined && pois.length > 0;
  usePositionWatch('balanced', hasPois);

  const addProps = {
    label: t('navigate:enterCoordinates'),
    onPress: () => openPoiForm({ source: 'coordinates' })
  };

  function renderContent() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!pois) return <LoadingState />;
    if (!hasPois) {
      return (
        <ContentState
          picture={{ icon: MapPin }}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        >
          <Button {...addProps} />
        </ContentState>
      );
    }
    return (
      <PoisByDistance
        pois={pois}
        header={
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            {t('listHint')}
          </AppText>
        }
        onSelect={(poi) => openGuidance({ target: { poiId: poi.id } })}
        renderAction={(poi) => (
          <IconButton
            testID="open-place"
            icon={Info}
            label={t('details', { name: poi.name })}
            onPress={() => navigation.navigate('Place', { poiId: poi.id })}
          />
        )}
      />
    );
  }

  const actions = (
    <>
      <GpxActions />
      <IconButton testID="add-place" icon={Plus} {...addProps} />
    </>
  );
  return (
    <>
      <Screen
        testID="places-screen"
        isScrollable={!hasPois}
        header={<StackHeader title={t('listTitle')} actions={actions} />}
      >
        {renderContent()}
      </Screen>
      {poiFormSheet}
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: spacing.md } });
