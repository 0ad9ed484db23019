import Skull from 'lucide-react-native/icons/skull';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IdentificationSession } from '@/entities/identification-session';
import { RecordSpeciesRow } from '@/entities/record-owner';
import { getDisplayName } from '@/entities/species';
import type { Species } from '@/shared/content';
import { useFormatters, useLanguage, useTranslation } from '@/shared/i18n';
import { groupBy } from '@/shared/lib';
import { AppText, Notice, Section } from '@/shared/ui';

/** `species` are toxic or deadly, the deadly ones first. */
export function NotRuledOutNotice({ species }: { species: Species[] }) {
  const { t } = useTranslation(['records', 'species']);
  const language = useLanguage();
  if (species.length === 0) return null;

  const speciesByRating = groupBy(species, ({ edibility }) => edibility);
  const lines = [...speciesByRating].map(([rating, ratedSpecies]) =>
    t('sessions.ratedNames', {
      rating: t(`species:edibility.${rating}`),
      names: ratedSpecies.map((entry) => getDisplayName(entry, language)).join(', ')
    })
  );
  const hasDeadlySpecies = speciesByRating.has('deadly');
  return (
    <Notice
      testID="session-not-ruled-out"
      tone={hasDeadlySpecies ? 'danger' : 'warning'}
      icon={hasDeadlySpecies ? Skull : TriangleAlert}
      title={t('sessions.notRuledOut')}
      message={lines.join('\n')}
    />
  );
}

interface SessionResultsProps {
  topResults: IdentificationSession['topResults'];
  isEdibleBadgeHidden: boolean;
}

export function SessionResults({ topResults, isEdibleBadgeHidden }: SessionResultsProps) {
  const { t } = useTranslation('records');
  const { formatPercent } = useFormatters();
  return (
    <Section title={t('sessions.topResults')}>
      {topResults.map(({ speciesId, score }) => (
        <RecordSpeciesRow
          key={speciesId}
          testID={`saved-result-${speciesId}`}
          speciesId={speciesId}
          isEdibleBadgeHidden={isEdibleBadgeHidden}
          trailing={<AppText variant="bodyStrong">{formatPercent(score)}</AppText>}
        />
      ))}
    </Section>
  );
}
