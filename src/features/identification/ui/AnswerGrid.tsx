import Check from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AnswerPicture, useAnswerLabels } from '@/entities/criterion';
import type { Criterion } from '@/shared/content';
import { useLanguage } from '@/shared/i18n';
import { createStylesHook, radii, sizes, spacing } from '@/shared/theme';
import { AppText, Card, Icon } from '@/shared/ui';

/** The second tap of a double tap would otherwise answer the next question unseen. */
const DOUBLE_TAP_GUARD_MS = 250;
const MIN_TILE_WIDTH = 136;
const MAX_COLUMN_COUNT = 3;

interface AnswerGridProps {
  criterion: Criterion;
  selectedAnswerId?: string;
  onAnswer: (answerId: string) => void;
}

export function AnswerGrid({ criterion, selectedAnswerId, onAnswer }: AnswerGridProps) {
  const styles = useStyles();
  const language = useLanguage();
  const { getAnswerLabel } = useAnswerLabels();
  const tileWidth = useTileWidth();
  const [enabledCriterionId, setEnabledCriterionId] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setEnabledCriterionId(criterion.id), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [criterion.id]);

  return (
    <View
      testID={`question-${criterion.id}`}
      role="radiogroup"
      aria-label={criterion.question[language]}
      style={[styles.grid, enabledCriterionId !== criterion.id && styles.guarded]}
    >
      {criterion.answers.map((answer) => {
        const isSelected = answer.id === selectedAnswerId;
        return (
          <Card
            key={answer.id}
            testID={`answer-${answer.id}`}
            role="radio"
            aria-checked={isSelected}
            isFlush
            onPress={() => onAnswer(answer.id)}
            style={[{ width: tileWidth }, isSelected && styles.selected]}
          >
            <AnswerPicture answer={answer} />
            <View style={styles.caption}>
              <AppText variant="bodyStrong">{getAnswerLabel(answer)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {answer.hint[language]}
              </AppText>
            </View>
            {isSelected && (
              <View style={styles.checkMark}>
                <Icon glyph={Check} size={16} color="onAccent" />
              </View>
            )}
          </Card>
        );
      })}
    </View>
  );
}

/** Larger text gets fewer, wider columns. */
function useTileWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg + spacing.md;
  const minTileWidth = MIN_TILE_WIDTH * Math.max(1, fontScale * 0.8);
  const fittingCount = Math.floor(rowWidth / (minTileWidth + spacing.md));
  const columnCount = Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
  return Math.floor(rowWidth / columnCount) - spacing.md;
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  guarded: { pointerEvents: 'none' },
  selected: { borderColor: colors.accent, borderWidth: 2 },
  caption: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  checkMark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accent
  }
}));
