import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { getDisplayName } from '@/entities/species';
import type { QuestionPlan } from '@/features/identification';
import { useLanguage, useTranslation } from '@/shared/i18n';
import { Button, Notice } from '@/shared/ui';

interface PlanNoticeProps {
  plan: QuestionPlan;
  onShowResults: () => void;
}

export function PlanNotice({ plan, onShowResults }: PlanNoticeProps) {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  if (plan.isSafetyCheck) {
    return (
      <Notice
        testID="safety-check"
        tone="danger"
        icon={ShieldAlert}
        title={t('safetyCheckTitle')}
        message={t('safetyCheckMessage')}
      />
    );
  }
  if (!plan.clearCandidate) return null;
  const name = getDisplayName(plan.clearCandidate.species, language);
  return (
    <Notice
      testID="clear-candidate"
      tone="brand"
      icon={Sparkles}
      title={t('clearTitle')}
      message={t('clearMessage', { name })}
    >
      <Button isCompact label={t('seeResults')} onPress={onShowResults} />
    </Notice>
  );
}
