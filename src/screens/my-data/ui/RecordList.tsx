import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import {
  Column,
  ContentState,
  ErrorState,
  LoadingState,
  Row,
  SearchField,
  useBottomClearance
} from '@/shared/ui';

import type { RecordSearch } from './use-record-search';

/** The result of an RTK Query hook, infinite or not, whose argument is the search text. */
interface RecordQuery<Item> {
  data?: Item[] | { pages: Item[][] };
  currentData?: unknown;
  isError: boolean;
  isFetching: boolean;
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
  refetch: () => unknown;
}

interface RecordListProps<Item> {
  /** The test ids are `<name>-list` and `<name>-search`. */
  name: string;
  query: RecordQuery<Item>;
  search: RecordSearch;
  searchPlaceholder: string;
  getKey: (item: Item) => string;
  renderRecord: (item: Item) => ReactElement;
  /** An `EmptyRecords`, shown in place of the search field and the list. */
  emptyState: ReactElement;
  /** An icon button beside the search field. */
  action?: ReactNode;
  /** Scrolls above the records, and is shown even when there are none. */
  header?: ReactElement;
  columnCount?: number;
}

const NO_SCROLL_ANCHORING = { disabled: true };

/** One tab of My Data: search, paging, and the loading, error, empty and no-match states. */
export function RecordList<Item>(props: RecordListProps<Item>) {
  const { name, query, search, header, columnCount = 1 } = props;
  const { data, isFetching } = query;
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const paddingBottom = useBottomClearance();
  const items = useMemo(() => (Array.isArray(data) ? data : data?.pages.flat()), [data]);
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [search.searchText]);

  function fetchNextPage() {
    // The rows of a hidden list measure 0, so it would reach its end again after every page.
    if (navigation.isFocused() && query.hasNextPage && !isFetching) query.fetchNextPage?.();
  }

  const isSearching = search.typedText !== '' || search.searchText !== '';
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (!items) return <LoadingState />;
  // While a cleared search reloads, `items` is still its empty result and the field must stay.
  const isCurrent = query.currentData !== undefined;
  if (items.length === 0 && isCurrent && !isSearching && !header) return props.emptyState;

  const noMatchState = search.searchText !== '' && isCurrent && (
    <ContentState
      testID="no-matching-records"
      picture={{ icon: SearchX }}
      title={t('noMatchTitle')}
      message={t('noMatchMessage', { searchText: search.typedText.trim() })}
    />
  );
  const paddingHorizontal = columnCount > 1 ? spacing.md : spacing.lg;

  return (
    <>
      <Row style={styles.toolbar}>
        <Column isFlexible>
          <SearchField
            testID={`${name}-search`}
            value={search.typedText}
            placeholder={props.searchPlaceholder}
            onChangeText={search.setTypedText}
          />
        </Column>
        {props.action}
      </Row>
      <FlashList
        ref={list}
        testID={`${name}-list`}
        data={items}
        numColumns={columnCount}
        keyExtractor={props.getKey}
        renderItem={({ item }) => (
          <View style={columnCount === 1 && styles.row}>{props.renderRecord(item)}</View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={noMatchState || undefined}
        onEndReached={fetchNextPage}
        onEndReachedThreshold={2}
        // With anchoring, a new or restored first record would stay out of view.
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal, paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.sm }
});
