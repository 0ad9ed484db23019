import { View, type ViewProps } from 'react-native';

import { createStylesHook, radii, spacing } from '@/shared/theme';

import { Touchable } from './Touchable';

interface CardProps extends Omit<ViewProps, 'hitSlop'> {
  /** Makes the whole card one control. */
  onPress?: () => void;
  /** Removes the padding, for pictures and rows that reach the edge. */
  isFlush?: boolean;
}

export function Card({ onPress, isFlush = false, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, !isFlush && styles.padded, style];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden'
  },
  padded: { padding: spacing.lg, gap: spacing.sm }
}));
