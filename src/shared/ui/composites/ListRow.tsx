import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, sizes, spacing, type ColorName } from '@/shared/theme';

import { AppText } from '../primitives/AppText';
import { Card } from '../primitives/Card';
import { Icon, type IconGlyph } from '../primitives/Icon';
import { Column } from '../primitives/Stack';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import { useIsNarrowLayout } from './use-is-narrow-layout';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  color?: ColorName;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
}

export function ListRow({ title, subtitle, icon, color, trailing, ...rest }: ListRowProps) {
  const styles = useStyles();
  // The icon is decorative, and a narrow layout needs its width for long words.
  const isNarrow = useIsNarrowLayout();
  const content = (
    <>
      {icon && !isNarrow && <Icon glyph={icon} color={color ?? 'accent'} />}
      <Column isFlexible>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing ?? (rest.onPress && <Icon glyph={ChevronRight} color="textSecondary" />)}
    </>
  );
  return rest.onPress ? (
    <Touchable {...rest} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View testID={rest.testID} style={styles.row}>
      {content}
    </View>
  );
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card isFlush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: sizes.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border }
}));
