import { StatusBar } from 'expo-status-bar';

import { usePois } from '@/entities/poi';
import { CompassHint, CompassView, useCompass } from '@/features/compass';
import {
  GuidanceSummary,
  ReturnChips,
  useTarget,
  useVisibleTrackSegments
} from '@/features/guidance';
import { GpsBadge, LocationNotice, usePositionWatch } from '@/features/positioning';
import { useRecordingPause } from '@/features/track-recording';
import { useTranslation } from '@/shared/i18n';
import { ColorSchemeContext } from '@/shared/theme';
import { AppText, Column, Row, Screen, StackHeader } from '@/shared/ui';

/** Always dark. Leaving the screen resumes the recording. */
export function BatterySaverScreen() {
  const { t } = useTranslation('navigate');
  const pois = usePois();
  const target = useTarget();
  const trackSegments = useVisibleTrackSegments();
  const compass = useCompass();
  const status = usePositionWatch(target ? 'high' : 'balanced');
  useRecordingPause();

  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <Screen testID="battery-saver-screen" header={<StackHeader title={t('saver.title')} />}>
        <CompassView
          compass={compass}
          points={pois}
          target={target}
          trackSegments={trackSegments}
        />
        <Column gap="md">
          {status === 'granted' ? <GpsBadge /> : <LocationNotice />}
          {target ? (
            <GuidanceSummary key={target.id ?? target.name} compass={compass} target={target} />
          ) : (
            <AppText>{t('saver.noTarget')}</AppText>
          )}
          <CompassHint compass={compass} />
          <Row isWrapping>
            <ReturnChips />
          </Row>
          <AppText variant="caption" color="textSecondary">
            {t('saver.message')}
          </AppText>
        </Column>
      </Screen>
    </ColorSchemeContext>
  );
}
