import { useTranslation } from '@/shared/i18n';
import { ErrorState, Screen } from '@/shared/ui';

interface FailureScreenProps {
  messageKey: 'crashMessage' | 'readFailed' | 'newerDatabase';
  onRetry: () => void;
}

/** Replaces the whole app when it cannot start, or when a screen throws. */
export function FailureScreen({ messageKey, onRetry }: FailureScreenProps) {
  const { t } = useTranslation('common');
  return (
    <Screen testID="failure-screen">
      <ErrorState message={t(messageKey)} onRetry={onRetry} />
    </Screen>
  );
}
