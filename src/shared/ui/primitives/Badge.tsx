import { StyleSheet, View } from 'react-native';

import { radii, spacing, toneColors, useColors, type Tone } from '@/shared/theme';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

interface BadgeProps {
  label: string;
  icon: IconGlyph;
  tone: Tone;
  testID?: string;
}

export function Badge({ label, icon, tone, testID }: BadgeProps) {
  const colors = useColors();
  const { text, fill } = toneColors[tone];
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Icon glyph={icon} size={14} color={text} />
      <AppText variant="captionStrong" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.control
  },
  label: { flexShrink: 1, fontSize: 12 }
});
