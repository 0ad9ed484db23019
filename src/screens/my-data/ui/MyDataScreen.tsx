import { useDeferredValue, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GpxActions } from '@/features/gpx-transfer';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { Chip, Screen, TabHeader } from '@/shared/ui';

import { FavouritesTab } from './FavouritesTab';
import { NotesTab } from './NotesTab';
import { PhotosTab } from './PhotosTab';
import { PlacesTab } from './PlacesTab';
import { SessionsTab } from './SessionsTab';
import { WalksTab } from './WalksTab';

/** In display order. Each key also names the tab's label under `records:tabs`. */
const TABS = {
  sessions: SessionsTab,
  notes: NotesTab,
  photos: PhotosTab,
  places: PlacesTab,
  walks: WalksTab,
  favourites: FavouritesTab
};

type TabName = keyof typeof TABS;

/** Keeps part of the previous chip in view, to show that the row scrolls. */
const CHIP_SCROLL_MARGIN = 96;

export function MyDataScreen() {
  const { t } = useTranslation(['records', 'common']);
  const [selectedName, setSelectedName] = useState<TabName>('sessions');
  // The chip answers the touch at once, and the list follows in a later render.
  const SelectedTab = TABS[useDeferredValue(selectedName)];
  const hasGpxActions = selectedName === 'places' || selectedName === 'walks';
  const chipRow = useRef<ScrollView>(null);
  const chipOffsets = useRef<Partial<Record<TabName, number>>>({});

  function selectTab(name: TabName) {
    setSelectedName(name);
    chipRow.current?.scrollTo({
      x: Math.max(0, (chipOffsets.current[name] ?? 0) - CHIP_SCROLL_MARGIN)
    });
  }

  return (
    <Screen
      testID="my-data-screen"
      isScrollable={false}
      header={
        <TabHeader title={t('common:tabs.MyData')} actions={hasGpxActions && <GpxActions />} />
      }
    >
      <ScrollView
        ref={chipRow}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipRow}
        contentContainerStyle={styles.chips}
      >
        {(Object.keys(TABS) as TabName[]).map((name) => (
          <Chip
            key={name}
            testID={`records-${name}`}
            role="tab"
            aria-checked={undefined}
            aria-selected={name === selectedName}
            isSelected={name === selectedName}
            label={t(`tabs.${name}`)}
            onLayout={(event) => (chipOffsets.current[name] = event.nativeEvent.layout.x)}
            onPress={() => selectTab(name)}
          />
        ))}
      </ScrollView>
      <SelectedTab />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chipRow: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md }
});
