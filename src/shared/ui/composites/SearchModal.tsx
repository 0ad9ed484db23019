import type { FlashListProps } from '@shopify/flash-list';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { AppText } from '../primitives/AppText';
import { IconButton } from '../primitives/IconButton';
import { HeaderBar } from './headers';
import { ModalLayer } from './modals';
import { Screen } from './Screen';
import { SearchField } from './SearchField';
import { SearchResultList } from './SearchResultList';

interface SearchModalProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'ListEmptyComponent'
> {
  title: string;
  query: string;
  placeholder: string;
  onChangeQuery: (query: string) => void;
  /** Called by the close button and Android's back button. */
  onClose: () => void;
  /** The search field has the test id `<testID>-search`. */
  testID: string;
}

/**
 * A full-screen choice from a list too long for a `BottomSheet`. Mount it only while it is open:
 * portals stack in mount order, so it then covers the sheet that opened it.
 */
export function SearchModal<Item>({
  title,
  query,
  placeholder,
  onChangeQuery,
  onClose,
  testID,
  ...listProps
}: SearchModalProps<Item>) {
  const { t } = useTranslation('common');
  return (
    <ModalLayer isOpen onClose={onClose}>
      <View testID={testID} role="dialog" aria-label={title} style={styles.surface}>
        <Screen isScrollable={false}>
          <HeaderBar>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton testID="close-sheet" icon={X} label={t('close')} onPress={onClose} />
          </HeaderBar>
          <View style={styles.searchField}>
            <SearchField
              testID={`${testID}-search`}
              value={query}
              placeholder={placeholder}
              onChangeText={onChangeQuery}
            />
          </View>
          <SearchResultList {...listProps} scrollKey={query} />
        </Screen>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  title: { flex: 1 },
  searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }
});
