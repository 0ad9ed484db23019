import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';

import { useFormatters, useTranslation } from '@/shared/i18n';
import { useDependencies } from '@/shared/store';
import { Button, ConfirmationSheet, useSnackbar } from '@/shared/ui';

import {
  useFindActiveTrackQuery,
  useStartTrackMutation,
  useStopTrackMutation
} from '../api/recording-api';

export function TrackButton() {
  const { t } = useTranslation(['navigate', 'common']);
  const { formatDate } = useFormatters();
  const { clock } = useDependencies().services;
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { data: activeTrack } = useFindActiveTrackQuery();
  const [startTrack, { isLoading: isStarting }] = useStartTrackMutation();
  const [stopTrack, { isLoading: isStopping }] = useStopTrackMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleStart() {
    const { error } = await startTrack({
      trackName: t('track.defaultName', { date: formatDate(clock.getTime()) }),
      startName: t('track.startName')
    });
    if (error) showSnackbar(t('common:saveFailed'));
  }

  async function handleStop() {
    const { data: trackId, error } = await stopTrack();
    setIsConfirming(false);
    if (error) return showSnackbar(t('common:saveFailed'));
    if (!trackId) return;
    showSnackbar(t('track.saved'), {
      label: t('open'),
      onPress: () => navigation.navigate('Walk', { trackId })
    });
  }

  return (
    <>
      <Button
        testID={activeTrack ? 'stop-track' : 'start-track'}
        variant="secondary"
        icon={activeTrack ? CircleStop : Footprints}
        label={t(activeTrack ? 'track.stop' : 'track.start')}
        isBusy={isStarting}
        onPress={activeTrack ? () => setIsConfirming(true) : handleStart}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('track.stopTitle')}
        message={t('track.stopMessage')}
        confirmLabel={t('track.stopConfirm')}
        isBusy={isStopping}
        onConfirm={handleStop}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
