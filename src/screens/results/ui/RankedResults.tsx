import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';

import { SafetyWarning } from '@/entities/species';
import {
  CandidateRow,
  ContradictionNotice,
  NotRuledOutCard,
  TopCandidateCard,
  UndersideWarning,
  VerdictNotice,
  type Results
} from '@/features/identification';
import { NearbyFindsHint } from '@/features/poi-marking';
import { useTranslation } from '@/shared/i18n';
import { AppText, Button, Section } from '@/shared/ui';

export function RankedResults({ results }: { results: Results }) {
  const { t } = useTranslation('identify');
  const navigation = useNavigation();
  const { candidates, hiddenTieCount, contradictedCriterion, isEdibleBadgeHidden } = results;
  const [first, second] = candidates;
  const soleMatch = results.verdict === 'soleMatch' ? first : undefined;

  return (
    <>
      {!results.isHymenophoreKnown && <UndersideWarning />}
      <SafetyWarning />
      {soleMatch ? (
        <TopCandidateCard candidate={soleMatch} results={results} />
      ) : (
        <VerdictNotice results={results} />
      )}
      <NotRuledOutCard results={results} />
      {contradictedCriterion && <ContradictionNotice criterion={contradictedCriterion} />}
      <NearbyFindsHint speciesIds={candidates.map(({ species }) => species.id)} />
      <Section title={t(soleMatch ? 'otherCandidates' : 'candidates')}>
        {candidates.slice(soleMatch ? 1 : 0).map((candidate) => (
          <CandidateRow key={candidate.species.id} candidate={candidate} results={results} />
        ))}
        {hiddenTieCount > 0 && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('hiddenTies', { count: hiddenTieCount })}
          </AppText>
        )}
      </Section>
      {first && second && (
        <Button
          testID="compare-leaders"
          variant="outlined"
          icon={Columns2}
          label={t('compareLeaders')}
          onPress={() =>
            navigation.navigate('Compare', {
              speciesId: first.species.id,
              otherSpeciesId: second.species.id,
              isEdibleBadgeHidden
            })
          }
        />
      )}
    </>
  );
}
