import { StyleSheet } from 'react-native';

import type { NamedPoint } from '@/entities/poi';
import { formatDuration, useDistanceFormatter } from '@/entities/settings';
import { useBearingFormatter, type Compass } from '@/features/compass';
import { usePosition } from '@/features/positioning';
import { useTranslation } from '@/shared/i18n';
import { AppText, Column, Row } from '@/shared/ui';

import { getGuidance } from '../model/guidance';
import { useArrivalSignal } from '../state/use-arrival-signal';
import { GuidanceArrow, GuidanceSymbol } from './GuidanceArrow';

/** The arrow, distance, bearing and walking time. Give it a `key` that changes with `target`. */
export function GuidanceSummary({ compass, target }: { compass: Compass; target: NamedPoint }) {
  const { t } = useTranslation('navigate');
  const formatDistance = useDistanceFormatter();
  const formatBearing = useBearingFormatter();
  const position = usePosition();
  const guidance = position && getGuidance(position, target);
  const isStale = position?.isStale === true;
  const hasArrived = guidance?.hasArrived === true && !isStale;
  const bearing = guidance && !hasArrived ? guidance.bearing : null;
  useArrivalSignal(guidance?.distanceM ?? 0, hasArrived);

  return (
    <Row testID="guidance" gap="md">
      {bearing !== null ? (
        <GuidanceArrow compass={compass} bearing={bearing} />
      ) : (
        <GuidanceSymbol hasArrived={hasArrived} />
      )}
      <Column isFlexible>
        <AppText color="textSecondary" numberOfLines={2}>
          {target.name}
        </AppText>
        {guidance ? (
          <Row isWrapping style={styles.figures}>
            <AppText
              testID="guidance-distance"
              variant="display"
              color={isStale ? 'textSecondary' : 'textPrimary'}
            >
              {formatDistance(guidance.distanceM)}
            </AppText>
            {hasArrived && (
              <AppText testID="guidance-arrived" variant="bodyStrong" color="edible">
                {t('guidance.arrived')}
              </AppText>
            )}
            {bearing !== null && (
              <Column style={styles.details}>
                <AppText testID="guidance-bearing" variant="captionStrong">
                  {formatBearing(bearing)}
                </AppText>
                {guidance.walkingTimeMs !== null && (
                  <AppText variant="caption" color="textSecondary">
                    {t('guidance.walkingTime', { time: formatDuration(guidance.walkingTimeMs) })}
                  </AppText>
                )}
              </Column>
            )}
          </Row>
        ) : (
          <AppText variant="bodyStrong">{t('guidance.noPosition')}</AppText>
        )}
        {guidance?.bearing === null && !hasArrived && (
          <AppText variant="caption" color="textSecondary">
            {t('guidance.withinAccuracy')}
          </AppText>
        )}
        {isStale && (
          <AppText variant="captionStrong" color="warning">
            {t('guidance.stale')}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between', rowGap: 0 },
  details: { flexShrink: 1 }
});
