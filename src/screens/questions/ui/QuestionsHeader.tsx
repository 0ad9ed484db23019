import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet } from 'react-native';

import type { useQuestionFlow } from '@/features/identification';
import { useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { spacing } from '@/shared/theme';
import {
  AppText,
  Column,
  HeaderBar,
  IconButton,
  ProgressBar,
  Row,
  SettingsButton
} from '@/shared/ui';

export function QuestionsHeader({ flow }: { flow: ReturnType<typeof useQuestionFlow> }) {
  const { t } = useTranslation('identify');
  const speciesCount = useCatalog().species.length;
  const { tiers, lowestPenalty } = flow.plan.ranking;
  const leaderCount = tiers[lowestPenalty]?.length ?? speciesCount;
  // The number of questions is not known ahead, so progress is the share of halvings done.
  const progress = flow.criterion ? 1 - Math.log(leaderCount) / Math.log(speciesCount) : 1;

  return (
    <HeaderBar>
      <IconButton
        testID="previous-question"
        icon={ChevronLeft}
        label={t('previousQuestion')}
        disabled={!flow.openPreviousQuestion}
        onPress={flow.openPreviousQuestion}
      />
      <Column isFlexible gap="sm" style={styles.status}>
        <Row isWrapping style={styles.labels}>
          {flow.criterion && (
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {t('questionNumber', { number: flow.questionNumber })}
            </AppText>
          )}
          <AppText variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t(lowestPenalty === 0 ? 'stillFit' : 'comeClose', { count: leaderCount })}
          </AppText>
        </Row>
        <ProgressBar progress={Math.max(progress, 0.04)} label={t('progress')} />
      </Column>
      <SettingsButton />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.xs },
  labels: { justifyContent: 'space-between', rowGap: 0 }
});
