import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useTranslation } from '@/shared/i18n';
import { Button, ConfirmationSheet, useSnackbar } from '@/shared/ui';

import { useDataDeletion } from '../state/use-data-deletion';

export function DeleteAllButton() {
  const { t } = useTranslation('settings');
  const showSnackbar = useSnackbar();
  const deletePersonalData = useDataDeletion();
  const [phase, setPhase] = useState<'idle' | 'confirming' | 'deleting'>('idle');

  async function confirmDeletion() {
    setPhase('deleting');
    await deletePersonalData().then(
      () => showSnackbar(t('deletion.done')),
      () => showSnackbar(t('deletion.failed'))
    );
    setPhase('idle');
  }

  return (
    <>
      <Button
        testID="delete-all"
        variant="destructive"
        icon={Trash}
        label={t('deletion.button')}
        onPress={() => setPhase('confirming')}
      />
      <ConfirmationSheet
        isOpen={phase !== 'idle'}
        isBusy={phase === 'deleting'}
        isDestructive
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setPhase('idle')}
      />
    </>
  );
}
