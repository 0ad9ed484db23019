import { formatDuration, useDistanceFormatter } from '@/entities/settings';
import { getTrackDuration, useListTrackSegmentsQuery, type Track } from '@/entities/track';
import { TrackPlot } from '@/features/compass';
import { useTranslation } from '@/shared/i18n';
import { AppText, ButtonRow, Card, ErrorState, LoadingState } from '@/shared/ui';

export function WalkFigures({ track }: { track: Track }) {
  const { t } = useTranslation('navigate');
  const formatDistance = useDistanceFormatter();
  const durationMs = getTrackDuration(track);
  return (
    <ButtonRow>
      <Figure label={t('walk.distance')} value={formatDistance(track.distanceM)} />
      {durationMs > 0 && <Figure label={t('walk.duration')} value={formatDuration(durationMs)} />}
    </ButtonRow>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Card accessible>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="display">{value}</AppText>
    </Card>
  );
}

export function WalkPlot({ trackId }: { trackId: string }) {
  const { t } = useTranslation('navigate');
  const { currentData: segments, isError, refetch } = useListTrackSegmentsQuery(trackId);
  if (isError) return <ErrorState onRetry={refetch} />;
  if (!segments) return <LoadingState />;
  if (segments.length === 0) return <AppText color="textSecondary">{t('walk.noPoints')}</AppText>;
  return <TrackPlot segments={segments} />;
}
