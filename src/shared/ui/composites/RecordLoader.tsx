import { useIsFocused } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { useTranslation } from '@/shared/i18n';

import { ContentState, ErrorState, LoadingState } from './ContentState';
import { StackHeader } from './headers';
import { Screen } from './Screen';

interface RecordLoaderProps<Item> {
  title: string;
  /** `currentData` is null when no record has the id. */
  query: { currentData?: Item | null; isError: boolean; refetch: () => unknown };
  renderScreen: (item: Item) => ReactNode;
}

/** The loading, error and deleted states of a screen that shows one record. */
export function RecordLoader<Item>({ title, query, renderScreen }: RecordLoaderProps<Item>) {
  const { t } = useTranslation('records');
  const isFocused = useIsFocused();
  const [lastItem, setLastItem] = useState(query.currentData);
  if (query.currentData && query.currentData !== lastItem) setLastItem(query.currentData);

  // A screen that closes after deleting its record keeps showing it during the transition.
  const item = query.currentData ?? (isFocused ? undefined : lastItem);
  if (item) return renderScreen(item);
  return (
    <Screen header={<StackHeader title={title} />}>
      {query.currentData === null && (
        <ContentState
          picture={{ icon: SearchX }}
          title={t('goneTitle')}
          message={t('goneMessage')}
        />
      )}
      {query.currentData === undefined &&
        (query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />)}
    </Screen>
  );
}
