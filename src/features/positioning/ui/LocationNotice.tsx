import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { Linking, Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { changeSettings } from '@/entities/settings';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/store';
import { Button, Notice, useSnackbar } from '@/shared/ui';

import { selectLocationStatus, updateLocationAccess } from '../state/location-access-slice';

const ANDROID_LOCATION_SETTINGS = 'android.settings.LOCATION_SOURCE_SETTINGS';

/** Says why there is no position and offers the remedy. Renders nothing once access is granted. */
export function LocationNotice() {
  const { t } = useTranslation(['navigate', 'common']);
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const status = useSelector(selectLocationStatus);
  if (status === 'granted' || status === 'unknown') return null;

  function openSystemSettings() {
    const request =
      status === 'servicesDisabled' && Platform.OS === 'android'
        ? Linking.sendIntent(ANDROID_LOCATION_SETTINGS)
        : Linking.openSettings();
    request.catch(() => showSnackbar(t('access.settingsFailed')));
  }

  const appActions = {
    off: {
      label: t('access.turnOn'),
      onPress: () => dispatch(changeSettings({ locationEnabled: true }))
    },
    undetermined: {
      label: t('access.request'),
      onPress: () => dispatch(updateLocationAccess({ shouldPrompt: true }))
    }
  };
  const isResolvedInApp = status === 'off' || status === 'undetermined';
  const action = isResolvedInApp
    ? appActions[status]
    : { label: t('common:openSystemSettings'), onPress: openSystemSettings };

  return (
    <Notice
      testID={`location-${status}`}
      tone={isResolvedInApp ? 'brand' : 'warning'}
      icon={status === 'undetermined' ? LocateFixed : LocateOff}
      title={t(`access.${status}.title`)}
      message={t(`access.${status}.message`)}
    >
      <Button testID="location-action" isCompact {...action} />
    </Notice>
  );
}
