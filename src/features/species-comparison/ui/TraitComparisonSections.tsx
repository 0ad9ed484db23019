import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TraitValues, useAnswerLabels } from '@/entities/criterion';
import { ExpertOnlyNotice, getDisplayName } from '@/entities/species';
import type { Criterion, Species } from '@/shared/content';
import { useLanguage } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { createStylesHook, radii, spacing } from '@/shared/theme';
import { AppText, Column, Row, Section } from '@/shared/ui';

import { compareTraits } from '../model/compare-traits';

type SpeciesPair = [Species, Species];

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
function LookAlikeFeatures({ pair: [species, otherSpecies] }: { pair: SpeciesPair }) {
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
        <Row gap="xl" style={styles.cells}>
          {[entry, otherEntry].map(({ speciesId, distinguishingFeature }) => (
            <Column key={speciesId} isFlexible>
              <AppText>{distinguishingFeature[language]}</AppText>
            </Column>
          ))}
        </Row>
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
  return (
    <View
      testID={`compared-trait-${criterion.id}`}
      style={[styles.row, isHighlighted && styles.highlightedRow]}
    >
      <AppText variant="caption" color="textSecondary">
        {criterion.label[language]}
      </AppText>
      <Row gap="xl" style={styles.cells}>
        {pair.map((species, index) => {
          const answerIds = catalog.getTraitValues(species.id, criterion.id);
          // A screen reader cannot tell the species from the column.
          const label = t('traitValues', {
            name: getDisplayName(species, language),
            values: formatAnswers(criterion, answerIds) || t('notApplicable')
          });
          return (
            <Column key={index} isFlexible accessible role="group" aria-label={label}>
              {answerIds.length > 0 ? (
                <TraitValues criterion={criterion} answerIds={answerIds} />
              ) : (
                <AppText color="textSecondary">{t('notApplicable')}</AppText>
              )}
            </Column>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.control },
  highlightedRow: { backgroundColor: colors.brand },
  cells: { alignItems: 'flex-start' }
}));
