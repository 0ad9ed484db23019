import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { FailureScreen } from '@/screens/failure';
import { NewerDatabaseError } from '@/shared/database';
import { useDependencies } from '@/shared/store';
import { fontAssets } from '@/shared/theme';

import { AppNavigation } from './navigation/AppNavigation';
import { ErrorBoundary } from './providers/ErrorBoundary';
import { PreferencesProvider } from './providers/PreferencesProvider';
import type { AppStore } from './store/create-store';
import { restoreState } from './store/persistence';

type RestoreStatus = 'pending' | 'restored' | 'readFailed' | 'newerDatabase';

/** Keeps the splash screen until the fonts and the stored state are loaded. */
export function Startup({ store }: { store: AppStore }) {
  const { database } = useDependencies();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [status, setStatus] = useState<RestoreStatus>('pending');
  const isReady = status !== 'pending' && (areFontsLoaded || fontError !== null);

  const startRestore = useCallback(() => {
    restoreState(store, database).then(
      () => setStatus('restored'),
      (error) => setStatus(error instanceof NewerDatabaseError ? 'newerDatabase' : 'readFailed')
    );
  }, [store, database]);

  useEffect(startRestore, [startRestore]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <PreferencesProvider>
      {status === 'restored' ? (
        <ErrorBoundary>
          <AppNavigation store={store} />
        </ErrorBoundary>
      ) : (
        <FailureScreen messageKey={status} onRetry={startRestore} />
      )}
    </PreferencesProvider>
  );
}
