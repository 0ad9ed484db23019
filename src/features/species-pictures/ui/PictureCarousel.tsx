import { useState, type PropsWithChildren } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/shared/i18n';
import { createStylesHook, sizes, spacing } from '@/shared/theme';
import { AppText, Column, Row } from '@/shared/ui';

import type { SpeciesPicture } from '../state/use-species-pictures';
import { EnlargeablePicture } from './EnlargeablePicture';

/** Spans the screen's content column. `children` are actions beside the caption. */
export function PictureCarousel({
  pictures,
  children
}: PropsWithChildren<{ pictures: SpeciesPicture[] }>) {
  const { t } = useTranslation('sheet');
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  // Computed, because a width from onLayout would delay the first picture by one render.
  const width = Math.min(useWindowDimensions().width, sizes.maxContentWidth) - left - right;
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const activeIndex = Math.max(0, Math.min(scrolledIndex, pictures.length - 1));
  const activePicture = pictures[activeIndex];
  if (!activePicture) return null;

  return (
    <View style={styles.carousel}>
      <FlatList
        testID="picture-carousel"
        data={pictures}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item }) => (
          <EnlargeablePicture picture={item} pictures={pictures} style={{ width }} />
        )}
      />
      <Row isWrapping style={styles.captionBar}>
        <Column style={styles.caption}>
          <AppText variant="captionStrong" color="onIllustration">
            {t(`pictureKinds.${activePicture.kind}`)} ·{' '}
            {t('pictureIndex', { number: activeIndex + 1, total: pictures.length })}
          </AppText>
          <AppText variant="caption" color="onIllustration">
            {activePicture.subtitle}
          </AppText>
        </Column>
        {children}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  carousel: { paddingTop: spacing.xl, backgroundColor: colors.illustrationBackground },
  captionBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 160 }
}));
