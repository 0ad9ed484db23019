import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet } from 'react-native';

import { getBestScore, type QuizResult } from '@/entities/quiz-result';
import { SpeciesThumbnail } from '@/entities/species';
import { useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { spacing } from '@/shared/theme';
import { AppText, Badge, Card, Column, useIsNarrowLayout } from '@/shared/ui';

import { isLevelUnlocked, PASSING_SCORE, ROUND_LENGTH, type QuizLevel } from '../model';
import { useStartRound } from '../state/use-start-round';

const COVER_SPECIES_IDS: Record<QuizLevel, string> = {
  1: 'boletus-edulis',
  2: 'rubroboletus-satanas',
  3: 'leccinum-versipelle',
  4: 'suillus-grevillei',
  5: 'strobilomyces-strobilaceus'
};

export function LevelCard({ level, results }: { level: QuizLevel; results: QuizResult[] }) {
  const { t } = useTranslation('quiz');
  const catalog = useCatalog();
  const startRound = useStartRound();
  const isNarrow = useIsNarrowLayout();
  const isUnlocked = isLevelUnlocked(results, level);
  const score = getBestScore(results, level);
  const total = ROUND_LENGTH;

  function getBadgeProps() {
    if (!isUnlocked) {
      const label = t('locked', { score: PASSING_SCORE, total, level: level - 1 });
      return { icon: Lock, tone: 'neutral', label } as const;
    }
    if (score === undefined) return { icon: Play, tone: 'brand', label: t('play') } as const;
    const tone = score >= PASSING_SCORE ? 'edible' : 'brand';
    return { icon: Trophy, tone, label: t('bestScore', { score, total }) } as const;
  }

  return (
    <Card
      testID={`quiz-level-${level}`}
      isFlush
      onPress={isUnlocked ? () => startRound(level) : undefined}
      style={styles.card}
    >
      <Column isFlexible gap="xs" style={styles.text}>
        <AppText variant="captionStrong" color="accent">
          {t('level', { level })}
        </AppText>
        <AppText variant="heading">{t(`levels.level${level}.title`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`levels.level${level}.description`)}
        </AppText>
        <Badge {...getBadgeProps()} />
      </Column>
      {!isNarrow && (
        <Column style={styles.pictureFrame}>
          <SpeciesThumbnail
            species={catalog.getSpecies(COVER_SPECIES_IDS[level])}
            style={[styles.picture, !isUnlocked && styles.lockedPicture]}
          />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { padding: spacing.md, paddingLeft: spacing.lg },
  pictureFrame: { width: '34%', maxWidth: 180 },
  picture: { position: 'absolute', width: '100%', height: '100%', borderRadius: 0 },
  lockedPicture: { opacity: 0.45 }
});
