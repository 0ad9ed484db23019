import Keyboard from 'lucide-react-native/icons/keyboard';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { ScrollView, View } from 'react-native';

import { CompassHint, type Compass } from '@/features/compass';
import type { PoiFormRequest } from '@/features/poi-marking';
import { LocationNotice } from '@/features/positioning';
import { RecordingStatus, TrackButton, useFindActiveTrackQuery } from '@/features/track-recording';
import { useTranslation } from '@/shared/i18n';
import { createStylesHook, sizes, spacing } from '@/shared/theme';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  useBottomClearance,
  useIsNarrowLayout
} from '@/shared/ui';

import { QuickActions } from './QuickActions';
import { TargetRow } from './TargetRow';

interface ControlPanelProps {
  compass: Compass;
  /** Over the map the height is limited, and the card scrolls. */
  isOverMap: boolean;
  isGranted: boolean;
  isCoverageHintShown: boolean;
  onOpenPoiForm: (request: PoiFormRequest) => void;
  onHeightChange: (height: number) => void;
}

export function ControlPanel(props: ControlPanelProps) {
  const { compass, isGranted, isCoverageHintShown, onOpenPoiForm, onHeightChange } = props;
  const { t } = useTranslation('navigate');
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  const { data: activeTrack } = useFindActiveTrackQuery();
  // In a narrow layout the card overflows, so its main button stays outside the scroll view.
  const isMarkButtonFixed = useIsNarrowLayout() && props.isOverMap && isGranted;
  const markButton = (
    <Button
      testID="mark-here"
      icon={MapPinPlus}
      label={t('markHere')}
      onPress={() => onOpenPoiForm({ source: 'gps', kind: 'find' })}
      style={isMarkButtonFixed && styles.fixedButton}
    />
  );

  return (
    <View
      style={[styles.panel, props.isOverMap && styles.limited, { paddingBottom }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <QuickActions isGranted={isGranted} onOpenPoiForm={onOpenPoiForm} />
      <Card isFlush style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <LocationNotice />
          <TargetRow compass={compass} />
          <CompassHint compass={compass} />
          {isCoverageHintShown && (
            <AppText testID="outside-map" variant="caption" color="textSecondary">
              {t('outsideMap')}
            </AppText>
          )}
          {activeTrack && <RecordingStatus track={activeTrack} />}
          <ButtonRow>
            {isGranted ? (
              !isMarkButtonFixed && markButton
            ) : (
              <Button
                testID="enter-coordinates"
                variant="secondary"
                icon={Keyboard}
                label={t('enterCoordinates')}
                onPress={() => onOpenPoiForm({ source: 'coordinates' })}
              />
            )}
            {(isGranted || activeTrack) && <TrackButton />}
          </ButtonRow>
        </ScrollView>
        {isMarkButtonFixed && markButton}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.sm,
    pointerEvents: 'box-none'
  },
  limited: { maxHeight: '60%' },
  card: {
    flexShrink: 1,
    marginHorizontal: spacing.md,
    boxShadow: `0 2px 12px ${colors.shadow}`
  },
  content: { gap: spacing.md, padding: spacing.md },
  fixedButton: { margin: spacing.md, marginTop: 0 }
}));
