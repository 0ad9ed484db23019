import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';

import { formatDuration, useDistanceFormatter } from '@/entities/settings';
import { getTrackDuration, type Track } from '@/entities/track';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { AppText, Column, DeletableCard, Icon } from '@/shared/ui';

export function WalkCard({ track, onDelete }: { track: Track; onDelete: (id: string) => void }) {
  const { t } = useTranslation('navigate');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const formatDistance = useDistanceFormatter();
  const durationMs = getTrackDuration(track);
  const figures = [formatDistance(track.distanceM), durationMs > 0 && formatDuration(durationMs)];
  return (
    <DeletableCard
      testID="walk-card"
      deleteLabel={t('walk.delete')}
      onPress={() => navigation.navigate('Walk', { trackId: track.id })}
      onDelete={() => onDelete(track.id)}
    >
      <Icon glyph={Footprints} size={28} color="accent" />
      <Column isFlexible>
        <AppText variant="heading">{track.name}</AppText>
        <AppText variant="captionStrong" color="accent">
          {figures.filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDateTime(track.startedAt)}
        </AppText>
      </Column>
    </DeletableCard>
  );
}
