import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { selectPreferences } from '@/entities/settings';
import { LanguageContext } from '@/shared/i18n';
import { useDependencies } from '@/shared/store';
import { ColorSchemeContext } from '@/shared/theme';

import { createPaperTheme } from './paper-theme';

/** Applies the language and the theme. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const { services } = useDependencies();
  const { language, theme } = useSelector(selectPreferences);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);

  useEffect(() => services.setNativeTheme(theme), [services, theme]);

  return (
    <LanguageContext value={language}>
      <ColorSchemeContext value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </ColorSchemeContext>
    </LanguageContext>
  );
}
