import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver and TalkBack speak `text` when it appears or changes. React Native maps
 * `role="alert"` to no trait on iOS and to a role description on Android, so it announces nothing.
 */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text === undefined) return;
    if (Platform.OS === 'ios') {
      // Without `queue`, the second of two simultaneous errors interrupts the first.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
