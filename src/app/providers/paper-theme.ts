import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { colorsByScheme, fontFamilies, type ColorScheme } from '@/shared/theme';

// Paper's Babel plugin cannot map MD3DarkTheme: importing it would bundle every component.
export function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const colors = colorsByScheme[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 }
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceMuted,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textSecondary,
      onSurfaceDisabled: colors.textSecondary,
      surfaceDisabled: colors.border,
      outline: colors.border,
      error: colors.danger,
      backdrop: colors.scrim,
      inverseSurface: colors.textPrimary,
      inverseOnSurface: colors.background,
      inversePrimary: colors.brand
    }
  };
}
