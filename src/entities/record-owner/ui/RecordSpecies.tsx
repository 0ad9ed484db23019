import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EdibilityBadge, SpeciesRow, SpeciesThumbnail } from '@/entities/species';
import { useTranslation } from '@/shared/i18n';
import { useCatalog } from '@/shared/store';
import { createStylesHook, radii } from '@/shared/theme';
import { AppText, Card, Column, Icon, MushroomGlyph, Row } from '@/shared/ui';

import { formatSpeciesId } from '../model/species-words';

/** Shows a neutral glyph without `speciesId`, or when this edition lacks the species. */
export function RecordThumbnail({ speciesId }: { speciesId?: string | null }) {
  const styles = useStyles();
  const species = useCatalog().findSpecies(speciesId ?? '');
  if (species) return <SpeciesThumbnail species={species} />;
  return (
    <View style={styles.glyphFrame}>
      <Icon glyph={MushroomGlyph} size={32} color="textSecondary" />
    </View>
  );
}

interface RecordSpeciesRowProps {
  speciesId: string;
  isEdibleBadgeHidden?: boolean;
  trailing?: ReactNode;
  testID?: string;
}

/** The species that a record refers to; it opens the sheet when this edition holds it. */
export function RecordSpeciesRow(props: RecordSpeciesRowProps) {
  const { speciesId, isEdibleBadgeHidden, trailing, testID } = props;
  const { t } = useTranslation('species');
  const navigation = useNavigation();
  const species = useCatalog().findSpecies(speciesId);
  if (species) {
    return (
      <SpeciesRow
        testID={testID}
        species={species}
        trailing={trailing}
        onPress={() => navigation.navigate('SpeciesSheet', { speciesId, isEdibleBadgeHidden })}
      >
        <EdibilityBadge species={species} isEdibleBadgeHidden={isEdibleBadgeHidden} />
      </SpeciesRow>
    );
  }
  return (
    <Card testID={testID}>
      <Row>
        <Column isFlexible>
          <AppText variant="bodyItalic">{formatSpeciesId(speciesId)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('notInEdition')}
          </AppText>
        </Column>
        {trailing}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  glyphFrame: {
    width: 84,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted
  }
}));
