import { Text, type TextProps } from 'react-native';

import { textStyles, useColors, type ColorName, type TextVariant } from '@/shared/theme';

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
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style
      ]}
    />
  );
}
