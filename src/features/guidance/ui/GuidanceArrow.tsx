import Check from 'lucide-react-native/icons/check';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Satellite from 'lucide-react-native/icons/satellite';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useHeadingSelector, type Compass } from '@/features/compass';
import { useTranslation } from '@/shared/i18n';
import { createStylesHook, radii } from '@/shared/theme';
import { Icon } from '@/shared/ui';

import { getRelativeDirection } from '../model/guidance';

/** Points at the target from the phone's top edge, or from north when there is no heading. */
export function GuidanceArrow({ compass, bearing }: { compass: Compass; bearing: number }) {
  const { t } = useTranslation('navigate');
  const styles = useStyles();
  const { rotation } = compass;
  const direction = useHeadingSelector(compass, ({ heading }) =>
    getRelativeDirection(heading, bearing)
  );
  const arrowStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${bearing - rotation.get()}deg` }]
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={t(`guidance.directions.${direction ?? 'northUp'}`)}
      style={styles.disc}
    >
      <Animated.View testID="guidance-arrow" style={arrowStyle}>
        <Icon glyph={Navigation2} size={34} color="accent" isFilled />
      </Animated.View>
    </View>
  );
}

/** Takes the arrow's position when there is no direction to show. */
export function GuidanceSymbol({ hasArrived }: { hasArrived: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, hasArrived && styles.arrived]}>
      <Icon
        glyph={hasArrived ? Check : Satellite}
        size={28}
        color={hasArrived ? 'edible' : 'textSecondary'}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  disc: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brand
  },
  arrived: { backgroundColor: colors.edibleFill }
}));
