import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { AddNoteButton } from '@/features/note-editing';
import { AddPhotoButton } from '@/features/photo-capture';
import { PictureCarousel, useSpeciesPictures } from '@/features/species-pictures';
import type { Species } from '@/shared/content';
import type { ScreenProps } from '@/shared/navigation';
import { useCatalog } from '@/shared/store';
import { spacing } from '@/shared/theme';
import { ButtonRow, Column, Screen } from '@/shared/ui';

import { SheetDetails } from './SheetDetails';
import { SheetHeader } from './SheetHeader';
import { SheetOverview } from './SheetOverview';

export function SpeciesSheetScreen({ route }: ScreenProps<'SpeciesSheet'>) {
  const { speciesId, isEdibleBadgeHidden } = route.params;
  const species = useCatalog().getSpecies(speciesId);
  // False in the first render only, which therefore holds just the content above the fold.
  const areDetailsRendered = useDeferredValue(true, false);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  return (
    <Screen
      testID="species-sheet-screen"
      isScrollable={false}
      footer={
        <ButtonRow>
          <AddNoteButton owner={{ speciesId }} />
          <AddPhotoButton owner={{ speciesId }} />
        </ButtonRow>
      }
    >
      <SheetHeader species={species} scrollOffset={scrollOffset} />
      <Animated.ScrollView
        key={speciesId}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
      >
        <SheetPictures species={species} />
        <Column gap="xl" style={styles.content}>
          <SheetOverview species={species} isEdibleBadgeHidden={isEdibleBadgeHidden} />
          {areDetailsRendered && (
            <SheetDetails species={species} isEdibleBadgeHidden={isEdibleBadgeHidden} />
          )}
        </Column>
      </Animated.ScrollView>
    </Screen>
  );
}

/** Separate from the screen, so that a change of pictures renders the carousel only. */
function SheetPictures({ species }: { species: Species }) {
  return <PictureCarousel pictures={useSpeciesPictures(species)} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg }
});
