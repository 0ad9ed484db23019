import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Microscope from 'lucide-react-native/icons/microscope';

import { useTranslation } from '@/shared/i18n';
import { Notice } from '@/shared/ui';

/** Explains the absence of edible badges under `isEdibleBadgeHidden`. */
export function UnconfirmedNotice() {
  const { t } = useTranslation('sheet');
  return (
    <Notice
      testID="unconfirmed-notice"
      tone="neutral"
      icon={CircleQuestionMark}
      title={t('unconfirmedTitle')}
      message={t('unconfirmedMessage')}
    />
  );
}

/** Accompanies a look-alike pair that has `isExpertOnly`. */
export function ExpertOnlyNotice() {
  const { t } = useTranslation('sheet');
  return (
    <Notice
      testID="expert-only-notice"
      tone="warning"
      icon={Microscope}
      title={t('expertOnlyTitle')}
      message={t('expertOnlyMessage')}
    />
  );
}
