import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  getSessionSpeciesId,
  SessionSummary,
  type IdentificationSession
} from '@/entities/identification-session';
import { RecordThumbnail } from '@/entities/record-owner';
import { DeletableCard } from '@/shared/ui';

interface SessionCardProps {
  session: IdentificationSession;
  onDelete: (sessionId: string) => void;
}

export function SessionCard({ session, onDelete }: SessionCardProps) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  return (
    <DeletableCard
      testID="session-card"
      deleteLabel={t('sessions.delete')}
      onPress={() => navigation.navigate('SavedIdentification', { sessionId: session.id })}
      onDelete={() => onDelete(session.id)}
    >
      <RecordThumbnail speciesId={getSessionSpeciesId(session)} />
      <SessionSummary session={session} />
    </DeletableCard>
  );
}
