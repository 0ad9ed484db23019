import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createStylesHook, spacing, type ColorName } from '@/shared/theme';
import { AppText } from '@/shared/ui';

const LABEL_WIDTH = 96;
const LABEL_HEIGHT = 22;
const MARKER_LABEL_OFFSET = 18;

interface DialLabelProps {
  text: string;
  /** Offset from the top left corner of the dial. */
  x: number;
  y: number;
  rotation: SharedValue<number>;
  /** The label of a marker hangs below its offset; the others are centred on it. */
  variant: 'cardinal' | 'range' | 'marker';
  color?: ColorName;
}

/** Text that moves with the dial and stays upright. */
export function DialLabel({ text, x, y, rotation, variant, color }: DialLabelProps) {
  const styles = useStyles();
  const isCardinal = variant === 'cardinal';
  const translateY = variant === 'marker' ? MARKER_LABEL_OFFSET : 0;
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }, { translateY }]
  }));
  return (
    <Animated.View
      style={[styles.label, { left: x - LABEL_WIDTH / 2, top: y - LABEL_HEIGHT / 2 }, uprightStyle]}
    >
      <AppText
        variant={isCardinal ? 'heading' : 'caption'}
        color={color ?? (isCardinal ? 'textPrimary' : 'textSecondary')}
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles[variant]}
      >
        {text}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center'
  },
  cardinal: {},
  range: { fontSize: 11, paddingHorizontal: spacing.xs, backgroundColor: colors.surface },
  marker: { maxWidth: LABEL_WIDTH, fontSize: 12 }
}));
