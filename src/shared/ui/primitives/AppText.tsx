import { StyleSheet, Text, type TextProps } from 'react-native';

import { mapValues } from '@/shared/lib';
import { createStylesHook, textStyles, type ColorName, type TextVariant } from '@/shared/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

// Titles are large already; at 200% a long word would not fit a 320 dp screen.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.5 };

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[styles[variant], colorStyles[color], isCentered && styles.centered, style]}
    />
  );
}

const useColorStyles = createStylesHook((colors) => mapValues(colors, (color) => ({ color })));

const styles = StyleSheet.create({ ...textStyles, centered: { textAlign: 'center' } });
