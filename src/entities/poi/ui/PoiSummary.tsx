import CarFront from 'lucide-react-native/icons/car-front';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import { useOwnerLabels } from '@/entities/record-owner';
import { SpeciesThumbnail } from '@/entities/species';
import { useFormatters } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { createStylesHook, radii } from '@/shared/theme';
import { AppText, Column, Icon, useIsNarrowLayout } from '@/shared/ui';

import type { Poi } from '../model/poi';

export const POI_KIND_ICONS = { find: MapPin, car: CarFront, start: Flag };

/** The picture and texts of a point, for a parent that lays its children out in a row. */
export function PoiSummary({ poi, distanceText }: { poi: Poi; distanceText?: string }) {
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const { getSpeciesLabel } = useOwnerLabels();
  const species = useCatalog().findSpecies(poi.speciesIds[0] ?? '');
  const isNarrow = useIsNarrowLayout();
  const picture = species ? (
    <SpeciesThumbnail species={species} style={styles.picture} />
  ) : (
    <View style={[styles.picture, styles.iconFrame]}>
      <Icon glyph={POI_KIND_ICONS[poi.kind]} size={24} color="accent" />
    </View>
  );
  return (
    <>
      {!isNarrow && picture}
      <Column isFlexible>
        <AppText variant="heading">{poi.name}</AppText>
        {distanceText !== undefined && (
          <AppText variant="captionStrong" color="accent">
            {distanceText}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {[formatDateTime(poi.createdAt), ...poi.speciesIds.map(getSpeciesLabel)].join(' · ')}
        </AppText>
      </Column>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  picture: { width: 56, height: 56 },
  iconFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted
  }
}));
