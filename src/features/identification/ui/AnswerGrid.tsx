import Check from 'lucide-react-native/icons/check';
import { useDeferredValue } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AnswerPicture, useAnswerLabels } from '@/entities/criterion';
import type { Criterion } from '@/shared/content';
import { useLanguage } from '@/shared/i18n';
import { createStylesHook, radii, sizes, spacing } from '@/shared/theme';
import { AppText, Card, Icon } from '@/shared/ui';

import { DoubleTapGuard } from './DoubleTapGuard';

const MIN_TILE_WIDTH = 136;
const MAX_COLUMN_COUNT = 3;
/** The tiles that a phone shows without scrolling; the others follow in a deferred render. */
const FIRST_RENDER_TILE_COUNT = 6;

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
  const isComplete = useDeferredValue(criterion) === criterion;
  const answers = criterion.answers.slice(0, isComplete ? undefined : FIRST_RENDER_TILE_COUNT);

  return (
    <DoubleTapGuard
      resetKey={criterion.id}
      testID={`question-${criterion.id}`}
      role="radiogroup"
      aria-label={criterion.question[language]}
      style={styles.grid}
    >
      {answers.map((answer, index) => {
        const isSelected = answer.id === selectedAnswerId;
        return (
          <Card
            // The index as key reuses the previous question's views.
            key={index}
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
    </DoubleTapGuard>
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
