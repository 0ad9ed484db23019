import { StyleSheet } from 'react-native';

import { radii, sizes, useColors, type ColorName } from '@/shared/theme';

import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconGlyph;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  fill?: ColorName | 'none';
  isIconFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  fill = 'surfaceMuted',
  isIconFilled,
  style,
  ...touchableProps
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, fill !== 'none' && { backgroundColor: colors[fill] }, style]}
    >
      <Icon glyph={icon} size={22} color={color} isFilled={isIconFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center'
  }
});
