import { View } from 'react-native';

import { TraitValues, useAnswerLabels } from '@/entities/criterion';
import { ExpertOnlyNotice } from '@/entities/species';
import type { Criterion, Species } from '@/shared/content';
import { useLanguage, useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { createStylesHook, radii, spacing } from '@/shared/theme';
import { AppText, Section } from '@/shared/ui';

import { compareTraits } from '../model/compare-traits';
import { PairCells, type SpeciesPair } from './PairCells';

export function TraitComparisonSections({ pair }: { pair: SpeciesPair }) {
  const { t } = useTranslation('comparison');
  const [species, otherSpecies] = pair;
  const comparison = compareTraits(useCatalog(), species.id, otherSpecies.id);
  const renderRows = (criteria: Criterion[], isHighlighted = false) =>
    criteria.map((criterion) => (
      <TraitRow key={criterion.id} {...{ criterion, pair, isHighlighted }} />
    ));

  return (
    <>
      <Section title={t('different')}>
        <LookAlikeFeatures pair={pair} />
        {comparison.different.length === 0 && (
          <AppText color="textSecondary">{t('noDifference')}</AppText>
        )}
        {renderRows(comparison.different, true)}
        {renderRows(comparison.oneSided)}
      </Section>
      {comparison.overlapping.length > 0 && (
        <Section title={t('overlapping')}>
          <AppText variant="caption" color="textSecondary">
            {t('overlappingHint')}
          </AppText>
          {renderRows(comparison.overlapping)}
        </Section>
      )}
      {comparison.identical.length > 0 && (
        <Section title={t('identical')}>{renderRows(comparison.identical)}</Section>
      )}
    </>
  );
}

/** The distinguishing features written for a look-alike pair; nothing for any other pair. */
function LookAlikeFeatures({ pair }: { pair: SpeciesPair }) {
  const [species, otherSpecies] = pair;
  const { t } = useTranslation('comparison');
  const styles = useStyles();
  const language = useLanguage();
  // An entry describes the species that it points to, so each side reads the other's list.
  const entry = otherSpecies.lookAlikes.find(({ speciesId }) => speciesId === species.id);
  const otherEntry = species.lookAlikes.find(({ speciesId }) => speciesId === otherSpecies.id);
  if (!entry || !otherEntry) return null;
  return (
    <>
      {entry.isExpertOnly && <ExpertOnlyNotice />}
      <View style={[styles.row, styles.highlightedRow]}>
        <AppText variant="caption" color="textSecondary">
          {t('keyFeatures')}
        </AppText>
        <PairCells
          pair={pair}
          getText={(side) =>
            (side === species ? entry : otherEntry).distinguishingFeature[language]
          }
        />
      </View>
    </>
  );
}

interface TraitRowProps {
  criterion: Criterion;
  pair: SpeciesPair;
  isHighlighted: boolean;
}

function TraitRow({ criterion, pair, isHighlighted }: TraitRowProps) {
  const { t } = useTranslation('comparison');
  const styles = useStyles();
  const catalog = useCatalog();
  const language = useLanguage();
  const { formatAnswers } = useAnswerLabels();
  const getAnswerIds = (species: Species) => catalog.getTraitValues(species.id, criterion.id);
  return (
    <View
      testID={`compared-trait-${criterion.id}`}
      style={[styles.row, isHighlighted && styles.highlightedRow]}
    >
      <AppText variant="caption" color="textSecondary">
        {criterion.label[language]}
      </AppText>
      <PairCells
        pair={pair}
        getText={(species) => formatAnswers(criterion, getAnswerIds(species)) || t('notApplicable')}
        renderCell={(species) =>
          getAnswerIds(species).length > 0 ? (
            <TraitValues criterion={criterion} answerIds={getAnswerIds(species)} />
          ) : undefined
        }
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.control },
  highlightedRow: { backgroundColor: colors.brand }
}));
