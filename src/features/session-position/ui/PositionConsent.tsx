import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectLocationStatus } from '@/features/positioning';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/store';
import { ConfirmationSheet, IconButton } from '@/shared/ui';

import { linkCurrentPosition } from '../state/link-current-position';

/** Offered after a save while the permission has never been requested; it explains, then prompts. */
export function PositionConsent({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation(['places', 'navigate']);
  const dispatch = useAppDispatch();
  const [isExplaining, setIsExplaining] = useState(false);
  if (useSelector(selectLocationStatus) !== 'undetermined') return null;
  return (
    <>
      <IconButton
        testID="add-session-position"
        icon={MapPinPlus}
        label={t('session.add')}
        onPress={() => setIsExplaining(true)}
      />
      <ConfirmationSheet
        isOpen={isExplaining}
        title={t('session.add')}
        message={t('session.explanation')}
        confirmLabel={t('navigate:access.request')}
        onConfirm={() => {
          setIsExplaining(false);
          void dispatch(linkCurrentPosition({ sessionId, shouldPrompt: true }));
        }}
        onCancel={() => setIsExplaining(false)}
      />
    </>
  );
}
