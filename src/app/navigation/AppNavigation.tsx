import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { use, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectPreferences } from '@/entities/settings';
import { WelcomeScreen } from '@/screens/welcome';
import { colorsByScheme, ColorSchemeContext } from '@/shared/theme';
import { ModalHost, SnackbarProvider } from '@/shared/ui';

import { AppEffects } from '../AppEffects';
import type { AppStore } from '../store/create-store';
import { RootNavigator } from './RootNavigator';

export function AppNavigation({ store }: { store: AppStore }) {
  const { hasSeenSafetyNotice } = useSelector(selectPreferences);
  const scheme = use(ColorSchemeContext);
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background } = colorsByScheme[scheme];
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [scheme]);

  // Bottom sheets render in this host, where they can navigate and the snackbar stays above them.
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <SnackbarProvider>
        <AppEffects store={store} />
        <ModalHost>{hasSeenSafetyNotice ? <RootNavigator /> : <WelcomeScreen />}</ModalHost>
      </SnackbarProvider>
    </NavigationContainer>
  );
}
