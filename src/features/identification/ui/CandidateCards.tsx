import { useNavigation } from '@react-navigation/native';

import { useAnswerLabels } from '@/entities/criterion';
import { EdibilityBadge, SpeciesCard, SpeciesRow } from '@/entities/species';
import { useFormatters, useLanguage, useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { AppText, Column, Row } from '@/shared/ui';

import type { Candidate, Results } from '../model';

interface CandidateProps {
  candidate: Candidate;
  results: Results;
}

/** The large card, for a sole top candidate only. */
export function TopCandidateCard({ candidate, results }: CandidateProps) {
  const { t } = useTranslation('identify');
  const { formatPercent } = useFormatters();
  return (
    <SpeciesCard
      {...useCardProps({ candidate, results })}
      overline={t('closestMatch')}
      nameVariant="title"
    >
      <EdibilityBadge
        species={candidate.species}
        isEdibleBadgeHidden={results.isEdibleBadgeHidden}
      />
      <Row isWrapping style={{ rowGap: 0 }}>
        <AppText variant="title">{formatPercent(candidate.score)}</AppText>
        <ScoreBasis candidate={candidate} results={results} />
      </Row>
      <Mismatches candidate={candidate} />
    </SpeciesCard>
  );
}

export function CandidateRow({ candidate, results }: CandidateProps) {
  const { formatPercent } = useFormatters();
  return (
    <SpeciesRow
      {...useCardProps({ candidate, results })}
      trailing={<AppText variant="bodyStrong">{formatPercent(candidate.score)}</AppText>}
      footer={<Mismatches candidate={candidate} />}
    >
      <Row isWrapping style={{ rowGap: 2 }}>
        <EdibilityBadge
          species={candidate.species}
          isEdibleBadgeHidden={results.isEdibleBadgeHidden}
        />
        {results.answerCount > 0 && <ScoreBasis candidate={candidate} results={results} />}
      </Row>
    </SpeciesRow>
  );
}

function useCardProps({
  candidate: { species },
  results: { isEdibleBadgeHidden }
}: CandidateProps) {
  const navigation = useNavigation();
  return {
    species,
    testID: `candidate-${species.id}`,
    onPress: () =>
      navigation.navigate('SpeciesSheet', { speciesId: species.id, isEdibleBadgeHidden })
  };
}

function ScoreBasis({ candidate, results: { answerCount } }: CandidateProps) {
  const { t } = useTranslation('identify');
  const matchCount = answerCount - candidate.mismatchedCriteria.length;
  return (
    <AppText variant="caption" color="textSecondary">
      {t('basis', { matchCount, count: answerCount })}
    </AppText>
  );
}

/** Each mismatched criterion, with what the species would show. */
function Mismatches({ candidate: { species, mismatchedCriteria } }: { candidate: Candidate }) {
  const { t } = useTranslation('identify');
  const catalog = useCatalog();
  const language = useLanguage();
  const { formatAnswers } = useAnswerLabels();
  if (mismatchedCriteria.length === 0) return null;
  return (
    <Column gap="xs">
      {mismatchedCriteria.map((criterion) => (
        <AppText key={criterion.id} variant="caption" color="textSecondary">
          <AppText variant="captionStrong">
            {t('differs', { criterion: criterion.label[language] })}
          </AppText>{' '}
          {formatAnswers(criterion, catalog.getTraitValues(species.id, criterion.id)) ||
            t('notApplicable')}
        </AppText>
      ))}
    </Column>
  );
}
