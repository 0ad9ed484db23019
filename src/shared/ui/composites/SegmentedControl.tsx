import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '@/shared/theme';

import { Chip } from '../primitives/Chip';

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Each segment has the test id `segment-<value>`. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Chip
          key={option.value}
          testID={`segment-${option.value}`}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.card + spacing.xs,
    backgroundColor: colors.surfaceMuted
  },
  segment: { flexGrow: 1 }
}));
