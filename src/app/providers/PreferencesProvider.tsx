import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { selectPreferences } from '@/entities/settings';
import { createI18n } from '@/shared/i18n';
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
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);
  useEffect(() => services.setNativeTheme(theme), [services, theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </ColorSchemeContext>
    </I18nextProvider>
  );
}
