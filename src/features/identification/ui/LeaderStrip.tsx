import { ScrollView, StyleSheet } from 'react-native';

import { getDisplayName, SpeciesThumbnail, useOpenSpeciesSheet } from '@/entities/species';
import { useLanguage } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { AppText, Touchable } from '@/shared/ui';

import type { Results } from '../model';

/** The tied leaders at one size, so that they show above the "Not ruled out" block. */
export function LeaderStrip({ results }: { results: Results }) {
  const language = useLanguage();
  const openSpeciesSheet = useOpenSpeciesSheet();
  const { candidates, leaderCount, isEdibleBadgeHidden } = results;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {candidates.slice(0, leaderCount).map(({ species }) => (
        <Touchable
          key={species.id}
          onPress={() => openSpeciesSheet({ speciesId: species.id, isEdibleBadgeHidden })}
          style={styles.leader}
        >
          <SpeciesThumbnail species={species} style={styles.thumbnail} />
          <AppText variant="caption" isCentered maxFontSizeMultiplier={1} style={styles.name}>
            {getDisplayName(species, language)}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm },
  leader: { width: 92, gap: spacing.xs },
  thumbnail: { width: '100%' },
  name: { fontSize: 11, lineHeight: 14 }
});
