import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { GpsBadge, selectLocationStatus, usePositionSelector } from '@/features/positioning';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { AppText, IconButton, Row, SegmentedControl, SettingsButton } from '@/shared/ui';

import { useFloatingStyles } from './floating-styles';
import type { NavigateView } from './use-navigate-view';

const VIEWS: NavigateView[] = ['map', 'compass'];

interface TopBarProps {
  view: NavigateView;
  onChangeView: (view: NavigateView) => void;
  /** Reports the height without the GPS badge, beside which the map draws its rose. */
  onHeightChange: (height: number) => void;
}

export function TopBar({ view, onChangeView, onHeightChange }: TopBarProps) {
  const { t } = useTranslation(['navigate', 'places', 'common']);
  const navigation = useNavigation();
  const floatingStyles = useFloatingStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const status = useSelector(selectLocationStatus);
  const hasPosition = usePositionSelector((position) => position !== null);
  const fill = view === 'map' ? 'surface' : undefined;

  return (
    <>
      <Row
        style={[styles.bar, { paddingTop }]}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      >
        {status === 'off' ? (
          <AppText role="heading" variant="display" style={styles.leading}>
            {t('common:tabs.Navigate')}
          </AppText>
        ) : (
          <View style={[styles.leading, floatingStyles.frame]}>
            <SegmentedControl
              label={t('views.label')}
              options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
              value={view}
              onChange={onChangeView}
            />
          </View>
        )}
        <IconButton
          testID="open-places"
          icon={List}
          label={t('places:listTitle')}
          fill={fill}
          onPress={() => navigation.navigate('Places')}
        />
        <SettingsButton fill={fill} />
      </Row>
      {(status === 'granted' || hasPosition) && (
        <View style={styles.badge}>
          <GpsBadge />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  leading: { flexShrink: 1, marginRight: 'auto' },
  badge: { marginTop: spacing.sm, marginLeft: spacing.lg, marginRight: 72, pointerEvents: 'none' }
});
