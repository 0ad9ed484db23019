import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Skull from 'lucide-react-native/icons/skull';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { getDisplayName } from '@/entities/species';
import { useLanguage, useTranslation } from '@/shared/i18n';
import { spacing, useColors } from '@/shared/theme';
import { AppText, Button, Card, Chip, Icon, Row } from '@/shared/ui';

import type { Results } from '../model';
import { NotRuledOutEntry } from './NotRuledOutEntry';

const DETAILED_ENTRY_COUNT = 3;

/** Deadly species are always shown; only toxic ones collapse behind a count. */
export function NotRuledOutCard({ results }: { results: Results }) {
  const { t } = useTranslation(['identify', 'species']);
  const colors = useColors();
  const language = useLanguage();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);

  const { isEdibleBadgeHidden } = results;
  const allSpecies = results.notRuledOut.map(({ species }) => species);
  if (allSpecies.length === 0) return null;

  const deadlyCount = allSpecies.filter(({ edibility }) => edibility === 'deadly').length;
  const toxicCount = allSpecies.length - deadlyCount;
  const shownCount = isExpanded ? allSpecies.length : Math.max(deadlyCount, DETAILED_ENTRY_COUNT);
  const namedSpecies = allSpecies.slice(DETAILED_ENTRY_COUNT, shownCount);
  const color = deadlyCount > 0 ? 'danger' : 'warning';
  const counts = [
    deadlyCount > 0 && t('deadlyCount', { count: deadlyCount }),
    toxicCount > 0 && t('toxicCount', { count: toxicCount })
  ].filter(Boolean);

  return (
    <Card testID="not-ruled-out" style={{ borderColor: colors[color], gap: spacing.md }}>
      <Row>
        <Icon glyph={ShieldAlert} color={color} />
        <AppText role="heading" variant="bodyStrong" color={color} style={{ flex: 1 }}>
          {t('notRuledOut', { counts: counts.join(', ') })}
        </AppText>
      </Row>
      {allSpecies.slice(0, DETAILED_ENTRY_COUNT).map((species) => (
        <NotRuledOutEntry key={species.id} species={species} results={results} />
      ))}
      {namedSpecies.length > 0 && (
        <Row isWrapping>
          {namedSpecies.map((species) => (
            <Chip
              key={species.id}
              testID={`not-ruled-out-${species.id}`}
              icon={species.edibility === 'deadly' ? Skull : TriangleAlert}
              label={`${getDisplayName(species, language)} · ${t(`species:edibility.${species.edibility}`)}`}
              onPress={() =>
                navigation.navigate('SpeciesSheet', { speciesId: species.id, isEdibleBadgeHidden })
              }
            />
          ))}
        </Row>
      )}
      {shownCount < allSpecies.length && (
        <Button
          testID="show-more-toxic"
          variant="plain"
          isCompact
          label={t('showMoreToxic', { count: allSpecies.length - shownCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
