import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { useDependencies } from '@/shared/store';
import { spacing } from '@/shared/theme';
import { AppText, ContentState, Icon, MushroomGlyph, Row, useBottomClearance } from '@/shared/ui';

interface EmptyRecordsProps extends PropsWithChildren {
  /** The test id is `<name>-empty`. */
  name: string;
  /** The species whose illustration is shown. */
  speciesId: string;
  title: string;
  message: string;
}

/** The empty state of a tab; `children` are its actions. */
export function EmptyRecords({ name, speciesId, title, message, children }: EmptyRecordsProps) {
  const { t } = useTranslation('records');
  const { catalog, getImage } = useDependencies();
  const paddingBottom = useBottomClearance();
  const imageKey = catalog.getPhotos(speciesId).find(({ view }) => view === 'habit')?.localAsset;
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <ContentState
        testID={`${name}-empty`}
        picture={imageKey === undefined ? { icon: MushroomGlyph } : getImage(imageKey)}
        title={title}
        message={message}
      >
        {children}
        <Row style={styles.privacyNote}>
          <Icon glyph={Lock} size={14} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
            {t('staysOnPhone')}
          </AppText>
        </Row>
      </ContentState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  privacyNote: { justifyContent: 'center', marginTop: spacing.sm },
  privacyText: { flexShrink: 1 }
});
