import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

import { spacing } from '@/shared/theme';

import { useBottomClearance } from './Screen';

interface SearchResultListProps<Item> extends FlashListProps<Item> {
  /** Scrolls back to the top when it changes. */
  scrollKey: string;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** A virtualised list under a search field. */
export function SearchResultList<Item>({
  scrollKey,
  listRef: externalListRef,
  ...listProps
}: SearchResultListProps<Item>) {
  const internalListRef = useRef<FlashListRef<Item>>(null);
  const listRef = externalListRef ?? internalListRef;
  const paddingBottom = useBottomClearance();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, scrollKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // On by default; it would follow the previous first row down the new results.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      {...listProps}
    />
  );
}
