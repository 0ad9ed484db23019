import type { Species } from '@/shared/content';
import { useLanguage } from '@/shared/i18n';
import { fontFamilies, type TextVariant } from '@/shared/theme';
import { AppText, Column } from '@/shared/ui';

import { getDisplayName, hasCommonName } from '../model';

interface SpeciesNamesProps {
  species: Species;
  variant?: TextVariant;
}

/** The displayed name alone; italic when it is the scientific name. */
export function SpeciesName({ species, variant = 'heading' }: SpeciesNamesProps) {
  const language = useLanguage();
  const style = !hasCommonName(species, language) && { fontFamily: fontFamilies.italic };
  return (
    <AppText variant={variant} style={style}>
      {getDisplayName(species, language)}
    </AppText>
  );
}

/** The common name over the scientific name. */
export function SpeciesNames({ species, variant }: SpeciesNamesProps) {
  const language = useLanguage();
  return (
    <Column>
      <SpeciesName species={species} variant={variant} />
      {hasCommonName(species, language) && (
        <AppText variant="captionItalic" color="textSecondary">
          {species.sciName}
        </AppText>
      )}
    </Column>
  );
}
