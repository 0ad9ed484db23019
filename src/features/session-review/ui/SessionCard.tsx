import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  getSessionSpeciesId,
  SessionSummary,
  type ListedSession
} from '@/entities/identification-session';
import { RecordThumbnail } from '@/entities/record-owner';
import { UserPhotoImage } from '@/entities/user-photo';
import { useTranslation } from '@/shared/i18n';
import { DeletableCard } from '@/shared/ui';

interface SessionCardProps {
  session: ListedSession;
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
      picture={
        session.coverFileUri === null ? (
          <RecordThumbnail speciesId={getSessionSpeciesId(session)} />
        ) : (
          <View style={styles.cover}>
            <UserPhotoImage photo={{ fileUri: session.coverFileUri }} />
          </View>
        )
      }
    >
      <SessionSummary session={session} />
    </DeletableCard>
  );
}

const styles = StyleSheet.create({ cover: { width: 84 } });
