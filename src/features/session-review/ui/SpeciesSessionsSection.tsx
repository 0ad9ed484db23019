import { useListSpeciesSessionsQuery } from '@/entities/identification-session';
import { useTranslation } from '@/shared/i18n';
import { RecordSection } from '@/shared/ui';

import { useSessionDeletion } from '../state/use-session-actions';
import { SessionCard } from './SessionCard';

/** The user's identifications of one species; nothing while there is none. */
export function SpeciesSessionsSection({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation('records');
  const deleteSession = useSessionDeletion();
  const query = useListSpeciesSessionsQuery(speciesId);
  return (
    <RecordSection
      title={t('sessions.sectionTitle')}
      query={query}
      initialCount={3}
      isHiddenWhenEmpty
      renderItems={(sessions) =>
        sessions.map((session) => (
          <SessionCard key={session.id} session={session} onDelete={deleteSession} />
        ))
      }
    />
  );
}
