import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { useTranslation } from '@/shared/i18n';
import type { ScreenProps, ViewerPicture } from '@/shared/navigation';
import { ColorSchemeContext, createStylesHook, spacing } from '@/shared/theme';
import {
  AppText,
  BackButton,
  Column,
  IconButton,
  Row,
  useAnnouncement,
  useBottomClearance
} from '@/shared/ui';

import { ViewerImage } from './ViewerImage';

const MAX_SCALE = 4;
// The caption bar covers the picture, so its font scale is limited.
const CAPTION_PROPS = {
  variant: 'caption',
  color: 'textSecondary',
  isCentered: true,
  maxFontSizeMultiplier: 1.4
} as const;

const renderPicture = (picture: ViewerPicture) => <ViewerImage picture={picture} />;

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <PhotoViewer {...route.params} />
    </ColorSchemeContext>
  );
}

function PhotoViewer({ pictures, initialIndex }: ScreenProps<'PhotoViewer'>['route']['params']) {
  const { t } = useTranslation('sheet');
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  const paddingBottom = useBottomClearance();
  const galleryRef = useRef<GalleryRefType>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const activePicture = pictures[activeIndex];
  useAnnouncement(activePicture && `${activePicture.caption}\n${activePicture.credit}`);

  return (
    <View testID="photo-viewer-screen" style={styles.screen}>
      <Gallery
        ref={galleryRef}
        data={pictures}
        keyExtractor={(picture) => picture.id}
        renderItem={renderPicture}
        initialIndex={initialIndex}
        onIndexChange={setActiveIndex}
        maxScale={MAX_SCALE}
        windowSize={3}
        gap={spacing.lg}
        tapOnEdgeToItem={false}
      />
      <View style={[styles.closeButton, { top: top + spacing.sm, left: left + spacing.lg }]}>
        <BackButton isModal />
      </View>
      <Column gap="xs" style={[styles.captionBar, { paddingBottom }]}>
        <Column>
          <AppText {...CAPTION_PROPS} variant="captionStrong" color="onViewer">
            {activePicture?.caption}
          </AppText>
          <AppText {...CAPTION_PROPS} testID="picture-credit">
            {activePicture?.credit}
          </AppText>
        </Column>
        {pictures.length > 1 && (
          <Row style={styles.pager}>
            <IconButton
              testID="previous-picture"
              icon={ChevronLeft}
              label={t('previousPicture')}
              disabled={activeIndex === 0}
              onPress={() => galleryRef.current?.setIndex(activeIndex - 1)}
            />
            <AppText {...CAPTION_PROPS} testID="picture-index">
              {t('pictureIndex', { number: activeIndex + 1, total: pictures.length })}
            </AppText>
            <IconButton
              testID="next-picture"
              icon={ChevronRight}
              label={t('nextPicture')}
              disabled={activeIndex === pictures.length - 1}
              onPress={() => galleryRef.current?.setIndex(activeIndex + 1)}
            />
          </Row>
        )}
      </Column>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
  closeButton: { position: 'absolute' },
  pager: { justifyContent: 'space-between' },
  captionBar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.viewerBackground
  }
}));
