import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing, useColors, type ColorName } from '@/shared/theme';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface VariantColors {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  primary: { text: 'onAccent', fill: 'accent' },
  secondary: { text: 'textPrimary', fill: 'brand' },
  outlined: { text: 'textPrimary', border: 'border' },
  plain: { text: 'accent' },
  destructive: { text: 'danger', fill: 'dangerFill' },
  emergency: { text: 'onAccent', fill: 'danger' }
} satisfies Record<string, VariantColors>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconGlyph;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const colors = useColors();
  const { text, fill, border }: VariantColors = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...touchableProps}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon glyph={icon} size={18} color={text} />}
      <AppText variant="bodyStrong" color={text} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 }
});
