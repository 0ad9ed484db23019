import { useState } from 'react';

import { findNameError, useNameErrorMessage } from '@/entities/poi';
import { useRenameTrackMutation, type Track } from '@/entities/track';
import { useTranslation } from '@/shared/i18n';
import { BottomSheet, Button, TextField, useSnackbar } from '@/shared/ui';

interface RenameWalkSheetProps {
  track: Track;
  isOpen: boolean;
  onClose: () => void;
}

/** Keeps the typed name while it is closed. */
export function RenameWalkSheet({ track, isOpen, onClose }: RenameWalkSheetProps) {
  const { t } = useTranslation(['navigate', 'places', 'common']);
  const showSnackbar = useSnackbar();
  const [renameTrack, { isLoading }] = useRenameTrackMutation();
  const [name, setName] = useState(track.name);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errorMessage = useNameErrorMessage(name, isSubmitted);

  async function handleSave() {
    setIsSubmitted(true);
    if (findNameError(name)) return;
    const { error } = await renameTrack({ id: track.id, name: name.trim() });
    if (error) showSnackbar(t('common:saveFailed'));
    else onClose();
  }

  return (
    <BottomSheet isOpen={isOpen} title={t('walk.rename')} onClose={onClose}>
      <TextField
        testID="walk-name"
        label={t('places:form.name')}
        value={name}
        errorMessage={errorMessage}
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={handleSave}
      />
      <Button testID="save-walk" label={t('common:save')} isBusy={isLoading} onPress={handleSave} />
    </BottomSheet>
  );
}
