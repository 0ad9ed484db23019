import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { subscribeToAppState } from '@/shared/ui';

/** iOS's `inactive` state (a system prompt, the control centre) counts as the foreground. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}

export function useIsScreenVisible(): boolean {
  const isForeground = useIsForeground();
  return useIsFocused() && isForeground;
}
