import { useOwnerLabels } from '@/entities/record-owner';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { AppText, Column } from '@/shared/ui';

import { getLeaderIds, type IdentificationSession } from '../model/identification-session';

/** Only the user's own conclusion is titled with a species name: a top result is not one. */
export function SessionSummary({ session }: { session: IdentificationSession }) {
  const { t } = useTranslation('records');
  const { formatDateTime, formatPercent } = useFormatters();
  const { getSpeciesLabel } = useOwnerLabels();
  const { chosenSpeciesId, topResults } = session;

  function getBasis() {
    if (chosenSpeciesId !== null) return t('sessions.chosen');
    const leaderIds = getLeaderIds(session);
    return t('sessions.leaders', {
      count: leaderIds.length,
      names: leaderIds.map(getSpeciesLabel).join(', '),
      score: formatPercent(topResults[0]?.score ?? 0)
    });
  }

  return (
    <Column isFlexible>
      <AppText variant="captionStrong" color="accent">
        {formatDateTime(session.createdAt)}
      </AppText>
      <AppText variant="heading">
        {chosenSpeciesId === null ? t('sessions.undecided') : getSpeciesLabel(chosenSpeciesId)}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {getBasis()}
      </AppText>
    </Column>
  );
}
