import { useTranslation } from '@/shared/i18n';

import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';
import { BottomSheet } from './BottomSheet';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationSheet(props: ConfirmationSheetProps) {
  const { t } = useTranslation('common');
  return (
    <BottomSheet isOpen={props.isOpen} title={props.title} onClose={props.onCancel}>
      <AppText color="textSecondary">{props.message}</AppText>
      <Button
        testID="confirm-button"
        label={props.confirmLabel}
        variant={props.isDestructive ? 'destructive' : 'primary'}
        isBusy={props.isBusy}
        onPress={props.onConfirm}
      />
      <Button
        testID="cancel-button"
        label={t('cancel')}
        variant="outlined"
        onPress={props.onCancel}
      />
    </BottomSheet>
  );
}
