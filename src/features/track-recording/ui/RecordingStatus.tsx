import Circle from 'lucide-react-native/icons/circle';
import Pause from 'lucide-react-native/icons/pause';
import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';

import { useFindPoiQuery } from '@/entities/poi';
import { formatDuration, useDistanceFormatter } from '@/entities/settings';
import type { Track } from '@/entities/track';
import { selectLocationStatus, usePositionSelector } from '@/features/positioning';
import { useTranslation } from '@/shared/i18n';
import { AppText, Column, Icon, Row, useAnnouncement } from '@/shared/ui';

import { MAX_ACCURACY_M } from '../model/filter-fixes';
import { selectRecording } from '../state/recording-slice';

const START_WARNING_DISTANCE_M = 200;

/** The distance and duration of the track in progress, and what limits the recording. */
export function RecordingStatus({ track }: { track: Track }) {
  const { t } = useTranslation('navigate');
  const formatDistance = useDistanceFormatter();
  const { isPaused, isForegroundOnly } = useSelector(selectRecording);
  const isRecording = useSelector(selectLocationStatus) === 'granted' && !isPaused;
  const startAccuracyM = useFindPoiQuery(track.startPoiId ?? skipToken).currentData?.accuracyM ?? 0;
  const duration = usePositionSelector((position) =>
    formatDuration(Math.max(track.updatedAt, position?.timestamp ?? 0) - track.startedAt)
  );
  const weakStartWarning =
    startAccuracyM > MAX_ACCURACY_M && track.distanceM < START_WARNING_DISTANCE_M
      ? t('track.weakStart', { accuracy: formatDistance(startAccuracyM) })
      : undefined;
  useAnnouncement(weakStartWarning);

  return (
    <Column testID="recording-status" gap="xs">
      <Row>
        <Icon
          glyph={isRecording ? Circle : Pause}
          size={12}
          color={isRecording ? 'danger' : 'textSecondary'}
          isFilled
        />
        <Column isFlexible>
          <AppText variant="captionStrong">
            {t(isRecording ? 'track.recording' : 'track.paused', {
              distance: formatDistance(track.distanceM),
              duration
            })}
          </AppText>
        </Column>
      </Row>
      {weakStartWarning && (
        <AppText role="alert" variant="caption" color="warning">
          {weakStartWarning}
        </AppText>
      )}
      {isRecording && isForegroundOnly && (
        <AppText variant="caption" color="warning">
          {t('track.foregroundOnly')}
        </AppText>
      )}
    </Column>
  );
}
