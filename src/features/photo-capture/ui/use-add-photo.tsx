import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState } from 'react';
import { Linking } from 'react-native';

import type { RecordOwner } from '@/entities/record-owner';
import { useTranslation } from '@/shared/i18n';
import type { ImageSource } from '@/shared/services';
import { AppText, BottomSheet, ListCard, ListRow, useSnackbar } from '@/shared/ui';

import { useCapturePhotosMutation } from '../api/photo-capture-api';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images }
] as const;

/** The caller renders `sourceSheet` and opens it with `openSourceSheet`. */
export function useAddPhoto(owner: RecordOwner) {
  const { t } = useTranslation('records');
  const showSnackbar = useSnackbar();
  const [isOpen, setIsOpen] = useState(false);
  const [capturePhotos, { isLoading: isAdding }] = useCapturePhotosMutation();
  // The rows stay pressable while the sheet fades out.
  const isPickerOpen = useRef(false);

  async function openSystemSettings() {
    try {
      await Linking.openSettings();
    } catch {
      showSnackbar(t('photos.settingsFailed'));
    }
  }

  async function addFromSource(source: ImageSource) {
    if (isPickerOpen.current) return;
    isPickerOpen.current = true;
    setIsOpen(false);
    const { data } = await capturePhotos({ owner, source });
    isPickerOpen.current = false;
    if (!data) return showSnackbar(t('photos.addFailed'));
    if (data.isDenied) {
      const action = { label: t('photos.allow'), onPress: openSystemSettings };
      return showSnackbar(t(`photos.denied.${source}`), action);
    }
    if (data.addedCount > 0) showSnackbar(t('photos.added', { count: data.addedCount }));
  }

  const sourceSheet = (
    <BottomSheet isOpen={isOpen} title={t('photos.add')} onClose={() => setIsOpen(false)}>
      <ListCard>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            testID={`photo-source-${source}`}
            icon={icon}
            title={t(`photos.${source}`)}
            onPress={() => addFromSource(source)}
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="textSecondary">
        {t('photos.privacy')}
      </AppText>
    </BottomSheet>
  );
  return { isAdding, openSourceSheet: () => setIsOpen(true), sourceSheet };
}
