import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EdibilityBadge, SafetyWarning, SpeciesRow, UnconfirmedNotice } from '@/entities/species';
import {
  ColumnHeadings,
  ComparedSpeciesCard,
  EmptySpeciesCard,
  pairPicturesByView,
  TraitComparisonSections
} from '@/features/species-comparison';
import { SpeciesPickerSheet } from '@/features/species-search';
import { useTranslation } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import { useCatalog } from '@/shared/store';
import { spacing } from '@/shared/theme';
import { Column, Screen, Section, StackHeader, useIsNarrowLayout } from '@/shared/ui';

type Side = 'speciesId' | 'otherSpeciesId';

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>) {
  const { speciesId, otherSpeciesId, isEdibleBadgeHidden } = route.params;
  const { t } = useTranslation('comparison');
  const catalog = useCatalog();
  const isNarrow = useIsNarrowLayout();
  const [pickedSide, setPickedSide] = useState<Side>();
  // False in the first render only, so that the pictures appear before the trait rows render.
  const areTraitsRendered = useDeferredValue(true, false);
  const species = catalog.getSpecies(speciesId);
  const otherSpecies = otherSpeciesId ? catalog.getSpecies(otherSpeciesId) : undefined;
  const picturePairs = pairPicturesByView(catalog, speciesId, otherSpeciesId ?? speciesId);

  function selectSpecies(side: Side, selectedId: string) {
    const oppositeSide = side === 'speciesId' ? 'otherSpeciesId' : 'speciesId';
    if (selectedId !== route.params[oppositeSide]) navigation.setParams({ [side]: selectedId });
    // Picking the opposite side's species swaps the sides, so none is compared with itself.
    else if (otherSpeciesId) {
      navigation.setParams({ speciesId: otherSpeciesId, otherSpeciesId: speciesId });
    }
  }

  return (
    <Screen
      testID="compare-screen"
      header={
        <>
          <StackHeader title={t('title')} />
          {otherSpecies && !isNarrow && <ColumnHeadings pair={[species, otherSpecies]} />}
        </>
      }
    >
      <Column gap="md" style={[styles.cards, !isNarrow && styles.columns]}>
        <ComparedSpeciesCard
          species={species}
          pictureIds={picturePairs.map(({ pictureId }) => pictureId)}
          isEdibleBadgeHidden={isEdibleBadgeHidden}
          onChange={() => setPickedSide('speciesId')}
        />
        {otherSpecies ? (
          <ComparedSpeciesCard
            species={otherSpecies}
            pictureIds={picturePairs.map(({ otherPictureId }) => otherPictureId)}
            isEdibleBadgeHidden={isEdibleBadgeHidden}
            onChange={() => setPickedSide('otherSpeciesId')}
          />
        ) : (
          <EmptySpeciesCard onPress={() => setPickedSide('otherSpeciesId')} />
        )}
      </Column>
      <SafetyWarning />
      {isEdibleBadgeHidden && <UnconfirmedNotice />}
      {otherSpecies && areTraitsRendered && (
        <TraitComparisonSections pair={[species, otherSpecies]} />
      )}
      {!otherSpecies && species.lookAlikeIds.length > 0 && (
        <Section title={t('suggestedLookAlikes')}>
          {species.lookAlikeIds.map(catalog.getSpecies).map((lookAlike) => (
            <SpeciesRow
              key={lookAlike.id}
              testID={`suggested-${lookAlike.id}`}
              species={lookAlike}
              onPress={() => selectSpecies('otherSpeciesId', lookAlike.id)}
            >
              <EdibilityBadge species={lookAlike} isEdibleBadgeHidden={isEdibleBadgeHidden} />
            </SpeciesRow>
          ))}
        </Section>
      )}
      <SpeciesPickerSheet
        isOpen={pickedSide !== undefined}
        onSelect={(selectedId) => pickedSide && selectSpecies(pickedSide, selectedId)}
        onClose={() => setPickedSide(undefined)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { paddingTop: spacing.sm },
  columns: { flexDirection: 'row' }
});
