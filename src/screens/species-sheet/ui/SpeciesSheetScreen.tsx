import { StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { SpeciesDownloadControl } from '@/features/photo-download';
import { PictureCarousel, useSpeciesPictures } from '@/features/species-pictures';
import type { Species } from '@/shared/content';
import type { ScreenProps } from '@/shared/navigation';
import { useCatalog } from '@/shared/store';
import { spacing } from '@/shared/theme';
import { Column, Screen, useBottomClearance, useIsNarrowLayout } from '@/shared/ui';

import { SheetActions } from './SheetActions';
import { SheetDetails } from './SheetDetails';
import { SheetHeader } from './SheetHeader';
import { SheetOverview } from './SheetOverview';

export function SpeciesSheetScreen({ route }: ScreenProps<'SpeciesSheet'>) {
  const { speciesId, isEdibleBadgeHidden } = route.params;
  const species = useCatalog().getSpecies(speciesId);
  // Under large text a fixed footer would cover a third of the screen, so its actions scroll.
  const isNarrow = useIsNarrowLayout();
  const bottomClearance = useBottomClearance();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  return (
    <Screen
      testID="species-sheet-screen"
      isScrollable={false}
      footer={!isNarrow && <SheetActions speciesId={speciesId} />}
    >
      <SheetHeader species={species} scrollOffset={scrollOffset} />
      <Animated.ScrollView
        key={speciesId}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isNarrow && { paddingBottom: bottomClearance }}
      >
        <SheetPictures species={species} />
        <Column gap="xl" style={styles.content}>
          <SheetOverview species={species} isEdibleBadgeHidden={isEdibleBadgeHidden} />
          {isNarrow && <SheetActions speciesId={speciesId} isStacked />}
          <SheetDetails species={species} isEdibleBadgeHidden={isEdibleBadgeHidden} />
        </Column>
      </Animated.ScrollView>
    </Screen>
  );
}

/** Separate from the screen, so that a change of pictures renders the carousel only. */
function SheetPictures({ species }: { species: Species }) {
  return (
    <PictureCarousel pictures={useSpeciesPictures(species)}>
      <SpeciesDownloadControl speciesId={species.id} />
    </PictureCarousel>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg }
});
