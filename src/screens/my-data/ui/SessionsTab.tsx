import { useNavigation } from '@react-navigation/native';

import { useSearchSessionsInfiniteQuery } from '@/entities/identification-session';
import { SessionCard, useSessionDeletion } from '@/features/session-review';
import { useTranslation } from '@/shared/i18n';
import { Button } from '@/shared/ui';

import { EmptyRecords } from './EmptyRecords';
import { RecordList } from './RecordList';
import { useRecordSearch } from './use-record-search';

export function SessionsTab() {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const search = useRecordSearch();
  const query = useSearchSessionsInfiniteQuery(search.searchText);
  const deleteSession = useSessionDeletion();
  return (
    <RecordList
      name="sessions"
      query={query}
      search={search}
      searchPlaceholder={t('sessions.search')}
      getKey={(session) => session.id}
      renderRecord={(session) => <SessionCard session={session} onDelete={deleteSession} />}
      emptyState={
        <EmptyRecords
          name="sessions"
          speciesId="leccinum-versipelle"
          title={t('sessions.emptyTitle')}
          message={t('sessions.emptyMessage')}
        >
          <Button
            label={t('sessions.identify')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Identify' })}
          />
        </EmptyRecords>
      }
    />
  );
}
