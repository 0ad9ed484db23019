import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { colorsByScheme, type ColorScheme, type ThemeColors } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): ThemeColors {
  return colorsByScheme[use(ColorSchemeContext)];
}

/** Returns a hook that yields the style sheet of the current scheme, created once per scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const scheme = use(ColorSchemeContext);
    return (stylesByScheme[scheme] ??= StyleSheet.create(createStyles(colorsByScheme[scheme])));
  };
}
