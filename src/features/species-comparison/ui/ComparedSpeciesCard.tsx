import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import {
  EdibilityBadge,
  getDisplayName,
  SpeciesNames,
  useOpenSpeciesSheet
} from '@/entities/species';
import { EnlargeablePicture, useSpeciesPictures } from '@/features/species-pictures';
import type { Species } from '@/shared/content';
import { useLanguage, useTranslation } from '@/shared/i18n';
import { createStylesHook, spacing } from '@/shared/theme';
import { AppText, Button, Card, Icon, Touchable, useIsNarrowLayout } from '@/shared/ui';

interface ComparedSpeciesCardProps {
  species: Species;
  /** This side of `pairPicturesByView`. The viewer also pages through the other pictures. */
  pictureIds: string[];
  isEdibleBadgeHidden?: boolean;
  onChange: () => void;
}

export function ComparedSpeciesCard(props: ComparedSpeciesCardProps) {
  const { species, pictureIds, isEdibleBadgeHidden, onChange } = props;
  const { t } = useTranslation('comparison');
  const styles = useStyles();
  const language = useLanguage();
  const pictures = useSpeciesPictures(species);
  const shownPictures = pictureIds.flatMap(
    (id) => pictures.find((picture) => picture.id === id) ?? []
  );
  const openSpeciesSheet = useOpenSpeciesSheet();
  const isNarrow = useIsNarrowLayout();
  return (
    <Card isFlush style={!isNarrow && styles.column}>
      <View style={[styles.pictures, isNarrow && styles.pictureRow]}>
        {shownPictures.map((picture) => (
          <EnlargeablePicture
            key={picture.id}
            picture={picture}
            pictures={pictures}
            style={isNarrow && styles.column}
          />
        ))}
      </View>
      <Touchable
        testID={`compared-${species.id}`}
        onPress={() => openSpeciesSheet({ speciesId: species.id, isEdibleBadgeHidden })}
        style={styles.names}
      >
        <SpeciesNames species={species} />
        <EdibilityBadge species={species} isEdibleBadgeHidden={isEdibleBadgeHidden} />
      </Touchable>
      <Button
        testID={`change-${species.id}`}
        variant="plain"
        isCompact
        icon={ArrowLeftRight}
        label={t('change')}
        aria-label={t('changeSpecies', { name: getDisplayName(species, language) })}
        onPress={onChange}
        style={styles.changeButton}
      />
    </Card>
  );
}

export function EmptySpeciesCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('comparison');
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <Card
      isFlush
      testID="choose-species"
      onPress={onPress}
      style={[!isNarrow && styles.column, styles.emptyCard]}
    >
      <Icon glyph={Plus} size={32} color="accent" />
      <AppText variant="bodyStrong" color="accent" isCentered>
        {t('chooseSpecies')}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { flex: 1 },
  pictureRow: { flexDirection: 'row' },
  emptyCard: {
    minHeight: 160,
    padding: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderStyle: 'dashed',
    borderColor: colors.accent
  },
  pictures: { backgroundColor: colors.illustrationBackground },
  names: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  changeButton: { borderRadius: 0, borderTopWidth: 1, borderTopColor: colors.border }
}));
