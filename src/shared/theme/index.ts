export { colorsByScheme, toneColors } from './colors';
export type { ColorName, ColorScheme, ThemeColors, Tone } from './colors';
export { MOTION_DURATION_MS, radii, sizes, spacing } from './metrics';
export { ColorSchemeContext, createStylesHook, useColors } from './theme-context';
export { fontAssets, fontFamilies, textStyles, type TextVariant } from './typography';
