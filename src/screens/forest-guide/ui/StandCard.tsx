import { useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { listStandSpecies, StandSwatch, type Stand } from '@/entities/forest';
import {
  EdibilityBadge,
  SpeciesNames,
  SpeciesThumbnail,
  useOpenSpeciesSheet
} from '@/entities/species';
import type { Species } from '@/shared/content';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { spacing } from '@/shared/theme';
import { AppText, Card, Column, Row, Touchable } from '@/shared/ui';

const TILE_WIDTH = 136;
const MAX_TILE_SCALE = 1.7;

export function StandCard({ stand: { treeGroup, hectares, share } }: { stand: Stand }) {
  const { t } = useTranslation('forest');
  const { formatNumber, formatPercent } = useFormatters();
  const catalog = useCatalog();
  const speciesList = useMemo(() => listStandSpecies(catalog, treeGroup), [catalog, treeGroup]);
  return (
    <Card isFlush testID={`stand-${treeGroup}`}>
      <Column gap="sm" style={styles.header}>
        <Row gap="md">
          <StandSwatch treeGroup={treeGroup} />
          <Column isFlexible>
            <AppText role="heading" variant="heading">
              {t(`stands.${treeGroup}`)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('standFigures', { hectares: formatNumber(hectares), share: formatPercent(share) })}
            </AppText>
          </Column>
        </Row>
        <AppText>{t(`standTips.${treeGroup}`)}</AppText>
        <AppText variant="captionStrong" color="accent">
          {speciesList.length > 0
            ? t('speciesCount', { count: speciesList.length })
            : t('noSpecies')}
        </AppText>
      </Column>
      <FlatList
        horizontal
        data={speciesList}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SpeciesTile species={item} />}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
    </Card>
  );
}

function SpeciesTile({ species }: { species: Species }) {
  const openSpeciesSheet = useOpenSpeciesSheet();
  const width = TILE_WIDTH * Math.min(MAX_TILE_SCALE, Math.max(1, useWindowDimensions().fontScale));
  return (
    <Touchable
      testID="stand-species"
      onPress={() => openSpeciesSheet({ speciesId: species.id })}
      style={[styles.tile, { width }]}
    >
      <SpeciesThumbnail species={species} style={styles.thumbnail} />
      <Column>
        <SpeciesNames species={species} />
      </Column>
      <EdibilityBadge species={species} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  list: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  tile: { gap: spacing.xs },
  thumbnail: { width: '100%', height: 100 }
});
