import Heart from 'lucide-react-native/icons/heart';
import { memo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EdibilityBadge,
  SpeciesCard,
  SpeciesNames,
  SpeciesThumbnail,
  useOpenSpeciesSheet
} from '@/entities/species';
import { MatchedText, type SearchResult } from '@/features/species-search';
import { spacing } from '@/shared/theme';
import { AppText, Card, Icon, Row, useIsNarrowLayout } from '@/shared/ui';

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
  const CardLayout = useIsNarrowLayout() ? StackedSpeciesCard : SpeciesCard;
  return (
    <View style={styles.item}>
      <CardLayout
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
      </CardLayout>
    </View>
  );
});

/** Gives the names the card's whole width. */
function StackedSpeciesCard(props: ComponentProps<typeof SpeciesCard>) {
  return (
    <Card testID={props.testID} onPress={props.onPress}>
      <Row isWrapping>
        <SpeciesThumbnail species={props.species} />
        <AppText variant="captionStrong" color="accent">
          {props.overline}
        </AppText>
      </Row>
      <SpeciesNames species={props.species} />
      {props.children}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md }
});
