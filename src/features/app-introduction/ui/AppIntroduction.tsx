import { Image } from 'expo-image';
import Lock from 'lucide-react-native/icons/lock';
import PenTool from 'lucide-react-native/icons/pen-tool';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useTranslation } from '@/shared/i18n';
import { useDependencies } from '@/shared/store';
import { createStylesHook, radii } from '@/shared/theme';
import { AppText, Column, ListCard, ListRow } from '@/shared/ui';

const COVER_IMAGE_KEY = 'species/boletus-edulis-habit';

/** What the app is and how its content was made, for the first launch and the About page. */
export function AppIntroduction() {
  const { t } = useTranslation(['about', 'safety']);
  const styles = useStyles();
  const { catalog, getImage } = useDependencies();
  return (
    <>
      <Image
        source={getImage(COVER_IMAGE_KEY)}
        accessibilityLabel=""
        contentFit="contain"
        style={styles.cover}
      />
      <Column gap="xs">
        <AppText variant="captionStrong" color="accent">
          {t(`edition.${catalog.edition}`, { count: catalog.species.length })}
        </AppText>
        <AppText role="heading" variant="display">
          {t('appName')}
        </AppText>
        <AppText color="textSecondary">{t('tagline')}</AppText>
      </Column>
      <ListCard>
        <ListRow
          icon={TriangleAlert}
          color="warning"
          title={t('safety:warningTitle')}
          subtitle={t('safety:warningMessage')}
        />
        <ListRow icon={PenTool} title={t('provenanceTitle')} subtitle={t('provenanceMessage')} />
        <ListRow icon={Lock} title={t('privacyTitle')} subtitle={t('privacyMessage')} />
      </ListCard>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { height: 190, borderRadius: radii.card, backgroundColor: colors.illustrationBackground }
}));
