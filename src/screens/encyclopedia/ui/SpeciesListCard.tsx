import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EdibilityBadge, SpeciesCard, useOpenSpeciesSheet } from '@/entities/species';
import { MatchedText, type SearchResult } from '@/features/species-search';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { Icon, Row } from '@/shared/ui';

interface SpeciesListCardProps extends SearchResult {
  overline: string;
  isFavourite: boolean;
}

export const SpeciesListCard = memo(function SpeciesListCard({
  species,
  match,
  overline,
  isFavourite
}: SpeciesListCardProps) {
  const { t } = useTranslation('encyclopedia');
  const openSpeciesSheet = useOpenSpeciesSheet();
  return (
    <View style={styles.item}>
      <SpeciesCard
        testID={`species-${species.id}`}
        species={species}
        overline={overline}
        onPress={() => openSpeciesSheet({ speciesId: species.id })}
      >
        <MatchedText match={match} />
        <Row isWrapping>
          <EdibilityBadge species={species} />
          {isFavourite && (
            <View role="img" aria-label={t('favourite')}>
              <Icon glyph={Heart} size={16} color="accent" isFilled />
            </View>
          )}
        </Row>
      </SpeciesCard>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md }
});
