import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';

import { SpeciesRow } from '@/entities/species';
import {
  getNextLevel,
  PASSING_SCORE,
  summarizeQuestions,
  useStartRound,
  type QuizRound
} from '@/features/quiz';
import { useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import {
  Button,
  ButtonRow,
  ContentState,
  Icon,
  Notice,
  Screen,
  Section,
  StackHeader
} from '@/shared/ui';

interface RoundSummaryProps {
  round: QuizRound;
  /** Set when the result could not be saved. */
  onRetrySave?: () => void;
}

export function RoundSummary({ round: { level, questions }, onRetrySave }: RoundSummaryProps) {
  const { t } = useTranslation(['quiz', 'common']);
  const startRound = useStartRound();
  const { score, correctSpeciesIds, missedSpeciesIds } = summarizeQuestions(questions);
  const isPassed = score >= PASSING_SCORE;
  const nextLevel = isPassed ? getNextLevel(level) : undefined;
  const passedMessage = nextLevel ? t('passed', { level: nextLevel }) : t('passedLastLevel');

  const footer = (
    <ButtonRow>
      <Button
        testID="replay-level"
        variant={nextLevel ? 'outlined' : 'primary'}
        label={t('playAgain')}
        onPress={() => startRound(level)}
      />
      {nextLevel && (
        <Button label={t('level', { level: nextLevel })} onPress={() => startRound(nextLevel)} />
      )}
    </ButtonRow>
  );
  return (
    <Screen
      testID="quiz-summary-screen"
      header={<StackHeader isModal title={t('level', { level })} />}
      footer={footer}
    >
      {onRetrySave && (
        <Notice tone="danger" icon={TriangleAlert} title={t('common:saveFailed')}>
          <Button isCompact label={t('common:retry')} onPress={onRetrySave} />
        </Notice>
      )}
      <ContentState
        picture={{ icon: isPassed ? Trophy : GraduationCap }}
        title={t('score', { score, total: questions.length })}
        message={isPassed ? passedMessage : t('notPassed', { score: PASSING_SCORE })}
      />
      <SpeciesSection title={t('missed')} speciesIds={missedSpeciesIds} isCorrect={false} />
      <SpeciesSection title={t('recognised')} speciesIds={correctSpeciesIds} isCorrect />
    </Screen>
  );
}

interface SpeciesSectionProps {
  title: string;
  speciesIds: string[];
  isCorrect: boolean;
}

function SpeciesSection({ title, speciesIds, isCorrect }: SpeciesSectionProps) {
  const catalog = useCatalog();
  const navigation = useNavigation();
  if (speciesIds.length === 0) return null;
  return (
    <Section title={title}>
      {speciesIds.map((speciesId) => (
        <SpeciesRow
          key={speciesId}
          testID={`quiz-species-${speciesId}`}
          species={catalog.getSpecies(speciesId)}
          trailing={
            <Icon
              glyph={isCorrect ? CircleCheck : CircleX}
              color={isCorrect ? 'edible' : 'danger'}
            />
          }
          onPress={() => navigation.navigate('SpeciesSheet', { speciesId })}
        />
      ))}
    </Section>
  );
}
