import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { useState } from 'react';

import {
  EdibilityBadge,
  ExpertOnlyNotice,
  getDisplayName,
  SpeciesNames,
  ThumbnailRow,
  useOpenSpeciesSheet
} from '@/entities/species';
import type { LookAlike } from '@/shared/content';
import { useLanguage, useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { spacing } from '@/shared/theme';
import { AppText, Button, Card, Section, Touchable } from '@/shared/ui';

import type { SheetSectionProps } from './sheet-section-props';

const COLLAPSED_LOOK_ALIKE_COUNT = 5;

export function LookAlikesSection({ species, isEdibleBadgeHidden }: SheetSectionProps) {
  const { t } = useTranslation('sheet');
  const navigation = useNavigation();
  const catalog = useCatalog();
  const [isExpanded, setIsExpanded] = useState(false);
  // The list is sorted by danger. Deadly species and the first expert-only warning always show.
  const firstExpertOnlyIndex = species.lookAlikes.findIndex(({ isExpertOnly }) => isExpertOnly);
  const visibleLookAlikes = species.lookAlikes.filter(
    ({ speciesId }, index) =>
      isExpanded ||
      index < COLLAPSED_LOOK_ALIKE_COUNT ||
      index === firstExpertOnlyIndex ||
      catalog.getSpecies(speciesId).edibility === 'deadly'
  );
  // During an unconfirmed identification the statement would read as reassurance.
  const isNoToxicLookAlikeShown = species.hasNoKnownToxicLookAlike && !isEdibleBadgeHidden;
  return (
    <Section title={t('lookAlikes')}>
      {isNoToxicLookAlikeShown && <AppText color="textSecondary">{t('noToxicLookAlike')}</AppText>}
      {!isNoToxicLookAlikeShown && species.lookAlikes.length === 0 && (
        <AppText color="textSecondary">{t('noLookAlike')}</AppText>
      )}
      {visibleLookAlikes.map((lookAlike) => (
        <LookAlikeCard
          key={lookAlike.speciesId}
          species={species}
          lookAlike={lookAlike}
          isEdibleBadgeHidden={isEdibleBadgeHidden}
        />
      ))}
      {visibleLookAlikes.length < species.lookAlikes.length && (
        <Button
          testID="show-all-look-alikes"
          variant="secondary"
          icon={ChevronDown}
          label={t('showAllLookAlikes', { total: species.lookAlikes.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Button
        testID="compare-with-another"
        variant="plain"
        icon={Columns2}
        isCompact
        label={t('compareWithAnother')}
        onPress={() =>
          navigation.navigate('Compare', { speciesId: species.id, isEdibleBadgeHidden })
        }
      />
    </Section>
  );
}

function LookAlikeCard({
  species,
  lookAlike,
  isEdibleBadgeHidden
}: SheetSectionProps & { lookAlike: LookAlike }) {
  const { t } = useTranslation('sheet');
  const language = useLanguage();
  const navigation = useNavigation();
  const openSpeciesSheet = useOpenSpeciesSheet();
  const otherSpecies = useCatalog().getSpecies(lookAlike.speciesId);
  return (
    <Card style={{ padding: spacing.md }}>
      <Touchable
        testID={`look-alike-${otherSpecies.id}`}
        onPress={() => openSpeciesSheet({ speciesId: otherSpecies.id, isEdibleBadgeHidden })}
        style={{ gap: spacing.sm }}
      >
        <ThumbnailRow species={otherSpecies}>
          <SpeciesNames species={otherSpecies} />
          <EdibilityBadge species={otherSpecies} isEdibleBadgeHidden={isEdibleBadgeHidden} />
        </ThumbnailRow>
        <AppText>{lookAlike.distinguishingFeature[language]}</AppText>
      </Touchable>
      {lookAlike.isExpertOnly && <ExpertOnlyNotice />}
      <Button
        testID={`compare-look-alike-${otherSpecies.id}`}
        variant="outlined"
        isCompact
        label={t('compare')}
        aria-label={t('compareWith', { name: getDisplayName(otherSpecies, language) })}
        onPress={() =>
          navigation.navigate('Compare', {
            speciesId: species.id,
            otherSpeciesId: otherSpecies.id,
            isEdibleBadgeHidden
          })
        }
      />
    </Card>
  );
}
