import { createStylesHook, radii, sizes, spacing } from '@/shared/theme';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconGlyph;
  trailingIcon?: IconGlyph;
  /** Set on a chip that toggles; omit on a chip that only triggers an action. */
  isSelected?: boolean;
}

export function Chip({ label, icon, trailingIcon, isSelected, style, ...rest }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'textPrimary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      {...rest}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon glyph={icon} size={16} color={color} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon glyph={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 }
}));
