import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useAppDispatch } from '@/shared/store';

import { selectLocationStatus, updateLocationAccess } from './location-access-slice';

// Switching GPS off in the quick settings raises no event in the app.
const POLL_INTERVAL_MS = 3000;

/** Keeps the status current while `isPolling`. Never prompts. */
export function useLocationStatus(isPolling: boolean) {
  const dispatch = useAppDispatch();
  const status = useSelector(selectLocationStatus);
  const shouldPoll = isPolling && status !== 'off';

  useEffect(() => {
    if (!shouldPoll) return;
    const refreshAccess = () => void dispatch(updateLocationAccess({ shouldPrompt: false }));
    refreshAccess();
    const timer = setInterval(refreshAccess, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, shouldPoll]);

  return status;
}
