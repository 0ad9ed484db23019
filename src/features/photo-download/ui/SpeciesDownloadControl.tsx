import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useListDownloadedKeysQuery } from '@/entities/downloaded-photo';
import { useTranslation } from '@/shared/i18n';
import { sizes, spacing } from '@/shared/theme';
import { AppText, Button, Icon, Touchable, type IconGlyph } from '@/shared/ui';

import { selectActivePlan } from '../state/photo-download-slice';
import { useDownloadAccess } from '../state/use-download-access';
import { useDownloadRemoval } from '../state/use-download-removal';
import { DownloadProgressCard } from './DownloadProgressCard';
import { DownloadSheet } from './DownloadSheet';

/** Sits beside the caption of the picture carousel. */
export function SpeciesDownloadControl({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation('downloads');
  const { blocker } = useDownloadAccess();
  const activePlan = useSelector(selectActivePlan);
  const hasDownloads = Boolean(useListDownloadedKeysQuery(speciesId).currentData?.length);
  const removeDownloads = useDownloadRemoval(speciesId);
  const speciesIds = useMemo(() => [speciesId], [speciesId]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (activePlan) return <DownloadProgressCard plan={activePlan} />;

  return (
    <>
      {blocker ? (
        // A disabled Touchable would fade the label, which is the reason and must stay readable.
        <View
          testID="download-species"
          accessible
          role="button"
          aria-disabled
          aria-label={t(`blockers.${blocker}.reason`)}
          style={styles.control}
        >
          <ControlLabel icon={CloudOff} text={t(`blockers.${blocker}.label`)} />
        </View>
      ) : (
        <Touchable
          testID="download-species"
          aria-label={t('speciesTitle')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.control}
        >
          <ControlLabel icon={hasDownloads ? Check : Download} text={t('title')} />
        </Touchable>
      )}
      {isSheetOpen && (
        <DownloadSheet
          title={t('speciesTitle')}
          speciesIds={speciesIds}
          onClose={() => setIsSheetOpen(false)}
        >
          {hasDownloads && (
            <Button
              testID="remove-species-downloads"
              label={t('remove')}
              variant="outlined"
              onPress={() => {
                setIsSheetOpen(false);
                void removeDownloads();
              }}
            />
          )}
        </DownloadSheet>
      )}
    </>
  );
}

function ControlLabel({ icon, text }: { icon: IconGlyph; text: string }) {
  return (
    <>
      <Icon glyph={icon} size={18} color="onIllustration" />
      <AppText variant="captionStrong" color="onIllustration" style={styles.label}>
        {text}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm
  },
  label: { flexShrink: 1 }
});
