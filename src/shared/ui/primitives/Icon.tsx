import { memo, type ComponentType } from 'react';

import { useColors, type ColorName } from '@/shared/theme';

export type IconGlyph = ComponentType<{ size?: number; color?: string; fill?: string }>;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  glyph: Glyph,
  size = 20,
  color = 'textPrimary',
  isFilled
}: IconProps) {
  const strokeColor = useColors()[color];
  return <Glyph size={size} color={strokeColor} fill={isFilled ? strokeColor : 'none'} />;
});
