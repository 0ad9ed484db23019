import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';

import {
  useFindSessionQuery,
  useUpdateSessionMutation,
  type IdentificationSession
} from '@/entities/identification-session';
import { SafetyWarning } from '@/entities/species';
import { AddNoteButton, NotesSection } from '@/features/note-editing';
import { AddPhotoButton, PhotosSection } from '@/features/photo-capture';
import { SessionPositionSection } from '@/features/session-position';
import {
  getSessionSafety,
  NotRuledOutNotice,
  SessionAnswers,
  SessionResults,
  useSessionDeletion,
  useSessionLoading
} from '@/features/session-review';
import { SpeciesLink } from '@/features/species-linking';
import { useFormatters, useTranslation } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import { useCatalog } from '@/shared/store';
import {
  AppText,
  Button,
  ButtonRow,
  IconButton,
  RecordLoader,
  Screen,
  StackHeader,
  useCloseScreen
} from '@/shared/ui';

export function SavedIdentificationScreen({ route }: ScreenProps<'SavedIdentification'>) {
  const { t } = useTranslation('records');
  const query = useFindSessionQuery(route.params.sessionId);
  return (
    <RecordLoader
      title={t('sessions.screenTitle')}
      query={query}
      renderScreen={(session) => <SavedIdentification session={session} />}
    />
  );
}

function SavedIdentification({ session }: { session: IdentificationSession }) {
  const { t } = useTranslation('records');
  const catalog = useCatalog();
  const closeScreen = useCloseScreen();
  const { formatDateTime } = useFormatters();
  const [updateSession] = useUpdateSessionMutation();
  const deleteSession = useSessionDeletion();
  const loadSession = useSessionLoading();
  const { isEdibleBadgeHidden, notRuledOut } = useMemo(
    () => getSessionSafety(catalog, session),
    [catalog, session]
  );
  const owner = { sessionId: session.id };

  const deleteButton = (
    <IconButton
      testID="delete-session"
      icon={Trash}
      label={t('sessions.delete')}
      onPress={async () => (await deleteSession(session.id)) && closeScreen()}
    />
  );
  const footer = (
    <ButtonRow>
      <AddNoteButton owner={owner} />
      <AddPhotoButton owner={owner} />
    </ButtonRow>
  );

  return (
    <Screen
      testID="saved-identification-screen"
      header={<StackHeader title={t('sessions.screenTitle')} actions={deleteButton} />}
      footer={footer}
    >
      <AppText variant="title">{formatDateTime(session.createdAt)}</AppText>
      <SafetyWarning />
      <SpeciesLink
        title={t('sessions.chosen')}
        hint={t('sessions.choiceHint')}
        speciesId={session.chosenSpeciesId}
        isEdibleBadgeHidden={isEdibleBadgeHidden}
        onChange={(chosenSpeciesId) =>
          updateSession({ id: session.id, changes: { chosenSpeciesId } })
        }
      />
      <NotRuledOutNotice species={notRuledOut} />
      <PhotosSection owner={owner} hasAddButton={false} />
      <NotesSection owner={owner} hasAddButton={false} />
      <SessionPositionSection session={session} />
      <SessionAnswers answers={session.answers} />
      <Button
        testID="load-session"
        variant="outlined"
        icon={RotateCcw}
        label={t('sessions.load')}
        onPress={() => loadSession(session)}
      />
      <SessionResults topResults={session.topResults} isEdibleBadgeHidden={isEdibleBadgeHidden} />
    </Screen>
  );
}
