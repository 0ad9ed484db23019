import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsScreenVisible } from '@/features/positioning';
import { useTranslation } from '@/shared/i18n';

// Beyond the largest arrival radius, so that scatter at its edge does not repeat the signal.
const DEPARTURE_DISTANCE_M = 40;

/** Vibrates once on arrival, and again only after the user has left. */
export function useArrivalSignal(distanceM: number, hasArrived: boolean) {
  const { t } = useTranslation('navigate');
  const isVisible = useIsScreenVisible();
  const hasDeparted = useRef(false);
  const isAway = distanceM > DEPARTURE_DISTANCE_M;

  useEffect(() => {
    if (isAway) hasDeparted.current = true;
    if (!hasArrived || !hasDeparted.current) return;
    hasDeparted.current = false;
    if (!isVisible) return;
    AccessibilityInfo.announceForAccessibility(t('guidance.arrived'));
    // A device without a vibrator still shows the arrival.
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  }, [hasArrived, isAway, isVisible, t]);
}
