import { StyleSheet } from 'react-native';

import { SpeciesThumbnail } from '@/entities/species';
import { getTopCandidates, type QuestionPlan } from '@/features/identification';
import { useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { sizes } from '@/shared/theme';
import { AppText, Row, Touchable } from '@/shared/ui';

const THUMBNAIL_COUNT = 3;

export function ClosestSoFar({ plan, onPress }: { plan: QuestionPlan; onPress: () => void }) {
  const { t } = useTranslation('identify');
  const catalog = useCatalog();
  // Before two answers the leaders are only the start of the alphabet.
  if (plan.ranking.observations.length < 2) return null;
  return (
    <Touchable onPress={onPress}>
      <Row>
        {getTopCandidates(catalog, plan.ranking, THUMBNAIL_COUNT).map(({ species }) => (
          <SpeciesThumbnail key={species.id} species={species} style={styles.thumbnail} />
        ))}
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {t('closestSoFar')}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: sizes.touchTarget },
  label: { flex: 1 }
});
