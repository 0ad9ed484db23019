import { StyleSheet, View, type ViewProps } from 'react-native';

import { mapValues } from '@/shared/lib';
import { spacing } from '@/shared/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: StackProps) {
  return (
    <View {...viewProps} style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} />
  );
}

export function Row({ isWrapping, style, ...stackProps }: StackProps & { isWrapping?: boolean }) {
  return (
    <Column gap="sm" {...stackProps} style={[styles.row, isWrapping && styles.wrapping, style]} />
  );
}

const gapStyles = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' }
});
